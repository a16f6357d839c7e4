import { getLocales } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { useAccountManager } from '@/account/account-manager-context';
import { Button } from '@/components/controls/button';
import { buildRequiredTextSchema } from '@/components/form/field-schemas';
import { FormTextField } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { PageTitle } from '@/components/text/page-title';
import { buildUpsert } from '@/domain/records/changes';
import { PROFILE_ID } from '@/domain/records/ids';
import {
  DisciplinesField,
  ImportSourcesField,
  UnitSystemField,
} from '@/screens/profile/profile-fields';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { StandaloneSheet } from '@/screens/shell/standalone-sheet';
import { LIMITS } from '@/types/limits.generated';
import type { Discipline, ImportSource } from '@/types/records';

import { HealthStep } from './health-step';

const STEPS = ['name', 'health', 'disciplines', 'importSources'] as const;

const schema = z.object({
  displayName: buildRequiredTextSchema(LIMITS.Profile.displayName, 'Enter your name.'),
  unitSystem: z.enum(['metric', 'imperial']),
  disciplines: z.custom<Discipline[]>(),
  importSources: z.custom<ImportSource[]>(),
});

export function ProfileSetup(): ReactElement {
  const manager = useAccountManager();
  const writer = useRecordWriter();
  const [stepIndex, setStepIndex] = useState(0);
  const { form, submit } = useDraftForm('onboarding', {
    schema,
    initialValues: {
      displayName: '',
      unitSystem: getLocales()[0].regionCode === 'US' ? 'imperial' : 'metric',
      disciplines: [],
      importSources: [],
    },
    onSubmit: (values) => {
      const createdAt = manager.services.clock.now().toISOString();
      const profile = {
        ...values,
        id: PROFILE_ID,
        birthYear: null,
        maxHr: null,
        restingHr: null,
        createdAt,
      };
      return writer.save([buildUpsert('profile', profile)]);
    },
  });
  const step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const title = `Step ${stepIndex + 1} of ${STEPS.length}`;

  async function goToNextStep(): Promise<void> {
    if (isLastStep) await submit();
    else if (await form.trigger('displayName')) setStepIndex(stepIndex + 1);
  }

  function goToPreviousStep(): void {
    if (stepIndex === 0) void manager.signOut();
    else setStepIndex(stepIndex - 1);
  }

  if (step === 'health')
    return <HealthStep title={title} onContinue={goToNextStep} onBack={goToPreviousStep} />;
  return (
    <FormProvider {...form}>
      <StandaloneSheet
        key={step}
        title={title}
        onDismiss={goToPreviousStep}
        footer={<Button label={isLastStep ? 'Start logging' : 'Continue'} onPress={goToNextStep} />}
      >
        {step === 'name' ? (
          <>
            <PageTitle
              title="What's your name?"
              subtitle="Training partners see it if you join a gym."
            />
            <FormTextField
              name="displayName"
              label="Name"
              autoComplete="name"
              maxLength={LIMITS.Profile.displayName.maxLength}
            />
            <Section title="Units">
              <UnitSystemField />
            </Section>
          </>
        ) : null}
        {step === 'disciplines' ? (
          <>
            <PageTitle
              title="What do you train?"
              subtitle="These come first. You can log any of them."
            />
            <DisciplinesField />
          </>
        ) : null}
        {step === 'importSources' ? (
          <>
            <PageTitle
              title="Where is your history?"
              subtitle="Choose any apps you want to import from. Import is in the menu when you are ready."
            />
            <ImportSourcesField />
          </>
        ) : null}
      </StandaloneSheet>
    </FormProvider>
  );
}
