import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { Chip } from './chip';
import { ChipList } from './chip-list';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

/** Options from a map of value to label, in the map's order. */
export function buildOptions<Value extends string>(
  labels: Record<Value, string>,
): ChipOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export interface ChipSelectProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Called when the selected chip is pressed again. Makes the choice optional. */
  onClear?: () => void;
  isScrollable?: boolean;
}

export function ChipSelect<Value>({
  label,
  options,
  value,
  onChange,
  onClear,
  isScrollable,
}: ChipSelectProps<Value>): ReactElement {
  const [selectedEndX, setSelectedEndX] = useState(0);

  function handleSelectedLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSelectedEndX(layout.x + layout.width);
  }

  return (
    <ChipList radioGroupLabel={label} isScrollable={isScrollable} selectedEndX={selectedEndX}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isExclusive
          isSelected={option.value === value}
          onLayout={isScrollable && option.value === value ? handleSelectedLayout : undefined}
          onPress={() => (option.value === value ? onClear?.() : onChange(option.value))}
        />
      ))}
    </ChipList>
  );
}

interface ChipMultiSelectProps<Value> {
  options: readonly ChipOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function ChipMultiSelect<Value>({
  options,
  values,
  onChange,
}: ChipMultiSelectProps<Value>): ReactElement {
  return (
    <ChipList>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(xor(values, [option.value]))}
        />
      ))}
    </ChipList>
  );
}
