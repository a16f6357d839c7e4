import type { SpeechRecognizer } from '@/services/speech-recognizer';

import type { Fake } from './fake';

export function createFakeSpeechRecognizer(): Fake<SpeechRecognizer> {
  return { panelActions: [] };
}
