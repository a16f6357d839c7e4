import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radii, spacing } from '@/theme';

import { Touchable } from '../controls/touchable';
import type { IconComponent } from '../icons/icon';
import { IconBadge } from '../icons/icon-badge';
import { Text } from '../text/text';

interface TileProps {
  title: string;
  subtitle: string;
  icon: IconComponent;
  iconColor: ColorName;
  onPress: () => void;
}

/** A square link for a two-column grid, as in the menu. */
export function Tile({ title, subtitle, icon, iconColor, onPress }: TileProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <IconBadge icon={icon} color={iconColor} />
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {subtitle}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  title: { marginTop: spacing.sm },
});
