import type { Href } from 'expo-router';

import { getSessionCategory } from '@/domain/ranks/arts';
import { useAppDispatch } from '@/store/hooks';
import { saveSessionDraft } from '@/store/session-drafts';
import type { TrainingSession } from '@/types/records';

/** Opens the session's draft if it has one, and otherwise edits the stored session. */
export function getLoggerHref(session: TrainingSession): Href {
  return `/log/${getSessionCategory(session)}?id=${session.id}`;
}

/**
 * The returned function stores an unsaved session from the timer, a template or voice as a draft,
 * and resolves to the link of its logger.
 */
export function useProposeSession(): (session: TrainingSession) => Promise<Href> {
  const dispatch = useAppDispatch();
  return async (session) => {
    await dispatch(saveSessionDraft({ session, formValues: null, isEdit: false }));
    return getLoggerHref(session);
  };
}

/** Opens a new session with the plan of this one. */
export function getRepeatHref(session: TrainingSession): Href {
  return `/log/${getSessionCategory(session)}?repeatId=${session.id}`;
}
