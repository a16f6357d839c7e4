import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, spacing } from '@/theme';

import { Touchable } from '../controls/touchable';
import { Icon, type IconComponent } from '../icons/icon';
import { IconBadge } from '../icons/icon-badge';
import { Text } from '../text/text';

export interface RowProps {
  title: string;
  titleColor?: ColorName;
  /** 0 shows all of it. */
  titleLineCount?: number;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** 0 shows all of it. */
  subtitleLineCount?: number;
  icon?: IconComponent;
  iconColor?: ColorName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** A bold figure at the end. */
  value?: string;
  /** Muted text at the end, before the chevron. */
  detail?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** By default, a pressable row has a chevron unless it has a `value` or `trailing`. */
  hasChevron?: boolean;
}

export function Row({
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  subtitleColor = 'muted',
  subtitleLineCount = 2,
  icon,
  iconColor,
  leading,
  value,
  detail,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && value === undefined && trailing === undefined,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconBadge icon={icon} color={iconColor} /> : leading}
      <View style={styles.text}>
        <Text variant="label" color={titleColor} numberOfLines={titleLineCount || undefined}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color={subtitleColor}
            numberOfLines={subtitleLineCount || undefined}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {detail ? (
        <Text variant="caption" color="muted" align="right" numberOfLines={2} style={styles.end}>
          {detail}
        </Text>
      ) : null}
      {value ? (
        <Text variant="label" align="right" style={styles.end}>
          {value}
        </Text>
      ) : null}
      {hasChevron ? <Icon icon={ChevronRight} color="muted" size={sizes.iconSmall} /> : null}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  end: { maxWidth: '55%' },
});
