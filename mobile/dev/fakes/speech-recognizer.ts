import type { SpeechFailure, SpeechListener, SpeechRecognizer } from '@/services/speech-recognizer';

import type { Fake } from './fake';

const TICK_INTERVAL_MS = 100;
const TICKS_PER_WORD = 2;
/** Matches the development server's fixed draft. */
const SCRIPT =
  'No-gi class, ninety minutes, about a seven. We drilled the knee slice and arm drags, then five ' +
  'rounds of five. Got Marcus with an RNC and he caught me in a triangle. Felt sharp.';

interface FakeSpeechRecognizer extends Fake<SpeechRecognizer> {
  /** What each recording hears, one word at a time. */
  script: string;
  /** What `prepare` resolves to. */
  failure: SpeechFailure | null;
  hints: string[];
  isListening: boolean;
  interrupt(): void;
}

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  let endRecording: (failure: SpeechFailure | null) => void = () => undefined;

  function start(hints: string[], listener: SpeechListener): () => void {
    const words = fake.script.split(' ');
    let tickCount = 0;
    const interval = setInterval(() => {
      tickCount += 1;
      const wordCount = tickCount / TICKS_PER_WORD;
      const isSpeaking = wordCount <= words.length;
      listener.onLevel(isSpeaking ? Math.abs(Math.sin(tickCount) * Math.cos(tickCount / 3.7)) : 0);
      if (isSpeaking && Number.isInteger(wordCount)) {
        listener.onTranscript(words.slice(0, wordCount).join(' '));
      }
    }, TICK_INTERVAL_MS);
    Object.assign(fake, { hints, isListening: true });
    endRecording = (failure) => {
      if (!fake.isListening) return;
      clearInterval(interval);
      fake.isListening = false;
      listener.onEnd(failure);
    };
    return () => endRecording(null);
  }

  const fake: FakeSpeechRecognizer = {
    script: SCRIPT,
    failure: null,
    hints: [],
    isListening: false,
    prepare: async () => fake.failure,
    start,
    interrupt: () => endRecording('interrupted'),
    panelActions: [
      { label: 'Speech: deny microphone', run: () => void (fake.failure = 'permissionDenied') },
      { label: 'Speech: unsupported', run: () => void (fake.failure = 'unsupported') },
      { label: 'Speech: available', run: () => void (fake.failure = null) },
      { label: 'Speech: interrupt', run: () => fake.interrupt() },
    ],
  };
  return fake;
}
