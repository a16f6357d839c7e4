import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { colors, spacing } from '@/theme';

import { useBottomPadding } from './use-bottom-padding';

/**
 * `scroll` fills the screen and scrolls. `fill` fills it and leaves scrolling to a child list.
 * `fit` is as tall as its content.
 */
export type SheetLayout = 'scroll' | 'fill' | 'fit';

export type SheetScrollRef = Ref<KeyboardAwareScrollViewRef>;

interface SheetBodyProps {
  scrollRef?: SheetScrollRef;
  layout: SheetLayout;
  children: ReactNode;
  footer?: ReactNode;
}

export function SheetBody({ layout, children, footer, scrollRef }: SheetBodyProps): ReactElement {
  const { bottomPadding, keyboardOverlap } = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollProps: Omit<ScrollViewProps, 'children'> = {
    // The iOS number pad has no key that closes it.
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    tabIndex: 0,
    contentContainerStyle: [styles.content, { paddingBottom: footer ? spacing.xl : bottomPadding }],
  };

  return (
    <>
      {layout === 'scroll' ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.lg}
          {...scrollProps}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : null}
      {layout === 'fit' ? <ScrollView {...scrollProps}>{children}</ScrollView> : null}
      {layout === 'fill' ? <View style={styles.fill}>{children}</View> : null}
      {footer ? (
        <KeyboardStickyView enabled={layout === 'scroll'} offset={{ opened: keyboardOverlap }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomPadding }]}
          >
            <LinearGradient colors={[colors.sheetTransparent, colors.sheet]} style={styles.fade} />
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: spacing.md },
  fill: { flex: 1, paddingHorizontal: spacing.lg, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, gap: spacing.sm, backgroundColor: colors.sheet },
  fade: {
    position: 'absolute',
    top: -spacing.xl,
    left: 0,
    right: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
});
