import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { describeModelError, type ModelFailure } from '@/api/describe-model-error';
import type { Category } from '@/domain/sessions/disciplines';
import { useProposeSession } from '@/screens/logger/logger-links';
import { useAppStore } from '@/store/hooks';
import {
  buildManualDraft,
  requestDraft,
  type VoiceDraft,
  type VoiceNote,
  voiceNote,
} from '@/store/voice';

const NO_SESSION: ModelFailure = {
  code: 'no_session',
  message: 'Add what you trained, such as BJJ or a run, and try again.',
};

interface DraftRequest {
  isPending: boolean;
  failure: ModelFailure | null;
  openDraft: (note: VoiceNote) => Promise<void>;
  openManualForm: (note: VoiceNote, category: Category) => Promise<void>;
  clearFailure: () => void;
}

/** Opens a logger with an unsaved session. Only the logger's Save stores it. */
export function useDraftRequest(): DraftRequest {
  const store = useAppStore();
  const proposeSession = useProposeSession();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<ModelFailure | null>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  async function openLogger(
    note: VoiceNote,
    loadDraft: () => Promise<VoiceDraft | null>,
  ): Promise<void> {
    setIsPending(true);
    setFailure(null);
    try {
      const draft = await loadDraft();
      // A late response must not replace whichever screen the athlete has opened since.
      if (!isMounted.current) return;
      if (!draft) return setFailure(NO_SESSION);
      await store.dispatch(voiceNote.save({ ...note, hasTimedRounds: draft.hasTimedRounds }));
      router.replace(await proposeSession(draft.session));
    } catch (error) {
      setFailure(describeModelError(error));
    } finally {
      setIsPending(false);
    }
  }

  return {
    isPending,
    failure,
    openDraft: (note) => openLogger(note, () => store.dispatch(requestDraft(note))),
    openManualForm: (note, category) =>
      openLogger(note, async () => buildManualDraft(store.getState(), note, category)),
    clearFailure: () => setFailure(null),
  };
}
