import { once, uniq } from 'es-toolkit';

import { normalizeText } from '@/domain/text/search';
import type { Exercise } from '@/types/records';

import { type CatalogExercise, EXERCISE_CATALOG } from './catalog';
import { deriveExerciseId } from './custom-exercise';

const WORD_EXPANSIONS = new Map(
  Object.entries({
    bb: 'barbell',
    db: 'dumbbell',
    kb: 'kettlebell',
    one: 'single',
    flye: 'fly',
    flie: 'fly',
    chinup: 'chin up',
    pullup: 'pull up',
    pushup: 'push up',
    situp: 'sit up',
    deadhang: 'dead hang',
    skullcrusher: 'skull crusher',
  }),
);

function removePluralSuffix(word: string): string {
  return word.replace(/(ss|ch)es$/, '$1').replace(/([^s])s$/, '$1');
}

/** The words of `name`, lowercase and singular, with abbreviations expanded. */
export function tokenizeName(name: string): string[] {
  return normalizeText(name)
    .replace(/['’]/g, '')
    .split(/[ ()[\],./]+/)
    .filter((word) => word !== '')
    .map(removePluralSuffix)
    .flatMap((word) => (WORD_EXPANSIONS.get(word) ?? word).split(' '));
}

/** Equal for two names with the same words. */
export function buildNameKey(name: string): string {
  const words = uniq(tokenizeName(name));
  // Word order matters only in a direction, such as "high to low".
  return (words.includes('to') ? words : words.sort()).join(' ');
}

/** Each name, also with the qualifier that other apps add: "(Barbell)" or "(Weighted)". */
function listNameKeys({ name, aliases, equipment, kind }: CatalogExercise): string[] {
  const qualifiers = ['', equipment, ...(kind === 'bodyweight' ? ['bodyweight', 'weighted'] : [])];
  return [name, ...aliases].flatMap((variant) =>
    qualifiers.map((qualifier) => buildNameKey(`${variant} ${qualifier}`)),
  );
}

const getCatalogByNameKey = once(
  () =>
    new Map(
      EXERCISE_CATALOG.flatMap((exercise) =>
        listNameKeys(exercise).map((key) => [key, exercise] as const),
      ),
    ),
);

/**
 * The exercise that `name` denotes, ignoring case, plurals, punctuation and word order.
 * An extra word such as "Smith" or "Incline" makes it another lift, so nothing matches loosely.
 */
export function matchExercise(
  name: string,
  customExercises: readonly Exercise[] = [],
): Exercise | undefined {
  const key = buildNameKey(name);
  const catalogExercise = getCatalogByNameKey().get(key);
  if (catalogExercise) return catalogExercise;
  // A renamed custom exercise keeps the id of its first name.
  const derivedId = deriveExerciseId(name);
  return (
    customExercises.find((exercise) => exercise.id === derivedId) ??
    customExercises.find((exercise) => buildNameKey(exercise.name) === key)
  );
}
