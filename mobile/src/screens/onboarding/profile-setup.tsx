import { getLocales } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { useAccountManager, useCredentials } from '@/account/account-manager-context';
import { Button } from '@/components/controls/button';
import { Dialog } from '@/components/feedback/dialog';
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
  const email = useCredentials()?.email;
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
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
    // Discarding a restored draft can empty the name at any step.
    if (!(await form.trigger('displayName'))) setStepIndex(0);
    else if (isLastStep) await submit();
    else setStepIndex(stepIndex + 1);
  }

  function goToPreviousStep(): void {
    if (stepIndex === 0) setIsConfirmingSignOut(true);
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
              autoCapitalize="words"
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
              subtitle="Your choices come first when you log."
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
        <Dialog
          isVisible={isConfirmingSignOut}
          title="Sign out?"
          message={`You are signed in as ${email}. Signing in again needs a new code.`}
          confirmLabel="Sign out"
          onConfirm={() => manager.signOut()}
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      </StandaloneSheet>
    </FormProvider>
  );
}
