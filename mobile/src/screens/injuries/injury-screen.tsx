import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { SegmentMeter } from '@/components/charts/segment-meter';
import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { PaddedCard } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ActionMenu } from '@/components/sheet/action-menu';
import { GroupedList } from '@/components/sheet/grouped-list';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import { PageTitle } from '@/components/text/page-title';
import { Text } from '@/components/text/text';
import { formatDateRange, formatDay, formatRelativeDay } from '@/domain/dates/format';
import type { LocalDate } from '@/domain/dates/local-date';
import { getInjuryTitle, resolveInjury } from '@/domain/injuries/injury';
import { isHeadInjury } from '@/domain/injuries/pain';
import { PENALTY_PAIN_THRESHOLD } from '@/domain/readiness/score';
import { buildDeletion, buildUpsert } from '@/domain/records/changes';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { LIMITS } from '@/types/limits.generated';
import type { Injury } from '@/types/records';

import { ConcussionGuidance } from './concussion-guidance';
import { PainChart } from './pain-chart';
import { PainSheet } from './pain-sheet';
import { ResolutionDateCard } from './resolution-date-card';

function describeDates(injury: Injury, today: LocalDate): string {
  const { startedAt, resolvedAt, pastResolutions } = injury;
  if (resolvedAt) return formatDateRange(startedAt, resolvedAt, today);
  const reopenedAt = pastResolutions.at(-1)?.reopenedAt;
  const start = `Since ${formatDay(startedAt, today)}`;
  return reopenedAt ? `${start}, reopened ${formatDay(reopenedAt, today)}` : start;
}

function InjuryOverview({ injury, today }: { injury: Injury; today: LocalDate }): ReactElement {
  return (
    <>
      <PageTitle title={getInjuryTitle(injury)} subtitle={describeDates(injury, today)} />
      {isHeadInjury(injury) && injury.resolvedAt === null ? <ConcussionGuidance /> : null}
      <PainChart injury={injury} today={today} />
      {injury.resolvedAt ? <ResolutionDateCard injury={injury} today={today} /> : null}
      {injury.notes ? (
        <PaddedCard>
          <Text>{injury.notes}</Text>
        </PaddedCard>
      ) : null}
    </>
  );
}

function InjuryDetail({ injury }: { injury: Injury }): ReactElement {
  const today = useAppSelector(selectToday);
  const writer = useRecordWriter();
  const [painSheet, setPainSheet] = useState<{ entryDate?: LocalDate } | null>(null);

  function saveResolution(): void {
    writer.saveWithUndo([buildUpsert('injury', resolveInjury(injury, today))], 'Injury resolved');
  }

  function deleteInjury(): void {
    closeSheet();
    writer.saveWithUndo([buildDeletion('injury', injury.id)], 'Injury deleted');
  }

  const actions = [
    {
      label: 'Edit injury',
      icon: Pencil,
      onPress: () => router.push(`/injuries/edit?id=${injury.id}`),
    },
    { label: 'Delete injury', icon: Trash, onPress: deleteInjury, isDestructive: true },
  ];
  return (
    <Sheet
      title="Injury"
      layout="fill"
      action={<ActionMenu title={getInjuryTitle(injury)} actions={actions} />}
      footer={
        injury.resolvedAt ? (
          <Button label="Reopen injury" variant="secondary" onPress={() => setPainSheet({})} />
        ) : (
          <ButtonRow>
            <Button label="Resolve" variant="secondary" onPress={saveResolution} />
            <Button label="Update pain" onPress={() => setPainSheet({})} />
          </ButtonRow>
        )
      }
    >
      <GroupedList
        header={<InjuryOverview injury={injury} today={today} />}
        groups={[{ title: 'Pain history', items: [...injury.painHistory].reverse() }]}
        getKey={({ date }) => date}
        renderRow={({ date, pain }) => (
          <Row
            title={formatRelativeDay(date, today)}
            trailing={
              <SegmentMeter
                label="Pain"
                litCount={pain}
                segmentCount={LIMITS.PainEntry.pain.max}
                segmentWidth={5}
                color={pain >= PENALTY_PAIN_THRESHOLD ? 'amber' : 'text'}
              />
            }
            value={String(pain)}
            onPress={() => setPainSheet({ entryDate: date })}
          />
        )}
      />
      {painSheet ? (
        <PainSheet injury={injury} {...painSheet} onDismiss={() => setPainSheet(null)} />
      ) : null}
    </Sheet>
  );
}

export function InjuryScreen(): ReactElement {
  const injury = useRecord('injury', useLocalSearchParams<{ id: string }>().id);
  return injury ? <InjuryDetail injury={injury} /> : <MissingRecordSheet name="Injury" />;
}
