import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CellInput } from '@/components/controls/cell-input';
import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { FieldError } from '@/components/controls/field-error';
import { FormTextField } from '@/components/form/form-fields';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { Text } from '@/components/text/text';
import { formatZoneRanges } from '@/domain/heart-rate/zones';
import { selectMaxHr } from '@/store/heart-rate';
import { useAppSelector } from '@/store/hooks';
import { sizes, spacing, ZONE_COLORS } from '@/theme';

import type { EnduranceFormValues } from './endurance-form';
import { MaxHrNotice } from './max-hr-notice';

const ZONE_EFFORTS = ['Very easy', 'Easy', 'Moderate', 'Hard', 'All out'];
const MAX_MINUTES_LENGTH = 6;
const MINUTES_INPUT_WIDTH = 80;

function ZoneFields(): ReactElement {
  const { field, fieldState } = useController<EnduranceFormValues, 'zoneMinutes'>({
    name: 'zoneMinutes',
  });
  const maxHr = useAppSelector(selectMaxHr);
  const zoneRanges = maxHr === null ? null : formatZoneRanges(maxHr);
  return (
    <>
      <Text variant="captionBold" color="muted" style={styles.label}>
        Minutes in each zone
      </Text>
      <Card>
        {field.value.map((minutes, index) => (
          <View key={index} style={styles.row}>
            <Text variant="label" color={ZONE_COLORS[index]}>
              Z{index + 1}
            </Text>
            <Text variant="caption" color="muted" style={styles.range}>
              {zoneRanges ? `${zoneRanges[index]} bpm` : ZONE_EFFORTS[index]}
            </Text>
            <CellInput
              ref={index === 0 ? field.ref : undefined}
              aria-label={`Minutes in zone ${index + 1}`}
              placeholder="0"
              inputMode="decimal"
              maxLength={MAX_MINUTES_LENGTH}
              isInvalid={fieldState.invalid && minutes !== ''}
              value={minutes}
              onChangeText={(text) => field.onChange(field.value.with(index, text))}
              style={styles.input}
            />
          </View>
        ))}
      </Card>
      <FieldError message={fieldState.error?.message} />
      {zoneRanges ? null : <MaxHrNotice />}
    </>
  );
}

/** Collapsed until it has a value or is opened. */
export function HeartRateFields(): ReactElement {
  const { getValues } = useFormContext<EnduranceFormValues>();
  const [isOpen, setIsOpen] = useState(
    () => getValues(['avgHr', 'zoneMinutes']).flat().join('') !== '',
  );
  return (
    <Section title="Heart rate">
      {isOpen ? (
        <>
          <FormTextField
            name="avgHr"
            label="Average heart rate"
            inputMode="numeric"
            maxLength={3}
            suffix="bpm"
          />
          <ZoneFields />
        </>
      ) : (
        <ChipList>
          <Chip
            icon={Plus}
            label="Average and zones"
            accessibilityLabel="Add heart rate"
            onPress={() => setIsOpen(true)}
          />
        </ChipList>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.sm },
  row: {
    minHeight: sizes.row,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  range: { flex: 1 },
  input: { width: MINUTES_INPUT_WIDTH },
});
