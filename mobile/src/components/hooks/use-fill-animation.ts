import { useEffect, useRef, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

import { durations } from '@/theme';

const ease = Easing.out(Easing.cubic);

/** Moves from 0, and later from its last value, to `target`. */
export function useFillAnimation(target: number, isEnabled = true): number {
  const shouldAnimate = !useReducedMotion() && isEnabled;
  const [value, setValue] = useState(0);
  const latestValue = useRef(0);

  useEffect(() => {
    const startValue = latestValue.current;
    if (!shouldAnimate || startValue === target) return;
    let startMs: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(nowMs) {
      startMs ??= nowMs;
      const progress = Math.min(1, (nowMs - startMs) / durations.fill);
      latestValue.current = startValue + (target - startValue) * ease(progress);
      setValue(latestValue.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, shouldAnimate]);

  return shouldAnimate ? value : target;
}
