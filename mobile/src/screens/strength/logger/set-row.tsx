import { isEqual } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CellInput } from '@/components/controls/cell-input';
import { FieldError } from '@/components/controls/field-error';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icons/icon';
import { Text } from '@/components/text/text';
import { getWeightUnit } from '@/domain/units/weight';
import { colors, MAX_DISPLAY_FONT_SCALE, radii, sizes, spacing } from '@/theme';

import { patchSet } from './exercise-values';
import { PlatesPanel } from './plates-panel';
import { columnStyles } from './set-columns';
import { SetOptionsSheet } from './set-options-sheet';
import {
  AMOUNT_FIELDS,
  AMOUNT_NAMES,
  isSetIncluded,
  parseSetValues,
  type SetField,
  type SetFormat,
  type SetValues,
} from './set-values';
import type { WorkoutActions } from './use-workout-actions';

interface SetRowProps {
  exerciseKey: string;
  values: SetValues;
  format: SetFormat;
  /** "Back squat set 2". */
  label: string;
  number: string;
  previousText: string | null;
  isRecord: boolean;
  /** Whether the set's options show how to load the bar. */
  hasPlates: boolean;
  /** Set once a save was refused, to show the error of each set that is being saved. */
  isValidating: boolean;
  actions: WorkoutActions;
}

function SetRowContent({
  exerciseKey,
  values,
  format,
  label,
  number,
  previousText,
  isRecord,
  hasPlates,
  isValidating,
  actions,
}: SetRowProps): ReactElement {
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const [wasTickRefused, setWasTickRefused] = useState(false);
  const { key, status, isWarmup } = values;
  const isDone = status === 'done';
  const isErrorShown = wasTickRefused || (isValidating && isSetIncluded(values));
  const parsed = parseSetValues(values, format);
  const error = isErrorShown ? parsed.error : null;
  const fieldNames: Record<SetField, string> = {
    weight: format.kind === 'assisted' ? 'assistance' : 'weight',
    amount: AMOUNT_NAMES[AMOUNT_FIELDS[format.kind]],
    rpe: 'RPE',
  };

  function changeSet(patch: Partial<SetValues>): void {
    actions.updateExercise(exerciseKey, (exercise) => patchSet(exercise, key, patch));
  }

  function toggleDone(): void {
    const isValid = parsed.error === null;
    setWasTickRefused(!isValid && !isDone);
    if (isDone) {
      changeSet({ status: isValid ? 'proposed' : 'edited' });
      actions.cancelRest(key);
    } else if (isValid) {
      actions.tickSet(exerciseKey, key);
    }
  }

  return (
    <View style={styles.container}>
      <View style={columnStyles.row}>
        <Touchable
          aria-label={`Options for ${label}${previousText ? `, last time ${previousText}` : ''}`}
          onPress={() => setIsOptionsOpen(true)}
          style={[columnStyles.summary, styles.summary]}
        >
          <Text
            variant="input"
            color={isWarmup ? 'amber' : 'text'}
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            style={columnStyles.number}
          >
            {number}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2} style={columnStyles.previous}>
            {previousText ?? '–'}
          </Text>
        </Touchable>
        {(['weight', 'amount', 'rpe'] as const).map((field) => (
          <CellInput
            key={field}
            aria-label={`${label} ${fieldNames[field]}`}
            inputMode={field === 'amount' && format.kind !== 'distance' ? 'numeric' : 'decimal'}
            value={values[field]}
            isProposed={status === 'proposed'}
            isInvalid={error?.field === field}
            onChangeText={(text) =>
              changeSet({ [field]: text, status: isDone ? 'done' : 'edited' })
            }
            style={columnStyles[field]}
          />
        ))}
        <Touchable
          role="checkbox"
          aria-label={`${label} done${isRecord ? ', new record' : ''}`}
          aria-checked={isDone}
          haptic="press"
          onPress={toggleDone}
          style={[styles.tick, isDone && styles.ticked, isRecord && styles.record]}
        >
          <Icon icon={isRecord ? Trophy : Check} color={isDone ? 'onLight' : 'muted'} />
        </Touchable>
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error.message} />
        </View>
      ) : null}
      {isOptionsOpen ? (
        <SetOptionsSheet
          title={label}
          isWarmup={isWarmup}
          onToggleWarmup={() => changeSet({ isWarmup: !isWarmup })}
          onRemove={() => actions.removeSet(exerciseKey, key)}
          onDismiss={() => setIsOptionsOpen(false)}
        >
          {hasPlates && parsed.set ? (
            <PlatesPanel weightKg={parsed.set.weightKg} unit={getWeightUnit(format.unitSystem)} />
          ) : null}
        </SetOptionsSheet>
      ) : null}
    </View>
  );
}

// The form clones its values on each change, so props are compared by value.
export const SetRow = memo(SetRowContent, isEqual);

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs + spacing.xxs },
  summary: { minHeight: sizes.touchTarget },
  tick: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: colors.green },
  record: { backgroundColor: colors.gold },
  error: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
});
