import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Tile } from '@/components/layout/tile';
import { findStanding } from '@/domain/gym/challenge';
import { formatOrdinal } from '@/domain/text/ordinal';
import { selectChallengeWeeks, selectGym } from '@/store/gym-cache';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/state';

function selectSubtitle(state: RootState): string {
  const gym = selectGym(state);
  if (!gym) return 'Join or create';
  const standing = findStanding(selectChallengeWeeks(state)?.current, gym.membership.id);
  return standing?.total ? `${formatOrdinal(standing.rank)} this week` : gym.name;
}

export function GymMenuTile(): ReactElement {
  return (
    <Tile
      title="Gym"
      subtitle={useAppSelector(selectSubtitle)}
      icon={Users}
      iconColor="blue"
      onPress={() => router.push('/gym')}
    />
  );
}
