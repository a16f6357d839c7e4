import { dropWhile, meanBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { ColumnChart } from '@/components/charts/column-chart';
import { DisplayText } from '@/components/text/display-text';
import { formatDate } from '@/domain/dates/format';
import { listWeeklyDistances } from '@/domain/endurance/weekly-distance';
import { formatDistance, getDefaultDistanceUnit } from '@/domain/units/distance';
import { useAppSelector } from '@/store/hooks';
import { selectSessions, selectUnitSystem } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

/** Few enough for each column to be a touch target on a small phone. */
const WEEK_COUNT = 7;
const CHART_HEIGHT = 70;

/** The session's week against the weeks before it, once one of those has a distance. */
export function WeeklyDistanceChart({
  session,
}: {
  session: TrainingSession;
}): ReactElement | null {
  const sessions = useAppSelector(selectSessions);
  const unit = getDefaultDistanceUnit(session.discipline, useAppSelector(selectUnitSystem));
  const [selectedDate, setSelectedDate] = useState<string>();
  if (session.distanceM === null) return null;
  const weeks = listWeeklyDistances(sessions, session, WEEK_COUNT);
  const earlierWeeks = dropWhile(weeks.slice(0, -1), ({ distanceM }) => distanceM === 0);
  if (earlierWeeks.length === 0) return null;

  const selectedWeek =
    weeks.find(({ startDate }) => startDate === selectedDate) ?? weeks[WEEK_COUNT - 1];
  const meanM = meanBy(earlierWeeks, ({ distanceM }) => distanceM);
  return (
    <ChartPanel title={`Week of ${formatDate(selectedWeek.startDate, 'd MMM')}`}>
      <DisplayText size="value">{formatDistance(selectedWeek.distanceM, unit)}</DisplayText>
      <ColumnChart
        summary="Distance in each week"
        height={CHART_HEIGHT}
        columns={weeks.map(({ startDate, distanceM }) => ({
          key: startDate,
          label: `Week of ${formatDate(startDate)}: ${formatDistance(distanceM, unit)}`,
          parts: [{ value: distanceM, color: 'blue' }],
        }))}
        selectedKey={selectedWeek.startDate}
        onSelect={setSelectedDate}
      />
      <PanelCaption title="Earlier average" detail={formatDistance(meanM, unit)} />
    </ChartPanel>
  );
}
