import { type Category, getCategory } from '@/domain/sessions/disciplines';
import { buildRepeatedSession, proposeSession } from '@/domain/sessions/prefill';
import { selectProfile, selectRecordById, selectSessions } from '@/store/selectors';
import { selectSessionDrafts, type SessionDraft } from '@/store/session-drafts';
import type { RootState } from '@/store/state';

export type LoggerParams = { id?: string; repeatId?: string };

/** What a logger opens with, given its route parameters. */
export function resolveDraft(
  state: RootState,
  category: Category,
  { id, repeatId }: LoggerParams,
  now: Date,
): SessionDraft {
  const drafts = Object.values(selectSessionDrafts(state));
  const storedDraft = drafts.find((draft) => draft.session.id === id);
  const storedSession = selectRecordById(state, 'session', id);
  // The stored session may have changed since the draft, in fields that the form does not hold.
  if (storedSession)
    return { session: storedSession, formValues: storedDraft?.formValues ?? null, isEdit: true };
  if (storedDraft) return storedDraft;

  const repeated = selectRecordById(state, 'session', repeatId);
  if (repeated)
    return { session: buildRepeatedSession(repeated, now), formValues: null, isEdit: false };

  const unfinishedDraft = drafts.findLast(
    (draft) => !draft.isEdit && getCategory(draft.session.discipline) === category,
  );
  if (unfinishedDraft) return unfinishedDraft;

  const disciplines = selectProfile(state)?.disciplines ?? [];
  const session = proposeSession(category, selectSessions(state), disciplines, now);
  return { session, formValues: null, isEdit: false };
}
