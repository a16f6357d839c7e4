import { z } from 'zod';

import { buildNullableNumberSchema } from '@/components/form/field-schemas';
import type { LocalDate } from '@/domain/dates/local-date';
import { buildHealthReading, type HealthMetric } from '@/domain/readiness/health-day';
import { buildDeletion, buildUpsert, type RecordChange } from '@/domain/records/changes';
import { LIMITS } from '@/types/limits.generated';
import type { HealthReading } from '@/types/records';

export const HRV_METHOD_LABELS = { hrv_rmssd_ms: 'RMSSD', hrv_sdnn_ms: 'SDNN' };

export const readingFormSchema = z.object({
  sleepHours: buildNullableNumberSchema({ min: 0, max: 23 }),
  sleepMinutes: buildNullableNumberSchema({ min: 0, max: 59, isInteger: true }),
  hrvMs: buildNullableNumberSchema({ min: 1, max: 400, unit: 'ms' }),
  hrvMetric: z.enum(['hrv_rmssd_ms', 'hrv_sdnn_ms']),
  restingHr: buildNullableNumberSchema({ ...LIMITS.Profile.restingHr, unit: 'bpm' }),
});

function listManualReadings(readings: readonly HealthReading[], date: LocalDate): HealthReading[] {
  return readings.filter((reading) => reading.date === date && reading.source === 'manual');
}

function isHrvReading({ metric }: HealthReading): boolean {
  return metric in HRV_METHOD_LABELS;
}

export function getReadingFormValues(
  readings: readonly HealthReading[],
  date: LocalDate,
): z.input<typeof readingFormSchema> {
  const manualReadings = listManualReadings(readings, date);
  const sleepMin = manualReadings.find(({ metric }) => metric === 'sleep_min')?.value;
  const hrv = manualReadings.find(isHrvReading);
  // The method last used, so the new reading joins its baseline.
  const hrvMetric = (hrv ?? readings.findLast(isHrvReading))?.metric;
  return {
    sleepHours: sleepMin === undefined ? '' : String(Math.floor(sleepMin / 60)),
    sleepMinutes: sleepMin === undefined ? '' : String(sleepMin % 60),
    hrvMs: String(hrv?.value ?? ''),
    hrvMetric: hrvMetric === 'hrv_sdnn_ms' ? hrvMetric : 'hrv_rmssd_ms',
    restingHr: String(manualReadings.find(({ metric }) => metric === 'resting_hr')?.value ?? ''),
  };
}

/** A reading must be above 0, so a sleepless night is stored as 1 minute. */
function getSleepMin({
  sleepHours,
  sleepMinutes,
}: z.output<typeof readingFormSchema>): number | null {
  if (sleepHours === null && sleepMinutes === null) return null;
  return Math.max(1, Math.round((sleepHours ?? 0) * 60) + (sleepMinutes ?? 0));
}

/** An emptied field removes the manual reading. The health store's readings are untouched. */
export function buildReadingChanges(
  readings: readonly HealthReading[],
  date: LocalDate,
  values: z.output<typeof readingFormSchema>,
): RecordChange[] {
  const enteredValues: [HealthMetric, number | null][] = [
    ['sleep_min', getSleepMin(values)],
    [values.hrvMetric, values.hrvMs],
    ['resting_hr', values.restingHr],
  ];
  const entered = enteredValues.flatMap(([metric, value]) =>
    value ? buildHealthReading({ date, metric, value, source: 'manual' }) : [],
  );
  const removed = listManualReadings(readings, date).filter(
    ({ id }) => !entered.some((reading) => reading.id === id),
  );
  return [
    ...entered.map((reading) => buildUpsert('healthReading', reading)),
    ...removed.map(({ id }) => buildDeletion('healthReading', id)),
  ];
}
