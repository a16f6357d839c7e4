import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { buildRequiredTextSchema, buildTextSchema } from '@/components/form/field-schemas';
import { FormDateRow, FormTextField } from '@/components/form/form-fields';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import { formatDay } from '@/domain/dates/format';
import { buildInjury, changeStartDate, getMaxStartDate } from '@/domain/injuries/injury';
import { buildUpsert } from '@/domain/records/changes';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { LIMITS } from '@/types/limits.generated';
import type { Injury } from '@/types/records';

import { BodyPartFields } from './body-part-fields';
import { PainField } from './pain-field';

const INITIAL_PAIN = 3;

const baseSchema = z.object({
  bodyPart: buildRequiredTextSchema(
    LIMITS.Injury.bodyPart,
    'Tap the body map or type a body part.',
  ),
  region: z.string().nullable(),
  side: z.enum(['left', 'right', 'both']).nullable(),
  pain: z.number(),
  notes: buildTextSchema(LIMITS.Injury.notes),
});

function InjuryForm({ injury }: { injury?: Injury }): ReactElement {
  const today = useAppSelector(selectToday);
  const writer = useRecordWriter();
  const maxStartDate = injury ? getMaxStartDate(injury, today) : today;
  const { form, submit } = useDraftForm(`injury:${injury?.id ?? 'new'}`, {
    schema: baseSchema.extend({
      startedAt: z
        .string()
        .refine(
          (date) => date <= maxStartDate || date === injury?.startedAt,
          `Choose ${formatDay(maxStartDate, today)} or earlier.`,
        ),
    }),
    initialValues: {
      bodyPart: injury?.bodyPart ?? '',
      region: injury?.region ?? null,
      side: injury?.side ?? null,
      pain: INITIAL_PAIN,
      startedAt: injury?.startedAt ?? today,
      notes: injury?.notes ?? '',
    },
    onSubmit: async ({ pain, ...fields }) => {
      const saved = injury
        ? changeStartDate({ ...injury, ...fields }, fields.startedAt)
        : buildInjury({ ...fields, pain });
      if (!(await writer.save([buildUpsert('injury', saved)]))) return false;
      if (injury) closeSheet();
      else router.replace(`/injuries/${saved.id}`);
      return true;
    },
  });
  return (
    <FormProvider {...form}>
      <Sheet
        title={injury ? 'Edit injury' : 'New injury'}
        dismissIcon="close"
        footer={<Button label="Save injury" onPress={submit} />}
      >
        {injury ? null : <PainField />}
        <BodyPartFields />
        <Card>
          <FormDateRow name="startedAt" label="Started" maxDate={maxStartDate} />
        </Card>
        <Section title="Notes">
          <FormTextField
            name="notes"
            label="Notes"
            isLabelHidden
            multiline
            placeholder="How it happened, what to avoid"
            maxLength={LIMITS.Injury.notes.maxLength}
          />
        </Section>
      </Sheet>
    </FormProvider>
  );
}

export function InjuryFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const injury = useRecord('injury', id);
  return id && !injury ? <MissingRecordSheet name="Injury" /> : <InjuryForm injury={injury} />;
}
