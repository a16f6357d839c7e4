import { sliceByDate } from '@/domain/collections/sorted-search';
import type { LocalDate } from '@/domain/dates/local-date';
import { computeSessionLoad } from '@/domain/load/session-load';
import { createId } from '@/domain/records/ids';
import type { TrainingSession } from '@/types/records';

import type { SessionStart } from './start-time';

type SessionFields = Pick<TrainingSession, 'discipline' | 'durationMin'> &
  SessionStart &
  Partial<TrainingSession>;

/** Fills in the empty fields and computes `load`. Every new or edited session passes here. */
export function buildSession(fields: SessionFields): TrainingSession {
  const session: TrainingSession = {
    id: fields.id ?? createId(),
    source: 'manual',
    externalId: null,
    mergedIds: [],
    intensity: null,
    load: 0,
    routineName: null,
    activityName: null,
    notes: '',
    tags: [],
    sessionType: null,
    attire: null,
    rounds: [],
    techniques: [],
    sparringNotes: [],
    competitionId: null,
    exercises: [],
    distanceM: null,
    distanceUnit: null,
    movingSec: null,
    intervals: [],
    avgHr: null,
    hrZoneSec: null,
    ...fields,
  };
  session.load = computeSessionLoad(session);
  return session;
}

/** `sessions` must be in date order, as the store keeps them. Includes both ends. */
export function sliceSessions(
  sessions: readonly TrainingSession[],
  startDate: LocalDate,
  endDate: LocalDate,
): TrainingSession[] {
  return sliceByDate(sessions, (session) => session.localDate, startDate, endDate);
}
