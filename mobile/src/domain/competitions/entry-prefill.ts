import { pick } from 'es-toolkit';

import type { LocalDate } from '@/domain/dates/local-date';
import { findRankHeld } from '@/domain/ranks/promotions';
import { getDefaultRankSystem, listRanks } from '@/domain/ranks/ranks';
import type { Belt, Competition } from '@/types/records';

import { buildEntry, type CompetitionEntry } from './competition';

/** The belts that divisions are split by, in the system that the athlete was in on `date`. */
export function listDivisionRanks(
  art: string,
  promotions: readonly Belt[],
  date: LocalDate,
): string[] {
  const rankSystem =
    promotions.findLast(({ awardedAt }) => awardedAt <= date)?.rankSystem ??
    getDefaultRankSystem(art);
  const belts = listRanks(rankSystem).filter(({ shape }) => shape === 'belt');
  // The belts above black compete as black belts.
  const blackIndex = belts.findIndex(({ key }) => key === 'black');
  return (blackIndex < 0 ? belts : belts.slice(0, blackIndex + 1)).map(({ name }) => name);
}

/** What divisions are split by in an art without belts. */
export function listLevels(art: string): string[] {
  return art === 'wrestling'
    ? ['Novice', 'School', 'College', 'Open']
    : ['Novice', 'Amateur', 'Elite', 'Pro'];
}

/** The rank held on the day, with the rest of the latest division under the same ruleset. */
export function proposeEntry(
  competition: Competition,
  competitions: readonly Competition[],
  promotions: readonly Belt[],
): CompetitionEntry {
  const { art, date, ruleset, entries } = competition;
  const previous = competitions.findLast(
    (other) => other.ruleset === ruleset && other.date <= date && other.entries.length > 0,
  )?.entries[0];
  const rankName = findRankHeld(promotions, date)?.name ?? '';
  const rankNames = listDivisionRanks(art, promotions, date);
  return buildEntry({
    ...(previous && pick(previous, ['attire', 'ageGroup'])),
    // A second division at one event is in another class.
    ...(previous && entries.length === 0 && pick(previous, ['weightClass', 'weightLimitKg'])),
    // Without belts, the division's level is repeated.
    rank:
      rankNames.length === 0
        ? (previous?.rank ?? '')
        : (rankNames.find((name) => name === rankName) ?? ''),
  });
}
