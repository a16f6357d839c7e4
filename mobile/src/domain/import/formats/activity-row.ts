import type { ParsedActivity, RowGroup } from '../parsed-file';
import type { SourceRow } from './source-row';

const MIN_POOL_DISTANCE = 20;

/** Swims are written in metres or yards. A smaller figure can only be kilometres or miles. */
export function isPoolDistance(distance: number): boolean {
  return distance >= MIN_POOL_DISTANCE;
}

/** Strava and Garmin write one row per session. */
export function readActivityRow(
  row: SourceRow,
  distance: Pick<ParsedActivity, 'distance' | 'distanceUnit'>,
): RowGroup & { activity: ParsedActivity } {
  return {
    rowNumber: row.rowNumber,
    startText: row.getText('start'),
    endText: '',
    name: row.getText('name'),
    notes: [row.getText('notes'), row.getText('privateNotes')].filter(Boolean).join('\n\n'),
    durationSec: row.getDurationSec('duration'),
    exercises: [],
    activity: {
      ...distance,
      type: row.getText('type'),
      movingSec: row.getDurationSec('movingTime'),
      rpe: row.getNumberOrZero('rpe'),
      avgHr: row.getNumberOrZero('avgHr'),
      routeFileName: row.getText('fileName'),
    },
  };
}
