import { compact, uniq } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ChipSelect } from '@/components/controls/chip-select';
import { Icon } from '@/components/icons/icon';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { HintText } from '@/components/text/hint-text';
import type { Ruleset } from '@/domain/competitions/ruleset-catalog';
import { listWeightClasses } from '@/domain/competitions/rulesets';
import type { WeightClass } from '@/domain/competitions/weight-class-catalog';
import { formatWeight, type WeightUnit } from '@/domain/units/weight';

import type { EntryValues } from './entry-form';

interface WeightClassSheetProps {
  ruleset: Ruleset;
  unit: WeightUnit;
  /** Receives null for "Other". */
  onSelect: (weightClass: WeightClass | null) => void;
  onDismiss: () => void;
}

/** The ruleset's classes with their limits, for the attire of the surrounding form. */
export function WeightClassSheet({
  ruleset,
  unit,
  onSelect,
  onDismiss,
}: WeightClassSheetProps): ReactElement {
  const { field: groupField } = useController<EntryValues, 'weightGroup'>({ name: 'weightGroup' });
  const [attire, selectedName] = useWatch<EntryValues, ['attire', 'weightClass']>({
    name: ['attire', 'weightClass'],
  });
  const [selectedGroup] = useState(groupField.value);
  const groups = uniq(compact(ruleset.weightTables.map(({ group }) => group)));

  function renderRow(weightClass: WeightClass): ReactElement {
    const { name, limitKg } = weightClass;
    const limit = limitKg === null ? 'No limit' : formatWeight(limitKg, unit);
    const isSelected = name === selectedName && groupField.value === selectedGroup;
    return (
      <Row
        key={name}
        title={name}
        detail={limit === name ? undefined : limit}
        trailing={isSelected && <Icon icon={Check} color="accent" />}
        onPress={() => onSelect(weightClass)}
      />
    );
  }

  return (
    <ModalSheet title="Weight class" layout="scroll" onDismiss={onDismiss}>
      {groups.length > 0 ? (
        <ChipSelect
          label="Limits for"
          options={groups.map((group) => ({ value: group, label: group }))}
          value={groupField.value}
          onChange={groupField.onChange}
        />
      ) : null}
      <HintText>Typical limits. Check your event’s rules.</HintText>
      <Card>
        {listWeightClasses(ruleset, groupField.value, attire).map(renderRow)}
        <Row
          title="Other"
          subtitle="Catchweight, or any class by name"
          onPress={() => onSelect(null)}
        />
      </Card>
    </ModalSheet>
  );
}
