import { createSelector } from '@reduxjs/toolkit';
import { union } from 'es-toolkit';

import { computeTechniqueStats } from '@/domain/skills/technique-stats';
import { buildTechniqueIndex } from '@/domain/techniques/technique-index';

import { selectSessions } from './selectors';
import type { RootState } from './state';

// Each selector takes the art as its second argument.

export const selectTechniqueIndex = createSelector(
  [(_state: RootState, art: string) => art, (state: RootState) => state.records.skill],
  buildTechniqueIndex,
);

export const selectTechniqueStats = createSelector(
  [selectTechniqueIndex, selectSessions, (state: RootState) => state.records.competition],
  computeTechniqueStats,
);

/** The catalogue, the custom skills, and every other name in the log. */
export const selectKnownTechniques = createSelector(
  [selectTechniqueIndex, selectTechniqueStats],
  (index, stats) => union(index.techniques, [...stats.keys()]),
);
