import Activity from 'lucide-react-native/icons/activity';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentMeter } from '@/components/charts/segment-meter';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Text } from '@/components/text/text';
import { formatHoursAndMinutes } from '@/domain/dates/format';
import type { LoadSummary } from '@/domain/load/load-summary';
import type { Measurement } from '@/domain/readiness/health-day';
import type { Readiness } from '@/domain/readiness/readiness';
import { FULL_SLEEP_MIN, LIGHT_WEEK_LOAD } from '@/domain/readiness/score';
import { spacing } from '@/theme';

import { formatRatio } from './readiness-labels';

const SEGMENT_COUNT = 10;
const NO_READING = 'No reading';

function describeSleep(sleepMin: number | null): string {
  return sleepMin === null
    ? NO_READING
    : `${formatHoursAndMinutes(sleepMin)} of ${formatHoursAndMinutes(FULL_SLEEP_MIN)}`;
}

function describeMeasurement(measurement: Measurement | null, unit: string): string {
  if (!measurement) return NO_READING;
  const { value, baseline } = measurement;
  const comparison =
    baseline === null ? 'counts after 3 earlier readings' : `usual ${Math.round(baseline)}`;
  return `${Math.round(value)} ${unit}, ${comparison}`;
}

function describeLoad(load: LoadSummary): string {
  if (load.ratio === null) return 'No sessions in 28 days';
  if (load.isAbsenceDay) return 'Away, no penalty';
  if (load.isCalibrating) return formatRatio(load);
  const isLightWeek = load.calendarWeekLoad < LIGHT_WEEK_LOAD;
  return `Ratio ${formatRatio(load)}${isLightWeek ? ', light week' : ''}`;
}

function Contribution({ points, maxPoints }: { points: number; maxPoints: number }): ReactElement {
  const percent = Math.round((100 * points) / maxPoints);
  return (
    <View style={styles.contribution}>
      <Text variant="caption" color="muted">
        <Text variant="label">{Math.round(points)}</Text> of {Math.round(maxPoints)}
      </Text>
      <SegmentMeter
        label={`${percent}%`}
        litCount={Math.round(percent / SEGMENT_COUNT)}
        segmentCount={SEGMENT_COUNT}
        segmentWidth={4}
        segmentHeight={6}
      />
    </View>
  );
}

export function ComponentRows({
  day: { health, load, components, score },
}: {
  day: Readiness;
}): ReactElement {
  const rows = [
    { name: 'sleep', icon: Moon, title: 'Sleep', subtitle: describeSleep(health.sleepMin) },
    {
      name: 'hrv',
      icon: Activity,
      title: 'Heart rate variability',
      subtitle: describeMeasurement(health.hrv, 'ms'),
    },
    {
      name: 'restingHr',
      icon: Heart,
      title: 'Resting heart rate',
      subtitle: describeMeasurement(health.restingHr, 'bpm'),
    },
    { name: 'load', icon: Gauge, title: 'Training load', subtitle: describeLoad(load) },
  ];
  return (
    <Card>
      {rows.map(({ name, ...row }) => {
        const component = components.find((item) => item.name === name);
        return (
          <Row
            key={name}
            {...row}
            iconColor={component ? 'text' : 'muted'}
            trailing={component && score !== null ? <Contribution {...component} /> : null}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ contribution: { alignItems: 'flex-end', gap: spacing.xs } });
