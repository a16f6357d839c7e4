import { formatSet, formatSetName } from '@/domain/strength/format';

import { parseSetValues } from './set-values';
import type { WorkoutValues } from './workout-form';

export interface NextSet {
  exerciseName: string;
  /** "110 × 5", or "set 3" while the set is incomplete. */
  setText: string;
}

/** The first unticked set after the last ticked one of the rest's exercise, or in any other. */
export function describeNextSet({
  exercises,
  unitSystem,
  rest,
}: Pick<WorkoutValues, 'exercises' | 'unitSystem' | 'rest'>): NextSet | null {
  const restIndex = exercises.findIndex(({ sets }) => sets.some(({ key }) => key === rest?.setKey));
  if (restIndex === -1) return null;
  for (const { name, kind, sets } of [
    ...exercises.slice(restIndex),
    ...exercises.slice(0, restIndex),
  ]) {
    const index = sets.findLastIndex(({ status }) => status === 'done') + 1;
    if (index === sets.length) continue;
    const { set } = parseSetValues(sets[index], { kind, unitSystem });
    const setText = set
      ? formatSet(set, kind, unitSystem, { hasWeightUnit: false })
      : formatSetName(sets, index);
    return { exerciseName: name, setText };
  }
  return null;
}
