import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '@/components/controls/button-row';
import { buildOptions, ChipSelect } from '@/components/controls/chip-select';
import { formatWeightInput } from '@/components/form/body-weight-schema';
import { FormTextField } from '@/components/form/form-fields';
import { PresetField } from '@/components/form/preset-field';
import { Section } from '@/components/layout/section';
import { Text } from '@/components/text/text';
import type { Ruleset } from '@/domain/competitions/ruleset-catalog';
import { listWeightClasses } from '@/domain/competitions/rulesets';
import { ATTIRE_LABELS } from '@/domain/sessions/labels';
import type { WeightUnit } from '@/domain/units/weight';
import { spacing } from '@/theme';
import { LIMITS } from '@/types/limits.generated';

import type { EntryValues } from './entry-form';

interface WeightFieldsProps {
  ruleset: Ruleset;
  hasAttire: boolean;
  unit: WeightUnit;
}

/** The weight class, and the choices that decide its limit. */
export function WeightFields({ ruleset, hasAttire, unit }: WeightFieldsProps): ReactElement {
  const { control, getValues, setValue } = useFormContext<EntryValues>();
  const [attire, weightGroup] = useWatch({ control, name: ['attire', 'weightGroup'] });
  const groups = uniq(compact(ruleset.weightTables.map(({ group }) => group)));
  const classes = listWeightClasses(ruleset, weightGroup, attire);

  function fillPresetLimit(): void {
    const values = getValues();
    const preset = listWeightClasses(ruleset, values.weightGroup, values.attire).find(
      ({ name }) => name === values.weightClass,
    );
    if (preset) setValue('weightLimit', formatWeightInput(preset.limitKg, unit));
  }

  function selectAttire(nextAttire: EntryValues['attire']): void {
    setValue('attire', nextAttire);
    fillPresetLimit();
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
      {groups.length > 0 ? (
        <Section title="Limits for">
          <ChipSelect
            label="Limits for"
            options={groups.map((group) => ({ value: group, label: group }))}
            value={weightGroup}
            onChange={(group) => {
              setValue('weightGroup', group);
              fillPresetLimit();
            }}
          />
        </Section>
      ) : null}
      <PresetField
        name="weightClass"
        label="Weight class"
        presets={classes.map(({ name }) => name)}
        onSelect={(name) => (name ? fillPresetLimit() : setValue('weightLimit', ''))}
        {...LIMITS.CompetitionEntry.weightClass}
      />
      <ButtonRow>
        <FormTextField name="weightLimit" label="Limit" inputMode="decimal" suffix={unit} />
        <FormTextField name="weighIn" label="Weigh-in" inputMode="decimal" suffix={unit} />
      </ButtonRow>
      {classes.length > 0 ? (
        <Text variant="caption" color="muted" style={styles.hint}>
          Typical adult limits. Check your event’s rules.
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.sm } });
