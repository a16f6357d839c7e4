import { router } from 'expo-router';
import Tent from 'lucide-react-native/icons/tent';
import type { ReactElement } from 'react';

import { Tile } from '@/components/layout/tile';
import { findActiveCamp, formatDaysLeft } from '@/domain/camps/camp';
import { formatDate } from '@/domain/dates/format';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/state';

function selectSubtitle({ records, today }: RootState): string {
  const activeCamp = findActiveCamp(records.camp, today);
  if (activeCamp?.eventDate === today) return 'Event today';
  if (activeCamp) return `${formatDaysLeft(activeCamp, today)} to go`;
  const nextCamp = records.camp.find(({ startDate }) => startDate > today);
  return nextCamp ? `Starts ${formatDate(nextCamp.startDate, 'd MMM')}` : 'No active camp';
}

export function CampsMenuTile(): ReactElement {
  return (
    <Tile
      title="Camps"
      subtitle={useAppSelector(selectSubtitle)}
      icon={Tent}
      iconColor="amber"
      onPress={() => router.push('/camps')}
    />
  );
}
