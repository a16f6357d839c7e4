import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { buildOptions } from '@/components/controls/chip-select';
import { FormChipSelect, FormTextField } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { maskClockInput, parseClockInput } from '@/domain/endurance/clock-input';
import { formatPace, getPaceConvention, getSpeedMps } from '@/domain/endurance/pace';
import { useAppSelector } from '@/store/hooks';
import { selectUnitSystem } from '@/store/selectors';
import { spacing } from '@/theme';
import { LIMITS } from '@/types/limits.generated';
import type { DistanceUnit } from '@/types/records';

import { type EnduranceFormValues, parseDistanceM } from './endurance-form';

const UNIT_OPTIONS = buildOptions<DistanceUnit>({ km: 'km', mi: 'mi', m: 'm', yd: 'yd' });
const MAX_DISTANCE_LENGTH = 10;

function convertToDurationMin(movingTime: string): number | null {
  const movingSec = parseClockInput(movingTime);
  const { min, max } = LIMITS.TrainingSession.durationMin;
  return movingSec === null ? null : clamp(Math.round(movingSec / 60), min, max);
}

/** While the duration is still `proposedDurationMin`, it follows the moving time. */
export function DistanceFields({
  proposedDurationMin,
}: {
  proposedDurationMin: number | null;
}): ReactElement {
  const { control, setValue, formState } = useFormContext<EnduranceFormValues>();
  const unitSystem = useAppSelector(selectUnitSystem);
  const [discipline, activityName, durationMin, distance, distanceUnit, movingTime] = useWatch({
    control,
    name: ['discipline', 'activityName', 'durationMin', 'distance', 'distanceUnit', 'movingTime'],
  });
  const convention = getPaceConvention({ discipline, activityName }, unitSystem);
  const speedMps = getSpeedMps({
    distanceM: parseDistanceM(distance, distanceUnit) ?? 0,
    movingSec: parseClockInput(movingTime),
    durationMin,
  });

  function changeMovingTime(text: string): void {
    const maskedText = maskClockInput(text);
    if (
      proposedDurationMin !== null &&
      durationMin === (convertToDurationMin(movingTime) ?? proposedDurationMin)
    ) {
      setValue('durationMin', convertToDurationMin(maskedText) ?? proposedDurationMin);
    }
    setValue('movingTime', maskedText, { shouldValidate: formState.isSubmitted });
  }

  return (
    <Section
      title={convention.kind === 'pace' ? 'Pace' : 'Speed'}
      detail={speedMps ? `${formatPace(speedMps, convention)} ${convention.unit}` : undefined}
    >
      <View style={styles.row}>
        <View style={styles.cell}>
          <FormTextField
            name="distance"
            label="Distance"
            placeholder="0"
            inputMode="decimal"
            maxLength={MAX_DISTANCE_LENGTH}
            suffix={distanceUnit}
          />
        </View>
        <View style={styles.cell}>
          <FormTextField
            name="movingTime"
            label="Moving time"
            placeholder="h:mm:ss"
            inputMode="numeric"
            onChangeText={changeMovingTime}
          />
        </View>
      </View>
      <FormChipSelect name="distanceUnit" label="Distance unit" options={UNIT_OPTIONS} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
