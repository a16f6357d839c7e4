// Works out what was trained, and so which logger opens.
import { pick } from 'es-toolkit';

import {
  buildArtFields,
  getSessionArt,
  getSessionCategory,
  isCombatSession,
  PRESET_ARTS,
  resolveArt,
} from '@/domain/ranks/arts';
import type { Category } from '@/domain/sessions/disciplines';
import { proposeSession } from '@/domain/sessions/prefill';
import type { Discipline, Schemas, TrainingSession } from '@/types/records';

type SpokenSession = Schemas['SpokenSession'];
export type Activity = Pick<TrainingSession, 'discipline' | 'activityName'>;

export interface ActivitySources {
  spokenAt: Date;
  disciplines: readonly Discipline[];
  sessions: readonly TrainingSession[];
  /** The round timer's session, if `describesTimedSession` holds for it. */
  timedSession: TrainingSession | null;
}

function inferCategory(spoken: SpokenSession): Category | null {
  if (spoken.exercises?.length) return 'strength';
  if (spoken.roundCount || spoken.techniques?.length || spoken.sparringNotes?.length) {
    return 'combat';
  }
  return spoken.distanceM ? 'endurance' : null;
}

function getNamedActivity({ discipline, activityName = null }: SpokenSession): Activity | null {
  if (!discipline) return null;
  const art = resolveArt(activityName ?? '', []);
  if (discipline === 'other' && PRESET_ARTS.includes(art)) return buildArtFields(art);
  const hasName = discipline === 'other' || discipline === 'team_sport';
  return { discipline, activityName: hasName ? activityName : null };
}

/** False when `spoken` names another day or another activity than the round timer's `timed`. */
export function describesTimedSession(spoken: SpokenSession, timed: TrainingSession): boolean {
  if (spoken.date && spoken.date !== timed.localDate) return false;
  const activity = getNamedActivity(spoken);
  if (activity) return getSessionArt(activity) === getSessionArt(timed);
  return (inferCategory(spoken) ?? 'combat') === 'combat';
}

/** null when nothing in `spoken` tells the activity. */
export function resolveActivity(spoken: SpokenSession, sources: ActivitySources): Activity | null {
  const { sessions, disciplines, spokenAt, timedSession } = sources;
  const category = inferCategory(spoken);
  const activity =
    getNamedActivity(spoken) ??
    timedSession ??
    (category && proposeSession(category, sessions, disciplines, spokenAt));
  return activity && pick(activity, ['discipline', 'activityName']);
}

/**
 * A named activity is a custom art if `previous` was logged as one, or if techniques or sparring
 * were described. Rounds or a class do not tell: a rowing workout can have both.
 */
export function resolveCategory(
  spoken: SpokenSession,
  activity: Activity,
  previous: TrainingSession | undefined,
): Category {
  const isMartialArt = previous
    ? isCombatSession(previous)
    : Boolean(spoken.techniques?.length || spoken.sparringNotes?.length);
  const isCustomArt = activity.discipline === 'other' && activity.activityName && isMartialArt;
  return isCustomArt ? 'combat' : getSessionCategory({ ...activity, sessionType: null });
}
