import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './text';

const MAX_LARGE_TITLE_LENGTH = 28;

interface PageTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function PageTitle({ title, subtitle, trailing }: PageTitleProps): ReactElement {
  const variant = title.length > MAX_LARGE_TITLE_LENGTH ? 'stat' : 'title';
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <Text variant={variant} role="heading" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle ? <Text color="muted">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
