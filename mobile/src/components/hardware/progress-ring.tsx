import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, colors } from '@/theme';

import { useFillAnimation } from '../hooks/use-fill-animation';

const TICK_WIDTH = 3.4;
const OUTER_RADIUS = 48;
const INNER_RADIUS = 41.5;
const TICK_PATHS = range(48).map((index, _, ticks) => {
  const angle = (2 * Math.PI * index) / ticks.length;
  const formatPoint = (radius: number): string =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  return `M${formatPoint(INNER_RADIUS)}L${formatPoint(OUTER_RADIUS)}`;
});

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** Turn off for a value that changes continuously, such as a timer. */
  isAnimated?: boolean;
  children?: ReactNode;
}

export function ProgressRing({
  size,
  fraction,
  color = 'green',
  isAnimated,
  children,
}: ProgressRingProps): ReactElement {
  const litCount = Math.round(useFillAnimation(fraction, isAnimated) * TICK_PATHS.length);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width={size}
          height={size}
          viewBox="-50 -50 100 100"
          strokeWidth={TICK_WIDTH}
          strokeLinecap="round"
        >
          <Path d={TICK_PATHS.slice(litCount).join('')} stroke={colors.displayUnlit} />
          <Path d={TICK_PATHS.slice(0, litCount).join('')} stroke={colors[color]} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
