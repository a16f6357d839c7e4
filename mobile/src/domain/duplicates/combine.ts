import { millisecondsInMinute } from 'date-fns/constants';

import { addDays } from '@/domain/dates/local-date';
import { buildDeletion, buildUpsert, type RecordChange } from '@/domain/records/changes';
import { sliceSessions } from '@/domain/sessions/session';
import type { Route, TrainingSession } from '@/types/records';

import { isAutomatic } from './match';
import { mergeSessions } from './merge';

function getEndMs({ startAt, durationMin }: TrainingSession): number {
  return Date.parse(startAt) + durationMin * millisecondsInMinute;
}

/**
 * The automatic sessions that overlap a manual or voice `session`, or the reverse, with those of
 * the same discipline first. `sessions` must be in date order.
 */
export function listCombinableSessions(
  sessions: readonly TrainingSession[],
  session: TrainingSession,
): TrainingSession[] {
  const rankByDiscipline = ({ discipline }: TrainingSession): number =>
    discipline === session.discipline ? 0 : 1;
  return sliceSessions(sessions, addDays(session.localDate, -1), addDays(session.localDate, 1))
    .filter(
      (other) =>
        isAutomatic(other) !== isAutomatic(session) &&
        Date.parse(other.startAt) < getEndMs(session) &&
        Date.parse(session.startAt) < getEndMs(other),
    )
    .sort((first, second) => rankByDiscipline(first) - rankByDiscipline(second));
}

/** Fills `manual` from `automatic` and deletes the latter. `route`, if given, moves to `manual`. */
export function planCombination(
  manual: TrainingSession,
  automatic: TrainingSession,
  route: Route | null,
): RecordChange[] {
  // The activity name of another discipline would become the manual session's title.
  const activityName = automatic.discipline === manual.discipline ? automatic.activityName : null;
  return [
    buildUpsert('session', mergeSessions(manual, { ...automatic, activityName })),
    ...(route ? [buildUpsert('route', { ...route, id: manual.id })] : []),
    buildDeletion('session', automatic.id),
  ];
}
