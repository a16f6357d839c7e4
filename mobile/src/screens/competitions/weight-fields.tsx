import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ButtonRow } from '@/components/controls/button-row';
import { buildOptions, ChipSelect } from '@/components/controls/chip-select';
import { formatWeightInput } from '@/components/form/body-weight-schema';
import { FormTextField } from '@/components/form/form-fields';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import type { Ruleset } from '@/domain/competitions/ruleset-catalog';
import { listWeightClasses } from '@/domain/competitions/rulesets';
import type { WeightClass } from '@/domain/competitions/weight-class-catalog';
import { ATTIRE_LABELS } from '@/domain/sessions/labels';
import type { WeightUnit } from '@/domain/units/weight';
import { LIMITS } from '@/types/limits.generated';

import type { EntryValues } from './entry-form';
import { WeightClassSheet } from './weight-class-sheet';

interface WeightFieldsProps {
  ruleset: Ruleset;
  hasAttire: boolean;
  unit: WeightUnit;
}

/** The weight class, and the choices that decide its limit. */
export function WeightFields({ ruleset, hasAttire, unit }: WeightFieldsProps): ReactElement {
  const { control, setValue } = useFormContext<EntryValues>();
  const [attire, weightGroup, className] = useWatch({
    control,
    name: ['attire', 'weightGroup', 'weightClass'],
  });
  const presetNames = ruleset.weightTables.flatMap(({ classes }) =>
    classes.map(({ name }) => name),
  );
  const [isTyping, setIsTyping] = useState(false);
  const isCustom = isTyping || (className !== '' && !presetNames.includes(className));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectClass(weightClass: WeightClass | null): void {
    setIsSheetOpen(false);
    if (!weightClass && isCustom) return;
    setIsTyping(!weightClass);
    setValue('weightClass', weightClass?.name ?? '');
    setValue('weightLimit', formatWeightInput(weightClass?.limitKg ?? null, unit));
  }

  function selectAttire(nextAttire: EntryValues['attire']): void {
    setValue('attire', nextAttire);
    const classes = listWeightClasses(ruleset, weightGroup, nextAttire);
    const preset = classes.find(({ name }) => name === className);
    if (preset) selectClass(preset);
  }

  return (
    <>
      {hasAttire ? (
        <Section title="Uniform">
          <ChipSelect
            label="Uniform"
            options={buildOptions(ATTIRE_LABELS)}
            value={attire}
            onChange={selectAttire}
            onClear={() => selectAttire(null)}
          />
        </Section>
      ) : null}
      <Section title="Weight">
        {presetNames.length > 0 ? (
          <Card>
            <Row
              title="Class"
              value={isCustom ? 'Other' : className || 'Choose'}
              hasChevron
              onPress={() => setIsSheetOpen(true)}
            />
          </Card>
        ) : null}
        {isCustom || presetNames.length === 0 ? (
          <FormTextField
            name="weightClass"
            label="Class name"
            onFocus={() => setIsTyping(true)}
            {...LIMITS.CompetitionEntry.weightClass}
          />
        ) : null}
        <ButtonRow>
          <FormTextField name="weightLimit" label="Limit" inputMode="decimal" suffix={unit} />
          <FormTextField name="weighIn" label="Weigh-in" inputMode="decimal" suffix={unit} />
        </ButtonRow>
      </Section>
      {isSheetOpen ? (
        <WeightClassSheet
          ruleset={ruleset}
          unit={unit}
          onSelect={selectClass}
          onDismiss={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
