import type { Href } from 'expo-router';

/** Without `entryId` the form adds a division. */
export function getEntryHref(competitionId: string, entryId?: string): Href {
  return `/competitions/${competitionId}/entry${entryId ? `?entryId=${entryId}` : ''}`;
}

/** Without `matchId` the form adds a match. */
export function getMatchHref(competitionId: string, matchId?: string): Href {
  return `/competitions/${competitionId}/match${matchId ? `?matchId=${matchId}` : ''}`;
}
