import { buildCustomExercise } from '@/domain/exercises/custom-exercise';
import { matchExercise } from '@/domain/exercises/match-exercise';

import {
  convertExport,
  EXPORTS,
  FITBOD_HEADER,
  HEVY_HEADER,
  STRONG_HEADER,
} from '../../../testing/import-files';

function buildStrongRow({
  duration = '1h',
  exercise = 'Squat (Barbell)',
  tag = '1',
  weight = 100,
  reps = 5,
  rpe = '',
} = {}) {
  return `2026-12-14 18:00:00,Legs,${duration},${exercise},${tag},${weight},${reps},0,0,,,${rpe}`;
}

function convertStrongRows(rows, answers) {
  return convertExport([STRONG_HEADER, ...rows.map(buildStrongRow)], answers);
}

describe('Strong', () => {
  test('keeps names, notes, RPE and warmups, and no rest timer rows', async () => {
    const { sessions, skippedRows } = await convertExport(EXPORTS.strong);
    expect(skippedRows).toEqual([]);
    expect(sessions[0]).toMatchObject({
      source: 'csv_strong',
      routineName: 'Easy day',
      notes: 'Slept badly',
      durationMin: 60,
      exercises: [
        { notes: 'Pause each rep', sets: [{ isWarmup: true }, { isWarmup: false, rpe: 6 }] },
      ],
    });
  });

  test('takes effort from the working sets', async () => {
    const { sessions } = await convertExport(EXPORTS.strong);
    expect(sessions.map(({ load }) => Math.round(load))).toEqual([60, 114]);
  });

  test('reads units that change from row to row', async () => {
    const { sets } = await convertExport([
      'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;Distance;Distance Unit;Seconds',
      '2026-12-14 18:00:00;A;Deadlift;1;100;lbs;5;;;0',
      '2026-12-14 18:00:00;A;Farmers Walk;1;30;kg;;0.1;mi.;60',
    ]);
    expect(sets).toMatchObject([
      { weightKg: expect.closeTo(45.359) },
      { weightKg: 30, distanceM: expect.closeTo(160.93), durationSec: 60, reps: null },
    ]);
  });

  test('reads the oldest layout, whose headers are units', async () => {
    const { sets } = await convertExport([
      'Date;Workout Name;Exercise Name;Set Order;lbs;Reps;mi.;Seconds;Notes',
      '2017-02-01 19:30:30;A;Deadlift;0;100;5;0;0;',
    ]);
    expect(sets[0].weightKg).toBeCloseTo(45.359);
  });

  test('moves the text of a Note row to its exercise', async () => {
    const { sessions } = await convertExport([
      'Workout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (kg);Reps;Notes',
      '1;2026-12-14 18:00:00;A;2580;Deadlift;Note;;;Hook grip',
      '1;2026-12-14 18:00:00;A;2580;Deadlift;1;100;5;',
    ]);
    expect(sessions).toMatchObject([
      { durationMin: 43, exercises: [{ notes: 'Hook grip', sets: [{ reps: 5 }] }] },
    ]);
  });

  test('reads a translated header by its column order', async () => {
    const header =
      'Fecha,Nombre del entrenamiento,Duración,Ejercicio,Serie,Peso,Rep,Distancia,Segundos,Notas,Más notas,RPE';
    const { sets } = await convertExport([header, buildStrongRow({ rpe: 8 })], {
      weightUnit: 'kg',
    });
    expect(sets).toMatchObject([{ weightKg: 100, reps: 5, rpe: 8 }]);
  });

  test.each([
    [
      ['É', '1'],
      [true, false],
    ],
    [
      ['1', 'É'],
      [false, false],
    ],
  ])('preselects the meaning of an unknown tag from its position in %j', async (tags, expected) => {
    const { sets } = await convertStrongRows(tags.map((tag) => ({ tag })));
    expect(sets.map(({ isWarmup }) => isWarmup)).toEqual(expected);
  });

  test.each([
    [[135, 185, 225], 'metric', 'lb'],
    [[44.09245, 110.23113], 'metric', 'lb'],
    [[12, 22.5, 62.5], 'imperial', 'kg'],
    [[20, 40, 60], 'imperial', 'lb'],
  ])('preselects the unit of %j for a %s athlete as %s', async (weights, unitSystem, expected) => {
    const { answers } = await convertStrongRows(
      weights.map((weight) => ({ weight })),
      { unitSystem },
    );
    expect(answers.weightUnit).toBe(expected);
  });
});

