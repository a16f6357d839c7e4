export const TIMER_PATH = '/timer';

const APP_SCHEME = /^roundbook:\/*/i;
/** Android opens this link for the start-exercise capability, with the spoken name. */
const EXERCISE_LINK = /^\/start-exercise\/?(?:\?name=([^&#]*))?/;
const ENCODED_SEPARATORS = /%[\da-f]{2}|\+/gi;

// The first match wins, so "boxing round timer" opens the timer.
const EXERCISE_PATHS: [RegExp, string][] = [
  [/\b(timer|rounds?)\b/, TIMER_PATH],
  [/\b(speak|voice|dictat)/, '/speak'],
  [/\b(combat|bjj|jiu|mma|martial|muay|(kick)?box|wrestl|grappl|spar|judo)/, '/log/combat'],
  [/\b(strength|weight|(power)?lift|gym)/, '/log/strength'],
  [/\b(endurance|cardio|run|jog|walk|cycl|bik|rid(e|ing)|swim|row)/, '/log/endurance'],
  [/\b(mobility|yoga|stretch|pilates)/, '/log/mobility'],
  [/\b(team|soccer|rugby|hockey)|ball\b/, '/log/team'],
];

/**
 * The route that a `roundbook://` link or a path opens. An unknown exercise name opens the log
 * picker. A link with another scheme is returned unchanged. Never throws.
 */
export function resolveLink(link: string): string {
  const path = link.replace(APP_SCHEME, '/');
  const exerciseMatch = EXERCISE_LINK.exec(path);
  if (!exerciseMatch) return path;
  const name = (exerciseMatch[1] ?? '').replace(ENCODED_SEPARATORS, ' ').toLowerCase();
  return EXERCISE_PATHS.find(([pattern]) => pattern.test(name))?.[1] ?? '/log';
}
