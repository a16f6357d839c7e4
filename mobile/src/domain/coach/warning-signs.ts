import { normalizeText } from '@/domain/text/search';

const WARNING_SIGN_PATTERN =
  /\b(concuss\w*|(knocked|passed|blacked|choked) out|t?ko|unconscious|dizz\w+|vertigo|headaches?|double vision|slurr\w+|seizure|vomit\w*|threw up|tingling|neck pain|hit my head)\b/;

/** Whether English `text` names a sign of a head or neck injury. Needs no model or connection. */
export function hasWarningSign(text: string): boolean {
  return WARNING_SIGN_PATTERN.test(normalizeText(text));
}
