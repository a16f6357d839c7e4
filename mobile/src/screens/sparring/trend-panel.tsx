import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { ColumnChart } from '@/components/charts/column-chart';
import { StatGroup } from '@/components/layout/stat-group';
import { Text } from '@/components/text/text';
import { formatDate } from '@/domain/dates/format';
import { getSideCountLabel } from '@/domain/sparring/notes';
import type { MonthTotals } from '@/domain/sparring/partner-stats';
import { spacing } from '@/theme';

const CHART_HEIGHT = 70;
const COMPARED_MONTH_COUNT = 3;

function formatScore(months: MonthTotals[]): string {
  const landedCount = sumBy(months, (month) => month.landedCount);
  return `${landedCount} – ${sumBy(months, (month) => month.concededCount)}`;
}

function formatMonth({ date }: MonthTotals): string {
  return formatDate(date, 'MMM yyyy');
}

/** Landed and conceded techniques by month. `months` is oldest first. */
export function TrendPanel({
  art,
  months,
}: {
  art: string;
  months: MonthTotals[];
}): ReactElement | null {
  const activeMonths = months.filter((month) => month.landedCount + month.concededCount > 0);
  if (activeMonths.length === 0) return null;
  const describeMonth = (month: MonthTotals): string =>
    `${formatMonth(month)}: ${formatScore([month])}`;
  const recentScore = formatScore(months.slice(-COMPARED_MONTH_COUNT));
  const previousScore = formatScore(months.slice(-2 * COMPARED_MONTH_COUNT, -COMPARED_MONTH_COUNT));
  return (
    <ChartPanel title="Trend" detail="By month">
      <ColumnChart
        summary={`Trend. ${activeMonths.map(describeMonth).join(', ')}`}
        height={CHART_HEIGHT}
        columns={months.map((month) => ({
          key: month.date,
          label: describeMonth(month),
          parts: [
            { value: month.landedCount, color: 'green' },
            { value: month.concededCount, color: 'amber' },
          ],
        }))}
      />
      <PanelCaption
        title={formatMonth(months[0])}
        detail={formatMonth(months[months.length - 1])}
      />
      <View style={styles.legend}>
        <Text variant="captionBold" color="green">
          {getSideCountLabel(art, 'landed')}
        </Text>
        <Text variant="captionBold" color="amber">
          {getSideCountLabel(art, 'conceded')}
        </Text>
      </View>
      <StatGroup
        stats={[
          { label: `Last ${COMPARED_MONTH_COUNT} months`, value: recentScore },
          { label: `${COMPARED_MONTH_COUNT} months before`, value: previousScore },
        ]}
      />
    </ChartPanel>
  );
}

const styles = StyleSheet.create({ legend: { flexDirection: 'row', gap: spacing.lg } });
