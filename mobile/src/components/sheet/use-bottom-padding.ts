import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** The padding under a sheet's content, and how much of it an open keyboard may cover. */
export function useBottomPadding(): { bottomPadding: number; keyboardOverlap: number } {
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return { bottomPadding, keyboardOverlap: bottomPadding - spacing.md };
}
