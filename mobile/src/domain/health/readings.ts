import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { groupBy, maxBy, meanBy, round, sortBy, sumBy } from 'es-toolkit';

import { getLocalDate, type LocalDate } from '@/domain/dates/local-date';
import { buildHealthReading, type HealthMetric } from '@/domain/readiness/health-day';
import { LIMITS } from '@/types/limits.generated';
import type { HealthReading } from '@/types/records';

/** A longer time awake ends one sleep period and starts another. */
const MAX_AWAKE_MS = 2 * millisecondsInHour;

export type HealthSource = Exclude<HealthReading['source'], 'manual'>;

const HRV_METRICS: Record<HealthSource, HealthMetric> = {
  healthkit: 'hrv_sdnn_ms',
  health_connect: 'hrv_rmssd_ms',
};

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface HealthSample {
  timestampMs: number;
  value: number;
}

export interface HealthSamples {
  /** Time asleep. Ranges from several devices may overlap. */
  sleep: TimeRange[];
  hrvMs: HealthSample[];
  restingHr: HealthSample[];
}

interface SleepPeriod extends TimeRange {
  asleepMs: number;
}

function getDateAt(timestampMs: number): LocalDate {
  return getLocalDate(new Date(timestampMs));
}

/** Takes the union of `ranges`, so time that two devices recorded counts once. */
function buildSleepPeriods(ranges: TimeRange[]): SleepPeriod[] {
  const periods: SleepPeriod[] = [];
  for (const { startMs, endMs } of sortBy(ranges, ['startMs'])) {
    const period = periods.at(-1);
    if (!period || startMs - period.endMs > MAX_AWAKE_MS) {
      periods.push({ startMs, endMs, asleepMs: endMs - startMs });
    } else if (endMs > period.endMs) {
      period.asleepMs += endMs - Math.max(startMs, period.endMs);
      period.endMs = endMs;
    }
  }
  return periods;
}

/** Prefers samples taken asleep, because training and caffeine distort daytime HRV. */
function computeHrv(samples: HealthSample[], periods: SleepPeriod[], date: LocalDate): number {
  const sleepSamples = samples.filter(({ timestampMs }) =>
    periods.some(({ startMs, endMs }) => timestampMs >= startMs && timestampMs <= endMs),
  );
  const selectedSamples =
    sleepSamples.length > 0
      ? sleepSamples
      : samples.filter(({ timestampMs }) => getDateAt(timestampMs) === date);
  return meanBy(selectedSamples, ({ value }) => value);
}

/** One reading for each of `dates` and each metric that has samples. */
export function buildDailyReadings(
  samples: HealthSamples,
  source: HealthSource,
  dates: LocalDate[],
): HealthReading[] {
  const periodsByDate = groupBy(buildSleepPeriods(samples.sleep), ({ endMs }) => getDateAt(endMs));
  const restingHrByDate = groupBy(samples.restingHr, ({ timestampMs }) => getDateAt(timestampMs));
  return dates.flatMap((date) => {
    const periods = periodsByDate[date] ?? [];
    const values: [HealthMetric, number][] = [
      ['sleep_min', round(sumBy(periods, ({ asleepMs }) => asleepMs) / millisecondsInMinute)],
      [HRV_METRICS[source], round(computeHrv(samples.hrvMs, periods, date), 1)],
      ['resting_hr', maxBy(restingHrByDate[date] ?? [], (item) => item.timestampMs)?.value ?? 0],
    ];
    return values
      .filter(([, value]) => value > 0 && value <= LIMITS.HealthReading.value.max)
      .map(([metric, value]) => buildHealthReading({ date, metric, source, value }));
  });
}
