import { millisecondsInMinute } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisplayPanel } from '@/components/hardware/display-panel';
import { ProgressRing } from '@/components/hardware/progress-ring';
import { useLayoutSize } from '@/components/hooks/use-layout-size';
import { DisplayText } from '@/components/text/display-text';
import { formatClock } from '@/domain/dates/format';
import type { TimerStatus } from '@/domain/timer/status';
import {
  getRemainingSec,
  getTimeInPhaseMs,
  listPhases,
  listWorkedPhases,
} from '@/domain/timer/timer-run';
import { type ColorName, type DisplaySize, displaySizes, spacing } from '@/theme';

import type { TimerState } from './use-timer-state';

const STATUS_STYLES: Record<TimerStatus, { label: string; color: ColorName }> = {
  idle: { label: 'Ready', color: 'displayText' },
  leadIn: { label: 'Get ready', color: 'displayText' },
  work: { label: 'Work', color: 'green' },
  warning: { label: 'Last 10 s', color: 'amber' },
  rest: { label: 'Rest', color: 'accent' },
  paused: { label: 'Paused', color: 'displayDim' },
  finished: { label: 'Done', color: 'green' },
};

const CLOCK_SIZES: DisplaySize[] = ['hero', 'score', 'large'];
const GLYPH_WIDTH_RATIO = 0.6;
/** The share of the ring's diameter that the clock may take. */
const CLOCK_WIDTH_RATIO = 0.74;

function chooseClockSize(characterCount: number, ringSize: number): DisplaySize {
  const maxFontSize = (ringSize * CLOCK_WIDTH_RATIO) / (characterCount * GLYPH_WIDTH_RATIO);
  return CLOCK_SIZES.find((size) => displaySizes[size] <= maxFontSize) ?? 'value';
}

/** The countdown of the phase, or the time worked once the run has finished. */
function getClockReading({ run, position }: TimerState): { clockSec: number; fraction: number } {
  const { phase, elapsedMs, isFinished } = position;
  if (!isFinished) {
    const fraction = (phase.endMs - elapsedMs) / (phase.endMs - phase.startMs);
    return { clockSec: getRemainingSec(position), fraction };
  }
  const workedPhases = listWorkedPhases(run, elapsedMs);
  const workedMs = sumBy(workedPhases, (worked) => getTimeInPhaseMs(worked, elapsedMs));
  return { clockSec: workedMs / 1000, fraction: 1 };
}

/** The planned length while idle, and otherwise the time so far. */
function getTotalMin({ run, position, status }: TimerState): number {
  const plannedMs = sumBy(listPhases(run), ({ startMs, endMs }) => endMs - startMs);
  return Math.floor((status === 'idle' ? plannedMs : position.elapsedMs) / millisecondsInMinute);
}

interface TimerDisplayProps {
  state: TimerState;
  /** Replaces the rest length and the total. */
  footer?: ReactNode;
}

export function TimerDisplay({ state, footer }: TimerDisplayProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const { roundCount, restSec } = state.run.settings;
  const { label, color } = STATUS_STYLES[state.status];
  const { clockSec, fraction } = getClockReading(state);
  const clock = formatClock(clockSec);
  const ringSize = Math.min(width, height);
  // Sized for the whole phase, so the digits keep their size from 10:00 to 9:59.
  const { startMs, endMs } = state.position.phase;
  const characterCount = Math.max(clock.length, formatClock((endMs - startMs) / 1000).length);

  return (
    <DisplayPanel>
      <View aria-live="polite" style={styles.line}>
        <DisplayText size="row">{`Round ${state.position.phase.roundIndex + 1}/${roundCount}`}</DisplayText>
        <DisplayText size="row" color={color}>
          {label}
        </DisplayText>
      </View>
      <View onLayout={onLayout} style={styles.ringArea}>
        <View style={styles.ring}>
          <ProgressRing size={ringSize} fraction={fraction} color={color} isAnimated={false}>
            <DisplayText
              role="timer"
              size={chooseClockSize(characterCount, ringSize)}
              color={color}
              allowFontScaling={false}
            >
              {clock}
            </DisplayText>
            {state.status === 'finished' ? (
              <DisplayText color="displayDim">Worked</DisplayText>
            ) : null}
          </ProgressRing>
        </View>
      </View>
      {footer ?? (
        <View style={styles.line}>
          <DisplayText color="displayDim">
            {restSec > 0 ? `Rest ${restSec} s` : 'No rest'}
          </DisplayText>
          <DisplayText color="displayDim">{`Total ${getTotalMin(state)} min`}</DisplayText>
        </View>
      )}
    </DisplayPanel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  ringArea: { flex: 1, marginVertical: spacing.sm },
  // Out of the flow, so the ring does not hold its area open when the footer grows.
  ring: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
