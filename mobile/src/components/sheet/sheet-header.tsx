import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { IconButton } from '../controls/icon-button';
import { Text } from '../text/text';

export interface SheetHeaderProps {
  title: string;
  /** Forms and pickers close; everything else goes back. */
  dismissIcon?: 'back' | 'close';
  /** Without it the sheet cannot be dismissed. */
  onDismiss?: () => void;
  /** An `IconButton` or an `ActionMenu`. */
  action?: ReactNode;
}

export function SheetHeader({
  title,
  dismissIcon = 'back',
  onDismiss,
  action,
  isReversed,
}: SheetHeaderProps & { isReversed: boolean }): ReactElement {
  const isBack = dismissIcon === 'back';
  return (
    <View style={[styles.header, isReversed && styles.reversed]}>
      <View style={styles.side}>
        {onDismiss ? (
          <IconButton
            icon={isBack ? ChevronLeft : X}
            label={isBack ? 'Back' : 'Close'}
            onPress={onDismiss}
          />
        ) : null}
      </View>
      <Text variant="heading" role="heading" align="center" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.sheetHeader,
    paddingHorizontal: spacing.lg - spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  reversed: { flexDirection: 'row-reverse' },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
