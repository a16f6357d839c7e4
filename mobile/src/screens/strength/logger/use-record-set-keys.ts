import { useMemo } from 'react';

import { listRecordSets } from '@/domain/strength/personal-records';
import { useAppSelector } from '@/store/hooks';
import { selectPersonalRecords } from '@/store/personal-records';
import type { UnitSystem } from '@/types/records';

import type { ExerciseValues } from './exercise-values';
import { parseSetValues } from './set-values';

/** The keys of the ticked sets that beat a record set by `previousStartAt`. */
export function useRecordSetKeys(
  { exerciseId, kind, sets }: ExerciseValues,
  unitSystem: UnitSystem,
  previousStartAt: string | undefined,
): string[] {
  const records = useAppSelector(selectPersonalRecords);
  const earlierRecords = useMemo(
    () =>
      records.filter(
        (record) =>
          record.exerciseId === exerciseId &&
          previousStartAt !== undefined &&
          Date.parse(record.achievedAt) <= Date.parse(previousStartAt),
      ),
    [records, exerciseId, previousStartAt],
  );
  const keysBySet = new Map(
    sets.flatMap((values) => {
      const { set } = parseSetValues(values, { kind, unitSystem });
      return set && values.status === 'done' ? [[set, values.key] as const] : [];
    }),
  );
  return listRecordSets([...keysBySet.keys()], earlierRecords).flatMap(
    (set) => keysBySet.get(set) ?? [],
  );
}
