// Garmin states no unit, and a two-part time is mm:ss in old files and h:mm in recent ones.
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { median } from 'es-toolkit';

import type { DistanceUnit } from '@/types/records';

import { findDiscipline } from '../activity-types';
import type { ParsedActivity, RowGroup } from '../parsed-file';
import { isPoolDistance, readActivityRow } from './activity-row';
import type { SourceReader } from './source-row';

const TWO_PART_TIME = /^\d+:\d\d$/;
/** No file's typical session is under 8 minutes or over 8 hours. */
const MAX_MEDIAN_HOURS = 8;
/** A whole-number distance covered faster than this, per hour, is a track run in metres. */
const MAX_KM_PER_HOUR = 150;
/** Between the 1,000 metres of a kilometre and the 1,609 of a mile. */
const MILE_THRESHOLD_M = 1300;

interface GarminRow {
  group: RowGroup & { activity: ParsedActivity };
  hasTwoPartTime: boolean;
  elapsedSec: number;
  /** Cadence × stride length. 0 when either is missing. */
  metresPerMinute: number;
}

function isFileInHoursAndMinutes(rows: GarminRow[]): boolean {
  const timedRows = rows.filter(({ group }) => group.durationSec > 0);
  const medianSec = median(timedRows.map(({ group }) => group.durationSec));
  return (
    timedRows.every(({ hasTwoPartTime }) => hasTwoPartTime) &&
    medianSec < MAX_MEDIAN_HOURS * secondsInMinute
  );
}

function resolveDurationSec(row: GarminRow, isHoursByDefault: boolean): number {
  const { durationSec } = row.group;
  if (!row.hasTwoPartTime) return durationSec;
  // The timer never runs longer than the elapsed time, give or take rounding to a minute.
  const fitsElapsedTime = (durationSec - 1) * secondsInMinute <= row.elapsedSec;
  const isHours = row.elapsedSec > 0 ? fitsElapsedTime : isHoursByDefault;
  return isHours ? durationSec * secondsInMinute : durationSec;
}

function resolveDistanceUnit(
  { type, distance }: ParsedActivity,
  durationSec: number,
): ParsedActivity['distanceUnit'] {
  if (!isPoolDistance(distance) || !Number.isInteger(distance)) return null;
  if (findDiscipline(type) === 'swimming') return 'pool';
  return durationSec > 0 && (distance * secondsInHour) / durationSec > MAX_KM_PER_HOUR ? 'm' : null;
}

function inferDistanceUnit(rows: GarminRow[]): DistanceUnit | null {
  const metresPerUnit = rows.flatMap(({ group: { activity, durationSec }, metresPerMinute }) =>
    metresPerMinute > 0 && activity.distance > 0 && activity.distanceUnit === null
      ? [(metresPerMinute * durationSec) / secondsInMinute / activity.distance]
      : [],
  );
  if (metresPerUnit.length === 0) return null;
  return median(metresPerUnit) > MILE_THRESHOLD_M ? 'mi' : 'km';
}

export function createGarminReader(): SourceReader {
  const rows: GarminRow[] = [];
  return {
    readRow(row) {
      const hasExactElapsedTime = !TWO_PART_TIME.test(row.getText('elapsedTime'));
      // Kilometres and miles have two decimals, so three digits after a mark are thousands.
      const distance = row.getGroupedNumber('distance');
      rows.push({
        group: readActivityRow(row, { distance, distanceUnit: null }),
        hasTwoPartTime: TWO_PART_TIME.test(row.getText('duration')),
        elapsedSec: hasExactElapsedTime ? row.getDurationSec('elapsedTime') : 0,
        metresPerMinute: row.getNumberOrZero('cadence') * row.getNumberOrZero('strideLength'),
      });
    },
    finish() {
      const isHoursByDefault = isFileInHoursAndMinutes(rows);
      for (const row of rows) {
        const { group } = row;
        group.durationSec = resolveDurationSec(row, isHoursByDefault);
        group.activity.movingSec = group.durationSec;
        group.activity.distanceUnit = resolveDistanceUnit(group.activity, group.durationSec);
      }
      return {
        groups: rows.map(({ group }) => group),
        likelyDistanceUnit: inferDistanceUnit(rows),
      };
    },
  };
}
