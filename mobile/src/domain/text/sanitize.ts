// With the `u` flag, the range matches only surrogates that are not part of a pair.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Trims `text` and removes what PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}
