import { createSelector } from '@reduxjs/toolkit';

import { buildSearchIndex } from '@/domain/exercises/search-exercises';
import { buildProgressList } from '@/domain/strength/progress';
import type { Template } from '@/types/records';

import { defineLocalValue } from './local-values';
import {
  selectCustomExercises,
  selectExerciseHistories,
  selectPersonalRecords,
} from './personal-records';
import { selectToday } from './selectors';
import type { RootState } from './state';

/** 0 turns the rest timer off. */
export const restDurationSec = defineLocalValue('restDurationSec', 90);

/** What "Save as template" hands to the template editor. */
export const templateProposal = defineLocalValue<Template | null>('templateProposal', null);

export const selectTemplates = (state: RootState): readonly Template[] => state.records.template;

export const selectExerciseSearchIndex = createSelector([selectCustomExercises], buildSearchIndex);

export const selectProgressList = createSelector(
  [selectExerciseHistories, selectPersonalRecords, selectToday],
  buildProgressList,
);
