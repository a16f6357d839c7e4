// The last gym data that the server sent. Gyms are not records: changing them needs a connection.
import { createSelector } from '@reduxjs/toolkit';

import { getWeekStart, type LocalDate } from '@/domain/dates/local-date';
import type { FeedPage, Gym } from '@/types/gym';
import type { Schemas } from '@/types/records';

import { defineLocalValue } from './local-values';
import { selectRecordById } from './selectors';
import type { RootState } from './state';

type CachedChallenge = Schemas['ChallengeWeeks'] & { weekStart: LocalDate };

/** null until the first response. */
export const gymCache = defineLocalValue<Schemas['CurrentGymResponse'] | null>('gym', null);
/** Set while the athlete has no gym, if the last membership did not end on this phone. */
export const formerGymName = defineLocalValue<string | null>('gym:formerName', null);
/** Empty until the first response. */
export const feedCache = defineLocalValue<FeedPage[]>('gym:feed', []);
export const challengeCache = defineLocalValue<CachedChallenge | null>('gym:challenge', null);
export const ownReactionsCache = defineLocalValue<Schemas['OwnReaction'][]>('gym:reactions', []);

export function selectGym(state: RootState): Gym | null {
  return gymCache.select(state)?.gym ?? null;
}

export const selectFeedEntries = createSelector([feedCache.select], (pages) =>
  pages.flatMap(({ items }) => items),
);

/** null until the current week has been fetched. */
export function selectChallengeWeeks(state: RootState): CachedChallenge | null {
  const weeks = challengeCache.select(state);
  return weeks?.weekStart === getWeekStart(state.today) ? weeks : null;
}

/** A share that names an earlier membership has no effect. */
export function selectIsShared(state: RootState, sessionId: string): boolean {
  const share = selectRecordById(state, 'sessionShare', sessionId);
  return share !== undefined && share.membershipId === selectGym(state)?.membership.id;
}
