import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { type CompetitionEntry, isScheduled } from '@/domain/competitions/competition';
import { formatDivision, formatWeighIn } from '@/domain/competitions/labels';
import { formatOrdinal } from '@/domain/text/ordinal';
import { getWeightUnit } from '@/domain/units/weight';
import { useAppSelector } from '@/store/hooks';
import { selectUnitSystem } from '@/store/selectors';
import type { Competition } from '@/types/records';

import { getEntryHref } from './competition-links';
import { MatchRow } from './match-row';

interface EntrySectionProps {
  competition: Competition;
  entry: CompetitionEntry;
}

/** One division, with its last match first. */
export function EntrySection({ competition, entry }: EntrySectionProps): ReactElement {
  const unit = getWeightUnit(useAppSelector(selectUnitSystem));
  return (
    <Section
      title={formatDivision(entry) || (entry.matches.some(isScheduled) ? 'Opponent' : 'Result')}
      detail={entry.placement ? formatOrdinal(entry.placement) : undefined}
      detailColor={entry.placement === 1 ? 'gold' : 'displayDim'}
    >
      <Card>
        {[...entry.matches].reverse().map((match) => (
          <MatchRow key={match.id} competition={competition} match={match} />
        ))}
        <Row
          title={entry.result || 'Division details'}
          titleColor={entry.result ? 'text' : 'muted'}
          subtitle={
            formatWeighIn(entry, unit) ??
            (formatDivision(entry) ? null : 'Weight class and weigh-in')
          }
          onPress={() => router.push(getEntryHref(competition.id, entry.id))}
        />
      </Card>
    </Section>
  );
}
