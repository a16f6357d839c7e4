// Hevy, Strong and Fitbod write one row per set.
import { LIMITS } from '@/types/limits.generated';

import { isCardioExercise } from '../activity-types';
import { parseDistanceUnit, parseWeightUnit } from '../csv/header';
import { RowError } from '../import-error';
import { listSets, type ParsedExercise, type ParsedSet, type RowGroup } from '../parsed-file';
import type { Layout } from './detect-layout';
import { getHeaderCell, type SourceReader, type SourceRow } from './source-row';

const WARMUP_TAG = /^(w|warm[ _-]?up|true|wahr|vrai|verdadero|waar|yes)$/i;
const WORKING_TAG = /^([\d.,]*|d|f|normal|drop ?set|failure|false|falsch|faux|falso|onwaar|no)$/i;
const MAX_EXERCISE_COUNT = LIMITS.TrainingSession.exercises.maxItems;

/** Notes repeat on every row, and their line breaks are written as the two characters `\n`. */
function appendNote(notes: string, cell: string): string {
  if (cell === '' || cell === notes) return notes;
  const note = cell.replaceAll('\\n', '\n');
  if (notes.length > LIMITS.TrainingSession.notes.maxLength || notes.includes(note)) return notes;
  return notes === '' ? note : `${notes}\n${note}`;
}

function findOrAddExercise(group: RowGroup, name: string): ParsedExercise {
  const existing = group.exercises.findLast((exercise) => exercise.name === name);
  if (existing) return existing;
  if (group.exercises.length === MAX_EXERCISE_COUNT) {
    throw new RowError(`More than ${MAX_EXERCISE_COUNT} exercises in one session`);
  }
  const exercise = { name, notes: '', sets: [] };
  group.exercises.push(exercise);
  return exercise;
}

function readSet(row: SourceRow, layout: Layout): ParsedSet {
  const tag = row.getText('setTag');
  const isWarmup = WARMUP_TAG.test(tag) || (layout.format.source === 'fitbod' && tag === '1');
  return {
    rowNumber: row.rowNumber,
    reps: row.getNumber('reps'),
    weight: row.getNumber('weight'),
    weightUnit:
      getHeaderCell(layout, 'weight')?.weightUnit ?? parseWeightUnit(row.getText('weightUnit')),
    distance: row.getNumber('distance'),
    distanceUnit:
      getHeaderCell(layout, 'distance')?.distanceUnit ??
      parseDistanceUnit(row.getText('distanceUnit')),
    durationSec: row.getNumber('setDuration'),
    rpe: row.getNumber('rpe'),
    isWarmup,
    unknownTag: isWarmup || WORKING_TAG.test(tag) ? null : tag,
  };
}

/** Strong's "Rest Timer" and "Note" rows, in any language: a word for a tag and nothing lifted. */
function isAnnotation({ unknownTag, reps, weight }: ParsedSet): boolean {
  return unknownTag !== null && unknownTag.length > 1 && reps === 0 && weight === 0;
}

function isCardioSet(exercise: ParsedExercise, set: ParsedSet): boolean {
  const hasMeasure = set.distance > 0 || set.durationSec > 0;
  return set.reps === 0 && set.weight === 0 && hasMeasure && isCardioExercise(exercise.name);
}

function isRepeatedCardioSet(exercise: ParsedExercise, set: ParsedSet): boolean {
  const previous = exercise.sets.at(-1);
  const isSame = previous?.distance === set.distance && previous.durationSec === set.durationSec;
  return isSame && isCardioSet(exercise, set);
}

/** A session of cardio alone becomes an activity. Several efforts stay as its sets. */
function convertCardioGroup(group: RowGroup): RowGroup {
  const exercises = group.exercises.filter(({ sets }) => sets.length > 0);
  const isCardio = exercises.every((exercise) =>
    exercise.sets.every((set) => isCardioSet(exercise, set)),
  );
  if (exercises.length === 0 || !isCardio) return group;

  const [{ name: type, notes }] = exercises;
  const activity = { type, avgHr: 0, routeFileName: '' };
  const [{ distance, distanceUnit, durationSec, rpe }, ...otherSets] = listSets(group);
  if (otherSets.length > 0) {
    return { ...group, activity: { ...activity, distance: 0, distanceUnit, movingSec: 0, rpe: 0 } };
  }
  return {
    ...group,
    notes: appendNote(group.notes, notes),
    durationSec: Math.max(group.durationSec, durationSec),
    exercises: [],
    activity: { ...activity, distance, distanceUnit, movingSec: durationSec, rpe },
  };
}

export function createStrengthReader(layout: Layout): SourceReader {
  const groupsByKey = new Map<string, RowGroup>();
  let lastGroup: RowGroup | undefined;

  function findOrAddGroup(row: SourceRow): RowGroup {
    const startText = row.getText('start');
    const name = row.getText('name');
    if (lastGroup?.startText === startText && lastGroup.name === name) return lastGroup;
    const key = `${startText}\n${name}`;
    lastGroup = groupsByKey.get(key) ?? {
      rowNumber: row.rowNumber,
      startText,
      endText: row.getText('end'),
      name,
      notes: '',
      durationSec: row.getDurationSec('duration'),
      exercises: [],
      activity: null,
    };
    groupsByKey.set(key, lastGroup);
    return lastGroup;
  }

  return {
    readRow(row) {
      const exerciseName = row.getText('exercise');
      if (exerciseName === '') throw new RowError('No exercise name');
      const group = findOrAddGroup(row);
      group.notes = appendNote(group.notes, row.getText('notes'));
      const exercise = findOrAddExercise(group, exerciseName);
      exercise.notes = appendNote(exercise.notes, row.getText('exerciseNotes'));
      const set = readSet(row, layout);
      if (layout.format.source === 'strong' && isAnnotation(set)) return;
      if (layout.format.source === 'fitbod' && isRepeatedCardioSet(exercise, set)) {
        throw new RowError('Repeats the cardio row before it');
      }
      exercise.sets.push(set);
    },
    finish: () => ({
      groups: [...groupsByKey.values()].map(convertCardioGroup),
      likelyDistanceUnit: null,
    }),
  };
}
