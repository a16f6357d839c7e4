import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useServices } from '@/services/services-context';
import { durations } from '@/theme';

interface HardwareButtonProps {
  label: string;
  onPress: () => void;
  /** The height of the edge under the face, and how far the face moves when pressed. */
  depth: number;
  edgeStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The press behaviour of the physical buttons. */
export function HardwareButton({
  label,
  onPress,
  depth,
  edgeStyle,
  children,
}: HardwareButtonProps): ReactElement {
  const { haptics } = useServices();
  const offset = useSharedValue(-depth);
  const faceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      onPressIn={() => {
        haptics.play('press');
        offset.set(withTiming(0, { duration: durations.press }));
      }}
      onPressOut={() => offset.set(withTiming(-depth, { duration: durations.press }))}
      style={[edgeStyle, { marginTop: depth }]}
    >
      <Animated.View style={faceStyle}>{children}</Animated.View>
    </Pressable>
  );
}
