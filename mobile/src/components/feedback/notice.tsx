import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Touchable } from '../controls/touchable';
import { useAnnouncement } from '../hooks/use-announcement';
import { Icon, type IconComponent } from '../icons/icon';
import { Text } from '../text/text';

const TONES = {
  warning: { icon: TriangleAlert, background: 'amberDim', accent: 'amber', text: 'amberText' },
  info: { icon: Info, background: 'card', accent: 'muted', text: 'muted' },
  success: { icon: CircleCheck, background: 'greenDim', accent: 'green', text: 'text' },
} as const;

interface NoticeProps {
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  title,
  message,
  tone = 'warning',
  icon,
  action,
}: NoticeProps): ReactElement {
  const style = TONES[tone];
  useAnnouncement(tone === 'warning' ? title : null);
  return (
    <View
      role={tone === 'warning' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[style.background] }]}
    >
      <Icon icon={icon ?? style.icon} color={style.accent} />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {message ? (
          <Text variant="caption" color={style.text}>
            {message}
          </Text>
        ) : null}
        {action ? (
          <Touchable hitSlop={spacing.md} onPress={action.onPress} style={styles.action}>
            <Text variant="chip" color={tone === 'info' ? 'accent' : style.accent}>
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg, borderRadius: radii.card, flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
