import type { Href } from 'expo-router';

import { getCategory } from '@/domain/sessions/disciplines';
import { useAppDispatch } from '@/store/hooks';
import { saveSessionDraft } from '@/store/session-drafts';
import type { TrainingSession } from '@/types/records';

/** Opens the session's draft if it has one, and otherwise edits the stored session. */
export function getLoggerHref({
  discipline,
  id,
}: Pick<TrainingSession, 'discipline' | 'id'>): Href {
  return `/log/${getCategory(discipline)}?id=${id}`;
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
export function getRepeatHref({ discipline, id }: TrainingSession): Href {
  return `/log/${getCategory(discipline)}?repeatId=${id}`;
}
