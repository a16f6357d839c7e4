import { compact, pick } from 'es-toolkit';

import { findStanding } from '@/domain/gym/challenge';
import { challengeCache, ownReactionsCache, selectGym } from '@/store/gym-cache';
import type { RootState } from '@/store/state';

/** The athlete's own gym data as last fetched, or null outside a gym. Names no other member. */
export function buildGymExport(state: RootState): object | null {
  const gym = selectGym(state);
  if (!gym) return null;
  const weeks = challengeCache.select(state);
  const challengeEntries = compact([weeks?.previous, weeks?.current]).flatMap((leaderboard) => {
    const standing = findStanding(leaderboard, gym.membership.id);
    if (!standing) return [];
    return {
      ...pick(leaderboard, ['weekStart', 'metric', 'target']),
      ...pick(standing, ['rank', 'total']),
    };
  });
  return {
    ...pick(gym, ['id', 'name', 'membership']),
    reactions: ownReactionsCache.select(state),
    challengeEntries,
  };
}
