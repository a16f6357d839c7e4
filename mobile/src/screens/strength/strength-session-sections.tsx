import type { ReactElement } from 'react';

import { AchievementCard } from '@/components/layout/achievement-card';
import { Section } from '@/components/layout/section';
import { formatTicketSet } from '@/domain/strength/format';
import { listTicketRecords } from '@/domain/strength/progress';
import { countWorkingSets, sumVolumeKg } from '@/domain/strength/sets';
import { describeRecord } from '@/domain/strength/trend';
import { formatCount } from '@/domain/text/numbers';
import { formatWeight, getWeightUnit } from '@/domain/units/weight';
import { useAppSelector } from '@/store/hooks';
import { selectRecordsBySessionId } from '@/store/personal-records';
import { selectUnitSystem } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

import { SessionExerciseCard } from './session-exercise-card';

/** Further records are marked on their exercise. */
const MAX_TICKET_COUNT = 3;

export function StrengthSessionSections({
  session,
}: {
  session: TrainingSession;
}): ReactElement | null {
  const unitSystem = useAppSelector(selectUnitSystem);
  const records = useAppSelector(selectRecordsBySessionId)[session.id] ?? [];
  const { exercises } = session;
  if (exercises.length === 0) return null;
  const volumeKg = sumVolumeKg(exercises);
  return (
    <>
      {listTicketRecords(records)
        .slice(0, MAX_TICKET_COUNT)
        .map((record) => (
          <AchievementCard
            key={record.exerciseId}
            heading="Record"
            title={record.exerciseName}
            subtitle={describeRecord(record, unitSystem)}
            value={formatTicketSet(record.set, unitSystem)}
            valueLabel={
              record.previousSet
                ? `Was ${formatTicketSet(record.previousSet, unitSystem)}`
                : 'First lift'
            }
          />
        ))}
      <Section
        title={formatCount(countWorkingSets(exercises), 'working set')}
        detail={volumeKg > 0 ? formatWeight(volumeKg, getWeightUnit(unitSystem), 0) : undefined}
      >
        {exercises.map((exercise, index) => (
          <SessionExerciseCard
            key={index}
            session={session}
            exercise={exercise}
            records={records}
          />
        ))}
      </Section>
    </>
  );
}
