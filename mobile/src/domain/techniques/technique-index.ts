import { memoize } from 'es-toolkit';

import { normalizeText } from '@/domain/text/search';
import type { Skill } from '@/types/records';

import { getArtCatalog, OTHER_CATEGORY } from './catalog';

export interface Technique {
  name: string;
  category: string;
  aliases: string[];
  isCustom: boolean;
  /** The athlete's level, notes and focus flag, once they have set any. */
  skill?: Skill;
}

/** Maps the names stored in sessions and matches to the techniques of one art. */
export interface TechniqueIndex {
  art: string;
  /** The catalogue, then the custom skills. */
  techniques: Technique[];
  /** Matches a name, an alias or a former name. */
  findTechnique: (name: string) => Technique | undefined;
  /** Like `findTechnique`, but an unknown name is a custom technique. Equal names give one object. */
  resolveTechnique: (name: string) => Technique;
}

/** Ignores case, accents, spaces and punctuation, so "arm-bar" equals "Armbar". */
export const getTechniqueKey = memoize((name: string): string =>
  normalizeText(name).replace(/[ '’,.]/g, ''),
);

function listCatalogTechniques(art: string): Technique[] {
  return getArtCatalog(art).categories.flatMap(({ key, techniques }) =>
    techniques.map(([name, ...aliases]) => ({ name, aliases, category: key, isCustom: false })),
  );
}

export function buildTechniqueIndex(art: string, skills: readonly Skill[]): TechniqueIndex {
  const techniques: Technique[] = [];
  const techniquesByKey = new Map<string, Technique>();
  const findTechnique = (name: string): Technique | undefined =>
    techniquesByKey.get(getTechniqueKey(name));

  function addTechnique(technique: Technique): void {
    techniques.push(technique);
    for (const alias of technique.aliases) {
      const key = getTechniqueKey(alias);
      if (!techniquesByKey.has(key)) techniquesByKey.set(key, technique);
    }
    techniquesByKey.set(getTechniqueKey(technique.name), technique);
  }

  listCatalogTechniques(art).forEach(addTechnique);
  for (const skill of skills.filter((item) => item.art === art)) {
    const { name, category, formerNames } = skill;
    const known = findTechnique(name);
    if (known && !known.skill) known.skill = skill;
    else addTechnique({ name, category, aliases: formerNames, isCustom: true, skill });
  }

  // A log repeats few names many times, and normalizing each occurrence would dominate a scan.
  const resolvedByName = new Map<string, Technique>();
  const unknownByKey = new Map<string, Technique>();

  function resolveUnknownName(name: string): Technique {
    const key = getTechniqueKey(name);
    const technique = unknownByKey.get(key) ?? {
      name,
      category: OTHER_CATEGORY.key,
      aliases: [],
      isCustom: true,
    };
    unknownByKey.set(key, technique);
    return technique;
  }

  function resolveTechnique(name: string): Technique {
    const cached = resolvedByName.get(name);
    if (cached) return cached;
    const technique = findTechnique(name) ?? resolveUnknownName(name);
    resolvedByName.set(name, technique);
    return technique;
  }

  return { art, techniques, findTechnique, resolveTechnique };
}

/** The current name of each of `names`, repeats included. */
export function resolveNames(index: TechniqueIndex, names: readonly string[]): string[] {
  return names.map((name) => index.resolveTechnique(name).name);
}
