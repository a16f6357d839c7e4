import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';

export const LEVEL_COUNT = 33;
/** The rows on each side of the centre row. */
const MAX_AMPLITUDE = 4;
const ROW_COUNT = 2 * MAX_AMPLITUDE + 1;
const DOT_SIZE = 0.62;

/** A zero-length segment with round caps draws one dot. */
function buildColumnPath(columnIndex: number, amplitude: number): string {
  return range(-amplitude, amplitude + 1)
    .map((rowOffset) => `M${columnIndex + 0.5} ${MAX_AMPLITUDE + rowOffset + 0.5}h0.001`)
    .join('');
}

const GRID_PATH = range(LEVEL_COUNT)
  .map((index) => buildColumnPath(index, MAX_AMPLITUDE))
  .join('');

/** A dot-matrix waveform. `levels` are from 0 to 1, and the newest is drawn at the right. */
export function LevelMeter({ levels }: { levels: readonly number[] }): ReactElement {
  const firstIndex = LEVEL_COUNT - levels.length;
  const levelPath = levels
    .map((level, index) => buildColumnPath(firstIndex + index, Math.round(level * MAX_AMPLITUDE)))
    .join('');
  return (
    <View accessible role="img" aria-label="Microphone level" style={styles.meter}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${LEVEL_COUNT} ${ROW_COUNT}`}
        strokeWidth={DOT_SIZE}
        strokeLinecap="round"
      >
        <Path d={GRID_PATH} stroke={colors.displayUnlit} />
        <Path d={levelPath} stroke={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ meter: { aspectRatio: LEVEL_COUNT / ROW_COUNT } });
