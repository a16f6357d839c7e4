import { clamp, sumBy } from 'es-toolkit';

import { addDays, getLocalDate } from '@/domain/dates/local-date';
import { getDefaultSessionType } from '@/domain/ranks/art-session';
import { getSessionArt } from '@/domain/ranks/arts';
import type { Category } from '@/domain/sessions/disciplines';
import { proposeSession, proposeStart } from '@/domain/sessions/prefill';
import { buildSession } from '@/domain/sessions/session';
import {
  buildLocalStart,
  getStartMinuteOfDay,
  type SessionStart,
} from '@/domain/sessions/start-time';
import { getRoundPlan } from '@/domain/sparring/rounds';
import { getArtCatalog } from '@/domain/techniques/catalog';
import type { TechniqueIndex } from '@/domain/techniques/technique-index';
import { getDefaultDistanceUnit } from '@/domain/units/distance';
import { LIMITS } from '@/types/limits.generated';
import type { Exercise, Partner, Schemas, TrainingSession, UnitSystem } from '@/types/records';

import { type Activity, type ActivitySources, resolveActivity, resolveCategory } from './activity';
import { buildCombatFields, buildSpokenExercise } from './draft-fields';
import { buildTimedFields } from './timed-fields';

type SpokenSession = Schemas['SpokenSession'];

interface DraftSources extends ActivitySources {
  unitSystem: UnitSystem;
  partners: readonly Partner[];
  customExercises: readonly Exercise[];
  getTechniqueIndex: (art: string) => TechniqueIndex;
}

/** Without a time, a session of today has just ended and an earlier one starts like `previous`. */
function resolveStart(
  { date, startTime }: SpokenSession,
  durationMin: number,
  spokenAt: Date,
  previous: TrainingSession | undefined,
): SessionStart {
  const spokenOn = getLocalDate(spokenAt);
  const proposedStart = proposeStart(spokenAt, durationMin);
  if (!startTime) {
    if (!date || date === spokenOn) return proposedStart;
    return buildLocalStart(date, getStartMinuteOfDay(previous ?? proposedStart));
  }
  const [hours, minutes] = startTime.split(':').map(Number);
  const minuteOfDay = hours * 60 + minutes;
  const start = buildLocalStart(date ?? spokenOn, minuteOfDay);
  // "At seven in the evening", said after midnight.
  const isInFuture = Date.parse(start.startAt) > spokenAt.getTime();
  return isInFuture ? buildLocalStart(addDays(spokenOn, -1), minuteOfDay) : start;
}

/** Only fields that the discipline's logger shows, so that nothing is saved unseen. */
function buildLoggerFields(
  spoken: SpokenSession,
  activity: Activity,
  category: Category,
  previous: TrainingSession | undefined,
  sources: DraftSources,
): Partial<TrainingSession> {
  const { distanceM = null } = spoken;
  switch (category) {
    case 'combat': {
      const art = getSessionArt(activity);
      const index = sources.getTechniqueIndex(art);
      const previousPlan = getRoundPlan(previous?.rounds ?? [], getArtCatalog(art).roundSec);
      return {
        ...buildCombatFields(spoken, index, sources.partners, previousPlan),
        sessionType: spoken.sessionType ?? getDefaultSessionType(art),
      };
    }
    case 'strength':
      return {
        exercises: (spoken.exercises ?? []).map((exercise) =>
          buildSpokenExercise(exercise, sources.customExercises),
        ),
      };
    case 'endurance':
      return {
        distanceM,
        distanceUnit: distanceM
          ? getDefaultDistanceUnit(activity.discipline, sources.unitSystem)
          : null,
      };
    case 'team':
    case 'mobility':
      return {};
  }
}

/** The unsaved session for a logger, or null when `spoken` does not tell which logger. */
export function buildVoiceSession(
  spoken: SpokenSession,
  sources: DraftSources,
): TrainingSession | null {
  const activity = resolveActivity(spoken, sources);
  if (!activity) return null;
  const { spokenAt, timedSession } = sources;
  const art = getSessionArt(activity);
  const previous = sources.sessions.findLast(
    (session) => getSessionArt(session) === art && session.competitionId === null,
  );
  const category = resolveCategory(spoken, activity, previous);
  const fields = buildLoggerFields(spoken, activity, category, previous, sources);
  const usualMin = (previous ?? proposeSession(category, [], [], spokenAt)).durationMin;
  const roundsMin = sumBy(fields.rounds ?? [], ({ workSec, restSec }) => workSec + restSec) / 60;
  const durationMin =
    spoken.durationMin ??
    clamp(Math.ceil(roundsMin), usualMin, LIMITS.TrainingSession.durationMin.max);
  const draft = buildSession({
    ...activity,
    ...resolveStart(spoken, durationMin, spokenAt, previous),
    ...fields,
    source: 'voice',
    durationMin,
    intensity: spoken.intensity ?? null,
    notes: spoken.notes ?? '',
  });
  if (!timedSession) return draft;
  return buildSession({ ...draft, ...buildTimedFields(spoken, draft, timedSession) });
}
