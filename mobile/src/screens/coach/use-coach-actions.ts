import { useRef } from 'react';

import { useShowToast } from '@/components/feedback/toast-context';
import { buildQuestion } from '@/domain/coach/thread';
import { buildDeletion } from '@/domain/records/changes';
import { sanitizeText } from '@/domain/text/sanitize';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useServices } from '@/services/services-context';
import { askCoach, coachInput, selectThread, selectUnansweredQuestion } from '@/store/coach';
import { useAppStore } from '@/store/hooks';

interface CoachActions {
  sendPreset: (text: string) => void;
  sendInput: () => void;
  retry: () => void;
  clearThread: () => void;
}

export function useCoachActions(): CoachActions {
  const { dispatch, getState } = useAppStore();
  const { clock } = useServices();
  const writer = useRecordWriter();
  const showToast = useShowToast();
  // A double tap arrives before the first question is stored and the controls are disabled.
  const isSending = useRef(false);

  async function send(text: string, onStorageError?: () => void): Promise<void> {
    if (isSending.current || text === '') return;
    isSending.current = true;
    try {
      await dispatch(askCoach(buildQuestion(text, selectThread(getState()), clock.now())));
    } catch {
      showToast({ message: "Couldn't save the message. Free up some space.", isError: true });
      onStorageError?.();
    } finally {
      isSending.current = false;
    }
  }

  function sendInput(): void {
    if (isSending.current) return;
    const input = coachInput.select(getState());
    void dispatch(coachInput.save(null));
    void send(sanitizeText(input), () => dispatch(coachInput.save(input)));
  }

  function retry(): void {
    const unanswered = selectUnansweredQuestion(getState());
    if (unanswered && !unanswered.isWaiting) void dispatch(askCoach(unanswered.question));
  }

  function clearThread(): void {
    isSending.current = false;
    const changes = selectThread(getState()).map(({ id }) => buildDeletion('coachMessage', id));
    void writer.saveWithUndo(changes, 'Conversation cleared');
  }

  return { sendPreset: (text) => void send(text), sendInput, retry, clearThread };
}
