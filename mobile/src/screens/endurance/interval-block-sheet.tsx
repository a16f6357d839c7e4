import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { Stepper } from '@/components/controls/stepper';
import { Card } from '@/components/layout/card';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { BLOCK_LABELS, type IntervalBlock } from '@/domain/endurance/intervals';
import { LIMITS } from '@/types/limits.generated';
import type { DistanceUnit } from '@/types/records';

import { IntervalStepFields } from './interval-step-fields';

interface IntervalBlockSheetProps {
  block: IntervalBlock;
  units: DistanceUnit[];
  /** Called on every change, so the logger's draft has it. */
  onChange: (block: IntervalBlock) => void;
  onRemove: () => void;
  onDismiss: () => void;
}

export function IntervalBlockSheet({
  block,
  units,
  onChange,
  onRemove,
  onDismiss,
}: IntervalBlockSheetProps): ReactElement {
  const isRepeat = block.kind === 'repeat';
  return (
    <ModalSheet
      title={BLOCK_LABELS[block.kind]}
      layout="scroll"
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          <Button label="Remove" variant="secondary" onPress={onRemove} />
          <Button label="Done" onPress={onDismiss} />
        </ButtonRow>
      }
    >
      {isRepeat ? (
        <Card>
          <Stepper
            label="Repeats"
            {...LIMITS.IntervalBlock.repeatCount}
            value={block.repeatCount}
            onChange={(repeatCount) => onChange({ ...block, repeatCount })}
          />
        </Card>
      ) : null}
      <IntervalStepFields
        label={isRepeat ? 'Work' : 'Length'}
        step={block.work}
        units={units}
        onChange={(work) => onChange({ ...block, work })}
      />
      {isRepeat ? (
        <IntervalStepFields
          label="Recovery"
          step={block.recovery}
          units={units}
          onChange={(recovery) => onChange({ ...block, recovery })}
          onClear={() => onChange({ ...block, recovery: null })}
        />
      ) : null}
    </ModalSheet>
  );
}
