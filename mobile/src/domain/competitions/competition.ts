import type { LocalDate } from '@/domain/dates/local-date';
import { createId } from '@/domain/records/ids';
import type { Competition, Schemas } from '@/types/records';

import { listRulesets, resolveRuleset } from './rulesets';

export type CompetitionEntry = Schemas['CompetitionEntry'];
export type CompetitionMatch = Schemas['CompetitionMatch'];
export type MatchOutcome = CompetitionMatch['outcome'];

export function buildCompetition(
  fields: Pick<Competition, 'name' | 'date' | 'art'> & Partial<Competition>,
): Competition {
  const ruleset = listRulesets(fields.art)[0].name;
  return { id: createId(), location: '', ruleset, notes: '', entries: [], ...fields };
}

export function buildEntry(fields: Partial<CompetitionEntry> = {}): CompetitionEntry {
  return {
    id: createId(),
    division: '',
    attire: null,
    ageGroup: '',
    rank: '',
    weightClass: '',
    weightLimitKg: null,
    weighInKg: null,
    placement: null,
    result: '',
    matches: [],
    ...fields,
  };
}

export function buildMatch(fields: Partial<CompetitionMatch> = {}): CompetitionMatch {
  return {
    id: createId(),
    opponent: '',
    stage: '',
    outcome: 'win',
    method: null,
    technique: null,
    ownScore: null,
    opponentScore: null,
    endRound: null,
    endTimeSec: null,
    notes: '',
    videoUrl: null,
    ...fields,
  };
}

function upsertById<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

export function upsertEntry(competition: Competition, entry: CompetitionEntry): Competition {
  return { ...competition, entries: upsertById(competition.entries, entry) };
}

export function removeEntry(competition: Competition, entryId: string): Competition {
  return { ...competition, entries: competition.entries.filter(({ id }) => id !== entryId) };
}

export function removeMatch(competition: Competition, matchId: string): Competition {
  const entries = competition.entries.map((entry) => ({
    ...entry,
    matches: entry.matches.filter(({ id }) => id !== matchId),
  }));
  return { ...competition, entries };
}

/** Falls back to the last entry, since a draft can name one that was deleted. */
export function findTargetEntry(
  { entries }: Competition,
  entryId: string | null,
): CompetitionEntry | undefined {
  return entries.find(({ id }) => id === entryId) ?? entries.at(-1);
}

/** Moves `match` out of any other entry. A competition without entries gets one. */
export function upsertMatch(
  competition: Competition,
  entryId: string | null,
  match: CompetitionMatch,
): Competition {
  const entry = findTargetEntry(competition, entryId) ?? buildEntry();
  const matches = upsertById(entry.matches, match);
  return upsertEntry(removeMatch(competition, match.id), { ...entry, matches });
}

export function listMatches(competition: Competition): CompetitionMatch[] {
  return competition.entries.flatMap(({ matches }) => matches);
}

/** False for a bye, a walkover and a scheduled match, where nobody has competed. */
export function isContested(outcome: MatchOutcome): boolean {
  return !['bye', 'walkover', 'scheduled'].includes(outcome);
}

export function isScheduled({ outcome }: CompetitionMatch): boolean {
  return outcome === 'scheduled';
}

/** The only match of a competition without a bracket, such as a fight card. */
export function findSoleMatch(competition: Competition): CompetitionMatch | undefined {
  const matches = listMatches(competition);
  return matches.length === 1 && !resolveRuleset(competition).hasBracket ? matches[0] : undefined;
}

/** A competition on `today` is upcoming until it has an outcome, a placement or a result. */
export function isUpcoming({ date, entries }: Competition, today: LocalDate): boolean {
  if (date !== today) return date > today;
  return entries.every(
    ({ matches, placement, result }) =>
      matches.every(isScheduled) && placement === null && result === '',
  );
}
