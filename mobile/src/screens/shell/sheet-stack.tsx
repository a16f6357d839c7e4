import { Stack } from 'expo-router/js-stack';
import type { ReactElement } from 'react';

import { durations } from '@/theme';

const FADE_SPEC = { animation: 'timing', config: { duration: durations.content } } as const;

/**
 * The dashboard, with every other route as a sheet over it. The native stack would present each
 * sheet as an iOS modal, which covers the toast and stays on screen when a sign-out unmounts it.
 */
export function SheetStack(): ReactElement {
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        presentation: 'transparentModal',
        transitionSpec: { open: FADE_SPEC, close: FADE_SPEC },
        // Otherwise a browser lets a screen grow with its content.
        cardStyle: { flex: 1 },
        // A sheet has its own swipe.
        gestureEnabled: false,
      }}
    />
  );
}
