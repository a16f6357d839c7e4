import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_DISPLAY_FONT_SCALE, radii, sizes, spacing } from '@/theme';

import { Icon, type IconComponent } from '../icons/icon';
import { Text } from '../text/text';
import { RaisedSurface } from './raised-surface';

const SHAPES = {
  round: { width: sizes.raisedButton, height: sizes.raisedButton, borderRadius: radii.pill },
  labelled: { width: 74, height: 84, borderRadius: radii.card },
};

interface RaisedButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  /** `round` shows only the icon. */
  shape?: keyof typeof SHAPES;
}

export function RaisedButton({
  label,
  icon,
  onPress,
  shape = 'round',
}: RaisedButtonProps): ReactElement {
  return (
    <RaisedSurface label={label} onPress={onPress} shape={SHAPES[shape]}>
      <Icon icon={icon} color="buttonText" size={sizes.iconLarge} />
      {shape === 'labelled' ? (
        <Text
          variant="chip"
          color="buttonText"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      ) : null}
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.xs } });
