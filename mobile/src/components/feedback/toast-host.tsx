import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, use, useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, shadows, sizes, spacing } from '@/theme';

import { Touchable } from '../controls/touchable';
import { Icon } from '../icons/icon';
import { Text } from '../text/text';
import { ToastStateContext, useShowToast } from './toast-context';

/** Draws the current toast. A modal needs its own host, because it covers the root's. */
export function ToastHost(): ReactElement | null {
  const hostId = useId();
  const { toast, hostIds, setHostIds } = use(ToastStateContext)!;
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  const visibleToast = hostIds.at(-1) === hostId ? toast : null;

  useEffect(() => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, [hostId, setHostIds]);

  useEffect(() => {
    if (visibleToast) AccessibilityInfo.announceForAccessibility(visibleToast.message);
  }, [visibleToast]);

  if (!visibleToast) return null;
  const { message, isError, action } = visibleToast;
  // Above a sheet's pinned button, which also rises with the keyboard.
  const bottom = insets.bottom + sizes.button + spacing.xxl;
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.anchor, { bottom }]}>
      <Animated.View
        role="status"
        entering={FadeIn.duration(durations.content)}
        style={styles.toast}
      >
        {isError ? <Icon icon={TriangleAlert} color="amber" /> : null}
        <Text variant="chip" style={styles.message}>
          {message}
        </Text>
        {action ? (
          <Touchable
            haptic="selection"
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" color="onLight">
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.display,
    backgroundColor: colors.inactive,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    marginRight: spacing.sm - spacing.xxs - spacing.xl,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.light,
    justifyContent: 'center',
  },
});
