import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { buildOptions } from '@/components/controls/chip-select';
import { FormChipSelect, FormTextField } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import { PageTitle } from '@/components/text/page-title';
import { formatRelativeDay } from '@/domain/dates/format';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import {
  buildReadingChanges,
  getReadingFormValues,
  HRV_METHOD_LABELS,
  readingFormSchema,
} from './reading-form';

export function ReadingEntryScreen(): ReactElement {
  const today = useAppSelector(selectToday);
  const date = z.iso.date().catch(today).parse(useLocalSearchParams().date);
  const readings = useAppSelector((state) => state.records.healthReading);
  const writer = useRecordWriter();
  const { form, submit } = useDraftForm(`readings:${date}`, {
    schema: readingFormSchema,
    initialValues: getReadingFormValues(readings, date),
    onSubmit: async (values) => {
      const isSaved = await writer.save(buildReadingChanges(readings, date, values));
      if (isSaved) closeSheet();
      return isSaved;
    },
  });
  return (
    <FormProvider {...form}>
      <Sheet title="Readings" dismissIcon="close" footer={<Button label="Save" onPress={submit} />}>
        <PageTitle
          title={formatRelativeDay(date, today)}
          subtitle="Enter any you have. Yours count in place of synced ones."
        />
        <Section title="Sleep the night before">
          <ButtonRow>
            <FormTextField
              name="sleepHours"
              label="Hours of sleep"
              isLabelHidden
              inputMode="decimal"
              suffix="h"
            />
            <FormTextField
              name="sleepMinutes"
              label="Minutes of sleep"
              isLabelHidden
              inputMode="numeric"
              suffix="min"
            />
          </ButtonRow>
        </Section>
        <Section title="Heart rate variability">
          <FormTextField
            name="hrvMs"
            label="Heart rate variability"
            isLabelHidden
            inputMode="decimal"
            suffix="ms"
          />
          <FormChipSelect
            name="hrvMetric"
            label="Method"
            options={buildOptions(HRV_METHOD_LABELS)}
          />
        </Section>
        <Section title="Resting heart rate">
          <FormTextField
            name="restingHr"
            label="Resting heart rate"
            isLabelHidden
            inputMode="decimal"
            suffix="bpm"
          />
        </Section>
      </Sheet>
    </FormProvider>
  );
}
