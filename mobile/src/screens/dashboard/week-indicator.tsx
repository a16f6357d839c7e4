import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LampIndicator, type LampState } from '@/components/hardware/lamp-indicator';
import { formatDate } from '@/domain/dates/format';
import { selectCurrentWeek } from '@/store/current-week';
import { useAppSelector } from '@/store/hooks';

type WeekDay = ReturnType<typeof selectCurrentWeek>[number];

function getLampState({ sessionCount, isToday, isAway }: WeekDay): LampState {
  if (sessionCount > 0) return 'done';
  if (isToday) return 'current';
  return isAway ? 'skipped' : 'off';
}

function listDayNames(days: WeekDay[]): string {
  return days.map(({ date }) => formatDate(date, 'EEEE')).join(', ');
}

export function WeekIndicator(): ReactElement {
  const days = useAppSelector(selectCurrentWeek);
  const trainedDays = listDayNames(days.filter((day) => day.sessionCount > 0));
  const awayDays = listDayNames(days.filter((day) => day.isAway));
  const label = `This week: ${trainedDays ? `trained ${trainedDays}` : 'no training yet'}${awayDays ? `. Away ${awayDays}` : ''}`;
  return (
    <LampIndicator
      label={label}
      lamps={days.map(getLampState)}
      onPress={() => router.navigate('/history')}
    />
  );
}
