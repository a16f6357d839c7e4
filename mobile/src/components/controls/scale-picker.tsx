import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, MAX_DISPLAY_FONT_SCALE, radii, sizes, spacing } from '@/theme';

import { Text } from '../text/text';
import { ScrubArea } from './scrub-area';
import { Touchable } from './touchable';

interface ScalePickerProps {
  label: string;
  min: number;
  max: number;
  value: number | null;
  onChange: (value: number) => void;
}

function getCellColors(level: number, value: number | null): [ColorName, ColorName] {
  if (level === value) return ['accent', 'onAccent'];
  return value !== null && level < value ? ['accentDim', 'text'] : ['card', 'muted'];
}

/** A row of numbers that fills up to the chosen one, for intensity or pain. */
export function ScalePicker({ label, min, max, value, onChange }: ScalePickerProps): ReactElement {
  const levels = range(min, max + 1);
  return (
    <ScrubArea
      role="radiogroup"
      aria-label={label}
      cellCount={levels.length}
      selectedIndex={value === null ? -1 : value - min}
      onSelectIndex={(index) => onChange(levels[index])}
      style={styles.row}
    >
      {levels.map((level) => {
        const [background, foreground] = getCellColors(level, value);
        return (
          <Touchable
            key={level}
            role="radio"
            aria-label={`${label} ${level}`}
            aria-checked={level === value}
            haptic="selection"
            hitSlop={spacing.xxs}
            onPress={() => onChange(level)}
            style={[styles.cell, { backgroundColor: colors[background] }]}
          >
            <Text variant="label" color={foreground} maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
              {level}
            </Text>
          </Touchable>
        );
      })}
    </ScrubArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    height: sizes.touchTarget + spacing.xs,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
