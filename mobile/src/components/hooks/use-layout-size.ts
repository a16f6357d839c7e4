import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the view that is given `onLayout`. Zero until it is measured. */
export function useLayoutSize(): LayoutSize {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return { width, height, onLayout: (event) => setSize(event.nativeEvent.layout) };
}
