import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/theme';

import { Text } from '../text/text';

/** `ringColor` is a colour value, such as a belt's. */
export function Avatar({
  name,
  ringColor = colors.control,
}: {
  name: string;
  ringColor?: string;
}): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { borderColor: ringColor }]}>
      <Text variant="label" allowFontScaling={false}>
        {[...name.trim()].at(0)?.toUpperCase() ?? '?'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.iconBadge,
    height: sizes.iconBadge,
    borderRadius: radii.pill,
    borderWidth: 3,
    // Sets a black belt's ring off from the card.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.inactive,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
