import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { buildBodyWeightSchema, formatWeightInput } from '@/components/form/body-weight-schema';
import { FormTextField } from '@/components/form/form-fields';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { DateRow } from '@/components/pickers/date-row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { getLastElapsedDate } from '@/domain/camps/camp';
import { buildWeighIn, formatBodyWeight } from '@/domain/camps/weight-progress';
import { formatRelativeDay } from '@/domain/dates/format';
import type { LocalDate } from '@/domain/dates/local-date';
import { buildDeletion, buildUpsert } from '@/domain/records/changes';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Camp } from '@/types/records';

import { useCampWeighIns, useWeightUnit } from './camp-hooks';

interface WeighInSheetProps {
  camp: Camp;
  initialDate: LocalDate;
  /** When true, choosing another date moves the weigh-in of `initialDate` there. */
  isEditing: boolean;
  onDismiss: () => void;
}

export function WeighInSheet({
  camp,
  initialDate,
  isEditing,
  onDismiss,
}: WeighInSheetProps): ReactElement {
  const today = useAppSelector(selectToday);
  const unit = useWeightUnit();
  const writer = useRecordWriter();
  const weighIns = useCampWeighIns(camp);
  const [date, setDate] = useState(initialDate);
  const saved = weighIns.find((weighIn) => weighIn.date === date);
  const moved = weighIns.find(
    (weighIn) => isEditing && weighIn !== saved && weighIn.date === initialDate,
  );
  const previous = weighIns.findLast((weighIn) => weighIn !== moved && weighIn.date < date);
  const { form, submit } = useDraftForm(`weighIn:${camp.id}:${initialDate}:${unit}`, {
    schema: z.object({
      weight: buildBodyWeightSchema(unit, (moved ?? saved)?.weightKg).pipe(
        z.number('Enter your weight.'),
      ),
    }),
    initialValues: { weight: formatWeightInput(saved?.weightKg, unit) },
    onSubmit: async ({ weight }) => {
      const changes = [buildUpsert('weighIn', buildWeighIn(camp.id, date, weight))];
      if (moved) changes.push(buildDeletion('weighIn', moved.id));
      const isSaved = await (saved
        ? writer.saveWithUndo(changes, 'Weigh-in replaced')
        : writer.save(changes));
      if (isSaved) onDismiss();
      return isSaved;
    },
  });

  function deleteWeighIn(id: string): void {
    onDismiss();
    writer.saveWithUndo([buildDeletion('weighIn', id)], 'Weigh-in deleted');
  }

  return (
    <FormProvider {...form}>
      <ModalSheet
        title="Weigh-in"
        onDismiss={onDismiss}
        action={
          saved ? (
            <IconButton
              icon={Trash}
              label="Delete weigh-in"
              onPress={() => deleteWeighIn(saved.id)}
            />
          ) : null
        }
        footer={<Button label="Save weigh-in" onPress={submit} />}
      >
        <FormTextField
          name="weight"
          label="Weight"
          inputMode="decimal"
          suffix={unit}
          autoFocus
          selectTextOnFocus
          onSubmitEditing={submit}
        />
        <Card>
          <DateRow
            label="Date"
            value={date}
            maxDate={getLastElapsedDate(camp, today)}
            onChange={setDate}
          />
          {previous ? (
            <Row
              title="Previous"
              detail={`${formatRelativeDay(previous.date, today)}, ${formatBodyWeight(previous.weightKg, unit)}`}
            />
          ) : null}
        </Card>
      </ModalSheet>
    </FormProvider>
  );
}
