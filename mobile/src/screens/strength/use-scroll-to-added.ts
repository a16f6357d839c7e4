import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/**
 * Scrolls to the first item that joins `keys`, since it may be below the visible area.
 * The returned function is the `onLayout` of each item, a direct child of the scroll view.
 */
export function useScrollToAdded(
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>,
  keys: string[],
): (key: string, event: LayoutChangeEvent) => void {
  const knownKeys = useRef(keys);
  return (key, event) => {
    if (key !== keys.find((item) => !knownKeys.current.includes(item))) return;
    knownKeys.current = keys;
    scrollRef.current?.scrollTo({ y: key === keys[0] ? 0 : event.nativeEvent.layout.y });
  };
}
