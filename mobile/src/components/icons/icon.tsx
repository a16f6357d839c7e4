import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, colors, sizes } from '@/theme';

/** A Lucide icon, or one from `DISCIPLINE_ICONS`. */
export type IconComponent = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = sizes.icon }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={2.25} />
    </View>
  );
}
