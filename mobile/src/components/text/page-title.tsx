import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './text';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function PageTitle({ title, subtitle, trailing }: PageTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.text}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle ? <Text color="muted">{subtitle}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xxs },
});
