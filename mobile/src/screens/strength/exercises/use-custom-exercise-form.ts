import { omit } from 'es-toolkit';
import { z } from 'zod';

import { buildRequiredTextSchema, buildTextSchema } from '@/components/form/field-schemas';
import type { ExerciseKind } from '@/domain/exercises/attributes';
import { buildCustomExercise } from '@/domain/exercises/custom-exercise';
import { matchExercise } from '@/domain/exercises/match-exercise';
import { buildUpsert } from '@/domain/records/changes';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import type { PersistedForm } from '@/screens/shared/use-persisted-form';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectCustomExercises } from '@/store/personal-records';
import { LIMITS } from '@/types/limits.generated';
import type { Exercise } from '@/types/records';

const fieldsSchema = z.object({
  name: buildRequiredTextSchema(LIMITS.Exercise.name, 'Enter a name.'),
  kind: z.custom<ExerciseKind>(),
  muscleGroup: z.string(),
  equipment: z.string(),
  instructions: buildTextSchema(LIMITS.Exercise.instructions),
});

type Values = z.input<typeof fieldsSchema>;

export interface CustomExerciseFormOptions {
  /** The exercise to edit. Without it, the form creates one. */
  exercise?: Exercise;
  initialName?: string;
  onSaved: (exercise: Exercise) => void;
}

export function useCustomExerciseForm({
  exercise,
  initialName = '',
  onSaved,
}: CustomExerciseFormOptions): PersistedForm<Values, Values> {
  const writer = useRecordWriter();
  const customExercises = useAppSelector(selectCustomExercises);
  const schema = fieldsSchema.superRefine(({ name }, context) => {
    const existing = name === exercise?.name ? undefined : matchExercise(name, customExercises);
    if (!existing || existing.id === exercise?.id) return;
    const message = `This is already in the list as ${existing.name}.`;
    context.addIssue({ code: 'custom', path: ['name'], message });
  });
  return useDraftForm(`exercise:${exercise?.id ?? `new:${initialName}`}`, {
    schema,
    initialValues: omit(exercise ?? buildCustomExercise(initialName), ['id']),
    onSubmit: async (values) => {
      const saved = exercise
        ? { ...exercise, ...values }
        : buildCustomExercise(values.name, values);
      const isSaved = await writer.save([buildUpsert('exercise', saved)]);
      if (isSaved) onSaved(saved);
      return isSaved;
    },
  });
}
