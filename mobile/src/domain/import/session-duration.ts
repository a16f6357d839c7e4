import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { clamp, sumBy } from 'es-toolkit';

import { LIMITS } from '@/types/limits.generated';

import type { ImportAnswers } from './answers';
import { listSets, type ParsedSession } from './parsed-file';

/** A set of reps together with the rest after it. */
const REP_SET_SEC = 150;
const TIMED_SET_REST_SEC = 60;
const MIN_SEC_PER_SET = 15;
const PLAUSIBLE_LIFTING_SEC = 4 * secondsInHour;
const MAX_ESTIMATE_RATIO = 3;
const PLAUSIBLE_PAUSE_SEC = 30 * secondsInMinute;

export const DEFAULT_DURATION_MIN = 60;

export type DurationProblem = 'missing' | 'implausible';

/** The moving time, or else an estimate from the sets. 0 when the session has neither. */
export function estimateDurationSec(session: ParsedSession): number {
  const estimateSec =
    session.activity?.movingSec ||
    sumBy(listSets(session), ({ durationSec }) =>
      durationSec > 0 ? durationSec + TIMED_SET_REST_SEC : REP_SET_SEC,
    );
  return estimateSec > 0 && estimateSec <= secondsInDay ? estimateSec : 0;
}

function getMaxPlausibleSec(session: ParsedSession): number {
  const { activity } = session;
  const estimateSec = estimateDurationSec(session);
  if (!activity || session.exercises.length > 0) {
    return Math.max(PLAUSIBLE_LIFTING_SEC, MAX_ESTIMATE_RATIO * estimateSec);
  }
  // Moving time says little about a session in one place, such as a gym class.
  if (estimateSec === 0 || activity.distance === 0) return secondsInDay;
  return estimateSec + Math.max(estimateSec, PLAUSIBLE_PAUSE_SEC);
}

export function hasStorableDuration({ durationSec }: ParsedSession): boolean {
  return durationSec > 0 && durationSec <= secondsInDay;
}

export function findDurationProblem(session: ParsedSession): DurationProblem | null {
  const { durationSec } = session;
  if (durationSec <= 0) return 'missing';
  const setCount = sumBy(session.exercises, ({ sets }) => sets.length);
  const maxSec = Math.min(secondsInDay, getMaxPlausibleSec(session));
  return durationSec < setCount * MIN_SEC_PER_SET || durationSec > maxSec ? 'implausible' : null;
}

function resolveDurationSec(session: ParsedSession, answers: ImportAnswers): number {
  const { durationMethod, fixedDurationMin } = answers;
  const isKept = durationMethod === 'recorded' && hasStorableDuration(session);
  if (isKept || findDurationProblem(session) === null) return session.durationSec;
  const estimateSec = durationMethod === 'fixed' ? 0 : estimateDurationSec(session);
  return estimateSec || fixedDurationMin * secondsInMinute;
}

export function resolveDurationMin(session: ParsedSession, answers: ImportAnswers): number {
  const { min, max } = LIMITS.TrainingSession.durationMin;
  return clamp(Math.round(resolveDurationSec(session, answers) / secondsInMinute), min, max);
}
