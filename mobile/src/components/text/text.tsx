import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors, MAX_FONT_SCALE, textStyles, type TextVariant } from '@/theme';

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
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
