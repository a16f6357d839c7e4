import { median, minBy } from 'es-toolkit';

import { findDiscipline } from '../activity-types';
import type { ParsedActivity, RowGroup } from '../parsed-file';
import { isPoolDistance, readActivityRow } from './activity-row';
import type { Layout } from './detect-layout';
import type { SourceReader, SourceRow } from './source-row';

/** Exports before July 2019 have one distance column, in metres. No typical session is 500 km. */
const MIN_MEDIAN_METRES = 500;

/** The distance column appears twice: as displayed, and beside Moving Time in metres. */
function findDistanceColumns({ header, indexes }: Layout): {
  displayIndex: number;
  metresIndex: number | undefined;
} {
  const { distance: firstIndex = 0, movingTime = header.length } = indexes;
  const allIndexes = [...header.keys()].filter(
    (index) => header[index].key === header[firstIndex].key,
  );
  const metresIndex =
    allIndexes.length > 1 ? minBy(allIndexes, (index) => Math.abs(index - movingTime)) : undefined;
  return {
    displayIndex: allIndexes.find((index) => index !== metresIndex) ?? firstIndex,
    metresIndex,
  };
}

export function createStravaReader(layout: Layout): SourceReader {
  const groups: RowGroup[] = [];
  const { displayIndex, metresIndex } = findDistanceColumns(layout);
  const labelledUnit = layout.header[displayIndex].distanceUnit;

  function readDistance(row: SourceRow): Pick<ParsedActivity, 'distance' | 'distanceUnit'> {
    if (!labelledUnit && metresIndex !== undefined && row.getText(metresIndex) !== '') {
      const distanceUnit = layout.header[metresIndex].distanceUnit ?? 'm';
      return { distance: row.getNumber(metresIndex), distanceUnit };
    }
    if (!labelledUnit && findDiscipline(row.getText('type')) === 'swimming') {
      const distance = row.getGroupedNumber(displayIndex);
      return { distance, distanceUnit: isPoolDistance(distance) ? 'm' : null };
    }
    return { distance: row.getNumber(displayIndex), distanceUnit: labelledUnit };
  }

  return {
    readRow(row) {
      groups.push(readActivityRow(row, readDistance(row)));
    },
    finish() {
      const distances = groups.flatMap(({ activity }) =>
        activity?.distanceUnit === null && activity.distance > 0 ? [activity.distance] : [],
      );
      // Strava writes kilometres even for an imperial account.
      return { groups, likelyDistanceUnit: median(distances) >= MIN_MEDIAN_METRES ? 'm' : 'km' };
    },
  };
}
