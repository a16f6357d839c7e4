import { memoize, orderBy } from 'es-toolkit';

import { findRankHeld } from '@/domain/ranks/promotions';
import { ATTIRE_LABELS } from '@/domain/sessions/labels';
import type { TechniqueIndex } from '@/domain/techniques/technique-index';
import { normalizeText } from '@/domain/text/search';
import type { Belt, Competition } from '@/types/records';

import { type CompetitionEntry, type CompetitionMatch, isContested } from './competition';
import { joinLabels } from './labels';
import { computeMatchStats, type MatchStats } from './match-stats';

interface MatchResult {
  competition: Competition;
  entry: CompetitionEntry;
  match: CompetitionMatch;
}

export interface ResultGroup {
  label: string;
  stats: MatchStats;
  /** Newest first. */
  results: MatchResult[];
}

interface Breakdown {
  winMethods: ResultGroup[];
  lossMethods: ResultGroup[];
  winTechniques: ResultGroup[];
  lossTechniques: ResultGroup[];
  years: ResultGroup[];
  ranks: ResultGroup[];
  /** Gi and no-gi are separate. */
  rulesets: ResultGroup[];
  repeatOpponents: ResultGroup[];
}

/** Contested matches, newest first. `competitions` must be in date order. */
function listResults(competitions: readonly Competition[]): MatchResult[] {
  return competitions
    .flatMap((competition) =>
      competition.entries.flatMap((entry) =>
        entry.matches.map((match) => ({ competition, entry, match })),
      ),
    )
    .filter(({ match }) => isContested(match.outcome))
    .reverse();
}

/** Labels that differ only in case or accents share a group. Results without a label are omitted. */
function groupResults(
  results: readonly MatchResult[],
  getLabel: (result: MatchResult) => string | null,
): ResultGroup[] {
  const groups = new Map<string, Omit<ResultGroup, 'stats'>>();
  // Few labels are distinct, and normalizing each result's would dominate the time.
  const getKey = memoize(normalizeText);
  for (const result of results) {
    const label = getLabel(result);
    if (!label) continue;
    const key = getKey(label);
    const group = groups.get(key) ?? { label, results: [] };
    group.results.push(result);
    groups.set(key, group);
  }
  return [...groups.values()].map((group) => ({
    ...group,
    stats: computeMatchStats(group.results.map(({ match }) => match)),
  }));
}

function sortByFrequency(groups: ResultGroup[]): ResultGroup[] {
  return orderBy(groups, [({ results }) => results.length], ['desc']);
}

function groupByOpponent(results: readonly MatchResult[]): ResultGroup[] {
  return groupResults(results, ({ match }) => match.opponent);
}

/** Every opponent, the most recent first. */
export function listOpponents(competitions: readonly Competition[]): ResultGroup[] {
  return groupByOpponent(listResults(competitions));
}

export function findOpponent(
  opponents: readonly ResultGroup[],
  name: string,
): ResultGroup | undefined {
  const normalizedName = normalizeText(name);
  return opponents.find(({ label }) => normalizeText(label) === normalizedName);
}

/** `competitions` and `promotions` belong to one art and are in date order. */
export function computeBreakdown(
  competitions: readonly Competition[],
  promotions: readonly Belt[],
  techniqueIndex: TechniqueIndex,
): Breakdown {
  const results = listResults(competitions);
  const wins = results.filter(({ match }) => match.outcome === 'win');
  const losses = results.filter(({ match }) => match.outcome === 'loss');
  const getMethod = ({ match }: MatchResult): string => match.method ?? 'Not recorded';
  const getTechnique = ({ match }: MatchResult): string | null =>
    match.technique && techniqueIndex.resolveTechnique(match.technique).name;
  const getRankHeld = memoize((date: string) => findRankHeld(promotions, date));
  return {
    winMethods: sortByFrequency(groupResults(wins, getMethod)),
    lossMethods: sortByFrequency(groupResults(losses, getMethod)),
    winTechniques: sortByFrequency(groupResults(wins, getTechnique)),
    lossTechniques: sortByFrequency(groupResults(losses, getTechnique)),
    years: groupResults(results, ({ competition }) => competition.date.slice(0, 4)),
    // Before the first recorded promotion, the division's rank is the best evidence.
    ranks: groupResults(
      results,
      ({ competition, entry }) => getRankHeld(competition.date)?.name ?? entry.rank,
    ),
    rulesets: groupResults(results, ({ competition, entry }) =>
      joinLabels([competition.ruleset, entry.attire && ATTIRE_LABELS[entry.attire]]),
    ),
    repeatOpponents: sortByFrequency(
      groupByOpponent(results).filter((group) => group.results.length > 1),
    ),
  };
}
