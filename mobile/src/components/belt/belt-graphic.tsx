import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Rank } from '@/domain/ranks/rank-catalog';
import { describeRank } from '@/domain/ranks/ranks';
import { colors, radii } from '@/theme';
import { BELT_SHADING } from '@/theme/belt-colors';

import { BeltEnd } from './belt-end';
import { BeltFabric } from './belt-fabric';

const SIZES = {
  small: { height: 20, width: 80, borderRadius: radii.segment * 2 },
  medium: { height: 34, borderRadius: radii.ticket },
  large: { height: 50, borderRadius: radii.ticket },
} as const;

interface BeltGraphicProps {
  /** null draws the outline of a belt. */
  rank: Rank | null;
  stripeCount?: number;
  /** `small` fits a row. The others take the parent's width. */
  size?: keyof typeof SIZES;
}

/** Fills its parent, which is `height` points high. */
export function BeltSurface({
  rank,
  stripeCount,
  height,
}: {
  rank: Rank;
  stripeCount: number;
  height: number;
}): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={height}>
        <BeltFabric rank={rank} height={height} />
        <BeltEnd rank={rank} stripeCount={stripeCount} />
      </Svg>
      <LinearGradient
        colors={[BELT_SHADING.highlight, BELT_SHADING.clear, BELT_SHADING.shadow]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function BeltGraphic({
  rank,
  stripeCount = 0,
  size = 'large',
}: BeltGraphicProps): ReactElement {
  if (!rank) return <View aria-hidden style={[styles.belt, styles.empty, SIZES[size]]} />;
  return (
    <View
      accessible
      role="img"
      aria-label={describeRank(rank, stripeCount)}
      style={[
        styles.belt,
        SIZES[size],
        rank.shape === 'armband' && styles.armband,
        rank.color === 'black' && styles.outlined,
      ]}
    >
      <BeltSurface rank={rank} stripeCount={stripeCount} height={SIZES[size].height} />
    </View>
  );
}

const styles = StyleSheet.create({
  belt: { width: '100%', overflow: 'hidden' },
  armband: { borderRadius: radii.pill },
  outlined: { borderWidth: 1, borderColor: BELT_SHADING.outline },
  empty: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.inactive },
});
