import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/theme';

import { Icon } from '../icons/icon';
import { Row, type RowProps } from '../layout/row';
import { Touchable } from './touchable';

const MARK_SIZE = 28;

interface CheckRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  isChecked: boolean;
  /** One of several rows, of which exactly one is checked. */
  isExclusive?: boolean;
  onPress: () => void;
}

export function CheckRow({
  isChecked,
  isExclusive,
  onPress,
  ...rowProps
}: CheckRowProps): ReactElement {
  const mark = (
    <View style={[styles.mark, isChecked && styles.checked]}>
      {isChecked ? <Icon icon={Check} color="onAccent" size={sizes.iconSmall} /> : null}
    </View>
  );
  return (
    <Touchable
      role={isExclusive ? 'radio' : 'checkbox'}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      aria-checked={isChecked}
      haptic="selection"
      onPress={onPress}
    >
      <Row {...rowProps} trailing={mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.muted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
