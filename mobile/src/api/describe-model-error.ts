import { getErrorCode } from './api-error';
import { describeApiError } from './describe-error';

const MESSAGES: Partial<Record<string, string>> = {
  coach_unavailable: 'Whoever runs your Roundbook server has not connected an AI model yet.',
  model_timeout: 'The AI model took too long to answer. Try again.',
  model_busy: 'The AI model is busy. Try again in a minute.',
  model_failed: 'The AI model had a problem. Try again in a moment.',
  model_refused: 'The AI model declined this one. Try other words.',
  model_output_invalid: "The AI model's answer could not be used. Try again.",
};

export interface ModelFailure {
  code: string;
  /** What happened and what to do. */
  message: string;
}

/** For the `/coach` endpoints. */
export function describeModelError(error: unknown): ModelFailure {
  const code = getErrorCode(error);
  return { code, message: MESSAGES[code] ?? describeApiError(error) };
}
