import { type ReactElement, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import type { HapticEffect } from '@/services/haptics';
import { useServices } from '@/services/services-context';
import { opacities } from '@/theme';

import { PressGuardContext } from './press-guard-context';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  haptic?: HapticEffect;
}

/** A button that dims while pressed. */
export function Touchable({ style, haptic, onPress, ...props }: TouchableProps): ReactElement {
  const { haptics } = useServices();
  const canPress = use(PressGuardContext);
  return (
    <Pressable
      role="button"
      onPress={() => {
        if (canPress && !canPress()) return;
        if (haptic) haptics.play(haptic);
        onPress?.();
      }}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        props.disabled && { opacity: opacities.disabled },
      ]}
      {...props}
    />
  );
}
