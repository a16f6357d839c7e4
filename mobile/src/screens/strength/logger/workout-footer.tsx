import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { FieldError } from '@/components/controls/field-error';

import { RestTimer } from './rest-timer';
import type { WorkoutValues } from './workout-form';

/** The rest timer, and the set that stops a save, which may be scrolled out of view. */
export function WorkoutFooter(): ReactElement {
  const form = useFormContext<WorkoutValues>();
  const rest = useWatch<WorkoutValues, 'rest'>({ name: 'rest' });
  const { errors } = useFormState<WorkoutValues>({ name: 'exercises' });
  return (
    <>
      {rest ? <RestTimer rest={rest} onChange={(value) => form.setValue('rest', value)} /> : null}
      <FieldError message={errors.exercises?.message} />
    </>
  );
}
