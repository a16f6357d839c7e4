import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { type Column, ColumnChart } from '@/components/charts/column-chart';
import { DisplayText } from '@/components/text/display-text';
import { formatDate } from '@/domain/dates/format';
import { countSessionsOverTime } from '@/domain/import/timeline';
import { CATEGORIES } from '@/domain/sessions/disciplines';
import { formatCount } from '@/domain/text/numbers';
import { CATEGORY_COLORS, spacing } from '@/theme';
import type { TrainingSession } from '@/types/records';

const COLUMN_COUNT = 24;
const CHART_HEIGHT = 49;

interface TimelinePanelProps {
  title: string;
  detail: string;
  /** Oldest first. */
  sessions: TrainingSession[];
}

/** How many sessions a file holds, and how they spread over its date range. */
export function TimelinePanel({ sessions, ...caption }: TimelinePanelProps): ReactElement {
  const [firstDate, lastDate] = [sessions.at(0), sessions.at(-1)].map((session) =>
    session ? formatDate(session.localDate) : '',
  );
  const columns = countSessionsOverTime(sessions, COLUMN_COUNT).map((counts, index): Column => ({
    key: String(index),
    label: '',
    parts: CATEGORIES.map((category) => ({
      value: counts[category] ?? 0,
      color: CATEGORY_COLORS[category],
    })),
  }));
  return (
    <ChartPanel {...caption}>
      <View style={styles.total}>
        <DisplayText size="score">{sessions.length}</DisplayText>
        <DisplayText color="displayDim">
          {sessions.length === 1 ? 'Session' : 'Sessions'}
        </DisplayText>
      </View>
      {firstDate === lastDate ? null : (
        <ColumnChart
          summary={`${formatCount(sessions.length, 'session')} from ${firstDate} to ${lastDate}`}
          columns={columns}
          height={CHART_HEIGHT}
        />
      )}
      <PanelCaption title={firstDate} detail={firstDate === lastDate ? '' : lastDate} />
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
});
