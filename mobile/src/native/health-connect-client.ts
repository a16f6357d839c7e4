// Permissions, paging and error mapping for health-store.android.ts.
import { Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { TimeRange } from '@/domain/health/readings';
import { HealthStoreError } from '@/services/health-store';

const RECORD_TYPES = [
  'SleepSession',
  'HeartRateVariabilityRmssd',
  'RestingHeartRate',
  'HeartRate',
  'ExerciseSession',
  'Distance',
] as const;

const STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

type ReadableType = (typeof RECORD_TYPES)[number];

/** Each process needs its own client, including one launched for the background task. */
export async function initializeClient(): Promise<void> {
  const isAvailable = (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
  if (!isAvailable || !(await initialize())) throw new HealthStoreError('unavailable');
}

/** Opens the store page while Health Connect is missing, since opening it then crashes the app. */
export async function openSettings(): Promise<void> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) throw new HealthStoreError('unavailable');
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
  else await Linking.openURL(STORE_URL);
}

export async function listGrantedTypes(): Promise<ReadableType[]> {
  await initializeClient();
  const permissions = await getGrantedPermissions();
  return RECORD_TYPES.filter((type) =>
    permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
  );
}

export async function requestReadPermissions(): Promise<void> {
  await initializeClient();
  await requestPermission([
    ...RECORD_TYPES.map((recordType) => ({ accessType: 'read' as const, recordType })),
    { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
}

/** Resolves to null when `type` alone is not granted, since the athlete may grant only some. */
async function runQuery<Result>(
  type: ReadableType,
  query: () => Promise<Result>,
): Promise<Result | null> {
  const grantedTypes = await listGrantedTypes();
  if (grantedTypes.length === 0) throw new HealthStoreError('denied');
  if (!grantedTypes.includes(type)) return null;
  try {
    return await query();
  } catch (error) {
    // With `type` granted, this is a background read without the background permission.
    const isDeferred = (error as { code?: string }).code === 'PERMISSION_ERROR';
    throw isDeferred ? new HealthStoreError('deferred') : error;
  }
}

function buildTimeFilter({ startMs, endMs }: TimeRange): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  };
}

export async function readAllRecords<Type extends ReadableType>(
  type: Type,
  range: TimeRange,
): Promise<RecordResult<Type>[]> {
  const records: RecordResult<Type>[] = [];
  await runQuery(type, async () => {
    let pageToken: string | undefined;
    do {
      const page = await readRecords(type, { timeRangeFilter: buildTimeFilter(range), pageToken });
      records.push(...page.records);
      pageToken = page.pageToken;
    } while (pageToken);
  });
  return records;
}

/** Aggregation counts once the distance that several apps recorded. */
export async function readDistanceM(range: TimeRange): Promise<number | null> {
  const result = await runQuery('Distance', () =>
    aggregateRecord({ recordType: 'Distance', timeRangeFilter: buildTimeFilter(range) }),
  );
  return result?.DISTANCE.inMeters ?? null;
}
