import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, sizes } from '@/theme';

import { Icon, type IconComponent } from '../icons/icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background = 'control',
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: (sizes.touchTarget - sizes.iconButton) / 2 },
  circle: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
