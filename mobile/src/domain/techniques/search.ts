import { sortBy } from 'es-toolkit';

import { createSearchMatcher, normalizeText } from '@/domain/text/search';

import { getTechniqueKey, type Technique } from './technique-index';

/** Exact matches come first, then names and aliases that start with `query`, then the rest. */
export function searchTechniques(techniques: readonly Technique[], query: string): Technique[] {
  const matchesQuery = createSearchMatcher(query);
  const queryKey = getTechniqueKey(query);
  const matches = techniques.flatMap((technique) => {
    const names = [technique.name, ...technique.aliases];
    const keys = names.map(getTechniqueKey);
    const rank = [
      keys.includes(queryKey),
      keys[0].startsWith(queryKey),
      keys.some((key) => key.startsWith(queryKey)),
      keys.some((key) => key.includes(queryKey)) || matchesQuery(normalizeText(names.join(' '))),
    ].indexOf(true);
    return rank < 0 ? [] : { technique, rank };
  });
  return sortBy(matches, ['rank']).map(({ technique }) => technique);
}
