import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface ChipListProps {
  children: ReactNode;
  /** One line that scrolls past the sheet's gutter, in place of wrapping. */
  isScrollable?: boolean;
  /** Marks the chips as one exclusive choice with this name. */
  radioGroupLabel?: string;
}

export function ChipList({ children, isScrollable, radioGroupLabel }: ChipListProps): ReactElement {
  const list = (
    <View
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}
      style={[styles.list, !isScrollable && styles.wrapping]}
    >
      {children}
    </View>
  );
  if (!isScrollable) return list;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {list}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});
