import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { formatCount } from '@/domain/text/numbers';

import type { ExerciseValues } from './exercise-values';
import { isSetUnconfirmed } from './set-values';

interface UnconfirmedSetsSheetProps {
  exercises: ExerciseValues[];
  onSave: (options: { shouldConfirm: boolean }) => void;
  onDismiss: () => void;
}

/** Asks what to do with prefilled sets that were never ticked. */
export function UnconfirmedSetsSheet({
  exercises,
  onSave,
  onDismiss,
}: UnconfirmedSetsSheetProps): ReactElement {
  return (
    <ModalSheet
      title="Unticked sets"
      onDismiss={onDismiss}
      footer={
        <>
          <Button label="Save all sets" onPress={() => onSave({ shouldConfirm: true })} />
          <Button
            label="Save without them"
            variant="secondary"
            onPress={() => onSave({ shouldConfirm: false })}
          />
        </>
      }
    >
      <Card>
        {exercises.map(({ key, name, sets }) => {
          const setCount = sets.filter(isSetUnconfirmed).length;
          return setCount > 0 ? (
            <Row key={key} title={name} detail={formatCount(setCount, 'set')} />
          ) : null;
        })}
      </Card>
    </ModalSheet>
  );
}
