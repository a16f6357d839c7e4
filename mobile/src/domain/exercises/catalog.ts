import { normalizeText } from '@/domain/text/search';
import type { Exercise } from '@/types/records';

import { CATALOG_ENTRIES } from './catalog-entries';

export interface CatalogExercise extends Exercise {
  aliases: string[];
}

export const EXERCISE_CATALOG: readonly CatalogExercise[] = Object.entries(CATALOG_ENTRIES).flatMap(
  ([muscleGroup, entries]) =>
    entries.map(([name, equipment, kind, aliases, instructions]) => ({
      id: normalizeText(name).replaceAll("'", '').replaceAll(' ', '-'),
      name,
      muscleGroup,
      equipment,
      kind,
      aliases,
      instructions,
    })),
);

const CATALOG_BY_ID = new Map(EXERCISE_CATALOG.map((exercise) => [exercise.id, exercise]));

export function findExercise(
  id: string,
  customExercises: readonly Exercise[] = [],
): Exercise | undefined {
  return CATALOG_BY_ID.get(id) ?? customExercises.find((exercise) => exercise.id === id);
}
