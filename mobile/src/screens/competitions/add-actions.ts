import { compact } from 'es-toolkit';
import { type Href } from 'expo-router';

import { isScheduled, listMatches } from '@/domain/competitions/competition';
import { getMatchNoun } from '@/domain/competitions/labels';
import { resolveRuleset } from '@/domain/competitions/rulesets';
import type { LocalDate } from '@/domain/dates/local-date';
import { LIMITS } from '@/types/limits.generated';
import type { Competition } from '@/types/records';

import { getEntryHref, getMatchHref } from './competition-links';

interface CompetitionAction {
  label: string;
  href: Href;
  /** Shown in the footer as well as in the menu. */
  isSuggested: boolean;
}

/** What can be added to a competition, the most likely first. A fight card has one of each. */
export function listAddActions(competition: Competition, today: LocalDate): CompetitionAction[] {
  const { id, art, date, entries } = competition;
  const { hasBracket } = resolveRuleset(competition);
  const matches = listMatches(competition);
  const hasStarted = date <= today;
  const pendingMatch = hasStarted ? matches.find(isScheduled) : undefined;
  return compact([
    pendingMatch && {
      label: 'Add result',
      href: getMatchHref(id, pendingMatch.id),
      isSuggested: true,
    },
    {
      label: `Add ${getMatchNoun(art)}`,
      href: getMatchHref(id),
      isSuggested: hasBracket ? hasStarted && !pendingMatch : matches.length === 0,
    },
    entries.length < LIMITS.Competition.entries.maxItems && {
      label: 'Add division',
      href: getEntryHref(id),
      isSuggested: hasBracket || entries.length === 0,
    },
  ]);
}
