import { millisecondsInMinute } from 'date-fns/constants';
import { compact, uniqBy } from 'es-toolkit';

import { addDays, type LocalDate } from '@/domain/dates/local-date';
import { getSessionCategory } from '@/domain/ranks/arts';
import type { Discipline, TrainingSession } from '@/types/records';

import { type Category, listDisciplines } from './disciplines';
import { getSessionTitle } from './labels';
import { buildSession, sliceSessions } from './session';
import { buildSessionStart, type SessionStart } from './start-time';

const START_PRECISION_MS = 5 * millisecondsInMinute;
const DEFAULT_DURATION_MIN: Record<Category, number> = {
  combat: 60,
  strength: 60,
  endurance: 30,
  mobility: 20,
  team: 60,
};

/** Athletes log after training, so a proposed session ends at about `now`. */
export function proposeStart(now: Date, durationMin: number): SessionStart {
  const startMs = now.getTime() - durationMin * millisecondsInMinute;
  return buildSessionStart(new Date(startMs - (startMs % START_PRECISION_MS)));
}

/** The start of `proposal`, or an earlier one when a longer `durationMin` would end after `now`. */
export function fitProposedStart(
  proposal: TrainingSession,
  durationMin: number,
  now: Date,
): SessionStart {
  const { startAt, utcOffsetMin, localDate } = proposal;
  const endMs = Date.parse(startAt) + durationMin * millisecondsInMinute;
  const isTooLate = durationMin > proposal.durationMin && endMs > now.getTime();
  return isTooLate ? proposeStart(now, durationMin) : { startAt, utcOffsetMin, localDate };
}

/** A new session with the plan of `previous`, without what was measured or written that day. */
export function buildRepeatedSession(previous: TrainingSession, now: Date): TrainingSession {
  return buildSession({
    ...proposeStart(now, previous.durationMin),
    discipline: previous.discipline,
    durationMin: previous.durationMin,
    intensity: previous.intensity,
    routineName: previous.routineName,
    activityName: previous.activityName,
    tags: previous.tags,
    sessionType: previous.sessionType,
    attire: previous.attire,
    rounds: previous.rounds.map((round) => ({ ...round, avgHr: null })),
    exercises: previous.exercises.map((exercise) => ({ ...exercise, notes: '' })),
    distanceM: previous.distanceM,
    distanceUnit: previous.distanceUnit,
    intervals: previous.intervals,
  });
}

/** What a logger opens with: the last values of its category, or defaults. */
export function proposeSession(
  category: Category,
  sessions: readonly TrainingSession[],
  preferredDisciplines: readonly Discipline[],
  now: Date,
): TrainingSession {
  const previous = sessions.findLast(
    (session) => getSessionCategory(session) === category && session.competitionId === null,
  );
  if (previous && category !== 'strength') {
    const repeated = buildRepeatedSession(previous, now);
    return { ...repeated, routineName: null, tags: [], distanceM: null, intervals: [] };
  }
  const disciplines = listDisciplines(category);
  const durationMin = previous?.durationMin ?? DEFAULT_DURATION_MIN[category];
  return buildSession({
    ...proposeStart(now, durationMin),
    discipline: disciplines.find((item) => preferredDisciplines.includes(item)) ?? disciplines[0],
    durationMin,
  });
}

/** The last session, and what was trained on this weekday a week ago if that differs. */
export function listRepeatCandidates(
  sessions: readonly TrainingSession[],
  today: LocalDate,
): TrainingSession[] {
  const isRepeatable = (session: TrainingSession): boolean => session.competitionId === null;
  const lastWeekDate = addDays(today, -7);
  const candidates = [
    sessions.findLast(isRepeatable),
    sliceSessions(sessions, lastWeekDate, lastWeekDate).findLast(isRepeatable),
  ];
  return uniqBy(compact(candidates), getSessionTitle);
}
