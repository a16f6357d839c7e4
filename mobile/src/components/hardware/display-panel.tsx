import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

import { useIsCompact } from '../hooks/use-is-compact';
import { Texture } from './texture';

/** The recessed dot-matrix display. It takes the height that the controls leave. */
export function DisplayPanel({ children }: { children: ReactNode }): ReactElement {
  const paddingVertical = useIsCompact() ? spacing.md : spacing.lg;
  return (
    <View style={styles.edge}>
      <View style={[styles.display, { paddingVertical }]}>
        <Texture kind="dots" />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { flex: 1, borderRadius: radii.display, boxShadow: shadows.displayEdge },
  display: {
    flex: 1,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.display,
    backgroundColor: colors.display,
    boxShadow: shadows.display,
    overflow: 'hidden',
  },
});
