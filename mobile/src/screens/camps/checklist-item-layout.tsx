import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text/text';
import { type ColorName, sizes, spacing } from '@/theme';

interface ChecklistItemLayoutProps {
  text: string;
  color: ColorName;
  leading?: ReactNode;
}

/** Unlike `Row`, it shows all of a long `text`. */
export function ChecklistItemLayout({
  text,
  color,
  leading,
}: ChecklistItemLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
