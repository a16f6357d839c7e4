import type { ReactElement, ReactNode, RefObject } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { IntensityField } from '@/screens/logger/intensity-field';
import type { TrainingSession } from '@/types/records';

import { useScrollToAdded } from '../use-scroll-to-added';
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
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** Everything that depends on the sets. The rest of the logger does not render while one is typed. */
export function WorkoutFields({
  session,
  isEdit,
  actions,
  emptyContent,
  scrollRef,
}: WorkoutFieldsProps): ReactElement {
  const [values, unitSystem, start] = useWatch<WorkoutValues, ['exercises', 'unitSystem', 'start']>(
    {
      name: ['exercises', 'unitSystem', 'start'],
    },
  );
  const { isSubmitted } = useFormState<WorkoutValues>();
  const handleLayout = useScrollToAdded(
    scrollRef,
    values.map(({ key }) => key),
  );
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
        <View key={exercise.key} onLayout={(event) => handleLayout(exercise.key, event)}>
          <ExerciseCard
            values={exercise}
            index={index}
            exerciseCount={values.length}
            unitSystem={unitSystem}
            comparison={{ id: session.id, startAt }}
            isValidating={isSubmitted}
            actions={actions}
          />
        </View>
      ))}
      <WorkoutTiming />
      <IntensityField exercises={exercises} hrZoneSec={session.hrZoneSec} />
    </>
  );
}
