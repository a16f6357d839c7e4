import { type ReactElement, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '@/theme';

import { Icon, type IconComponent } from '../icons/icon';
import { Text } from '../text/text';
import { ButtonRowContext } from './button-row';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'light', foreground: 'onLight' },
  secondary: { background: 'control', foreground: 'text' },
  danger: { background: 'danger', foreground: 'white' },
  link: { background: 'transparent', foreground: 'accent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  const flexGrow = use(ButtonRowContext) ? 1 : 0;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      haptic="press"
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background], flexGrow }]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[foreground]} /> : null}
      {icon && !isBusy ? <Icon icon={icon} color={foreground} /> : null}
      <Text variant="label" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
