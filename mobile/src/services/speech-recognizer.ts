export type SpeechFailure =
  'unsupported' | 'permissionDenied' | 'languageDownloading' | 'interrupted' | 'failed';

export interface SpeechListener {
  /** Everything recognized since `start`. Later calls may revise the last words. */
  onTranscript(transcript: string): void;
  /** The input level, from 0 to 1. */
  onLevel(level: number): void;
  /** The last call. `failure` is null after a stop. */
  onEnd(failure: SpeechFailure | null): void;
}

/** Transcribes on the device. No audio is stored or sent. */
export interface SpeechRecognizer {
  /** Checks support and requests permission. Resolves to null when `start` may be called. */
  prepare(): Promise<SpeechFailure | null>;
  /** Listens until the returned function is called. `hints` are names to expect. */
  start(hints: string[], listener: SpeechListener): () => void;
}
