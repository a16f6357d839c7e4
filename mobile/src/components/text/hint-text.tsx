import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/text/text';
import { spacing } from '@/theme';

export function SettingsNote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.sm } });
