import { omit } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { Stepper } from '@/components/controls/stepper';
import { Card } from '@/components/layout/card';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { Text } from '@/components/text/text';
import { formatClock } from '@/domain/dates/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { exerciseRestDurationsSec, restDurationSec } from '@/store/strength';
import type { Exercise } from '@/types/records';

const STEP_SEC = 15;
const MAX_REST_SEC = 600;

interface RestSettingsSheetProps {
  /** Without it, the sheet sets the default. */
  exercise?: Pick<Exercise, 'id' | 'name'>;
  onDismiss: () => void;
}

export function RestSettingsSheet({ exercise, onDismiss }: RestSettingsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const defaultSec = useAppSelector(restDurationSec.select);
  const durationsSec = useAppSelector(exerciseRestDurationsSec.select);

  function changeDuration(durationSec: number): Promise<void> {
    if (!exercise) return dispatch(restDurationSec.save(durationSec));
    const { id } = exercise;
    // An exercise that is set back to the default follows the default again.
    const changed =
      durationSec === defaultSec
        ? omit(durationsSec, [id])
        : { ...durationsSec, [id]: durationSec };
    return dispatch(exerciseRestDurationsSec.save(changed));
  }

  return (
    <ModalSheet
      title="Rest timer"
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={onDismiss} />}
    >
      <Card>
        <Stepper
          label="Rest"
          value={(exercise && durationsSec[exercise.id]) ?? defaultSec}
          min={0}
          max={MAX_REST_SEC}
          step={STEP_SEC}
          formatValue={(value) => (value === 0 ? 'Off' : formatClock(value))}
          onChange={changeDuration}
        />
      </Card>
      <Text variant="caption" color="muted" align="center">
        {exercise
          ? `For ${exercise.name}, in every workout.`
          : 'For every exercise without a rest of its own.'}
      </Text>
    </ModalSheet>
  );
}
