import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { ColumnChart } from '@/components/charts/column-chart';
import { ProgressRing } from '@/components/hardware/progress-ring';
import { DisplayText } from '@/components/text/display-text';
import { formatDate, formatDay, formatRelativeDay } from '@/domain/dates/format';
import type { LocalDate } from '@/domain/dates/local-date';
import type { Readiness } from '@/domain/readiness/readiness';
import { BAND_LABELS } from '@/domain/readiness/score';
import { spacing } from '@/theme';

import { describeReadiness, getBandColor, INSUFFICIENT_DATA } from './readiness-labels';

const RING_SIZE = 128;

interface ScorePanelProps {
  days: Readiness[];
  selectedDay: Readiness;
  today: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

function describeChange(
  day: Readiness,
  previousDay: Readiness | undefined,
  today: LocalDate,
): string | null {
  if (day.score === null || previousDay?.score == null) return null;
  const change = day.score - previousDay.score;
  const reference = day.date === today ? 'yesterday' : formatDate(previousDay.date, 'EEEE');
  return change === 0
    ? `Same as ${reference}`
    : `${change > 0 ? '+' : ''}${change} on ${reference}`;
}

export function ScorePanel({
  days,
  selectedDay,
  today,
  onSelectDate,
}: ScorePanelProps): ReactElement {
  const { date, score, band, isLoadOnly, load } = selectedDay;
  const color = getBandColor(selectedDay);
  const details = [
    describeChange(selectedDay, days[days.indexOf(selectedDay) - 1], today),
    isLoadOnly ? 'Load only' : null,
    load.isAbsenceDay ? 'Away' : null,
  ].filter((detail) => detail !== null);
  const columns = days.map((day) => ({
    key: day.date,
    label: `${formatDay(day.date, today)}: ${describeReadiness(day)}${day.load.isAbsenceDay ? ', away' : ''}`,
    parts: [{ value: day.score ?? 0, color: getBandColor(day) }],
    isSkipped: day.load.isAbsenceDay,
  }));
  return (
    <ChartPanel>
      <View
        accessible
        role="group"
        aria-label={`Score: ${describeReadiness(selectedDay)}`}
        style={styles.summary}
      >
        <ProgressRing size={RING_SIZE} fraction={(score ?? 0) / 100} color={color}>
          <DisplayText
            size={score === 100 ? 'large' : 'score'}
            color={color}
            allowFontScaling={false}
          >
            {score ?? '--'}
          </DisplayText>
        </ProgressRing>
        <View style={styles.details}>
          <DisplayText size="label" color="displayDim">
            {formatRelativeDay(date, today)}
          </DisplayText>
          <DisplayText size={band ? 'heading' : 'row'} color={band ? color : 'displayText'}>
            {band ? BAND_LABELS[band] : INSUFFICIENT_DATA}
          </DisplayText>
          {details.map((detail) => (
            <DisplayText key={detail} size="label" color="displayDim">
              {detail}
            </DisplayText>
          ))}
        </View>
      </View>
      <ColumnChart
        summary="Readiness over the last 28 days"
        columns={columns}
        maxValue={100}
        selectedKey={date}
        onSelect={onSelectDate}
      />
      <PanelCaption title={formatDate(days[0].date, 'd MMM')} detail="Today" />
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  details: { flex: 1, gap: spacing.xxs },
});
