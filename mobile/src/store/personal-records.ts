import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';

import { groupByExercise } from '@/domain/strength/exercise-history';
import { deriveExerciseRecords, type PersonalRecord } from '@/domain/strength/personal-records';
import type { Exercise } from '@/types/records';

import { selectSessions } from './selectors';
import type { RootState } from './state';

export const selectCustomExercises = (state: RootState): readonly Exercise[] =>
  state.records.exercise;

export const selectExerciseHistories = createSelector(
  [selectSessions, selectCustomExercises],
  groupByExercise,
);

/** Every record ever set, by exercise and then oldest first. */
export const selectPersonalRecords = createSelector([selectExerciseHistories], (histories) =>
  [...histories.values()].flatMap(deriveExerciseRecords),
);

export const selectRecordsBySessionId = createSelector(
  [selectPersonalRecords],
  (records): Partial<Record<string, PersonalRecord[]>> =>
    groupBy(records, (record) => record.sessionId),
);

/** The sessions that show a ticket. */
export const selectRecordSessionIds = createSelector(
  [selectRecordsBySessionId],
  (recordsBySessionId): ReadonlySet<string> => new Set(Object.keys(recordsBySessionId)),
);
