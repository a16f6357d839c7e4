import type { ReactElement, ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { IntensityField } from '@/screens/logger/intensity-field';
import type { TrainingSession } from '@/types/records';

import { ExerciseCard } from './exercise-card';
import type { WorkoutActions } from './use-workout-actions';
import { getComparisonStart, parseExercises, type WorkoutValues } from './workout-form';
import { WorkoutStats } from './workout-stats';
import { WorkoutTiming } from './workout-timing';

interface WorkoutFieldsProps {
  session: TrainingSession;
  isEdit: boolean;
  actions: WorkoutActions;
  emptyContent: ReactNode;
}

/** Everything that depends on the sets. The rest of the logger does not render while one is typed. */
export function WorkoutFields({
  session,
  isEdit,
  actions,
  emptyContent,
}: WorkoutFieldsProps): ReactElement {
  const [values, unitSystem, start] = useWatch<WorkoutValues, ['exercises', 'unitSystem', 'start']>(
    {
      name: ['exercises', 'unitSystem', 'start'],
    },
  );
  const { isSubmitted } = useFormState<WorkoutValues>();
  const exercises = parseExercises(values, unitSystem);
  const startAt = getComparisonStart(start.startAt, { session, isEdit });
  return (
    <>
      {values.length > 0 ? (
        <WorkoutStats exercises={exercises} unitSystem={unitSystem} />
      ) : (
        emptyContent
      )}
      {values.map((exercise, index) => (
        <ExerciseCard
          key={exercise.key}
          values={exercise}
          index={index}
          exerciseCount={values.length}
          unitSystem={unitSystem}
          comparison={{ id: session.id, startAt }}
          isValidating={isSubmitted}
          actions={actions}
        />
      ))}
      <WorkoutTiming />
      <IntensityField exercises={exercises} hrZoneSec={session.hrZoneSec} />
    </>
  );
}
