import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { colors, MAX_FONT_SCALE, sizes, spacing, textStyles } from '@/theme';

import { Text } from '../text/text';
import { IconButton } from './icon-button';

const VALUE_WIDTH = 76;

export interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  /** Shown after a whole number, which can also be typed. */
  unit?: string;
  /** For values that are not plain numbers, such as "5:00". These cannot be typed. */
  formatValue?: (value: number) => string;
}

/** A card row with minus and plus buttons. */
export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  unit,
  formatValue,
}: StepperProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  // Unlike text, an input does not widen with its content.
  const inputWidth = VALUE_WIDTH * clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const describeValue = formatValue ?? ((count) => (unit ? `${count} ${unit}` : String(count)));

  function changeByStep(direction: 1 | -1): void {
    // A value between two steps moves to the next multiple of `step`.
    const stepIndex = direction > 0 ? Math.floor(value / step) : Math.ceil(value / step);
    setTypedText(null);
    const nextValue = clamp((stepIndex + direction) * step, min, max);
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(describeValue(nextValue));
  }

  function handleChangeText(text: string): void {
    const typedValue = Number.parseFloat(text.replace(',', '.'));
    setTypedText(typedValue > max ? String(max) : text);
    if (!Number.isNaN(typedValue)) onChange(clamp(Math.round(typedValue), min, max));
  }

  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon={Minus}
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={value <= min}
        onPress={() => changeByStep(-1)}
      />
      {formatValue ? (
        <Text variant="label" align="center" style={styles.value}>
          {formatValue(value)}
        </Text>
      ) : (
        <TextInput
          aria-label={label}
          inputMode="numeric"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          selectTextOnFocus
          selectionColor={colors.accent}
          value={typedText ?? describeValue(value)}
          onChangeText={handleChangeText}
          onBlur={() => setTypedText(null)}
          style={[styles.input, { width: inputWidth }]}
        />
      )}
      <IconButton
        icon={Plus}
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={value >= max}
        onPress={() => changeByStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg - spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flex: 1, paddingVertical: spacing.sm },
  value: { minWidth: VALUE_WIDTH },
  input: {
    ...textStyles.label,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    textAlign: 'center',
  },
});
