import { omit } from 'es-toolkit';

import type { TrainingSession } from '@/types/records';

import { defineLocalValue } from './local-values';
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

export function saveSessionDraft(draft: SessionDraft): AppThunk {
  return (dispatch, getState) =>
    dispatch(sessionDrafts.save({ ...selectSessionDrafts(getState()), [draft.session.id]: draft }));
}

export function deleteSessionDraft(sessionId: string): AppThunk {
  return (dispatch, getState) =>
    dispatch(sessionDrafts.save(omit(selectSessionDrafts(getState()), [sessionId])));
}
