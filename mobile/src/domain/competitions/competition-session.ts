import { buildArtFields } from '@/domain/ranks/arts';
import { deriveId } from '@/domain/records/ids';
import { proposeStart } from '@/domain/sessions/prefill';
import { buildSession } from '@/domain/sessions/session';
import { buildLocalStart } from '@/domain/sessions/start-time';
import type { Competition, TrainingSession } from '@/types/records';

import { isContested, listMatches } from './competition';

const WARM_UP_MIN = 30;
const MINUTES_PER_MATCH = 10;
const INTENSITY = 9;
const START_MINUTE_OF_DAY = 10 * 60;

/** The competition day as a session, for the athlete to confirm in the logger. */
export function proposeCompetitionSession(competition: Competition, now: Date): TrainingSession {
  const { id, name, date, art, entries } = competition;
  const matchCount = listMatches(competition).filter(({ outcome }) => isContested(outcome)).length;
  const durationMin = WARM_UP_MIN + MINUTES_PER_MATCH * Math.max(1, matchCount);
  const recentStart = proposeStart(now, durationMin);
  return buildSession({
    ...(recentStart.localDate === date ? recentStart : buildLocalStart(date, START_MINUTE_OF_DAY)),
    // Derived, so logging the day on two phones gives one session.
    id: deriveId('competition-session', id),
    ...buildArtFields(art),
    sessionType: 'competition',
    attire: entries.at(0)?.attire ?? null,
    routineName: name,
    competitionId: id,
    durationMin,
    intensity: INTENSITY,
  });
}
