import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { colors } from '@/theme';

const TILES = {
  dots: { size: 5, width: 1.4, height: 1.4, color: colors.displayDot },
  grain: { size: 3, width: 1, height: 3, color: colors.housingGrain },
};

/** A faint pattern over its parent. */
export function Texture({ kind }: { kind: keyof typeof TILES }): ReactElement {
  const patternId = useId();
  const { size, width, height, color } = TILES[kind];
  return (
    <View aria-hidden style={styles.texture}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={size} height={size} patternUnits="userSpaceOnUse">
            <Rect width={width} height={height} fill={color} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  texture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
