import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/row';
import { Text } from '@/components/text/text';
import type { ExerciseProgress } from '@/domain/strength/progress';
import {
  formatRecordValue,
  formatTrendChange,
  METRICS,
  sliceTrend,
  type TrendRange,
} from '@/domain/strength/trend';
import { useAppSelector } from '@/store/hooks';
import { selectToday, selectUnitSystem } from '@/store/selectors';

import { TrendChart } from './trend-chart';

const SPARKLINE_WIDTH = 52;
const SPARKLINE_HEIGHT = 32;
const FIGURE_WIDTH = 72;

interface ProgressRowProps {
  progress: ExerciseProgress;
  range: TrendRange;
}

export function ProgressRow({ progress, range }: ProgressRowProps): ReactElement {
  const { history, metric, best, maxWeightRecord, hasNewRecord } = progress;
  const unitSystem = useAppSelector(selectUnitSystem);
  const points = sliceTrend(progress.points, range, useAppSelector(selectToday));
  const change = formatTrendChange(points, metric, unitSystem);
  const color = hasNewRecord ? 'gold' : 'text';
  const detail =
    metric === 'e1rm' && maxWeightRecord
      ? `Max ${formatRecordValue(maxWeightRecord, unitSystem)}`
      : METRICS[metric].label;
  return (
    <Row
      title={history.name}
      subtitle={hasNewRecord ? `★ ${detail}` : detail}
      onPress={() => router.push(`/exercises/${history.exerciseId}`)}
      trailing={
        <>
          <View style={styles.sparkline}>
            {points.length > 0 ? (
              <TrendChart points={points} metric={metric} color={color} height={SPARKLINE_HEIGHT} />
            ) : null}
          </View>
          <View style={styles.figure}>
            <Text variant="label" color={color}>
              {METRICS[metric].format(best.value, unitSystem)}
            </Text>
            {change ? (
              <Text variant="small" color={change.startsWith('↑') ? 'green' : 'muted'}>
                {change}
              </Text>
            ) : null}
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  sparkline: { width: SPARKLINE_WIDTH },
  figure: { minWidth: FIGURE_WIDTH, alignItems: 'flex-end' },
});
