import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

interface ChipListProps {
  children: ReactNode;
  /** One line that scrolls past the sheet's gutter, in place of wrapping. */
  isScrollable?: boolean;
  /** Marks the chips as one exclusive choice with this name. */
  radioGroupLabel?: string;
  /** The right edge of the selected chip, which a scrollable list brings into view. */
  selectedEndX?: number;
}

export function ChipList({
  children,
  isScrollable,
  radioGroupLabel,
  selectedEndX = 0,
}: ChipListProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const overflowX = selectedEndX + 2 * spacing.lg - useWindowDimensions().width;
  useEffect(() => {
    // The extra distance shows the start of the next chip.
    if (overflowX > 0) scrollRef.current?.scrollTo({ x: overflowX + spacing.xl, animated: false });
  }, [overflowX]);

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
      ref={scrollRef}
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
