import { omit } from 'es-toolkit';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { buildOptions } from '@/components/controls/chip-select';
import { buildRequiredTextSchema, buildTextSchema } from '@/components/form/field-schemas';
import { FormChipSelect, FormTextField } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import {
  EQUIPMENT_LABELS,
  EXERCISE_KIND_LABELS,
  type ExerciseKind,
  MUSCLE_GROUP_LABELS,
} from '@/domain/exercises/attributes';
import { buildCustomExercise } from '@/domain/exercises/custom-exercise';
import { matchExercise } from '@/domain/exercises/match-exercise';
import { buildUpsert } from '@/domain/records/changes';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectCustomExercises, selectExerciseHistories } from '@/store/personal-records';
import { LIMITS } from '@/types/limits.generated';
import type { Exercise } from '@/types/records';

const fieldsSchema = z.object({
  name: buildRequiredTextSchema(LIMITS.Exercise.name, 'Enter a name.'),
  kind: z.custom<ExerciseKind>(),
  muscleGroup: z.string(),
  equipment: z.string(),
  instructions: buildTextSchema(LIMITS.Exercise.instructions),
});

interface CustomExerciseSheetProps {
  /** The exercise to edit. Without it, the form creates one. */
  exercise?: Exercise;
  initialName?: string;
  onSaved: (exercise: Exercise) => void;
  onDismiss: () => void;
}

export function CustomExerciseSheet({
  exercise,
  initialName = '',
  onSaved,
  onDismiss,
}: CustomExerciseSheetProps): ReactElement {
  const writer = useRecordWriter();
  const customExercises = useAppSelector(selectCustomExercises);
  // Logged sets keep their kind, so changing it would split the history.
  const isKindLocked = useAppSelector(
    (state) => exercise !== undefined && selectExerciseHistories(state).has(exercise.id),
  );
  const schema = fieldsSchema.superRefine(({ name }, context) => {
    const existing = name === exercise?.name ? undefined : matchExercise(name, customExercises);
    if (!existing || existing.id === exercise?.id) return;
    const message = `This is already in the list as ${existing.name}.`;
    context.addIssue({ code: 'custom', path: ['name'], message });
  });
  const initialValues = omit(exercise ?? buildCustomExercise(initialName), ['id']);
  const { form, submit } = useDraftForm(`exercise:${exercise?.id ?? `new:${initialName}`}`, {
    schema,
    initialValues,
    onSubmit: async (values) => {
      const saved = exercise
        ? { ...exercise, ...values }
        : buildCustomExercise(values.name, values);
      const isSaved = await writer.save([buildUpsert('exercise', saved)]);
      if (isSaved) onSaved(saved);
      return isSaved;
    },
  });
  return (
    <FormProvider {...form}>
      <ModalSheet
        title={exercise ? 'Edit exercise' : 'New exercise'}
        layout="scroll"
        footer={<Button label="Save exercise" onPress={submit} />}
        onDismiss={onDismiss}
      >
        <FormTextField
          name="name"
          label="Name"
          placeholder="Band uchikomi"
          {...LIMITS.Exercise.name}
        />
        {isKindLocked ? null : (
          <Section title="Measured by">
            <FormChipSelect
              name="kind"
              label="Measured by"
              options={buildOptions(EXERCISE_KIND_LABELS)}
            />
          </Section>
        )}
        <Section title="Muscle group">
          <FormChipSelect
            name="muscleGroup"
            label="Muscle group"
            options={buildOptions(MUSCLE_GROUP_LABELS)}
          />
        </Section>
        <Section title="Equipment">
          <FormChipSelect
            name="equipment"
            label="Equipment"
            options={buildOptions(EQUIPMENT_LABELS)}
          />
        </Section>
        <Section title="Instructions">
          <FormTextField
            name="instructions"
            label="Instructions"
            isLabelHidden
            multiline
            placeholder="Setup and cues"
          />
        </Section>
      </ModalSheet>
    </FormProvider>
  );
}
