import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { useIsCompact } from '../hooks/use-is-compact';
import { Texture } from './texture';

interface HousingProps {
  children?: ReactNode;
  /** True while a sheet lies over it. */
  isDimmed?: boolean;
}

/** The light body of the hardware screens. Its children sit in a column with side gutters. */
export function Housing({ children, isDimmed }: HousingProps): ReactElement {
  const insets = useSafeAreaInsets();
  const gap = useIsCompact() ? spacing.sm : spacing.md;
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: Math.max(insets.bottom, gap),
  };
  return (
    <LinearGradient colors={[colors.housingTop, colors.housingBottom]} style={styles.housing}>
      <Texture kind="grain" />
      <View
        testID={children && !isDimmed ? 'active-screen' : undefined}
        style={[styles.content, padding, { gap }]}
      >
        {children}
      </View>
      {isDimmed ? <View style={styles.scrim} /> : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  housing: { flex: 1 },
  content: { flex: 1, paddingHorizontal: spacing.xl },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
});
