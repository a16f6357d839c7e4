import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { SheetFrame, type SheetFrameProps } from './sheet-frame';

/** Closes the current route. A deep link may have nothing beneath it. */
export function closeSheet(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A route's screen. */
export function Sheet({ onDismiss = closeSheet, ...props }: SheetFrameProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <SheetFrame testID={isFocused ? 'active-screen' : undefined} onDismiss={onDismiss} {...props} />
  );
}
