import { addDays } from '@/domain/dates/local-date';

import { TODAY } from '../../../testing/builders';
import { buildHealthReading, getHealthDay } from './health-day';

/** `entries` are `[daysAgo, value]`, oldest first. */
function buildReadings(metric, entries, source = 'healthkit') {
  return entries.map(([daysAgo, value]) =>
    buildHealthReading({ date: addDays(TODAY, -daysAgo), metric, value, source }),
  );
}

test('a baseline is the mean of the 28 days before the date', () => {
  const readings = buildReadings('hrv_sdnn_ms', [
    [29, 200],
    [28, 50],
    [2, 60],
    [1, 70],
    [0, 90],
  ]);
  expect(getHealthDay(readings, TODAY, null).hrv).toEqual({ value: 90, baseline: 60 });
});

test('a baseline needs three readings', () => {
  const readings = buildReadings('hrv_sdnn_ms', [
    [2, 60],
    [1, 70],
    [0, 90],
  ]);
  expect(getHealthDay(readings, TODAY, null).hrv.baseline).toBeNull();
});

test('SDNN and RMSSD never share a baseline', () => {
  const readings = [
    ...buildReadings('hrv_sdnn_ms', [
      [3, 60],
      [2, 60],
      [1, 60],
    ]),
    ...buildReadings('hrv_rmssd_ms', [[0, 40]], 'health_connect'),
  ];
  expect(getHealthDay(readings, TODAY, null).hrv).toEqual({ value: 40, baseline: null });
});

test('the resting heart rate in Settings is the fallback baseline', () => {
  const readings = buildReadings('resting_hr', [[0, 55]]);
  expect(getHealthDay(readings, TODAY, 50).restingHr).toEqual({ value: 55, baseline: 50 });
});

test('a manual reading overrides the health store in either order', () => {
  const readings = [
    ...buildReadings('sleep_min', [[0, 420]], 'manual'),
    ...buildReadings('sleep_min', [[0, 100]]),
  ];
  expect(getHealthDay(readings, TODAY, null).sleepMin).toBe(420);
  expect(getHealthDay(readings.reverse(), TODAY, null).sleepMin).toBe(420);
});

test('a manual HRV overrides a synced one of the other method', () => {
  const readings = [3, 2, 1, 0].flatMap((daysAgo) => [
    ...buildReadings('hrv_sdnn_ms', [[daysAgo, 60]]),
    ...buildReadings('hrv_rmssd_ms', [[daysAgo, 40]], 'manual'),
  ]);
  expect(getHealthDay(readings, TODAY, null).hrv).toEqual({ value: 40, baseline: 40 });
});
