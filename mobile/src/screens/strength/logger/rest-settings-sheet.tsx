import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { Stepper } from '@/components/controls/stepper';
import { Card } from '@/components/layout/card';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { formatClock } from '@/domain/dates/format';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { restDurationSec } from '@/store/strength';

const STEP_SEC = 15;
const MAX_REST_SEC = 600;

export function RestSettingsSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const durationSec = useAppSelector(restDurationSec.select);
  return (
    <ModalSheet
      title="Rest timer"
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={onDismiss} />}
    >
      <Card>
        <Stepper
          label="Rest after a set"
          value={durationSec}
          min={0}
          max={MAX_REST_SEC}
          step={STEP_SEC}
          formatValue={(value) => (value === 0 ? 'Off' : formatClock(value))}
          onChange={(value) => dispatch(restDurationSec.save(value))}
        />
      </Card>
    </ModalSheet>
  );
}
