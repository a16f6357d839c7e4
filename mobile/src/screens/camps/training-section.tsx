import { type ReactElement, useMemo, useState } from 'react';

import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { ColumnChart } from '@/components/charts/column-chart';
import { ChipSelect } from '@/components/controls/chip-select';
import { Section } from '@/components/layout/section';
import { getLastElapsedDate } from '@/domain/camps/camp';
import { getWeekIndex, listCampWeeks, summarizePeriod } from '@/domain/camps/camp-weeks';
import { formatDate, formatDateRange } from '@/domain/dates/format';
import { getCategory } from '@/domain/sessions/disciplines';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectSessions, selectToday } from '@/store/selectors';
import { CATEGORY_COLORS } from '@/theme';
import type { Camp } from '@/types/records';

import { TrainingPeriodCard } from './training-period-card';

const WHOLE_CAMP = -1;

/** The load of each week, and the totals of one week or of the whole camp. */
export function TrainingSection({ camp }: { camp: Camp }): ReactElement {
  const today = useAppSelector(selectToday);
  const sessions = useAppSelector(selectSessions);
  const absences = useAppSelector((state) => state.records.absence);
  const weeks = useMemo(() => listCampWeeks(camp, sessions, absences), [camp, sessions, absences]);
  const [selectedIndex, setSelectedIndex] = useState(WHOLE_CAMP);
  const endDate = getLastElapsedDate(camp, today);
  const selectedWeek = selectedIndex === WHOLE_CAMP ? undefined : weeks.at(selectedIndex);
  const period =
    selectedWeek ?? summarizePeriod(sessions, absences, { startDate: camp.startDate, endDate });
  const weekOptions = weeks
    .slice(0, getWeekIndex(camp, endDate) + 1)
    .map((_week, index) => ({ value: index, label: `Week ${index + 1}` }));
  const { absenceDayCount } = period;

  if (weeks.every(({ sessionCount }) => sessionCount === 0)) {
    return (
      <Section title="Training">
        <TrainingPeriodCard period={period} />
      </Section>
    );
  }
  return (
    <Section title="Training" detail={formatDateRange(period.startDate, period.endDate, today)}>
      <ChartPanel
        title="Load by week"
        detail={absenceDayCount > 0 ? `${formatCount(absenceDayCount, 'day')} away` : undefined}
      >
        <ColumnChart
          summary="Load of each camp week. Weeks with days away are grey."
          selectedKey={String(selectedIndex)}
          onSelect={(key) => setSelectedIndex(Number(key))}
          columns={weeks.map((week, index) => ({
            key: String(index),
            label: `Load in week ${index + 1}: ${formatNumber(week.load)}`,
            isSkipped: week.absenceDayCount > 0,
            parts: week.disciplines
              .map(({ discipline, load }) => ({
                value: load,
                color: CATEGORY_COLORS[getCategory(discipline)],
              }))
              .sort((first, second) => first.color.localeCompare(second.color)),
          }))}
        />
        <PanelCaption
          title={formatDate(camp.startDate, 'd MMM')}
          detail={formatDate(camp.eventDate, 'd MMM')}
        />
      </ChartPanel>
      <ChipSelect
        label="Period"
        isScrollable
        options={[{ value: WHOLE_CAMP, label: 'Whole camp' }, ...weekOptions.reverse()]}
        value={selectedIndex}
        onChange={setSelectedIndex}
      />
      <TrainingPeriodCard period={period} />
    </Section>
  );
}
