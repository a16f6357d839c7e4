import { proposeArtSession } from '@/domain/ranks/art-session';
import { getSessionArt, getSessionCategory, sanitizeArt } from '@/domain/ranks/arts';
import type { Category } from '@/domain/sessions/disciplines';
import { buildRepeatedSession, proposeSession } from '@/domain/sessions/prefill';
import { pickChangedValues } from '@/screens/shared/changed-values';
import { selectDisciplines, selectRecordById, selectSessions } from '@/store/selectors';
import { selectSessionDrafts, type SessionDraft } from '@/store/session-drafts';
import type { RootState } from '@/store/state';
import type { TrainingSession } from '@/types/records';

export type LoggerParams = { id?: string; repeatId?: string; art?: string };

/** What a logger opens with, given its route parameters. */
export function resolveDraft(
  state: RootState,
  category: Category,
  { id, repeatId, ...params }: LoggerParams,
  now: Date,
  getEditValues: (session: TrainingSession) => object,
): SessionDraft {
  const drafts = Object.values(selectSessionDrafts(state));
  const storedDraft = drafts.find((draft) => draft.session.id === id);
  const storedSession = selectRecordById(state, 'session', id);
  if (storedSession) {
    // The session may have changed since the draft, so only the edited fields are restored.
    const formValues = storedDraft?.formValues
      ? pickChangedValues(storedDraft.formValues, getEditValues(storedDraft.session))
      : null;
    return { session: storedSession, formValues, isEdit: true };
  }
  if (storedDraft) return storedDraft;

  const repeated = selectRecordById(state, 'session', repeatId);
  if (repeated)
    return { session: buildRepeatedSession(repeated, now), formValues: null, isEdit: false };

  const art = category === 'combat' && sanitizeArt(params.art);
  const unfinishedDraft = drafts.findLast(
    (draft) =>
      !draft.isEdit &&
      getSessionCategory(draft.session) === category &&
      (!art || getSessionArt(draft.session) === art),
  );
  if (unfinishedDraft) return unfinishedDraft;

  const disciplines = selectDisciplines(state);
  const sessions = selectSessions(state);
  const session = art
    ? proposeArtSession(art, sessions, now)
    : proposeSession(category, sessions, disciplines, now);
  return { session, formValues: null, isEdit: false };
}
