import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  colors,
  MAX_DISPLAY_FONT_SCALE,
  MAX_FONT_SCALE,
  textStyles,
  type TextVariant,
} from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const isLarge = variant === 'title' || variant === 'stat';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
