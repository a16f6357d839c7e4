import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button } from '../controls/button';
import { ProgressRing } from '../hardware/progress-ring';
import { Icon, type IconComponent } from '../icons/icon';
import { Text } from '../text/text';

const RING_SIZE = 136;
const ICON_SIZE = 40;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Drawn inside an unlit ring. */
  icon?: IconComponent;
  /** Replaces the ring, for a blank ticket or an empty belt. */
  illustration?: ReactNode;
  action?: { label: string; onPress: () => void };
}

/** Also serves as a screen's error and not-found state. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration ?? (
        <ProgressRing size={RING_SIZE} fraction={0}>
          {icon ? <Icon icon={icon} color="muted" size={ICON_SIZE} /> : null}
        </ProgressRing>
      )}
      <View style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action ? (
        <View style={styles.action}>
          <Button variant="secondary" {...action} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  text: { gap: spacing.xs },
  action: { minWidth: '60%' },
});
