import { omit, pickBy } from 'es-toolkit';

import type { TrainingSession } from '@/types/records';

import { defineLocalValue } from './local-values';
import { selectRecordById } from './selectors';
import type { AppThunk, RootState } from './state';

export interface SessionDraft {
  /** What the logger opened with. */
  session: TrainingSession;
  /** The logger's unsaved form values. null until a field is changed. */
  formValues: object | null;
  isEdit: boolean;
}

const sessionDrafts = defineLocalValue<Record<string, SessionDraft>>('sessionDrafts', {});

/** Keyed by session id, oldest first. */
export function selectSessionDrafts(state: RootState): Record<string, SessionDraft> {
  return sessionDrafts.select(state);
}

/** Leaves out the edits of deleted sessions, which no screen can reach. */
function selectReachableDrafts(state: RootState): Record<string, SessionDraft> {
  return pickBy(
    selectSessionDrafts(state),
    ({ session, isEdit }) =>
      !isEdit || selectRecordById(state, 'session', session.id) !== undefined,
  ) as Record<string, SessionDraft>;
}

export function saveSessionDraft(draft: SessionDraft): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      sessionDrafts.save({ ...selectReachableDrafts(getState()), [draft.session.id]: draft }),
    );
}

export function deleteSessionDraft(sessionId: string): AppThunk {
  return (dispatch, getState) =>
    dispatch(sessionDrafts.save(omit(selectReachableDrafts(getState()), [sessionId])));
}
