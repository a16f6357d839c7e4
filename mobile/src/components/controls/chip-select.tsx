import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import type { LayoutRectangle } from 'react-native';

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
  const [endXByIndex, setEndXByIndex] = useState<Record<number, number>>({});
  const selectedEndX = endXByIndex[options.findIndex((option) => option.value === value)];

  function recordEndX(index: number, { x, width }: LayoutRectangle): void {
    setEndXByIndex((previous) => ({ ...previous, [index]: x + width }));
  }

  return (
    <ChipList radioGroupLabel={label} isScrollable={isScrollable} selectedEndX={selectedEndX}>
      {options.map((option, index) => (
        <Chip
          key={index}
          label={option.label}
          isExclusive
          isSelected={option.value === value}
          onLayout={
            isScrollable ? (event) => recordEndX(index, event.nativeEvent.layout) : undefined
          }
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
