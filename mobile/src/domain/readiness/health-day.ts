import { mean } from 'es-toolkit';

import { sliceByDate } from '@/domain/collections/sorted-search';
import { addDays, type LocalDate } from '@/domain/dates/local-date';
import { deriveId } from '@/domain/records/ids';
import type { HealthReading } from '@/types/records';

const BASELINE_DAY_COUNT = 28;
const MIN_BASELINE_READING_COUNT = 3;

export type HealthMetric = HealthReading['metric'];

export interface Measurement {
  value: number;
  baseline: number | null;
}

export interface HealthDay {
  sleepMin: number | null;
  hrv: Measurement | null;
  restingHr: Measurement | null;
}

export function buildHealthReading(fields: Omit<HealthReading, 'id'>): HealthReading {
  return { ...fields, id: deriveId('healthReading', fields.date, fields.metric, fields.source) };
}

function measure(
  readings: HealthReading[],
  metric: HealthMetric,
  date: LocalDate,
  fallbackBaseline: number | null = null,
): Measurement | null {
  const valuesByDate = new Map<LocalDate, number>();
  for (const reading of readings) {
    // A value entered by hand corrects the health store's.
    if (
      reading.metric === metric &&
      (reading.source === 'manual' || !valuesByDate.has(reading.date))
    ) {
      valuesByDate.set(reading.date, reading.value);
    }
  }
  const value = valuesByDate.get(date);
  if (value === undefined) return null;
  valuesByDate.delete(date);
  const hasBaseline = valuesByDate.size >= MIN_BASELINE_READING_COUNT;
  return { value, baseline: hasBaseline ? mean([...valuesByDate.values()]) : fallbackBaseline };
}

/** SDNN and RMSSD each have a baseline. Prefers a reading that has one, then a manual reading. */
function measureHrv(readings: HealthReading[], date: LocalDate): Measurement | null {
  const metrics: HealthMetric[] = ['hrv_sdnn_ms', 'hrv_rmssd_ms'];
  const hasManualRmssd = readings.some(
    (item) => item.date === date && item.source === 'manual' && item.metric === 'hrv_rmssd_ms',
  );
  if (hasManualRmssd) metrics.reverse();
  const candidates = metrics.flatMap((metric) => measure(readings, metric, date) ?? []);
  return candidates.find(({ baseline }) => baseline !== null) ?? candidates.at(0) ?? null;
}

/** `readings` must be in date order. */
export function getHealthDay(
  readings: readonly HealthReading[],
  date: LocalDate,
  fallbackRestingHr: number | null,
): HealthDay {
  const window = sliceByDate(
    readings,
    (item) => item.date,
    addDays(date, -BASELINE_DAY_COUNT),
    date,
  );
  return {
    sleepMin: measure(window, 'sleep_min', date)?.value ?? null,
    hrv: measureHrv(window, date),
    restingHr: measure(window, 'resting_hr', date, fallbackRestingHr),
  };
}
