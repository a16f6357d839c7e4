import type { ReactElement } from 'react';

import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { LineChart } from '@/components/charts/line-chart';
import { DisplayText } from '@/components/text/display-text';
import { Text } from '@/components/text/text';
import { countRangeDays } from '@/domain/absences/absence';
import { formatDate, formatDay } from '@/domain/dates/format';
import { countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { PENALTY_PAIN_THRESHOLD } from '@/domain/readiness/score';
import { formatCount } from '@/domain/text/numbers';
import { LIMITS } from '@/types/limits.generated';
import type { Injury } from '@/types/records';

const { min: MIN_PAIN, max: MAX_PAIN } = LIMITS.PainEntry.pain;

export function PainChart({ injury, today }: { injury: Injury; today: LocalDate }): ReactElement {
  const { painHistory, startedAt, resolvedAt } = injury;
  const [first, latest] = [painHistory[0], painHistory[painHistory.length - 1]];
  const endDate = resolvedAt ?? today;
  const dayCount = countRangeDays({ startDate: startedAt, endDate });
  // The latest level holds until the end of the chart, as it does for readiness.
  const entries =
    latest.date < endDate ? [...painHistory, { ...latest, date: endDate }] : painHistory;
  return (
    <ChartPanel
      title={resolvedAt ? 'Resolved' : 'Active'}
      titleColor={resolvedAt ? 'green' : 'amber'}
      detail={latest.pain === first.pain && !resolvedAt ? undefined : `Started at ${first.pain}`}
    >
      <DisplayText size="large">
        {resolvedAt ? formatCount(dayCount, 'day') : `Pain ${latest.pain}`}
      </DisplayText>
      {dayCount > 1 ? (
        <>
          <LineChart
            summary={`Pain from ${first.pain} on ${formatDay(first.date, today)} to ${latest.pain} on ${formatDay(latest.date, today)}`}
            points={entries.map(({ date, pain }) => ({
              x: countDaysBetween(startedAt, date),
              y: pain,
            }))}
            yDomain={[MIN_PAIN, MAX_PAIN]}
            // The line would cross a label, so the legend is below the chart.
            reference={{ y: PENALTY_PAIN_THRESHOLD, label: '', color: 'amber' }}
          />
          <PanelCaption
            title={formatDate(startedAt, 'd MMM')}
            detail={endDate === today ? 'Today' : formatDate(endDate, 'd MMM')}
          />
          <Text variant="caption" color="muted">
            {`Pain ${PENALTY_PAIN_THRESHOLD} (dashed) or more lowers readiness.`}
          </Text>
        </>
      ) : null}
    </ChartPanel>
  );
}
