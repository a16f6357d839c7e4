import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout/row';
import { formatClock } from '@/domain/dates/format';
import { TIMER_PATH } from '@/domain/shortcuts/links';
import { formatRoundFormat } from '@/domain/timer/settings';
import { getRemainingSec } from '@/domain/timer/timer-run';

import { type TimerState, useTimerState } from './use-timer-state';

function describeTimer({ run, position, status }: TimerState): string {
  if (status === 'idle') return formatRoundFormat(run.settings);
  if (status === 'finished') return 'Finished, ready to log';
  const round = `${position.phase.roundIndex + 1} of ${run.settings.roundCount}`;
  if (status === 'paused') return `Paused in round ${round}`;
  const remaining = `${formatClock(getRemainingSec(position))} left`;
  return status === 'rest' ? `Resting, ${remaining}` : `Round ${round}, ${remaining}`;
}

export function RoundTimerRow(): ReactElement {
  const state = useTimerState();
  return (
    <Row
      title="Round timer"
      subtitle={describeTimer(state)}
      subtitleColor={state.status === 'idle' ? 'muted' : 'green'}
      icon={Timer}
      iconColor="accent"
      onPress={() => router.replace(TIMER_PATH)}
    />
  );
}
