import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  colors,
  type DisplaySize,
  displaySizes,
  fonts,
  MAX_DISPLAY_FONT_SCALE,
} from '@/theme';

const LINE_HEIGHT_RATIO = 1.2;

interface DisplayTextProps extends Omit<TextProps, 'children'> {
  children: string | number;
  size?: DisplaySize;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Uppercase dot-matrix text. */
export function DisplayText({
  children,
  size = 'body',
  color = 'displayText',
  align,
  style,
  ...props
}: DisplayTextProps): ReactElement {
  const fontSize = displaySizes[size];
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  // Doto draws "." and ":" as crosses. The split puts those at the odd indexes.
  const parts = String(children).split(/([.:])/);
  return (
    <Text
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      style={[styles.text, { fontSize, lineHeight, color: colors[color], textAlign: align }, style]}
      {...props}
    >
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} style={styles.punctuation}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.display, textTransform: 'uppercase' },
  punctuation: { fontFamily: fonts.mono },
});
