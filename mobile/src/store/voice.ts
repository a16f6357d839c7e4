import { format } from 'date-fns/format';
import { union } from 'es-toolkit';

import { getLocalDate } from '@/domain/dates/local-date';
import { createId } from '@/domain/records/ids';
import type { Category } from '@/domain/sessions/disciplines';
import { proposeSession } from '@/domain/sessions/prefill';
import { listRecentPartners } from '@/domain/sparring/notes';
import { sanitizeText } from '@/domain/text/sanitize';
import { describesTimedSession } from '@/domain/voice/activity';
import { buildVoiceSession } from '@/domain/voice/draft';
import { listSpeechHints } from '@/domain/voice/hints';
import type { TrainingSession } from '@/types/records';

import { defineLocalValue } from './local-values';
import { selectPrimaryArt } from './martial-arts';
import { selectCustomExercises } from './personal-records';
import { selectDisciplines, selectRecordById, selectSessions, selectUnitSystem } from './selectors';
import { selectNoteEntries, selectPartners } from './sparring';
import type { AppThunk, RootState } from './state';
import { selectTechniqueIndex, selectTechniqueIndexGetter } from './techniques';
import { discardTimedSession, findTimedSession } from './timed-session';

export interface VoiceNote {
  transcript: string;
  /** "Yesterday" is resolved against this, also when the draft is requested days later. */
  spokenAt: string;
  /** Shared by every draft of this note, so a second attempt replaces the first. */
  sessionId: string;
  /** Whether the latest draft holds the round timer's session. */
  hasTimedRounds: boolean;
}

export const voiceNote = defineLocalValue<VoiceNote | null>('voiceNote', null);

/** The note until its session is saved, so a discarded draft does not lose the transcript. */
export function selectPendingVoiceNote(state: RootState): VoiceNote | null {
  const note = voiceNote.select(state);
  return note && !selectRecordById(state, 'session', note.sessionId) ? note : null;
}

/** Erases the note once its session is saved. Deleting that session must not bring it back. */
export function eraseLoggedVoiceNote(): AppThunk {
  return async (dispatch, getState) => {
    const note = voiceNote.select(getState());
    if (!note || selectPendingVoiceNote(getState())) return;
    await Promise.all([
      dispatch(voiceNote.save(null)),
      note.hasTimedRounds && dispatch(discardTimedSession(new Date(note.spokenAt))),
    ]);
  };
}

export function saveTranscript(transcript: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const note = selectPendingVoiceNote(getState()) ?? {
      spokenAt: services.clock.now().toISOString(),
      sessionId: createId(),
      hasTimedRounds: false,
    };
    return dispatch(voiceNote.save(transcript === '' ? null : { ...note, transcript }));
  };
}

export function buildSpeechHints(state: RootState): string[] {
  const partners = union(listRecentPartners(selectNoteEntries(state)), selectPartners(state));
  const { techniques } = selectTechniqueIndex(state, selectPrimaryArt(state));
  return listSpeechHints(
    partners.map(({ name }) => name),
    selectSessions(state),
    techniques.map(({ name }) => name),
  );
}

export interface VoiceDraft {
  /** Unsaved. */
  session: TrainingSession;
  hasTimedRounds: boolean;
}

/** Resolves to null if the note describes no session. Rejects with `ApiError`. */
export function requestDraft(note: VoiceNote): AppThunk<Promise<VoiceDraft | null>> {
  return async (_dispatch, getState, { api }) => {
    const state = getState();
    const spokenAt = new Date(note.spokenAt);
    const preferences = {
      unitSystem: selectUnitSystem(state),
      disciplines: selectDisciplines(state),
    };
    const body = {
      ...preferences,
      transcript: sanitizeText(note.transcript),
      spokenOn: getLocalDate(spokenAt),
      spokenAt: format(spokenAt, 'HH:mm'),
    };
    const spoken = await api.send((client) => client.POST('/coach/draft', { body }));
    const timed = findTimedSession(state, spokenAt);
    const timedSession = timed && describesTimedSession(spoken, timed) ? timed : null;
    const session = buildVoiceSession(spoken, {
      ...preferences,
      spokenAt,
      timedSession,
      sessions: selectSessions(state),
      partners: selectPartners(state),
      customExercises: selectCustomExercises(state),
      getTechniqueIndex: selectTechniqueIndexGetter(state),
    });
    if (!session) return null;
    return { session: { ...session, id: note.sessionId }, hasTimedRounds: timedSession !== null };
  };
}

/** The round timer's session or the logger's usual proposal, with the transcript in its notes. */
export function buildManualDraft(
  state: RootState,
  note: VoiceNote,
  category: Category,
): VoiceDraft {
  const spokenAt = new Date(note.spokenAt);
  const timedSession = category === 'combat' ? findTimedSession(state, spokenAt) : null;
  const session =
    timedSession ??
    proposeSession(category, selectSessions(state), selectDisciplines(state), spokenAt);
  return {
    session: { ...session, id: note.sessionId, notes: sanitizeText(note.transcript) },
    hasTimedRounds: timedSession !== null,
  };
}
