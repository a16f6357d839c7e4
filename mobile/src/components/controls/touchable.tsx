import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import type { HapticEffect } from '@/services/haptics';
import { useServices } from '@/services/services-context';
import { opacities } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  haptic?: HapticEffect;
}

/** A button that dims while pressed. */
export function Touchable({ style, haptic, onPress, ...props }: TouchableProps): ReactElement {
  const { haptics } = useServices();
  return (
    <Pressable
      role="button"
      onPress={() => {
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
