import { millisecondsInMinute } from 'date-fns/constants';
import { clamp, compact, groupBy } from 'es-toolkit';

import { buildArtFields, getSessionArt } from '@/domain/ranks/arts';
import { buildSession } from '@/domain/sessions/session';
import { buildSessionStart } from '@/domain/sessions/start-time';
import { buildSparringNote } from '@/domain/sparring/notes';
import { LIMITS } from '@/types/limits.generated';
import type { TrainingSession } from '@/types/records';

import {
  getPartnerKey,
  getPosition,
  getTimeInPhaseMs,
  listPhases,
  listWorkedPhases,
  type TimerPhase,
  type TimerRun,
} from './timer-run';

/**
 * The unsaved session of `run` when it ends at `nowMs`, or null when no round was worked.
 * It lasts until the last bell or the current pause. `sessions` supplies the last attire.
 */
export function buildTimerSession(
  run: TimerRun,
  nowMs: number,
  sessions: readonly TrainingSession[],
): TrainingSession | null {
  const { elapsedMs } = getPosition(run, nowMs);
  const workedPhases = listWorkedPhases(run, elapsedMs);
  if (workedPhases.length === 0) return null;

  const phases = listPhases(run);
  const getSpentSec = (phase: TimerPhase | undefined): number =>
    phase ? Math.round(getTimeInPhaseMs(phase, elapsedMs) / 1000) : 0;
  const partners = compact(workedPhases.map(({ roundIndex }) => run.partners[roundIndex]));
  const durationMin = Math.round((elapsedMs + run.pausedDurationMs) / millisecondsInMinute);
  const { min, max } = LIMITS.TrainingSession.durationMin;
  const { art, sessionType } = run.settings;

  return buildSession({
    ...buildSessionStart(new Date(run.startedAtMs)),
    ...buildArtFields(art),
    sessionType,
    attire: sessions.findLast((session) => getSessionArt(session) === art)?.attire ?? null,
    durationMin: clamp(durationMin, min, max),
    rounds: workedPhases.map((phase) => ({
      workSec: getSpentSec(phase),
      restSec: getSpentSec(phases.at(phase.index + 1)),
      avgHr: null,
    })),
    sparringNotes: Object.values(groupBy(partners, getPartnerKey)).map((rounds) =>
      buildSparringNote({ ...rounds[0], roundCount: rounds.length }),
    ),
  });
}
