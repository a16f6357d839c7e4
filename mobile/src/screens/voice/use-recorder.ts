import { useEffect, useRef, useState } from 'react';

import { joinTranscripts, MAX_RECORDING_SEC } from '@/domain/voice/transcript';
import { useServices } from '@/services/services-context';
import type { SpeechFailure } from '@/services/speech-recognizer';
import { useAppStore } from '@/store/hooks';
import { buildSpeechHints, selectPendingVoiceNote } from '@/store/voice';
import { LIMITS } from '@/types/limits.generated';

import { LEVEL_COUNT } from './level-meter';

const MAX_TRANSCRIPT_LENGTH = LIMITS.DraftRequest.transcript.maxLength;

/** Why a recording did not start, or ended without a tap on Stop or without words. */
export type RecordingIssue = SpeechFailure | 'timeLimit' | 'lengthLimit' | 'noSpeech';

type RecorderState =
  | { status: 'idle'; issue: RecordingIssue | null }
  | { status: 'preparing' }
  | { status: 'recording'; endMs: number };

interface Recorder {
  state: RecorderState;
  /** The latest input levels, oldest first. */
  levels: number[];
  start: () => Promise<void>;
  stop: () => void;
  clearIssue: () => void;
}

/** Appends speech to the pending transcript. Unmounting stops the microphone. */
export function useRecorder(onTranscript: (transcript: string) => void): Recorder {
  const { speechRecognizer, clock, haptics } = useServices();
  const store = useAppStore();
  const [state, setState] = useState<RecorderState>({ status: 'idle', issue: null });
  const [levels, setLevels] = useState<number[]>([]);
  const activeRecording = useRef<AbortController | null>(null);
  const stop = (): void => activeRecording.current?.abort();
  useEffect(() => stop, []);

  function finish(issue: RecordingIssue | null): void {
    activeRecording.current = null;
    setState({ status: 'idle', issue });
    setLevels([]);
  }

  function listen(signal: AbortSignal): void {
    const earlierText = selectPendingVoiceNote(store.getState())?.transcript ?? '';
    let hasSpeech = false;
    let limit: RecordingIssue | null = null;
    const stopAtLimit = (issue: RecordingIssue): void => {
      limit = issue;
      stop();
    };
    const timeout = setTimeout(() => stopAtLimit('timeLimit'), MAX_RECORDING_SEC * 1000);
    setState({ status: 'recording', endMs: clock.now().getTime() + MAX_RECORDING_SEC * 1000 });
    const stopListening = speechRecognizer.start(buildSpeechHints(store.getState()), {
      onLevel: (level) => setLevels((previous) => [...previous, level].slice(-LEVEL_COUNT)),
      onTranscript(text) {
        hasSpeech ||= text !== '';
        const transcript = joinTranscripts(earlierText, text);
        onTranscript(transcript.slice(0, MAX_TRANSCRIPT_LENGTH));
        if (transcript.length > MAX_TRANSCRIPT_LENGTH) stopAtLimit('lengthLimit');
      },
      onEnd(failure) {
        clearTimeout(timeout);
        haptics.play(failure ? 'error' : 'success');
        finish(failure ?? (hasSpeech ? limit : 'noSpeech'));
      },
    });
    signal.addEventListener('abort', stopListening);
  }

  async function start(): Promise<void> {
    if (activeRecording.current) return;
    const { signal } = (activeRecording.current = new AbortController());
    setState({ status: 'preparing' });
    const failure = await speechRecognizer.prepare();
    if (failure || signal.aborted) finish(failure);
    else listen(signal);
  }

  return { state, levels, start, stop, clearIssue: () => finish(null) };
}
