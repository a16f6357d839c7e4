import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, MAX_DISPLAY_FONT_SCALE, radii, sizes, textStyles } from '@/theme';

const MAX_TEXT_LENGTH = 8;
/** Longer text, such as a weight converted to 314.16, needs the smaller font. */
const MAX_FULL_SIZE_LENGTH = 5;

interface CellInputProps extends TextInputProps {
  /** Prefilled, and not yet confirmed. */
  isProposed?: boolean;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A number in a table row of a card. */
export function CellInput({
  isProposed,
  isInvalid,
  style,
  ...props
}: CellInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-invalid={isInvalid}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      maxLength={MAX_TEXT_LENGTH}
      placeholderTextColor={colors.muted}
      selectTextOnFocus
      selectionColor={colors.accent}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        (props.value?.length ?? 0) > MAX_FULL_SIZE_LENGTH && styles.long,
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
  long: { fontSize: textStyles.monoBold.fontSize },
  proposed: { color: colors.muted },
  focused: { borderColor: colors.muted },
  invalid: { borderColor: colors.amber },
});
