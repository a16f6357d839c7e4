import { createSearchMatcher, normalizeText } from '@/domain/text/search';
import type { Exercise } from '@/types/records';

import { describeExercise } from './attributes';
import { EXERCISE_CATALOG } from './catalog';
import { buildNameKey, tokenizeName } from './match-exercise';

interface SearchEntry {
  exercise: Exercise;
  /** The name and each alias. */
  names: string[];
  nameKeys: string[];
  fullText: string;
}

function normalizeName(name: string): string {
  return tokenizeName(name).join(' ');
}

/** The catalogue and `customExercises`, in alphabetical order. */
export function buildSearchIndex(customExercises: readonly Exercise[]): SearchEntry[] {
  const exercises: (Exercise & { aliases?: string[] })[] = [
    ...EXERCISE_CATALOG,
    ...customExercises,
  ];
  return exercises
    .map((exercise) => {
      const variants = [exercise.name, ...(exercise.aliases ?? [])];
      const text = [...variants, describeExercise(exercise)].join(' ');
      // The last part lets a partly typed "pullu" or "skullc" match.
      const joinedName = normalizeText(exercise.name).replaceAll(' ', '');
      const fullText = `${normalizeName(text)} ${normalizeText(text)} ${joinedName}`;
      return {
        exercise,
        names: variants.map(normalizeName),
        nameKeys: variants.map(buildNameKey),
        fullText,
      };
    })
    .sort((first, second) => (first.names[0] < second.names[0] ? -1 : 1));
}

/** Ranks an exact name first, then a name's start, any part of a name, and muscle or equipment. */
export function searchExercises(index: readonly SearchEntry[], query: string): Exercise[] {
  const normalizedQuery = normalizeName(query);
  const isMatch = createSearchMatcher(normalizedQuery);
  const queryKey = buildNameKey(query);
  function getRank({ names, nameKeys }: SearchEntry): number {
    if (nameKeys.includes(queryKey)) return 0;
    if (names[0].startsWith(normalizedQuery)) return 1;
    return names.some(isMatch) ? 2 : 3;
  }
  return index
    .filter((entry) => isMatch(entry.fullText))
    .map((entry) => ({ exercise: entry.exercise, rank: getRank(entry) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ exercise }) => exercise);
}
