import { union } from 'es-toolkit';

import { buildContext } from '@/domain/coach/context';
import type { ContextSection } from '@/domain/coach/section';

import { selectTrainedArts } from './martial-arts';
import { selectPersonalRecords } from './personal-records';
import { selectProfile, selectReadinessSources, selectToday, selectUnitSystem } from './selectors';
import { selectPartnerIndex } from './sparring';
import type { RootState } from './state';
import { selectSkillItems, selectTechniqueIndexGetter } from './techniques';

/** What the coach receives with a message, and what the athlete views. Not memoized. */
export function buildCoachContext(state: RootState): ContextSection[] {
  const { belt, camp, skill, weighIn } = state.records;
  const arts = union(
    selectTrainedArts(state),
    skill.map(({ art }) => art),
  );
  return buildContext({
    ...selectReadinessSources(state),
    today: selectToday(state),
    unitSystem: selectUnitSystem(state),
    birthYear: selectProfile(state)?.birthYear ?? null,
    belts: belt,
    camps: camp,
    weighIns: weighIn,
    personalRecords: selectPersonalRecords(state),
    skillsByArt: new Map(arts.map((art) => [art, selectSkillItems(state, art)])),
    partnerIndex: selectPartnerIndex(state),
    getTechniqueIndex: selectTechniqueIndexGetter(state),
  });
}
