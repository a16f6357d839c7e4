import { router, usePathname } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/icon-button';
import { Row } from '@/components/layout/row';
import { TIMER_PATH } from '@/domain/shortcuts/links';
import type { PushMessage } from '@/services/push-service';
import { useServices } from '@/services/services-context';
import { colors, durations, radii, shadows, spacing } from '@/theme';

/** A banner would cover these screens' controls in the middle of a round or a recording. */
const PATHS_WITHOUT_BANNER = [TIMER_PATH, '/speak'];

export function PushBanner(): ReactElement | null {
  const { pushService } = useServices();
  const pathname = usePathname();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<PushMessage | null>(null);

  const showMessage = useEffectEvent((incoming: PushMessage) => {
    // The open screen already shows the change.
    if (incoming.path === pathname || PATHS_WITHOUT_BANNER.includes(pathname)) return;
    setMessage(incoming);
    AccessibilityInfo.announceForAccessibility(incoming.body);
  });
  useEffect(() => pushService.onMessage((incoming) => showMessage(incoming)), [pushService]);

  useEffect(() => {
    if (!message) return;
    const timeout = setTimeout(() => setMessage(null), durations.toast);
    return () => clearTimeout(timeout);
  }, [message]);

  if (!message) return null;
  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(durations.content)}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <View style={styles.content}>
        <Row
          title={message.title}
          subtitle={message.body}
          subtitleColor="text"
          icon={Users}
          iconColor="blue"
          hasChevron={false}
          onPress={() => {
            setMessage(null);
            router.navigate(message.path);
          }}
        />
      </View>
      <IconButton icon={X} label="Dismiss" onPress={() => setMessage(null)} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    paddingVertical: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inactive,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
  },
  content: { flex: 1 },
});
