import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Icon, type IconComponent } from '../icons/icon';
import { Text } from '../text/text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  /** Without it the chip is a plain label. */
  onPress?: () => void;
  /** Giving it makes the chip a checkbox, or a radio with `isExclusive`. */
  isSelected?: boolean;
  isExclusive?: boolean;
  icon?: IconComponent;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({
  label,
  accessibilityLabel,
  onPress,
  isSelected,
  isExclusive,
  icon,
  onLayout,
}: ChipProps): ReactElement {
  const color = isSelected ? 'onAccent' : 'text';
  const style = [styles.chip, isSelected && styles.selected];
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color} size={sizes.iconSmall} /> : null}
      <Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;

  const selectableRole = isExclusive ? 'radio' : 'checkbox';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectableRole}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      haptic="selection"
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      onLayout={onLayout}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg - spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
