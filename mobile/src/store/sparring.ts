import { createSelector } from '@reduxjs/toolkit';

import type { Collections } from '@/domain/records/collections';
import { listNoteEntries } from '@/domain/sparring/notes';
import { buildPartnerIndex } from '@/domain/sparring/partners';

import { selectSessions } from './selectors';
import type { RootState } from './state';

export const selectPartners = (state: RootState): Collections['partner'] => state.records.partner;

export const selectPartnerIndex = createSelector([selectPartners], buildPartnerIndex);

/** Every sparring note, newest first. */
export const selectNoteEntries = createSelector(
  [selectSessions, selectPartnerIndex],
  listNoteEntries,
);
