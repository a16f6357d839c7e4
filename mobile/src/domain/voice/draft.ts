import { addDays, getLocalDate } from '@/domain/dates/local-date';
import { type Category, getCategory } from '@/domain/sessions/disciplines';
import { proposeSession, proposeStart } from '@/domain/sessions/prefill';
import { buildSession } from '@/domain/sessions/session';
import {
  buildLocalStart,
  getStartMinuteOfDay,
  type SessionStart,
} from '@/domain/sessions/start-time';
import type { TechniqueIndex } from '@/domain/techniques/technique-index';
import { getDefaultDistanceUnit } from '@/domain/units/distance';
import type {
  Discipline,
  Exercise,
  Partner,
  Schemas,
  TrainingSession,
  UnitSystem,
} from '@/types/records';

import { buildCombatFields, buildSpokenExercise } from './draft-fields';
import { buildTimedFields } from './timed-fields';

type SpokenSession = Schemas['SpokenSession'];

interface DraftSources {
  spokenAt: Date;
  unitSystem: UnitSystem;
  disciplines: readonly Discipline[];
  sessions: readonly TrainingSession[];
  /** The round timer's session, if `describesTimedSession` holds for it. */
  timedSession: TrainingSession | null;
  partners: readonly Partner[];
  customExercises: readonly Exercise[];
  getTechniqueIndex: (art: string) => TechniqueIndex;
}

function inferCategory(spoken: SpokenSession): Category | null {
  if (spoken.exercises?.length) return 'strength';
  if (spoken.roundCount || spoken.techniques?.length || spoken.sparringNotes?.length) {
    return 'combat';
  }
  return spoken.distanceM ? 'endurance' : null;
}

/** False when `spoken` names another day or another discipline than the round timer's `timed`. */
export function describesTimedSession(spoken: SpokenSession, timed: TrainingSession): boolean {
  if (spoken.date && spoken.date !== timed.localDate) return false;
  if (spoken.discipline) return spoken.discipline === timed.discipline;
  return (inferCategory(spoken) ?? 'combat') === 'combat';
}

function resolveDiscipline(spoken: SpokenSession, sources: DraftSources): Discipline | null {
  if (spoken.discipline) return spoken.discipline;
  if (sources.timedSession) return sources.timedSession.discipline;
  const category = inferCategory(spoken);
  const { sessions, disciplines, spokenAt } = sources;
  return category && proposeSession(category, sessions, disciplines, spokenAt).discipline;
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
  discipline: Discipline,
  previous: TrainingSession | undefined,
  sources: DraftSources,
): Partial<TrainingSession> {
  const { activityName = null, distanceM = null } = spoken;
  switch (getCategory(discipline)) {
    case 'combat': {
      const index = sources.getTechniqueIndex(discipline);
      return buildCombatFields(spoken, index, sources.partners, previous?.rounds ?? []);
    }
    case 'strength':
      return {
        exercises: (spoken.exercises ?? []).map((exercise) =>
          buildSpokenExercise(exercise, sources.customExercises),
        ),
      };
    case 'endurance':
      return {
        activityName: discipline === 'other' ? activityName : null,
        distanceM,
        distanceUnit: distanceM ? getDefaultDistanceUnit(discipline, sources.unitSystem) : null,
      };
    case 'team':
      return { activityName };
    case 'mobility':
      return {};
  }
}

/** The unsaved session for a logger, or null when `spoken` does not tell which logger. */
export function buildVoiceSession(
  spoken: SpokenSession,
  sources: DraftSources,
): TrainingSession | null {
  const discipline = resolveDiscipline(spoken, sources);
  if (!discipline) return null;
  const { spokenAt, timedSession } = sources;
  const sessions = sources.sessions.filter(
    (session) => session.discipline === discipline && session.competitionId === null,
  );
  const previous = sessions.at(-1);
  const durationMin =
    spoken.durationMin ??
    proposeSession(getCategory(discipline), sessions, [discipline], spokenAt).durationMin;
  const draft = buildSession({
    ...resolveStart(spoken, durationMin, spokenAt, previous),
    ...buildLoggerFields(spoken, discipline, previous, sources),
    source: 'voice',
    discipline,
    durationMin,
    intensity: spoken.intensity ?? null,
    notes: spoken.notes ?? '',
  });
  if (!timedSession) return draft;
  return buildSession({ ...draft, ...buildTimedFields(spoken, draft, timedSession) });
}
