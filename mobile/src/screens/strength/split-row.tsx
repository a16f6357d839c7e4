import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** A row with a second target beside it. A button inside a button is lost to screen readers. */
export function SplitRow({
  children,
  button,
}: {
  children: ReactNode;
  button: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.main}>{children}</View>
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.lg - spacing.xxs, flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
});
