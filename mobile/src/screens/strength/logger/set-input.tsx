import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, MAX_DISPLAY_FONT_SCALE, radii, sizes, textStyles } from '@/theme';

const MAX_TEXT_LENGTH = 8;

interface SetInputProps extends TextInputProps {
  isProposed: boolean;
  isInvalid: boolean;
}

export function SetInput({ isProposed, isInvalid, style, ...props }: SetInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-invalid={isInvalid}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      selectionColor={colors.accent}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        isProposed && styles.proposed,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
    height: sizes.touchTarget,
    padding: 0,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.panel,
    backgroundColor: colors.panel,
    color: colors.text,
    textAlign: 'center',
    // The border draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  proposed: { color: colors.muted },
  focused: { borderColor: colors.muted },
  invalid: { borderColor: colors.amber },
});
