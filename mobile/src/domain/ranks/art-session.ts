import { proposeSession } from '@/domain/sessions/prefill';
import { buildSession } from '@/domain/sessions/session';
import type { Schemas, TrainingSession } from '@/types/records';

import { buildArtFields, getSessionArt, isCombatDiscipline, PRESET_ARTS } from './arts';

/** Prefilled, since the estimate for an `other` session is that of a walk. */
const OTHER_ART_INTENSITY = 5;

/** A custom art always has a type, since `getSessionCategory` recognizes it by that. */
export function getDefaultSessionType(art: string): Schemas['SessionType'] | null {
  return PRESET_ARTS.includes(art) ? null : 'class';
}

/** What the combat logger opens with for `art`: the last values of that art, or defaults. */
export function proposeArtSession(
  art: string,
  sessions: readonly TrainingSession[],
  now: Date,
): TrainingSession {
  const artSessions = sessions.filter((session) => getSessionArt(session) === art);
  const session = proposeSession('combat', artSessions, [], now);
  return buildSession({
    ...session,
    ...buildArtFields(art),
    intensity: session.intensity ?? (isCombatDiscipline(art) ? null : OTHER_ART_INTENSITY),
    sessionType: session.sessionType ?? getDefaultSessionType(art),
  });
}
