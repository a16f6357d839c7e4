import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { buildOptions } from '@/components/controls/chip-select';
import { FieldError } from '@/components/controls/field-error';
import { IconButton } from '@/components/controls/icon-button';
import { FormChipSelect } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { MonthCalendar } from '@/components/pickers/month-calendar';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import {
  ABSENCE_REASON_LABELS,
  countRangeDays,
  findConflict,
  type RangeSelection,
  selectRangeDate,
} from '@/domain/absences/absence';
import { formatDateRange } from '@/domain/dates/format';
import type { LocalDate } from '@/domain/dates/local-date';
import { buildDeletion, buildUpsert } from '@/domain/records/changes';
import { createId } from '@/domain/records/ids';
import { formatCount } from '@/domain/text/numbers';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Absence } from '@/types/records';

function describeSelection(
  { startDate, endDate }: RangeSelection,
  today: LocalDate,
): { title: string; detail?: string } {
  if (startDate === null) return { title: 'Tap the first day' };
  if (endDate === null) return { title: 'Tap the last day', detail: '1 day' };
  return {
    title: formatDateRange(startDate, endDate, today),
    detail: formatCount(countRangeDays({ startDate, endDate }), 'day'),
  };
}

function AbsenceForm({ absence }: { absence?: Absence }): ReactElement {
  const today = useAppSelector(selectToday);
  const absences = useAppSelector((state) => state.records.absence);
  const writer = useRecordWriter();

  const rangeSchema = z.custom<RangeSelection>().transform(({ startDate, endDate }, context) => {
    if (startDate === null) {
      context.addIssue('Tap the first and last day on the calendar.');
      return z.NEVER;
    }
    const range = { startDate, endDate: endDate ?? startDate };
    const conflict = findConflict(absences, { ...range, id: absence?.id });
    if (conflict) {
      const dates = formatDateRange(conflict.startDate, conflict.endDate, today);
      const reason = ABSENCE_REASON_LABELS[conflict.reason].toLowerCase();
      context.addIssue(`This overlaps ${dates} (${reason}). Choose other days or edit that range.`);
    }
    return range;
  });
  const { form, submit } = useDraftForm(`absence:${absence?.id ?? 'new'}`, {
    schema: z.object({ range: rangeSchema, reason: z.custom<Absence['reason']>() }),
    initialValues: {
      range: { startDate: absence?.startDate ?? null, endDate: absence?.endDate ?? null },
      reason: absence?.reason ?? 'vacation',
    },
    onSubmit: async ({ range, reason }) => {
      const id = absence?.id ?? createId();
      const isSaved = await writer.save([buildUpsert('absence', { id, ...range, reason })]);
      if (isSaved) closeSheet();
      return isSaved;
    },
  });
  const range = useWatch({ control: form.control, name: 'range' });

  function deleteAbsence(id: string): void {
    closeSheet();
    writer.saveWithUndo([buildDeletion('absence', id)], 'Time away deleted');
  }

  return (
    <FormProvider {...form}>
      <Sheet
        title={absence ? 'Edit time away' : 'New time away'}
        dismissIcon="close"
        action={
          absence ? (
            <IconButton
              icon={Trash}
              label="Delete time away"
              onPress={() => deleteAbsence(absence.id)}
            />
          ) : null
        }
        footer={
          <>
            <FieldError message={form.formState.errors.range?.message} />
            <Button label="Save time away" onPress={submit} />
          </>
        }
      >
        <FormChipSelect
          name="reason"
          label="Reason"
          options={buildOptions(ABSENCE_REASON_LABELS)}
        />
        <Section {...describeSelection(range, today)}>
          <MonthCalendar
            {...range}
            isMarked={(date) =>
              findConflict(absences, { id: absence?.id, startDate: date, endDate: date }) !==
              undefined
            }
            onSelect={(date) =>
              form.setValue('range', selectRangeDate(range, date), { shouldValidate: true })
            }
          />
        </Section>
      </Sheet>
    </FormProvider>
  );
}

export function AbsenceFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const absence = useRecord('absence', id);
  return id && !absence ? (
    <MissingRecordSheet name="Time away" />
  ) : (
    <AbsenceForm absence={absence} />
  );
}
