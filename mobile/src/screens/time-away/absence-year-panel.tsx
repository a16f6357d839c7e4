import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { range, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { ColumnChart } from '@/components/charts/column-chart';
import { DisplayText } from '@/components/text/display-text';
import { countAbsenceDays } from '@/domain/absences/absence';
import { formatDate } from '@/domain/dates/format';
import { getLocalDate, type LocalDate, toCalendarDate } from '@/domain/dates/local-date';
import { formatCount } from '@/domain/text/numbers';
import type { Absence } from '@/types/records';

const MONTH_COUNT = 12;

interface AbsenceYearPanelProps {
  absences: readonly Absence[];
  today: LocalDate;
}

export function AbsenceYearPanel({ absences, today }: AbsenceYearPanelProps): ReactElement {
  const months = range(1 - MONTH_COUNT, 1).map((offset) => {
    const month = addMonths(toCalendarDate(today), offset);
    const startDate = getLocalDate(startOfMonth(month));
    const endDate = offset === 0 ? today : getLocalDate(endOfMonth(month));
    const dayCount = countAbsenceDays(absences, { startDate, endDate });
    return { label: formatDate(startDate, 'MMM yyyy'), dayCount };
  });
  const total = formatCount(
    sumBy(months, ({ dayCount }) => dayCount),
    'day',
  );
  return (
    <ChartPanel title="Away, last 12 months">
      <DisplayText size="large">{total}</DisplayText>
      <ColumnChart
        summary={`${total} away in the last 12 months`}
        height={56}
        columns={months.map(({ label, dayCount }) => ({
          key: label,
          label,
          parts: [{ value: dayCount, color: 'blue' }],
        }))}
      />
      <PanelCaption title={months[0].label} detail="Today" />
    </ChartPanel>
  );
}