describe('set limits', () => {
  test.each([
    [{ reps: 101 }, 'Reps are outside 1 to 100'],
    [{ reps: 0 }, 'No reps, time or distance'],
    [{ reps: 5.5 }, "Reps aren't a whole number"],
    [{ weight: 501 }, 'Weight is outside 0 to 500 kg'],
    [{ weight: 'heavy' }, "“heavy” under Weight isn't a clear number"],
    [{ rpe: 11 }, 'RPE is outside 1 to 10'],
  ])('skips the set %j and keeps its session', async (row, reason) => {
    const { sessions, skippedRows } = await convertStrongRows([row], { weightUnit: 'kg' });
    expect(skippedRows).toEqual([{ rowNumber: 2, reason }]);
    expect(sessions).toHaveLength(1);
  });

  test('applies the weight limit after conversion', async () => {
    const { sets } = await convertStrongRows([{ weight: 900 }], { weightUnit: 'lb' });
    expect(sets[0].weightKg).toBeCloseTo(408.23);
  });

  test('keeps at most 200 sets of an exercise', async () => {
    const { sets, skippedRows } = await convertStrongRows(Array(201).fill({}));
    expect([sets.length, skippedRows[0].rowNumber]).toEqual([200, 202]);
  });
});

describe('durations', () => {
  test.each([
    ['', {}, 10],
    ['166h 14m', {}, 10],
    ['9h', {}, 10],
    ['9h', { durationMethod: 'recorded' }, 540],
    ['166h 14m', { durationMethod: 'recorded' }, 10],
    ['', { durationMethod: 'fixed', fixedDurationMin: 45 }, 45],
    ['2h', { durationMethod: 'fixed' }, 120],
  ])('resolves "%s" with the answers %j to %d minutes', async (duration, answers, expected) => {
    const { sessions } = await convertStrongRows(Array(4).fill({ duration }), answers);
    expect(sessions[0].durationMin).toBe(expected);
  });
});

describe('exercises', () => {
  test('joins a catalogue lift and creates a custom exercise for any other', async () => {
    const { sessions, newExercises } = await convertExport(EXPORTS.strong);
    expect(newExercises).toMatchObject([{ name: 'Sandbag Toss', kind: 'weighted' }]);
    expect(sessions[1].exercises.map(({ exerciseId }) => exerciseId)).toEqual([
      matchExercise('Barbell bench press').id,
      newExercises[0].id,
    ]);
  });

  test("reuses the athlete's custom exercise", async () => {
    const customExercises = [buildCustomExercise('sandbag toss')];
    expect((await convertExport(EXPORTS.strong, { customExercises })).newExercises).toEqual([]);
  });

  test('treats the weight of an unknown assisted exercise as assistance', async () => {
    const { newExercises } = await convertStrongRows([{ exercise: 'Barra Fixa Assistida' }]);
    expect(newExercises[0].kind).toBe('assisted');
  });
});

describe('Hevy', () => {
  test('reads local times, escaped line breaks and timed sets', async () => {
    const { sessions } = await convertExport(EXPORTS.hevy);
    expect(sessions).toMatchObject([
      {
        startAt: '2026-07-14T15:50:00.000Z',
        durationMin: 55,
        notes: 'One\nTwo',
        exercises: [
          { notes: 'Belt on', sets: [{ isWarmup: true }, { weightKg: 102.5, rpe: 8.5 }] },
          { kind: 'timed', sets: [{ durationSec: 45 }] },
        ],
      },
    ]);
  });

  test('takes pounds from the header, whatever the answer', async () => {
    const lines = [HEVY_HEADER.replace('weight_kg', 'weight_lbs'), EXPORTS.hevy[1]];
    expect((await convertExport(lines, { weightUnit: 'kg' })).sets[0].weightKg).toBeCloseTo(27.216);
  });
});

describe('Fitbod', () => {
  test('ignores the multiplier', async () => {
    const { sets } = await convertExport(EXPORTS.fitbod);
    expect(sets).toMatchObject([{ weightKg: 12, isWarmup: true }, { weightKg: 22.5 }]);
  });

  test('turns a cardio row, also one written twice, into one session', async () => {
    const row = EXPORTS.fitbod[3];
    const { sessions, skippedRows } = await convertExport([FITBOD_HEADER, row, row]);
    expect(sessions).toMatchObject([{ discipline: 'running', distanceM: 5000, durationMin: 25 }]);
    expect(skippedRows).toMatchObject([{ rowNumber: 3 }]);
  });

  test('keeps equal timed sets', async () => {
    const row = '2026-07-14 19:47:42 +0000,Plank, 0,0.0,30.0,0.0,0.0,0.0,false,, 0.0';
    expect((await convertExport([FITBOD_HEADER, row, row])).sets).toHaveLength(2);
  });
});
