import { createSelector } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit';

import { computeBreakdown, listOpponents } from '@/domain/competitions/breakdown';
import { listMatches } from '@/domain/competitions/competition';
import { computeMatchStats } from '@/domain/competitions/match-stats';
import {
  filterArtSessions,
  findPrimaryArt,
  listTrainedArts,
  PRESET_ARTS,
} from '@/domain/ranks/arts';
import { listPromotions } from '@/domain/ranks/promotions';
import { computeRankHistory } from '@/domain/ranks/rank-history';
import { sumTraining } from '@/domain/ranks/training-totals';
import { getRecentNotes } from '@/domain/sparring/notes';
import type { Belt, Competition } from '@/types/records';

import { selectProfile, selectSessions, selectToday } from './selectors';
import { selectPartnerIndex } from './sparring';
import type { RootState } from './state';
import { selectTechniqueIndex } from './techniques';

const RECENT_NOTE_COUNT = 3;

const selectBelts = (state: RootState): readonly Belt[] => state.records.belt;
export const selectCompetitions = (state: RootState): readonly Competition[] =>
  state.records.competition;
const selectArtArgument = (_state: RootState, art: string): string => art;

export const selectTrainedArts = createSelector(
  [selectProfile, selectSessions, selectBelts, selectCompetitions],
  (profile, sessions, belts, competitions) =>
    listTrainedArts(profile?.disciplines ?? [], sessions, [...belts, ...competitions]),
);

/** The art on the dashboard, and the default of every screen that takes one. */
export const selectPrimaryArt = createSelector(
  [selectBelts, selectSessions, selectTrainedArts],
  (belts, sessions, arts) => findPrimaryArt(belts, sessions) ?? arts.at(0) ?? PRESET_ARTS[0],
);

const selectArtSessions = createSelector([selectSessions, selectArtArgument], filterArtSessions);

export const selectArtTraining = createSelector([selectArtSessions], sumTraining);

export const selectArtRoundCount = createSelector([selectArtSessions], (sessions) =>
  sumBy(sessions, ({ rounds }) => rounds.length),
);

export const selectRecentNotes = createSelector(
  [selectArtSessions, selectPartnerIndex],
  (sessions, partnerIndex) => getRecentNotes(sessions, partnerIndex, RECENT_NOTE_COUNT),
);

export const selectPromotions = createSelector([selectBelts, selectArtArgument], listPromotions);

export const selectRankHistory = createSelector(
  [selectPromotions, selectArtSessions, selectToday],
  computeRankHistory,
);

export const selectArtCompetitions = createSelector(
  [selectCompetitions, selectArtArgument],
  (competitions, art) => competitions.filter((competition) => competition.art === art),
);

export const selectArtMatchStats = createSelector([selectArtCompetitions], (competitions) =>
  computeMatchStats(competitions.flatMap(listMatches)),
);

export const selectOpponents = createSelector([selectArtCompetitions], listOpponents);

export const selectBreakdown = createSelector(
  [selectArtCompetitions, selectPromotions, selectTechniqueIndex],
  computeBreakdown,
);
