import type { ReactElement, ReactNode } from 'react';

import { ChartPanel } from '@/components/charts/chart-panel';
import { type Column, ColumnChart } from '@/components/charts/column-chart';
import { getContextStartDate } from '@/domain/coach/context';
import { formatDay } from '@/domain/dates/format';
import { listDates } from '@/domain/dates/local-date';
import { getCategory } from '@/domain/sessions/disciplines';
import { sliceSessions } from '@/domain/sessions/session';
import { formatCount } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectSessions, selectToday } from '@/store/selectors';
import { CATEGORY_COLORS } from '@/theme';

const CHART_HEIGHT = 42;

/** The daily load of the sessions that the summary covers. */
export function RecentTrainingPanel({ children }: { children: ReactNode }): ReactElement {
  const today = useAppSelector(selectToday);
  const startDate = getContextStartDate(today);
  const sessions = sliceSessions(useAppSelector(selectSessions), startDate, today);
  const sessionCount = formatCount(sessions.length, 'session');
  const columns = listDates(startDate, today).map((date): Column => ({
    key: date,
    label: formatDay(date, today),
    parts: sliceSessions(sessions, date, date).map(({ load, discipline }) => ({
      value: load,
      color: CATEGORY_COLORS[getCategory(discipline)],
    })),
  }));
  return (
    <ChartPanel title="Last 14 days" detail={sessionCount}>
      <ColumnChart
        summary={`Daily load of ${sessionCount} in the last 14 days`}
        columns={columns}
        height={CHART_HEIGHT}
      />
      {children}
    </ChartPanel>
  );
}
