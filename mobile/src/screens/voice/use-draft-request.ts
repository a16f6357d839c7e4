import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { describeModelError, type ModelFailure } from '@/api/describe-model-error';
import type { Category } from '@/domain/sessions/disciplines';
import { useProposeSession } from '@/screens/logger/logger-links';
import { useAppStore } from '@/store/hooks';
import { buildManualSession, requestDraft, type VoiceNote } from '@/store/voice';
import type { TrainingSession } from '@/types/records';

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

  async function openLogger(loadSession: () => Promise<TrainingSession | null>): Promise<void> {
    setIsPending(true);
    setFailure(null);
    try {
      const session = await loadSession();
      // A late response must not replace whichever screen the athlete has opened since.
      if (!isMounted.current) return;
      if (session) router.replace(await proposeSession(session));
      else setFailure(NO_SESSION);
    } catch (error) {
      setFailure(describeModelError(error));
    } finally {
      setIsPending(false);
    }
  }

  return {
    isPending,
    failure,
    openDraft: (note) => openLogger(() => store.dispatch(requestDraft(note))),
    openManualForm: (note, category) =>
      openLogger(async () => buildManualSession(store.getState(), note, category)),
    clearFailure: () => setFailure(null),
  };
}
