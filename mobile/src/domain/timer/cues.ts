import { formatClock } from '@/domain/dates/format';

import { getRunningTimeMs, listPhases, type TimerPhase, type TimerRun } from './timer-run';

export const WARNING_SEC = 10;
/** iOS keeps 64 scheduled notifications, and the strength logger's rest timer may hold one. */
const MAX_NOTIFICATION_COUNT = 63;

export type CueKind = 'start' | 'warning' | 'end';

interface TimerCue {
  kind: CueKind;
  phase: TimerPhase;
  /** In running time. */
  offsetMs: number;
}

export interface TimerNotification {
  kind: CueKind;
  timestampMs: number;
  title: string;
  body: string;
}

/** In time order. Without a rest, the next round's start replaces a round's end. */
export function listCues(run: TimerRun): TimerCue[] {
  const phases = listPhases(run);
  return phases
    .filter(({ kind }) => kind === 'work')
    .flatMap((phase) => {
      const { index, startMs, endMs } = phase;
      const warningMs = endMs - WARNING_SEC * 1000;
      const cues: TimerCue[] = [{ kind: 'start', phase, offsetMs: startMs }];
      if (run.settings.hasWarning && warningMs > startMs)
        cues.push({ kind: 'warning', phase, offsetMs: warningMs });
      if (phases.at(index + 1)?.endMs !== endMs) cues.push({ kind: 'end', phase, offsetMs: endMs });
      return cues;
    });
}

function describeCue(
  { settings }: TimerRun,
  { kind, phase }: TimerCue,
): Pick<TimerNotification, 'title' | 'body'> {
  const roundNumber = phase.roundIndex + 1;
  const round = `Round ${roundNumber} of ${settings.roundCount}`;
  if (kind === 'start') return { title: round, body: `Work for ${formatClock(settings.workSec)}.` };
  if (kind === 'warning') return { title: 'Ten seconds', body: `${round} is about to end.` };
  return roundNumber === settings.roundCount
    ? { title: 'Time', body: 'That was the last round. Tap to log the session.' }
    : { title: `Rest ${formatClock(settings.restSec)}`, body: `${round} is over.` };
}

/** The cues after `nowMs`. When they exceed the limit, the latest warnings are left out. */
export function listNotifications(run: TimerRun, nowMs: number): TimerNotification[] {
  if (run.pausedAtMs !== null) return [];
  const runningTimeMs = getRunningTimeMs(run, nowMs);
  const cues = listCues(run).filter(({ offsetMs }) => offsetMs > runningTimeMs);
  const warnings = cues.filter(({ kind }) => kind === 'warning');
  const bellCount = cues.length - warnings.length;
  const omittedCues = new Set(warnings.slice(MAX_NOTIFICATION_COUNT - bellCount));
  return cues
    .filter((cue) => !omittedCues.has(cue))
    .map((cue) => ({
      kind: cue.kind,
      timestampMs: nowMs + cue.offsetMs - runningTimeMs,
      ...describeCue(run, cue),
    }));
}
