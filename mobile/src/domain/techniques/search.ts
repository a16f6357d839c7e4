import { sortBy } from 'es-toolkit';

import { splitQuery } from '@/domain/text/search';

import { getTechniqueKey, type Technique } from './technique-index';

/** Exact matches come first, then names and aliases that start with `query`, then the rest. */
export function searchTechniques(techniques: readonly Technique[], query: string): Technique[] {
  const queryWordKeys = splitQuery(query).map(getTechniqueKey);
  const queryKey = getTechniqueKey(query);
  const matches = techniques.flatMap((technique) => {
    const keys = [technique.name, ...technique.aliases].map(getTechniqueKey);
    const rank = [
      keys.includes(queryKey),
      keys[0].startsWith(queryKey),
      keys.some((key) => key.startsWith(queryKey)),
      queryWordKeys.every((word) => keys.some((key) => key.includes(word))),
    ].indexOf(true);
    return rank < 0 ? [] : { technique, rank };
  });
  return sortBy(matches, ['rank']).map(({ technique }) => technique);
}
