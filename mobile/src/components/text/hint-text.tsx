import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './text';

/** A muted line that explains the fields or the card beside it. */
export function HintText({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="muted" style={styles.hint}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.sm } });
