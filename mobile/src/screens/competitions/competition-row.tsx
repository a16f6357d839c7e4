import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { IconBadge } from '@/components/icons/icon-badge';
import { Row } from '@/components/layout/row';
import { isUpcoming, listMatches } from '@/domain/competitions/competition';
import { formatCountdown, formatRecord, joinLabels } from '@/domain/competitions/labels';
import {
  computeMatchStats,
  findBestPlacement,
  getMedal,
  hasRecord,
} from '@/domain/competitions/match-stats';
import { formatDay } from '@/domain/dates/format';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Competition } from '@/types/records';

import { MedalBadge } from './badges';

export function CompetitionRow({ competition }: { competition: Competition }): ReactElement {
  const today = useAppSelector(selectToday);
  const { id, name, date, location, entries } = competition;
  const stats = computeMatchStats(listMatches(competition));
  const medal = getMedal(findBestPlacement(entries));
  const result = joinLabels(entries.map((entry) => entry.result));
  const countdown = isUpcoming(competition, today) ? formatCountdown(date, today) : undefined;
  const icon = countdown ? (
    <IconBadge icon={CalendarClock} color="amber" />
  ) : (
    <IconBadge icon={Trophy} color="muted" />
  );
  return (
    <Row
      leading={medal ? <MedalBadge medal={medal} /> : icon}
      title={name}
      subtitle={joinLabels([formatDay(date, today), result || location])}
      value={hasRecord(stats) ? formatRecord(stats) : countdown}
      onPress={() => router.push(`/competitions/${id}`)}
    />
  );
}
