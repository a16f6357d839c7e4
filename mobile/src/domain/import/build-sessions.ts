import { uniqBy } from 'es-toolkit';

import { forEachInBatches } from '@/domain/collections/batches';
import { convertWallClock, getZoneOffsetMin } from '@/domain/dates/time-zones';
import { buildSession } from '@/domain/sessions/session';
import { buildSessionStart, type SessionStart } from '@/domain/sessions/start-time';
import { sanitizeText } from '@/domain/text/sanitize';
import { convertToMetres, getDefaultDistanceUnit } from '@/domain/units/distance';
import { LIMITS } from '@/types/limits.generated';
import type {
  Discipline,
  Exercise,
  SessionExercise,
  StrengthSet,
  TrainingSession,
  UnitSystem,
} from '@/types/records';

import { formatActivityType } from './activity-types';
import type { ImportAnswers } from './answers';
import { convertSet, findDistanceProblem, findSetProblem } from './convert-set';
import { ExerciseResolver } from './exercise-resolver';
import {
  type ParsedActivity,
  type ParsedExercise,
  type ParsedFile,
  type ParsedSession,
  skipGroup,
  type SkippedRow,
} from './parsed-file';
import { resolveDurationMin } from './session-duration';

const SESSION_LIMITS = LIMITS.TrainingSession;
const MAX_SET_COUNT = LIMITS.SessionExercise.sets.maxItems;

interface AthleteContext {
  unitSystem: UnitSystem;
  customExercises: readonly Exercise[];
}

/** Records that the server accepts, and the rows that gave none. */
export interface BuiltSessions {
  /** Oldest first. */
  sessions: TrainingSession[];
  /** One for each name that the app does not know, the most used first. */
  unknownExercises: Exercise[];
  /** The `unknownExercises` that the athlete did not match. */
  newExercises: Exercise[];
  skippedRows: SkippedRow[];
}

function fitText(text: string, { maxLength }: { maxLength: number }): string {
  return text === '' ? text : sanitizeText(text.slice(0, maxLength));
}

function roundWithin(value: number, { min, max }: { min: number; max: number }): number | null {
  const rounded = Math.round(value);
  return rounded >= min && rounded <= max ? rounded : null;
}

function resolveStart(parsed: ParsedSession, timeZone: string | null): SessionStart {
  const { start, localWallClock } = parsed;
  if (timeZone === null) return buildSessionStart(start);
  const instant = localWallClock ? convertWallClock(localWallClock, timeZone) : start;
  return buildSessionStart(instant, getZoneOffsetMin(instant, timeZone));
}

function buildActivityFields(
  activity: ParsedActivity,
  discipline: Discipline,
  answers: ImportAnswers,
  unitSystem: UnitSystem,
): Partial<TrainingSession> {
  const writtenUnit = activity.distanceUnit ?? answers.distanceUnit;
  const unit = writtenUnit === 'pool' ? answers.poolUnit : writtenUnit;
  const distanceM = convertToMetres(activity.distance, unit) || null;
  // On land, metres are how the file stores a distance, not how the athlete reads it.
  const isStorageUnit = unit === 'm' && discipline !== 'swimming';
  const displayUnit = isStorageUnit ? getDefaultDistanceUnit(discipline, unitSystem) : unit;
  const keepsTypeName = discipline === 'other' || discipline === 'team_sport';
  const typeName = formatActivityType(activity.type);
  return {
    activityName: (keepsTypeName && fitText(typeName, SESSION_LIMITS.activityName)) || null,
    distanceM,
    distanceUnit: distanceM === null ? null : displayUnit,
    movingSec:
      distanceM === null ? null : roundWithin(activity.movingSec, SESSION_LIMITS.movingSec),
    intensity: roundWithin(activity.rpe, SESSION_LIMITS.intensity),
    avgHr: roundWithin(activity.avgHr, SESSION_LIMITS.avgHr),
  };
}

export async function buildSessions(
  file: ParsedFile,
  answers: ImportAnswers,
  { unitSystem, customExercises }: AthleteContext,
): Promise<BuiltSessions> {
  const resolver = new ExerciseResolver(customExercises, answers.exerciseMatches);
  const sessions: TrainingSession[] = [];
  const skippedRows = [...file.skippedRows];

  function buildExercise(exercise: ParsedExercise): SessionExercise | null {
    const sets: StrengthSet[] = [];
    for (const parsedSet of exercise.sets) {
      const set = convertSet(parsedSet, answers);
      const isFull = sets.length === MAX_SET_COUNT;
      const reason = isFull
        ? `More than ${MAX_SET_COUNT} sets of one exercise`
        : findSetProblem(set);
      if (reason === null) sets.push(set);
      else skippedRows.push({ rowNumber: parsedSet.rowNumber, reason });
    }
    if (sets.length === 0) return null;
    const notes = fitText(exercise.notes, LIMITS.SessionExercise.notes);
    return resolver.buildSessionExercise(exercise.name, notes, sets);
  }

  function skipSession(parsed: ParsedSession, reason: string): void {
    for (const row of skipGroup(parsed, reason)) skippedRows.push(row);
  }

  await forEachInBatches(file.sessions, (parsed) => {
    const { id, activity } = parsed;
    const discipline = activity
      ? (answers.disciplinesByType.get(activity.type) ?? 'other')
      : 'strength';
    if (discipline === 'skip') return skipSession(parsed, 'You left out this activity type');
    const fields = activity && buildActivityFields(activity, discipline, answers, unitSystem);
    const distanceProblem = findDistanceProblem(fields?.distanceM ?? null);
    if (distanceProblem) return skipSession(parsed, distanceProblem);

    sessions.push(
      buildSession({
        id,
        externalId: id,
        source: `csv_${file.source}`,
        discipline,
        durationMin: resolveDurationMin(parsed, answers),
        routineName: fitText(parsed.name, SESSION_LIMITS.routineName) || null,
        notes: fitText(parsed.notes, SESSION_LIMITS.notes),
        exercises: parsed.exercises.map(buildExercise).filter((exercise) => exercise !== null),
        ...resolveStart(parsed, answers.timeZone),
        ...fields,
      }),
    );
  });
  return {
    sessions,
    unknownExercises: resolver.listUnknownExercises(),
    newExercises: resolver.listCreatedExercises(),
    skippedRows: uniqBy(skippedRows, ({ rowNumber }) => rowNumber),
  };
}
