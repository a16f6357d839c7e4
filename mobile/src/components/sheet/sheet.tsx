import { router, useIsFocused, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { PressGuardContext } from '../controls/press-guard-context';
import { useAnnouncement } from '../hooks/use-announcement';
import { useBackHandler } from '../hooks/use-back-handler';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

/** Closes the current route. A deep link may have nothing beneath it. */
export function closeSheet(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A route's screen. */
export function Sheet({ onDismiss, ...props }: SheetFrameProps): ReactElement {
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  useBackHandler(isFocused ? onDismiss : undefined);
  // The stack draws plain views, so a screen reader is not told of a new screen.
  useAnnouncement(props.title);
  return (
    <PressGuardContext value={navigation.isFocused}>
      <SheetFrame
        testID={isFocused ? 'active-screen' : undefined}
        onDismiss={onDismiss ?? closeSheet}
        {...props}
      />
    </PressGuardContext>
  );
}
