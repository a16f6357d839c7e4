import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { LampIndicator, type LampState } from '@/components/hardware/lamp-indicator';
import { listWorkedPhases } from '@/domain/timer/timer-run';

import type { TimerState } from './use-timer-state';

/** More lamps would be too small to count, so a longer run shows them in groups of this size. */
const MAX_LAMP_COUNT = 12;

function listLampStates({ run, position, status }: TimerState): LampState[] {
  const { phase, elapsedMs, isFinished } = position;
  const workedIndexes = listWorkedPhases(run, elapsedMs).map(({ roundIndex }) => roundIndex);
  const pastCount = phase.roundIndex + (isFinished || phase.kind === 'rest' ? 1 : 0);
  return range(run.settings.roundCount).map((index) => {
    if (index < pastCount) return workedIndexes.includes(index) ? 'done' : 'skipped';
    return status !== 'idle' && index === phase.roundIndex ? 'current' : 'off';
  });
}

export function RoundLamps({ state }: { state: TimerState }): ReactElement {
  const lamps = listLampStates(state);
  const doneCount = lamps.filter((lamp) => lamp === 'done').length;
  const { roundIndex } = state.position.phase;
  const firstIndex = roundIndex - (roundIndex % MAX_LAMP_COUNT);
  return (
    <LampIndicator
      label={`${doneCount} of ${lamps.length} rounds done`}
      lamps={lamps.slice(firstIndex, firstIndex + MAX_LAMP_COUNT)}
    />
  );
}
