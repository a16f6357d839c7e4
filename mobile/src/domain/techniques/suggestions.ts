import { union } from 'es-toolkit';

import { getSessionArt } from '@/domain/ranks/arts';
import { listRecentValues } from '@/domain/sessions/recent-values';
import type { TrainingSession } from '@/types/records';

import { getArtCatalog } from './catalog';
import { resolveNames, type TechniqueIndex } from './technique-index';

export type TechniqueUse = 'drilled' | 'landed' | 'conceded';

const SUGGESTION_COUNT = 6;
const MIN_RECENT_COUNT = 3;

function listUsedNames(session: TrainingSession, use: TechniqueUse): string[] {
  return use === 'drilled'
    ? session.techniques
    : session.sparringNotes.flatMap((note) => note[use]);
}

/** The logger's chips: focus skills, then recent techniques, then the art's common ones. */
export function suggestTechniques(
  index: TechniqueIndex,
  sessions: readonly TrainingSession[],
  use: TechniqueUse,
): string[] {
  const focusNames = index.techniques
    .filter(({ skill }) => use !== 'conceded' && skill?.isFocus)
    .map(({ name }) => name);
  const count = Math.max(SUGGESTION_COUNT, focusNames.length + MIN_RECENT_COUNT);
  const recentNames = listRecentValues(
    sessions,
    (session) =>
      getSessionArt(session) === index.art
        ? resolveNames(index, listUsedNames(session, use))
        : null,
    count,
  );
  const { commonTechniques } = getArtCatalog(index.art);
  return union(focusNames, [...recentNames, ...commonTechniques]).slice(0, count);
}
