import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, MAX_FONT_SCALE, radii, sizes, spacing, textStyles } from '@/theme';

import { Icon, type IconComponent } from '../icons/icon';
import { Text } from '../text/text';
import { FieldError } from './field-error';

const MULTILINE_MIN_HEIGHT = 104;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, where a section heading already names the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  icon?: IconComponent;
  /** A unit such as "kg", or a control. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  suffix,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      {isLabelHidden ? null : (
        <Text variant="captionBold" color="muted" aria-hidden style={styles.label}>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        {icon ? <Icon icon={icon} color="muted" /> : null}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {typeof suffix === 'string' ? <Text color="muted">{suffix}</Text> : suffix}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs + spacing.xxs },
  label: { paddingHorizontal: spacing.sm },
  box: {
    paddingHorizontal: spacing.lg - spacing.xxs,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  focused: { borderColor: colors.muted },
  invalid: { borderColor: colors.amber },
  input: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.label.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.row - spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: MULTILINE_MIN_HEIGHT, textAlignVertical: 'top' },
});
