// Selectors that several features share. Collections are sorted as the record registry defines.
import { createSelector } from '@reduxjs/toolkit';

import type { LocalDate } from '@/domain/dates/local-date';
import { computeReadiness, type ReadinessSources } from '@/domain/readiness/readiness';
import { type Collections, findRecordById } from '@/domain/records/collections';
import type { Discipline, Profile, RecordType, UnitSystem } from '@/types/records';

import { healthAccess } from './health-access';
import type { RootState } from './state';

export const selectToday = (state: RootState): LocalDate => state.today;
export const selectSessions = (state: RootState): Collections['session'] => state.records.session;
export const selectProfile = (state: RootState): Profile | undefined => state.records.profile.at(0);
export const selectIsOnline = (state: RootState): boolean => state.sync.isOnline;

export function selectDisciplines(state: RootState): Discipline[] {
  return selectProfile(state)?.disciplines ?? [];
}

export function selectUnitSystem(state: RootState): UnitSystem {
  return selectProfile(state)?.unitSystem ?? 'metric';
}

export function selectRecordById<T extends RecordType>(
  state: RootState,
  type: T,
  id: string | null | undefined,
): Collections[T][number] | undefined {
  return findRecordById(state.records[type], id);
}

export const selectReadinessSources = createSelector(
  [
    selectSessions,
    (state: RootState) => state.records.healthReading,
    (state: RootState) => state.records.injury,
    (state: RootState) => state.records.absence,
    (state: RootState) => selectProfile(state)?.restingHr ?? null,
    healthAccess.select,
  ],
  (sessions, readings, injuries, absences, fallbackRestingHr, access): ReadinessSources => ({
    sessions,
    readings,
    injuries,
    absences,
    fallbackRestingHr,
    isHealthAccessMissing: access !== 'granted',
  }),
);

export const selectTodayReadiness = createSelector(
  [selectReadinessSources, selectToday],
  computeReadiness,
);
