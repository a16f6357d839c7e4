// A run holds only timestamps and durations, so its state is correct after a suspension or restart.
import { clamp, range } from 'es-toolkit';

import type { SparringNote } from '@/types/records';

import type { TimerSettings } from './settings';

/** A round that is skipped or ended sooner than this is not logged. */
const MIN_ROUND_MS = 10_000;

/** `partnerId` is null for a name that the logger has yet to save as a partner. */
export type RoundPartner = Pick<SparringNote, 'partnerId' | 'partnerName'>;

export interface TimerRun {
  settings: TimerSettings;
  startedAtMs: number;
  pausedAtMs: number | null;
  /** The sum of the pauses that have ended. */
  pausedDurationMs: number;
  /** The durations of the first phases, which a skip or a change of settings has fixed. */
  fixedDurationsMs: number[];
  /** Keyed by round index. */
  partners: Partial<Record<number, RoundPartner>>;
}

/** Offsets are in running time, which excludes pauses. */
export interface TimerPhase {
  index: number;
  kind: 'leadIn' | 'work' | 'rest';
  /** A rest belongs to the round before it, and the lead-in to the first round. */
  roundIndex: number;
  startMs: number;
  endMs: number;
}

export interface TimerPosition {
  /** The last phase once the run has finished. */
  phase: TimerPhase;
  /** Running time, at most the length of the run. */
  elapsedMs: number;
  isFinished: boolean;
}

export function startRun(settings: TimerSettings, nowMs: number): TimerRun {
  return {
    settings,
    startedAtMs: nowMs,
    pausedAtMs: null,
    pausedDurationMs: 0,
    fixedDurationsMs: [],
    partners: {},
  };
}

function getPhaseKind(index: number): TimerPhase['kind'] {
  if (index === 0) return 'leadIn';
  return index % 2 === 1 ? 'work' : 'rest';
}

/** The lead-in, then work and rest in turn, ending with work. A phase may have zero length. */
export function listPhases({ settings, fixedDurationsMs }: TimerRun): TimerPhase[] {
  const plannedSec = { leadIn: settings.leadInSec, work: settings.workSec, rest: settings.restSec };
  let endMs = 0;
  return range(2 * settings.roundCount).map((index) => {
    const kind = getPhaseKind(index);
    const startMs = endMs;
    endMs += fixedDurationsMs[index] ?? plannedSec[kind] * 1000;
    return { index, kind, roundIndex: Math.max(0, Math.ceil(index / 2) - 1), startMs, endMs };
  });
}

/** Keeps counting after the last round. */
export function getRunningTimeMs(run: TimerRun, nowMs: number): number {
  return (run.pausedAtMs ?? nowMs) - run.startedAtMs - run.pausedDurationMs;
}

export function getPositionAtOffset(run: TimerRun, runningTimeMs: number): TimerPosition {
  const phases = listPhases(run);
  const lastPhase = phases[phases.length - 1];
  const elapsedMs = clamp(runningTimeMs, 0, lastPhase.endMs);
  const phase = phases.find(({ endMs }) => elapsedMs < endMs);
  return { phase: phase ?? lastPhase, elapsedMs, isFinished: phase === undefined };
}

export function getPosition(run: TimerRun, nowMs: number): TimerPosition {
  return getPositionAtOffset(run, getRunningTimeMs(run, nowMs));
}

export function getRemainingSec({ phase, elapsedMs }: TimerPosition): number {
  return Math.ceil((phase.endMs - elapsedMs) / 1000);
}

export function getTimeInPhaseMs({ startMs, endMs }: TimerPhase, elapsedMs: number): number {
  return clamp(elapsedMs, startMs, endMs) - startMs;
}

/** The work phases that have run long enough to be logged. */
export function listWorkedPhases(run: TimerRun, elapsedMs: number): TimerPhase[] {
  return listPhases(run).filter(
    (phase) => phase.kind === 'work' && getTimeInPhaseMs(phase, elapsedMs) >= MIN_ROUND_MS,
  );
}

function listDurationsMs(run: TimerRun, phaseCount: number): number[] {
  return listPhases(run)
    .slice(0, phaseCount)
    .map(({ startMs, endMs }) => endMs - startMs);
}

export function pauseRun(run: TimerRun, nowMs: number): TimerRun {
  return { ...run, pausedAtMs: run.pausedAtMs ?? nowMs };
}

export function resumeRun(run: TimerRun, nowMs: number): TimerRun {
  const pausedDurationMs = run.pausedDurationMs + nowMs - (run.pausedAtMs ?? nowMs);
  return { ...run, pausedAtMs: null, pausedDurationMs };
}

/** Ends the current phase at `nowMs`. */
export function skipPhase(run: TimerRun, nowMs: number): TimerRun {
  const { phase, elapsedMs } = getPosition(run, nowMs);
  const durationsMs = [...listDurationsMs(run, phase.index), getTimeInPhaseMs(phase, elapsedMs)];
  return { ...run, fixedDurationsMs: durationsMs };
}

/** The rounds that have begun, or that follow the current rest, cannot be removed. */
export function getMinRoundCount({ phase }: TimerPosition): number {
  return Math.floor(phase.index / 2) + 1;
}

/** Applies `settings` from the next phase. A finished run continues when it gains rounds. */
export function changeSettings(run: TimerRun, settings: TimerSettings, nowMs: number): TimerRun {
  const position = getPosition(run, nowMs);
  const overrunMs = Math.max(0, getRunningTimeMs(run, nowMs) - position.elapsedMs);
  const roundCount = Math.max(settings.roundCount, getMinRoundCount(position));
  const hasMoreRounds = roundCount > run.settings.roundCount;
  return {
    ...run,
    settings: { ...settings, roundCount },
    fixedDurationsMs: listDurationsMs(run, position.phase.index + 1),
    // The time since the last bell counts as a pause, so the added rounds start from `nowMs`.
    pausedDurationMs: run.pausedDurationMs + (hasMoreRounds ? overrunMs : 0),
  };
}

/** An undefined `partner` removes the round's partner. */
export function setRoundPartner(
  run: TimerRun,
  roundIndex: number,
  partner?: RoundPartner,
): TimerRun {
  return { ...run, partners: { ...run.partners, [roundIndex]: partner } };
}

export function getPartnerKey({ partnerId, partnerName }: RoundPartner): string {
  return partnerId ?? partnerName;
}
