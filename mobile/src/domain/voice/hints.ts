import { compact, uniq } from 'es-toolkit';

import type { TrainingSession } from '@/types/records';

/** Apple's limit for `contextualStrings`. */
const MAX_HINT_COUNT = 100;
const MAX_PARTNER_COUNT = 25;
const RECENT_SESSION_COUNT = 40;

/** Partners, then the techniques and exercises of recent sessions, then `techniqueNames`. */
export function listSpeechHints(
  partnerNames: readonly string[],
  sessions: readonly TrainingSession[],
  techniqueNames: readonly string[],
): string[] {
  const recentNames = sessions
    .slice(-RECENT_SESSION_COUNT)
    .reverse()
    .flatMap(({ techniques, sparringNotes, exercises }) => [
      ...techniques,
      ...sparringNotes.flatMap(({ landed, conceded }) => [...landed, ...conceded]),
      ...exercises.map(({ name }) => name),
    ]);
  const names = [...partnerNames.slice(0, MAX_PARTNER_COUNT), ...recentNames, ...techniqueNames];
  return uniq(compact(names)).slice(0, MAX_HINT_COUNT);
}
