import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '@/services/services-context';
import { sizes } from '@/theme';

import { useLayoutSize } from '../hooks/use-layout-size';
import { PressGuardContext } from './press-guard-context';

const ACTIVATION_DISTANCE = 8;

interface ScrubAreaProps extends ViewProps {
  cellCount: number;
  selectedIndex: number;
  onSelectIndex?: (index: number) => void;
}

/** A row of equal cells. Where they are narrower than a thumb, dragging across it selects one. */
export function ScrubArea({
  cellCount,
  selectedIndex,
  onSelectIndex,
  children,
  ...props
}: ScrubAreaProps): ReactElement {
  const { haptics } = useServices();
  const { width, onLayout } = useLayoutSize();
  const [isDragging, setIsDragging] = useState(false);
  const cellWidth = width / cellCount;
  const gesture = Gesture.Pan()
    .enabled(onSelectIndex !== undefined && cellWidth < sizes.touchTarget)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .runOnJS(true)
    .onStart(() => setIsDragging(true))
    // A mouse ends its drag with a click on the first cell, which the guard has to outlast.
    .onEnd(() => requestAnimationFrame(() => setIsDragging(false)))
    .onUpdate(({ x }) => {
      const index = clamp(Math.floor(x / cellWidth), 0, cellCount - 1);
      if (index === selectedIndex) return;
      haptics.play('selection');
      onSelectIndex?.(index);
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout} {...props}>
        <PressGuardContext value={() => !isDragging}>{children}</PressGuardContext>
      </View>
    </GestureDetector>
  );
}
