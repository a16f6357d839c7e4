import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors, MAX_DISPLAY_FONT_SCALE, radii, shadows, sizes, spacing } from '@/theme';

import { useIsCompact } from '../hooks/use-is-compact';
import { Text } from '../text/text';
import { HardwareButton } from './hardware-button';

const DEPTH = 6;

/** The large red button in its recess. */
export function PrimaryButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const gradientId = useId();
  const size = useIsCompact() ? sizes.primaryButtonCompact : sizes.primaryButton;
  const recessSize = size + 2 * spacing.md;
  return (
    <View style={[styles.centered, styles.recess, { width: recessSize, height: recessSize }]}>
      <HardwareButton label={label} onPress={onPress} depth={DEPTH} edgeStyle={styles.edge}>
        <View style={[styles.centered, { width: size, height: size }]}>
          <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
            <Defs>
              <RadialGradient id={gradientId} cx="50%" cy="20%" r="75%" fx="50%" fy="20%">
                <Stop offset={0} stopColor={colors.primaryTop} />
                <Stop offset={1} stopColor={colors.primaryBottom} />
              </RadialGradient>
            </Defs>
            <Circle cx="50%" cy="50%" r="50%" fill={`url(#${gradientId})`} />
          </Svg>
          <View style={styles.highlight} />
          <Text
            variant={size < sizes.primaryButton ? 'heading' : 'stat'}
            color="white"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      </HardwareButton>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  recess: { borderRadius: radii.pill, backgroundColor: colors.recess, boxShadow: shadows.recess },
  edge: {
    borderRadius: radii.pill,
    backgroundColor: colors.primaryEdge,
    boxShadow: shadows.primary,
  },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    boxShadow: shadows.primaryHighlight,
  },
});
