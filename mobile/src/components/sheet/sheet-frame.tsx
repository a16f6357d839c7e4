import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme';

import { SheetBody, type SheetLayout, type SheetScrollRef } from './sheet-body';
import { SheetHeader, type SheetHeaderProps } from './sheet-header';
import { useBottomPadding } from './use-bottom-padding';
import { useSheetMotion } from './use-sheet-motion';

export interface SheetFrameProps extends SheetHeaderProps {
  children: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  layout?: SheetLayout;
  /** For the `scroll` layout. */
  scrollRef?: SheetScrollRef;
  testID?: string;
}

/** The dark panel shared by routes, modals and the sign-in steps. */
export function SheetFrame({
  children,
  footer,
  layout = 'scroll',
  scrollRef,
  testID,
  ...header
}: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { keyboardOverlap } = useBottomPadding();
  const { gesture, style } = useSheetMotion(header.onDismiss);
  return (
    <KeyboardAvoidingView
      // Disabling it would leave its last padding in place, so a new layout gets a new view.
      key={layout}
      behavior="padding"
      enabled={layout !== 'scroll'}
      keyboardVerticalOffset={-keyboardOverlap}
      style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={header.onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        testID={testID}
        onAccessibilityEscape={header.onDismiss}
        style={[styles.sheet, layout !== 'fit' && styles.full, style]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <SheetHeader
              {...header}
              isReversed={layout === 'fit' && header.dismissIcon === 'close'}
            />
          </View>
        </GestureDetector>
        <SheetBody layout={layout} footer={footer} scrollRef={scrollRef}>
          {children}
        </SheetBody>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
  full: { flex: 1 },
});
