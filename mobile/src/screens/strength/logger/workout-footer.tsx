import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { FieldError } from '@/components/controls/field-error';

import { describeNextSet } from './next-set';
import { RestTimer } from './rest-timer';
import type { RestPeriod, WorkoutValues } from './workout-form';

/** The rest timer, and the set that stops a save, which may be scrolled out of view. */
export function WorkoutFooter({
  onChangeRest,
}: {
  onChangeRest: (rest: RestPeriod | null) => void;
}): ReactElement {
  const rest = useWatch<WorkoutValues, 'rest'>({ name: 'rest' });
  const nextSet = useWatch({ compute: (values: WorkoutValues) => describeNextSet(values) });
  const { errors } = useFormState<WorkoutValues>({ name: 'exercises' });
  return (
    <>
      {rest ? <RestTimer rest={rest} nextSet={nextSet} onChange={onChangeRest} /> : null}
      <FieldError message={errors.exercises?.message} />
    </>
  );
}
