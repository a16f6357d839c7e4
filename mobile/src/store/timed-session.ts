// The round timer's last session, until it is logged. Speak puts its rounds in a voice draft.
import { millisecondsInHour } from 'date-fns/constants';

import { getPosition } from '@/domain/timer/timer-run';
import { buildTimerSession } from '@/domain/timer/timer-session';
import type { TrainingSession } from '@/types/records';

import { defineLocalValue } from './local-values';
import { selectSessions } from './selectors';
import { deleteSessionDraft, selectSessionDrafts } from './session-drafts';
import type { AppThunk, RootState } from './state';
import { timerRun } from './timer';

/** Rounds that started longer ago belong to another session. */
const MAX_AGE_MS = 6 * millisecondsInHour;

/** The id of the logger draft that the timer made last. */
export const timerDraftId = defineLocalValue<string | null>('timerDraftId', null);

function findUnloggedSession(state: RootState, timestampMs: number): TrainingSession | null {
  const run = timerRun.select(state);
  if (run && getPosition(run, timestampMs).isFinished) {
    return buildTimerSession(run, timestampMs, selectSessions(state));
  }
  const draft = selectSessionDrafts(state)[timerDraftId.select(state) ?? ''];
  // A draft that the athlete has edited stays their own.
  return draft && !draft.isEdit && !draft.formValues ? draft.session : null;
}

/** The run that had finished by `spokenAt`, or else the timer's unedited draft. Not memoized. */
export function findTimedSession(state: RootState, spokenAt: Date): TrainingSession | null {
  const session = findUnloggedSession(state, spokenAt.getTime());
  if (!session) return null;
  const ageMs = spokenAt.getTime() - Date.parse(session.startAt);
  return ageMs >= 0 && ageMs <= MAX_AGE_MS ? session : null;
}

/** Removes the run or draft that `findTimedSession` finds, so that it is not logged twice. */
export function discardTimedSession(spokenAt: Date): AppThunk {
  return async (dispatch, getState) => {
    const session = findTimedSession(getState(), spokenAt);
    if (!session) return;
    const isDraft = session.id in selectSessionDrafts(getState());
    await dispatch(isDraft ? deleteSessionDraft(session.id) : timerRun.save(null));
  };
}
