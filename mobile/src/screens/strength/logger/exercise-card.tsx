import { isEqual } from 'es-toolkit';
import { Fragment, memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/controls/text-field';
import { Touchable } from '@/components/controls/touchable';
import { Card, Divider } from '@/components/layout/card';
import { Text } from '@/components/text/text';
import { findExercise } from '@/domain/exercises/catalog';
import { findPreviousEntry } from '@/domain/strength/exercise-history';
import { formatSet, formatSetName, formatSetNumber } from '@/domain/strength/format';
import { usesStandardBar } from '@/domain/strength/plates';
import { findPreviousSet } from '@/domain/strength/sets';
import { useAppSelector } from '@/store/hooks';
import { selectCustomExercises, selectExerciseHistories } from '@/store/personal-records';
import { sizes, spacing } from '@/theme';
import { LIMITS } from '@/types/limits.generated';
import type { UnitSystem } from '@/types/records';

import { ExerciseCardHeader } from './exercise-card-header';
import { ExerciseMenu } from './exercise-menu';
import { appendSet, type ExerciseValues, parseExerciseValues } from './exercise-values';
import { SetColumnHeadings } from './set-columns';
import { SetRow } from './set-row';
import { useRecordSetKeys } from './use-record-set-keys';
import type { WorkoutActions } from './use-workout-actions';

interface ExerciseCardProps {
  values: ExerciseValues;
  index: number;
  exerciseCount: number;
  unitSystem: UnitSystem;
  /** What "last time" is relative to. */
  comparison: Parameters<typeof findPreviousEntry>[1];
  isValidating: boolean;
  actions: WorkoutActions;
}

function ExerciseCardContent({
  values,
  index,
  exerciseCount,
  unitSystem,
  comparison,
  isValidating,
  actions,
}: ExerciseCardProps): ReactElement {
  const { key, exerciseId, name, kind, notes, sets } = values;
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const history = useAppSelector(selectExerciseHistories).get(exerciseId);
  const previous = findPreviousEntry(history, comparison);
  const hasNoteField = isNoteRequested || notes !== '';
  const recordSetKeys = useRecordSetKeys(values, unitSystem, previous?.session.startAt);
  const exercise = findExercise(exerciseId, useAppSelector(selectCustomExercises));
  const canAddSet = sets.length < LIMITS.SessionExercise.sets.maxItems;

  function formatPreviousSet(setIndex: number): string | null {
    const set = previous && findPreviousSet(previous.sets, sets, setIndex);
    return set ? formatSet(set, kind, unitSystem, { hasWeightUnit: false }) : null;
  }

  return (
    <Card>
      <View>
        <ExerciseCardHeader
          exercise={parseExerciseValues(values, unitSystem)}
          unitSystem={unitSystem}
          previousNotes={previous?.notes}
        />
        {sets.length > 0 ? <SetColumnHeadings kind={kind} unitSystem={unitSystem} /> : null}
        {sets.map((set, setIndex) => (
          <Fragment key={set.key}>
            {setIndex > 0 ? <Divider /> : null}
            <SetRow
              exerciseKey={key}
              values={set}
              format={{ kind, unitSystem }}
              label={`${name} ${formatSetName(sets, setIndex)}`}
              number={formatSetNumber(sets, setIndex)}
              previousText={formatPreviousSet(setIndex)}
              isRecord={recordSetKeys.includes(set.key)}
              hasPlates={exercise !== undefined && usesStandardBar(exercise)}
              isValidating={isValidating}
              actions={actions}
            />
          </Fragment>
        ))}
      </View>
      {hasNoteField ? (
        <View style={styles.note}>
          <TextField
            label={`Note on ${name}`}
            isLabelHidden
            multiline
            placeholder="Setup, grip or how it felt"
            maxLength={LIMITS.SessionExercise.notes.maxLength}
            value={notes}
            onFocus={() => setIsNoteRequested(true)}
            onChangeText={(text) =>
              actions.updateExercise(key, (item) => ({ ...item, notes: text }))
            }
          />
        </View>
      ) : null}
      <View style={styles.footer}>
        <Touchable
          aria-label={`Add set to ${name}`}
          disabled={!canAddSet}
          haptic="selection"
          onPress={() => actions.updateExercise(key, (item) => appendSet(item, unitSystem))}
          style={styles.addSet}
        >
          <Text variant="label" color="accent">
            Add set
          </Text>
        </Touchable>
        <ExerciseMenu
          exerciseId={exerciseId}
          name={name}
          index={index}
          exerciseCount={exerciseCount}
          canAddSet={canAddSet}
          onAddNote={hasNoteField ? undefined : () => setIsNoteRequested(true)}
          actions={actions}
        />
      </View>
    </Card>
  );
}

export const ExerciseCard = memo(ExerciseCardContent, isEqual);

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  footer: { paddingRight: spacing.md, flexDirection: 'row', alignItems: 'center' },
  addSet: { flex: 1, minHeight: sizes.row, paddingLeft: spacing.lg, justifyContent: 'center' },
});
