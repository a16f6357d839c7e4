import type { SpeechRecognizer } from '@/services/speech-recognizer';

export const speechRecognizer: SpeechRecognizer = {};
