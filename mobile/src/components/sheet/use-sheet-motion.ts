import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '@/theme';

const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 800;
const ACTIVATION_DISTANCE = 10;

/** Slides a sheet in, and dismisses it on a swipe down. Reduce Motion skips the slide. */
export function useSheetMotion(onDismiss?: () => void): {
  gesture: PanGesture;
  style: AnimatedStyle<ViewStyle>;
} {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(useReducedMotion() ? 0 : height);
  useEffect(() => {
    offset.set(withTiming(0, { duration: durations.sheet, easing: Easing.out(Easing.exp) }));
  }, [offset]);

  const gesture = Gesture.Pan()
    .enabled(onDismiss !== undefined)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onDismiss?.();
      offset.set(withTiming(0, { duration: durations.content }));
    });
  const style = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, style };
}
