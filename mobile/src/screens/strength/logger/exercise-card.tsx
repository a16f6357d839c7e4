import { isEqual } from 'es-toolkit';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/controls/text-field';
import { Touchable } from '@/components/controls/touchable';
import { Card, Divider } from '@/components/layout/card';
import { ActionMenu } from '@/components/sheet/action-menu';
import { Text } from '@/components/text/text';
import { findPreviousEntry } from '@/domain/strength/exercise-history';
import { formatSet, formatSetName, formatSetNumber } from '@/domain/strength/format';
import { findPreviousSet } from '@/domain/strength/sets';
import { useAppSelector } from '@/store/hooks';
import { selectExerciseHistories } from '@/store/personal-records';
import { sizes, spacing } from '@/theme';
import { LIMITS } from '@/types/limits.generated';
import type { UnitSystem } from '@/types/records';

import { buildMoveActions } from '../build-move-actions';
import { ExerciseCardHeader } from './exercise-card-header';
import { appendSet, type ExerciseValues, parseExerciseValues } from './exercise-values';
import { SetColumnHeadings } from './set-columns';
import { SetRow } from './set-row';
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
  const menuActions = [
    ...(hasNoteField
      ? []
      : [{ label: 'Add note', icon: StickyNote, onPress: () => setIsNoteRequested(true) }]),
    ...buildMoveActions(index, exerciseCount, (toIndex) => actions.moveExercise(index, toIndex)),
    {
      label: 'Remove exercise',
      icon: Trash,
      isDestructive: true,
      onPress: () => actions.removeExercise(index),
    },
  ];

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
          disabled={sets.length >= LIMITS.SessionExercise.sets.maxItems}
          haptic="selection"
          onPress={() => actions.updateExercise(key, (item) => appendSet(item, unitSystem))}
          style={styles.addSet}
        >
          <Text variant="label" color="accent">
            Add set
          </Text>
        </Touchable>
        <ActionMenu title={name} label={`Actions for ${name}`} actions={menuActions} />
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
