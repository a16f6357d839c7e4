import { round, uniq } from 'es-toolkit';

import type { Competition } from '@/types/records';

import type { CompetitionEntry, MatchOutcome } from './competition';
import {
  BRACKET_STAGES,
  CARD_STAGES,
  FINISH_METHODS,
  OPEN_RULESET,
  type Ruleset,
  RULESETS_BY_ART,
} from './ruleset-catalog';
import type { WeightClass, WeightTable } from './weight-class-catalog';

const LOWERCASE_FINISH_METHODS = new Set(FINISH_METHODS.map((method) => method.toLowerCase()));

export function listRulesets(art: string): Ruleset[] {
  return RULESETS_BY_ART.get(art) ?? [OPEN_RULESET];
}

/** A custom ruleset offers every method of its art, and no weight classes. */
export function resolveRuleset({ art, ruleset }: Pick<Competition, 'art' | 'ruleset'>): Ruleset {
  const presets = listRulesets(art);
  return (
    presets.find(({ name }) => name === ruleset) ?? {
      ...presets[0],
      name: ruleset,
      methods: uniq(presets.flatMap(({ methods }) => methods)),
      weightTables: [],
    }
  );
}

/** The ruleset of the latest of `competitions` in `art`, or the art's default. */
export function proposeRuleset(art: string, competitions: readonly Competition[]): string {
  const previous = competitions.findLast((competition) => competition.art === art);
  return previous?.ruleset ?? listRulesets(art)[0].name;
}

export function listStages({ hasBracket, extraStages = [] }: Ruleset): string[] {
  return hasBracket ? [...BRACKET_STAGES, ...extraStages] : CARD_STAGES;
}

export function listMethods(ruleset: Ruleset, outcome: MatchOutcome): string[] {
  if (outcome === 'draw') return ruleset.drawMethods;
  return outcome === 'win' || outcome === 'loss' ? ruleset.methods : [];
}

export function isFinishMethod(method: string | null): boolean {
  return method !== null && LOWERCASE_FINISH_METHODS.has(method.toLowerCase());
}

/** True for a finish, and for a custom method, which may be one. */
export function canHaveTechnique(
  ruleset: Ruleset,
  outcome: MatchOutcome,
  method: string | null,
): boolean {
  if (!method || (outcome !== 'win' && outcome !== 'loss')) return false;
  return isFinishMethod(method) || !ruleset.methods.includes(method);
}

export function listWeightClasses(
  ruleset: Ruleset,
  group: WeightTable['group'],
  attire: CompetitionEntry['attire'],
): WeightClass[] {
  const table = ruleset.weightTables.find(
    (candidate) =>
      (candidate.group === null || candidate.group === group) &&
      (!candidate.attire || candidate.attire === (attire ?? 'gi')),
  );
  return table?.classes ?? [];
}

/** A limit that was saved in pounds differs from its preset by rounding. */
function isSameLimit(firstKg: number | null, secondKg: number | null): boolean {
  return round(firstKg ?? 0, 1) === round(secondKg ?? 0, 1);
}

/** The group is not stored: it follows from the last of `entries` whose class is in one table. */
export function inferWeightGroup(
  ruleset: Ruleset,
  entries: readonly CompetitionEntry[],
): WeightTable['group'] {
  for (const { weightClass, weightLimitKg } of [...entries].reverse()) {
    const tables = ruleset.weightTables.filter(({ classes }) =>
      classes.some(
        ({ name, limitKg }) => name === weightClass && isSameLimit(limitKg, weightLimitKg),
      ),
    );
    if (tables.length === 1) return tables[0].group;
  }
  return ruleset.weightTables.at(0)?.group ?? null;
}
