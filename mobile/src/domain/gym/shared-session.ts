import { pick } from 'es-toolkit';

import type { SharedSession } from '@/types/gym';
import type { TrainingSession } from '@/types/records';

/** What the server would show the gym, for the preview in session detail. */
export function buildSharedSession(session: TrainingSession): SharedSession {
  return {
    ...pick(session, [
      'discipline',
      'routineName',
      'localDate',
      'durationMin',
      'distanceM',
      'techniques',
      'intensity',
      'load',
    ]),
    activityName: session.discipline === 'other' ? session.activityName : null,
    roundCount: session.rounds.length,
  };
}
