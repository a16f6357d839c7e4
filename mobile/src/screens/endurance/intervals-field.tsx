import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { buildOptions } from '@/components/controls/chip-select';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import {
  BLOCK_LABELS,
  type BlockKind,
  buildDefaultBlock,
  describeBlock,
  getInsertionIndex,
  listStepUnits,
} from '@/domain/endurance/intervals';
import { useAppSelector } from '@/store/hooks';
import { selectUnitSystem } from '@/store/selectors';
import { LIMITS } from '@/types/limits.generated';

import type { EnduranceFormValues } from './endurance-form';
import { IntervalBlockSheet } from './interval-block-sheet';

export function IntervalsField(): ReactElement {
  const { field } = useController<EnduranceFormValues, 'intervals'>({ name: 'intervals' });
  const discipline = useWatch<EnduranceFormValues, 'discipline'>({ name: 'discipline' });
  const units = listStepUnits(discipline, useAppSelector(selectUnitSystem));
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const blocks = field.value;
  const addableKinds = buildOptions(BLOCK_LABELS).filter(
    ({ value }) =>
      blocks.length < LIMITS.TrainingSession.intervals.maxItems &&
      (value === 'repeat' || !blocks.some(({ kind }) => kind === value)),
  );

  function addBlock(kind: BlockKind): void {
    const index = getInsertionIndex(blocks, kind);
    field.onChange(blocks.toSpliced(index, 0, buildDefaultBlock(kind)));
    setEditedIndex(index);
  }

  function removeBlock(index: number): void {
    setEditedIndex(null);
    field.onChange(blocks.toSpliced(index, 1));
  }

  return (
    <Section title="Intervals">
      {blocks.length > 0 ? (
        <Card>
          {blocks.map((block, index) => (
            <Row
              key={index}
              {...describeBlock(block, units)}
              hasChevron
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </Card>
      ) : null}
      <ChipList isScrollable>
        {addableKinds.map(({ value, label }) => (
          <Chip
            key={value}
            icon={Plus}
            label={label}
            accessibilityLabel={`Add ${label.toLowerCase()}`}
            onPress={() => addBlock(value)}
          />
        ))}
      </ChipList>
      {editedIndex !== null && editedIndex < blocks.length ? (
        <IntervalBlockSheet
          block={blocks[editedIndex]}
          units={units}
          onChange={(block) => field.onChange(blocks.with(editedIndex, block))}
          onRemove={() => removeBlock(editedIndex)}
          onDismiss={() => setEditedIndex(null)}
        />
      ) : null}
    </Section>
  );
}
