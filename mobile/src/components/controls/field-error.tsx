import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { useAnnouncement } from '../hooks/use-announcement';
import { Text } from '../text/text';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="captionBold" color="amber" role="alert" style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.sm } });
