import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { IconBadge } from '@/components/icons/icon-badge';
import { Row } from '@/components/layout/row';
import { findSoleMatch, isUpcoming, listMatches } from '@/domain/competitions/competition';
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
import { sizes } from '@/theme';
import type { Competition } from '@/types/records';

import { MedalBadge, OutcomeBadge } from './badges';

/** A medal, the outcome of a single fight, or an icon. */
function CompetitionBadge({ competition }: { competition: Competition }): ReactElement {
  const today = useAppSelector(selectToday);
  const medal = getMedal(findBestPlacement(competition.entries));
  const match = findSoleMatch(competition);
  if (medal) return <MedalBadge medal={medal} />;
  if (isUpcoming(competition, today)) return <IconBadge icon={CalendarClock} color="amber" />;
  if (match) return <OutcomeBadge outcome={match.outcome} size={sizes.iconBadge} />;
  return <IconBadge icon={Trophy} color="muted" />;
}

export function CompetitionRow({ competition }: { competition: Competition }): ReactElement {
  const today = useAppSelector(selectToday);
  const { id, name, date, location, entries } = competition;
  const stats = computeMatchStats(listMatches(competition));
  const match = findSoleMatch(competition);
  const fight = match && joinLabels([match.opponent && `vs ${match.opponent}`, match.method]);
  const result = joinLabels(entries.map((entry) => entry.result));
  const day = formatDay(date, today);
  const countdown = isUpcoming(competition, today) ? formatCountdown(date, today) : undefined;
  return (
    <Row
      leading={<CompetitionBadge competition={competition} />}
      title={name}
      subtitle={fight ? `${fight}\n${day}` : joinLabels([day, result || location])}
      subtitleLineCount={3}
      value={hasRecord(stats) && !match ? formatRecord(stats) : countdown}
      onPress={() => router.push(`/competitions/${id}`)}
    />
  );
}
