import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { buildOptions } from '@/components/controls/chip-select';
import { FormChipSelect, FormTextField } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import {
  EQUIPMENT_LABELS,
  EXERCISE_KIND_LABELS,
  MUSCLE_GROUP_LABELS,
} from '@/domain/exercises/attributes';
import { useAppSelector } from '@/store/hooks';
import { selectExerciseHistories } from '@/store/personal-records';
import { LIMITS } from '@/types/limits.generated';

import { type CustomExerciseFormOptions, useCustomExerciseForm } from './use-custom-exercise-form';

function ChoiceSection({
  name,
  title,
  labels,
}: {
  name: string;
  title: string;
  labels: Record<string, string>;
}): ReactElement {
  return (
    <Section title={title}>
      <FormChipSelect name={name} label={title} options={buildOptions(labels)} />
    </Section>
  );
}

export function CustomExerciseFields({ isKindLocked }: { isKindLocked?: boolean }): ReactElement {
  return (
    <>
      <FormTextField
        name="name"
        label="Name"
        placeholder="Band uchikomi"
        {...LIMITS.Exercise.name}
      />
      {isKindLocked ? null : (
        <ChoiceSection name="kind" title="Measured by" labels={EXERCISE_KIND_LABELS} />
      )}
      <ChoiceSection name="muscleGroup" title="Muscle group" labels={MUSCLE_GROUP_LABELS} />
      <ChoiceSection name="equipment" title="Equipment" labels={EQUIPMENT_LABELS} />
      <Section title="Instructions">
        <FormTextField
          name="instructions"
          label="Instructions"
          isLabelHidden
          multiline
          placeholder="Setup and cues"
        />
      </Section>
    </>
  );
}

export function CustomExerciseSheet({
  onDismiss,
  ...options
}: CustomExerciseFormOptions & { onDismiss: () => void }): ReactElement {
  const { exercise } = options;
  const { form, submit } = useCustomExerciseForm(options);
  // Logged sets keep their kind, so changing it would split the history.
  const isKindLocked = useAppSelector(
    (state) => exercise !== undefined && selectExerciseHistories(state).has(exercise.id),
  );
  return (
    <ModalSheet
      title={exercise ? 'Edit exercise' : 'New exercise'}
      layout="scroll"
      footer={<Button label="Save exercise" onPress={submit} />}
      onDismiss={onDismiss}
    >
      <FormProvider {...form}>
        <CustomExerciseFields isKindLocked={isKindLocked} />
      </FormProvider>
    </ModalSheet>
  );
}
