import { LIMITS } from '@/types/limits.generated';

import { EXERCISE_CATALOG } from './catalog';
import { buildCustomExercise } from './custom-exercise';
import { matchExercise } from './match-exercise';
import { buildSearchIndex, searchExercises } from './search-exercises';

function searchIds(query, customExercises = []) {
  return searchExercises(buildSearchIndex(customExercises), query).map(({ id }) => id);
}

describe('the catalogue', () => {
  test('has at least 150 exercises with distinct ids', () => {
    expect(EXERCISE_CATALOG.length).toBeGreaterThanOrEqual(150);
    expect(new Set(EXERCISE_CATALOG.map(({ id }) => id)).size).toBe(EXERCISE_CATALOG.length);
  });

  test('resolves every name and alias to its own exercise', () => {
    const collisions = EXERCISE_CATALOG.flatMap(({ id, name, aliases }) =>
      [name, ...aliases].filter((variant) => matchExercise(variant)?.id !== id),
    );
    expect(collisions).toEqual([]);
  });
});

describe('matchExercise', () => {
  test.each([
    ['Bench Press (Barbell)', 'bench-press'],
    ['Barbell Bench Press', 'bench-press'],
    ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
    ['Bench Press (Smith Machine)', 'smith-machine-bench-press'],
    ['squats', 'back-squat'],
    ['pullups', 'pull-up'],
    ['Pull Up (Weighted)', 'pull-up'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['Farmer’s Carry', 'farmers-carry'],
    ['KB Windmill', 'kettlebell-windmill'],
  ])('resolves %s to %s', (name, expectedId) => {
    expect(matchExercise(name)?.id).toBe(expectedId);
  });

  test.each([
    'Deadlift (Smith Machine)',
    'Squat (Machine)',
    'Bench Press (Cable)',
    'Shoulder Press',
    'constructor',
    '',
  ])('does not match "%s" to a similar lift', (name) => {
    expect(matchExercise(name)).toBeUndefined();
  });

  test('finds a renamed custom exercise by either name', () => {
    const renamed = { ...buildCustomExercise('Bayesian Curl'), name: 'Face-away curl' };
    expect(matchExercise('bayesian curl', [renamed])).toBe(renamed);
    expect(matchExercise('Face away curls', [renamed])).toBe(renamed);
  });

  test('keeps opposite directions apart', () => {
    const downward = buildCustomExercise('Cable Twist (Up to down)');
    expect(matchExercise('Cable Twist (Down to up)', [downward])).toBeUndefined();
  });
});

describe('buildCustomExercise', () => {
  test('derives one id whatever the case and spacing', () => {
    expect(buildCustomExercise(' Band  uchikomi').id).toBe(buildCustomExercise('band Uchikomi').id);
  });

  test("shortens a name to the server's limit", () => {
    expect(buildCustomExercise('a'.repeat(500)).name).toHaveLength(LIMITS.Exercise.name.maxLength);
  });
});

describe('searchExercises', () => {
  test.each([
    ['squat', 'back-squat'],
    ['rdl', 'romanian-deadlift'],
    ['press bench', 'bench-press'],
    ['gi pull', 'gi-pull-up'],
    ['farmers', 'farmers-carry'],
  ])('ranks the expected exercise first for "%s"', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  test('finds exercises by muscle group', () => {
    expect(searchIds('neck')).toContain('wrestlers-bridge');
  });

  test('finds every exercise at each keystroke of its name', () => {
    const index = buildSearchIndex([]);
    const missedQueries = EXERCISE_CATALOG.flatMap((exercise) =>
      [...exercise.name]
        .map((_, position) => exercise.name.slice(0, position + 1))
        .filter((query) => !searchExercises(index, query).includes(exercise)),
    );
    expect(missedQueries).toEqual([]);
  });

  test('includes custom exercises', () => {
    const custom = buildCustomExercise('Agachamento Búlgaro');
    expect(searchIds('bulgaro', [custom])).toEqual([custom.id]);
  });
});
