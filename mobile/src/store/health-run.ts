// One read of the health store. store/health-sync.ts schedules it and records its outcome.
import { addDays, getLocalDate, listDates, type LocalDate } from '@/domain/dates/local-date';
import { buildDailyReadings } from '@/domain/health/readings';
import type { HealthWorkout } from '@/domain/health/workouts';
import { buildUpsert } from '@/domain/records/changes';
import { buildLocalStart } from '@/domain/sessions/start-time';
import { type HealthStore, HealthStoreError } from '@/services/health-store';
import type { HealthReading } from '@/types/records';

import { healthAccess } from './health-access';
import { ingestWorkouts } from './health-workouts';
import { selectMaxHr } from './heart-rate';
import { defineLocalValue } from './local-values';
import { saveRecords } from './records';
import type { AppThunk } from './state';

const BACKFILL_DAY_COUNT = 28;
/** A wearable may deliver its samples days late. */
const OVERLAP_DAY_COUNT = 3;

/** The date of the last successful run, and the max heart rate that its zones used. */
const healthCursor = defineLocalValue<{ date: LocalDate; maxHr: number | null } | null>(
  'healthCursor',
  null,
);

interface HealthData {
  readings: HealthReading[];
  workouts: HealthWorkout[];
}

function getMidnightMs(date: LocalDate): number {
  return Date.parse(buildLocalStart(date, 0).startAt);
}

async function readHealthData(
  healthStore: HealthStore,
  startDate: LocalDate,
  now: Date,
): Promise<HealthData> {
  const endMs = now.getTime();
  // The sleep of `startDate` began on the day before.
  const samples = await healthStore.readSamples({
    startMs: getMidnightMs(addDays(startDate, -1)),
    endMs,
  });
  const dates = listDates(startDate, getLocalDate(now));
  return {
    readings: buildDailyReadings(samples, healthStore.source, dates),
    workouts: await healthStore.readWorkouts({ startMs: getMidnightMs(startDate), endMs }),
  };
}

function saveChangedReadings(readings: HealthReading[]): AppThunk {
  return async (dispatch, getState) => {
    const storedValues = new Map(
      getState().records.healthReading.map(({ id, value }) => [id, value]),
    );
    const changes = readings
      .filter(({ id, value }) => storedValues.get(id) !== value)
      .map((reading) => buildUpsert('healthReading', reading));
    if (changes.length > 0) await dispatch(saveRecords(changes));
  };
}

/** With `isBackfill`, reads at least 28 days even when an earlier run covered them. */
export function ingestHealthData(isBackfill: boolean, signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { services: { healthStore, clock } }) => {
    const now = clock.now();
    const today = getLocalDate(now);
    const maxHr = selectMaxHr(getState());
    const cursor = healthCursor.select(getState());
    const backfillDate = addDays(today, -BACKFILL_DAY_COUNT);
    const resumeDate = cursor ? addDays(cursor.date, -OVERLAP_DAY_COUNT) : backfillDate;
    // Runs that could read only workouts have moved the cursor past the days without readings.
    const wasDenied = healthAccess.select(getState()) === 'denied';
    const needsBackfill = isBackfill || wasDenied || cursor?.maxHr !== maxHr || resumeDate > today;
    const startDate = needsBackfill && backfillDate < resumeDate ? backfillDate : resumeDate;

    let data = await readHealthData(healthStore, startDate, now);
    // HealthKit reports a denial as no data, so only an empty 28 days indicates one.
    const hidesDenial = healthStore.source === 'healthkit';
    if (hidesDenial && data.readings.length === 0 && startDate > backfillDate) {
      data = await readHealthData(healthStore, backfillDate, now);
    }
    if (signal.aborted) return;
    const areReadingsDenied = hidesDenial && data.readings.length === 0;
    if (areReadingsDenied && data.workouts.length === 0) throw new HealthStoreError('denied');

    await dispatch(healthAccess.save(areReadingsDenied ? 'denied' : 'granted'));
    await dispatch(saveChangedReadings(data.readings));
    await dispatch(ingestWorkouts(data.workouts, signal));
    if (!signal.aborted) await dispatch(healthCursor.save({ date: today, maxHr }));
  };
}
