import { sortBy } from 'es-toolkit';

import { createSearchMatcher, normalizeText } from '@/domain/text/search';

import { getTechniqueKey, type Technique } from './technique-index';

/** Exact matches come first, then names that start with `query`, then the other matches. */
export function searchTechniques(techniques: readonly Technique[], query: string): Technique[] {
  const matchesQuery = createSearchMatcher(query);
  const queryKey = getTechniqueKey(query);
  const listKeys = ({ name, aliases }: Technique): string[] =>
    [name, ...aliases].map(getTechniqueKey);
  const matches = techniques.filter(
    (technique) =>
      listKeys(technique).some((key) => key.includes(queryKey)) ||
      matchesQuery(normalizeText([technique.name, ...technique.aliases].join(' '))),
  );
  return sortBy(matches, [
    (technique) => Number(!listKeys(technique).includes(queryKey)),
    (technique) => Number(!getTechniqueKey(technique.name).startsWith(queryKey)),
  ]);
}
