import { clamp, range } from 'es-toolkit';

import type { ExerciseKind } from '@/domain/exercises/attributes';
import { findExercise } from '@/domain/exercises/catalog';
import { formatCount } from '@/domain/text/numbers';
import { LIMITS } from '@/types/limits.generated';
import type { Exercise, SessionExercise, StrengthSet, Template } from '@/types/records';

import type { ExerciseHistories } from './exercise-history';
import { buildStrengthSet, listWorkingSets } from './sets';

export type TemplateItem = Template['items'][number];

export function hasReps(kind: ExerciseKind): boolean {
  return kind !== 'timed' && kind !== 'distance';
}

/** Keeps each exercise's count of working sets, and the reps of the first. */
export function buildTemplateItems(exercises: readonly SessionExercise[]): TemplateItem[] {
  const { min, max } = LIMITS.TemplateItem.sets;
  return exercises.map(({ exerciseId, sets }) => {
    const workingSets = listWorkingSets(sets);
    const reps = workingSets.at(0)?.reps ?? null;
    return { exerciseId, sets: clamp(workingSets.length, min, max), reps };
  });
}

/** Last time's warmups, then the item's sets and reps at last time's weights. */
function proposeTemplateSets(item: TemplateItem, previousSets: StrengthSet[]): StrengthSet[] {
  const previousWorkingSets = listWorkingSets(previousSets);
  const workingSets = range(item.sets).map((index) => {
    const previous = previousWorkingSets.at(index) ?? previousWorkingSets.at(-1);
    return buildStrengthSet({ ...previous, reps: item.reps ?? previous?.reps ?? null });
  });
  const warmups = previousSets.filter((set) => set.isWarmup);
  return [...warmups, ...workingSets].slice(-LIMITS.SessionExercise.sets.maxItems);
}

/** Leaves out a custom exercise that was deleted without ever being logged. */
export function buildTemplateExercises(
  template: Template,
  customExercises: readonly Exercise[],
  histories: ExerciseHistories,
): SessionExercise[] {
  return template.items.flatMap((item) => {
    const history = histories.get(item.exerciseId);
    const exercise = findExercise(item.exerciseId, customExercises) ?? history;
    if (!exercise) return [];
    const sets = proposeTemplateSets(item, history?.entries.at(-1)?.sets ?? []);
    const { name, kind } = exercise;
    return [{ exerciseId: item.exerciseId, name, kind, notes: '', sets }];
  });
}

/** "Back squat, Deadlift, Plank". */
export function describeTemplate(template: Template, customExercises: readonly Exercise[]): string {
  const names = template.items.flatMap(
    ({ exerciseId }) => findExercise(exerciseId, customExercises)?.name ?? [],
  );
  return names.join(', ') || formatCount(template.items.length, 'exercise');
}
