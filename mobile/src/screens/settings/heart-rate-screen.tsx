import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { FormTextField } from '@/components/form/form-fields';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import { HintText } from '@/components/text/hint-text';
import { useAppSelector } from '@/store/hooks';
import { selectProfile, selectToday } from '@/store/selectors';
import type { Profile } from '@/types/records';

import { buildHeartRateSchema, previewMaxHr, toHeartRateFormValues } from './heart-rate-form';
import { useProfileForm } from './use-profile-form';
import { ZonesSection } from './zones-section';

const BPM_FIELD_PROPS = { inputMode: 'numeric', maxLength: 3, suffix: 'bpm' } as const;

function HeartRateForm({ profile }: { profile: Profile }): ReactElement {
  const today = useAppSelector(selectToday);
  const { form, submit } = useProfileForm({
    profile,
    schema: buildHeartRateSchema(today),
    initialValues: toHeartRateFormValues(profile),
    onSaved: closeSheet,
  });
  const values = useWatch({ control: form.control });
  const estimatedMaxHr = previewMaxHr({ birthYear: values.birthYear }, today);

  return (
    <FormProvider {...form}>
      <Sheet title="Age and heart rate" footer={<Button label="Save" onPress={submit} />}>
        <ButtonRow>
          <FormTextField name="birthYear" label="Birth year" inputMode="numeric" maxLength={4} />
          <FormTextField
            name="maxHr"
            label="Max heart rate"
            placeholder={estimatedMaxHr?.toString()}
            {...BPM_FIELD_PROPS}
          />
        </ButtonRow>
        <FormTextField name="restingHr" label="Resting heart rate" {...BPM_FIELD_PROPS} />
        <HintText>
          Without a max, zones use 220 minus your age. The resting rate is your readiness baseline
          until there are three days of readings.
        </HintText>
        <ZonesSection maxHr={previewMaxHr(values, today)} />
      </Sheet>
    </FormProvider>
  );
}

export function HeartRateScreen(): ReactElement | null {
  const profile = useAppSelector(selectProfile);
  // The onboarding gate renders no route until the profile exists.
  return profile ? <HeartRateForm profile={profile} /> : null;
}
