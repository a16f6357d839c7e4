import { upperFirst } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useMemo } from 'react';

import { BeltGraphic } from '@/components/belt/belt-graphic';
import { EmptyState } from '@/components/feedback/empty-state';
import { PaddedCard } from '@/components/layout/card';
import { StatGroup } from '@/components/layout/stat-group';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { Sheet } from '@/components/sheet/sheet';
import { PageTitle } from '@/components/text/page-title';
import { Text } from '@/components/text/text';
import { formatDay } from '@/domain/dates/format';
import { getSessionArt } from '@/domain/ranks/arts';
import { findRank } from '@/domain/ranks/ranks';
import { getSideCountLabel, type NoteEntry } from '@/domain/sparring/notes';
import { computeMonthlyTrend, computeNoteTotals } from '@/domain/sparring/partner-stats';
import { getRankTitle } from '@/domain/sparring/partners';
import { getRecentPeriod, summarizeNotes } from '@/domain/sparring/summary';
import { formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { selectNoteEntries, selectPartnerIndex } from '@/store/sparring';
import { selectTechniqueIndexGetter } from '@/store/techniques';
import type { Partner } from '@/types/records';

import { NoteList } from './note-list';
import { PartnerMenu } from './partner-menu';
import { SummaryPanel } from './summary-panel';
import { TrendPanel } from './trend-panel';

const SUMMARY_DAY_COUNT = 365;

/** `entries` must not be empty. The latest one sets the vocabulary. */
function PartnerFigures({ entries }: { entries: NoteEntry[] }): ReactElement {
  const today = useAppSelector(selectToday);
  const getIndex = useAppSelector(selectTechniqueIndexGetter);
  const art = getSessionArt(entries[0].session);
  const { roundCount, landedCount, concededCount } = computeNoteTotals(entries);
  const summary = summarizeNotes(entries, getRecentPeriod(today, SUMMARY_DAY_COUNT), getIndex);
  return (
    <>
      <PaddedCard>
        <StatGroup
          stats={[
            { label: 'Rounds', value: formatNumber(roundCount) },
            {
              label: getSideCountLabel(art, 'landed'),
              value: formatNumber(landedCount),
              color: 'green',
            },
            { label: getSideCountLabel(art, 'conceded'), value: formatNumber(concededCount) },
          ]}
        />
      </PaddedCard>
      <TrendPanel art={art} months={computeMonthlyTrend(entries, today)} />
      <SummaryPanel summary={summary} art={art} periodLabel="12 months" />
    </>
  );
}

function PartnerPage({ partner }: { partner: Partner }): ReactElement {
  const today = useAppSelector(selectToday);
  const allEntries = useAppSelector(selectNoteEntries);
  const entries = useMemo(
    () => allEntries.filter((entry) => entry.partner?.id === partner.id),
    [allEntries, partner.id],
  );
  const rank = findRank(partner.rankSystem, partner.rank);
  const lastDate = entries.at(0)?.session.localDate;
  const subtitle = [getRankTitle(partner), lastDate && `last on ${formatDay(lastDate, today)}`]
    .filter(Boolean)
    .join(', ');
  return (
    <Sheet title="Sparring" layout="fill" action={<PartnerMenu partner={partner} />}>
      <NoteList
        entries={entries}
        heading="date"
        emptyState={
          <EmptyState
            icon={NotebookPen}
            title="No rounds yet"
            message="Choose this partner when you log sparring."
            action={{ label: 'Log a session', onPress: () => router.push('/log/combat') }}
          />
        }
      >
        <PageTitle
          title={partner.name}
          subtitle={upperFirst(subtitle)}
          trailing={rank && <BeltGraphic rank={rank} size="small" />}
        />
        {partner.note ? (
          <PaddedCard>
            <Text>{partner.note}</Text>
          </PaddedCard>
        ) : null}
        {entries.length > 0 ? <PartnerFigures entries={entries} /> : null}
      </NoteList>
    </Sheet>
  );
}

export function PartnerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const partner = useAppSelector(selectPartnerIndex).findById(id);
  return partner ? <PartnerPage partner={partner} /> : <MissingRecordSheet name="Partner" />;
}
