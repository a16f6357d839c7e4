import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Row, type RowProps } from '../layout/row';
import { Touchable } from './touchable';

const THUMB_SIZE = 26;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row toggles, which is easier to hit than a switch. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      aria-checked={value}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onChange(!value)}
    >
      <Row
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE * 2,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.inactive,
  },
  trackOn: { backgroundColor: colors.green, alignItems: 'flex-end' },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
