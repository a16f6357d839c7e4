import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** A virtualized list for a sheet with `layout="fill"`. */
export function SheetList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      tabIndex={0}
      // By default the list keeps its first visible row, which hides rows added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      {...props}
    />
  );
}
