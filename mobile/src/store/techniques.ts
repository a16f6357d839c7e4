import { createSelector } from '@reduxjs/toolkit';
import { memoize, union } from 'es-toolkit';

import { listSkillItems } from '@/domain/skills/skill-list';
import { computeTechniqueStats } from '@/domain/skills/technique-stats';
import { buildTechniqueIndex } from '@/domain/techniques/technique-index';

import { selectSessions } from './selectors';
import type { RootState } from './state';

// A selector's second argument is the art.

export const selectTechniqueIndex = createSelector(
  [(_state: RootState, art: string) => art, (state: RootState) => state.records.skill],
  buildTechniqueIndex,
);

const selectTechniqueStats = createSelector(
  [selectTechniqueIndex, selectSessions, (state: RootState) => state.records.competition],
  computeTechniqueStats,
);

/** The catalogue, the custom skills, and every other name in the log. */
export const selectKnownTechniques = createSelector(
  [selectTechniqueIndex, selectTechniqueStats],
  (index, stats) => union(index.techniques, [...stats.keys()]),
);

export const selectSkillItems = createSelector(
  [selectTechniqueIndex, selectTechniqueStats],
  listSkillItems,
);

/** For lists that mix arts. Takes no art. */
export const selectTechniqueIndexGetter = createSelector(
  [(state: RootState) => state.records.skill],
  (skills) => memoize((art: string) => buildTechniqueIndex(art, skills)),
);
