import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { ProgressRing } from '@/components/hardware/progress-ring';
import { useLayoutSize } from '@/components/hooks/use-layout-size';
import { DisplayText } from '@/components/text/display-text';
import type { Readiness } from '@/domain/readiness/readiness';
import {
  describeReadiness,
  formatRatio,
  getBandColor,
  INSUFFICIENT_DATA,
} from '@/screens/readiness/readiness-labels';
import { spacing } from '@/theme';

const LOAD_COLUMN_WIDTH = 112;
const MAX_RING_SIZE = 230;
const SMALL_RING_SIZE = 172;

interface ReadinessGaugeProps {
  readiness: Readiness;
  showsLoad: boolean;
}

/** The ring and the load figures, sized to the space that the display has left. */
export function ReadinessGauge({ readiness, showsLoad }: ReadinessGaugeProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const { score, load, isLoadOnly } = readiness;
  const availableWidth = showsLoad ? width - LOAD_COLUMN_WIDTH - spacing.lg : width;
  const ringSize = Math.max(0, Math.min(MAX_RING_SIZE, availableWidth, height));
  const isSmall = ringSize < SMALL_RING_SIZE;
  const color = getBandColor(readiness);
  const caption = isLoadOnly ? 'Load only' : 'Readiness';
  const figures = [
    { label: 'Acute', value: String(Math.round(load.acute)) },
    { label: 'Chronic', value: String(Math.round(load.chronic)) },
    { label: 'Ratio', value: formatRatio(load) },
  ];
  const summary = [
    describeReadiness(readiness),
    ...(showsLoad ? figures.map(({ label, value }) => `${label} ${value}`) : []),
  ];
  const valueSize = isSmall ? 'heading' : 'value';

  return (
    <View onLayout={onLayout} style={styles.area}>
      <Touchable
        aria-label={`Readiness: ${summary.join('. ')}`}
        onPress={() => router.navigate('/readiness')}
        style={styles.gauge}
      >
        <ProgressRing size={ringSize} fraction={(score ?? 0) / 100} color={color}>
          <DisplayText
            size={isSmall || score === null || score === 100 ? 'score' : 'hero'}
            color={color}
            allowFontScaling={false}
          >
            {score ?? '--'}
          </DisplayText>
          <DisplayText
            size="label"
            color="displayDim"
            align="center"
            allowFontScaling={false}
            style={[styles.caption, score === null && styles.raisedCaption]}
          >
            {score === null ? INSUFFICIENT_DATA : caption}
          </DisplayText>
        </ProgressRing>
        {showsLoad ? (
          <View style={[styles.figures, { height: ringSize }]}>
            {figures.map(({ label, value }) => (
              <View key={label}>
                <DisplayText size="label" color="displayDim">
                  {label}
                </DisplayText>
                <DisplayText size={value.length > 5 ? 'body' : valueSize} allowFontScaling={false}>
                  {value}
                </DisplayText>
              </View>
            ))}
          </View>
        ) : null}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  gauge: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  caption: { width: 104, marginTop: -spacing.xs },
  raisedCaption: { marginTop: -spacing.lg, marginBottom: spacing.lg },
  figures: { width: LOAD_COLUMN_WIDTH, marginLeft: spacing.lg, justifyContent: 'space-around' },
});
