import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { FieldError } from '@/components/controls/field-error';
import { TextField } from '@/components/controls/text-field';
import { FormTextField } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { Text } from '@/components/text/text';
import { formatZoneRanges } from '@/domain/heart-rate/zones';
import { selectMaxHr } from '@/store/heart-rate';
import { useAppSelector } from '@/store/hooks';
import { spacing, ZONE_COLORS } from '@/theme';

import type { EnduranceFormValues } from './endurance-form';
import { MaxHrNotice } from './max-hr-notice';

const MAX_MINUTES_LENGTH = 6;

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
      <View style={styles.row}>
        {field.value.map((minutes, index) => (
          <View key={index} style={styles.cell}>
            <TextField
              ref={index === 0 ? field.ref : undefined}
              label={`Minutes in zone ${index + 1}`}
              isLabelHidden
              placeholder="0"
              inputMode="decimal"
              textAlign="center"
              maxLength={MAX_MINUTES_LENGTH}
              value={minutes}
              onChangeText={(text) => field.onChange(field.value.with(index, text))}
            />
            <Text variant="captionBold" color={ZONE_COLORS[index]} align="center">
              Z{index + 1}
            </Text>
            {zoneRanges ? (
              <Text variant="small" color="muted" align="center">
                {zoneRanges[index]}
              </Text>
            ) : null}
          </View>
        ))}
      </View>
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
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1, gap: spacing.xxs },
});
