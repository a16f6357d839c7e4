import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';

import { ControlRow } from '@/components/hardware/control-row';
import { PrimaryButton } from '@/components/hardware/primary-button';
import { RaisedButton } from '@/components/hardware/raised-button';
import type { TimerStatus } from '@/domain/timer/status';
import { pauseRun, resumeRun, skipPhase } from '@/domain/timer/timer-run';
import { useAppDispatch } from '@/store/hooks';
import { updateTimerRun } from '@/store/timer';

import type { TimerActions } from './use-timer-actions';

interface TimerControlsProps {
  status: TimerStatus;
  actions: TimerActions;
}

export function TimerControls({ status, actions }: TimerControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const addRoundButton = (
    <RaisedButton
      shape="labelled"
      label="More"
      icon={Plus}
      onPress={() => actions.changeRoundCount(1)}
    />
  );

  if (status === 'idle') {
    return (
      <ControlRow>
        <RaisedButton
          shape="labelled"
          label="Fewer"
          icon={Minus}
          onPress={() => actions.changeRoundCount(-1)}
        />
        <PrimaryButton label="Start" onPress={actions.start} />
        {addRoundButton}
      </ControlRow>
    );
  }
  if (status === 'finished') {
    return (
      <ControlRow>
        <RaisedButton shape="labelled" label="Reset" icon={RotateCcw} onPress={actions.reset} />
        <PrimaryButton label="Log" onPress={actions.end} />
        {addRoundButton}
      </ControlRow>
    );
  }
  const isPaused = status === 'paused';
  return (
    <ControlRow>
      <RaisedButton
        shape="labelled"
        label="Skip"
        icon={SkipForward}
        onPress={() => dispatch(updateTimerRun(skipPhase))}
      />
      <PrimaryButton
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() => dispatch(updateTimerRun(isPaused ? resumeRun : pauseRun))}
      />
      <RaisedButton shape="labelled" label="End" icon={Flag} onPress={actions.end} />
    </ControlRow>
  );
}
