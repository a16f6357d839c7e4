import { router } from 'expo-router';
import Tent from 'lucide-react-native/icons/tent';
import type { ReactElement } from 'react';

import { Tile } from '@/components/layout/tile';
import { findActiveCamp } from '@/domain/camps/camp';
import { formatCountdown } from '@/domain/competitions/labels';
import { formatDate } from '@/domain/dates/format';
import { countDaysBetween } from '@/domain/dates/local-date';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/state';

function selectSubtitle({ records, today }: RootState): string {
  const activeCamp = findActiveCamp(records.camp, today);
  if (activeCamp) {
    const countdown = formatCountdown(activeCamp.eventDate, today);
    const isWithinOneDay = countDaysBetween(today, activeCamp.eventDate) <= 1;
    return isWithinOneDay ? `Event ${countdown.toLowerCase()}` : `${countdown} to go`;
  }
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
