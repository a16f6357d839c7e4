import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, sizes } from '@/theme';

import { Icon, type IconComponent } from './icon';

export function IconBadge({
  icon,
  color,
}: {
  icon: IconComponent;
  color?: ColorName;
}): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.iconBadge,
    height: sizes.iconBadge,
    borderRadius: radii.field,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
