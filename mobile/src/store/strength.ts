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
import { selectSessionDrafts } from './session-drafts';
import type { RootState } from './state';

/** 0 turns the rest timer off. */
export const restDurationSec = defineLocalValue('restDurationSec', 90);

/** Keyed by exercise id. Overrides `restDurationSec`. */
export const exerciseRestDurationsSec = defineLocalValue<Partial<Record<string, number>>>(
  'exerciseRestDurationsSec',
  {},
);

export function selectRestDurationSec(state: RootState, exerciseId: string): number {
  return exerciseRestDurationsSec.select(state)[exerciseId] ?? restDurationSec.select(state);
}

/** What "Save as template" hands to the template editor. */
export const templateProposal = defineLocalValue<Template | null>('templateProposal', null);

export function selectHasWorkoutDraft(state: RootState): boolean {
  return Object.values(selectSessionDrafts(state)).some(
    ({ session, isEdit }) => !isEdit && session.discipline === 'strength',
  );
}

export const selectTemplates = (state: RootState): readonly Template[] => state.records.template;

export const selectExerciseSearchIndex = createSelector([selectCustomExercises], buildSearchIndex);

export const selectProgressList = createSelector(
  [selectExerciseHistories, selectPersonalRecords, selectToday],
  buildProgressList,
);
