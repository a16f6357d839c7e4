import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { colors, durations } from '@/theme';

/** The dashboard, with every other route as a sheet over it. */
export function SheetStack(): ReactElement {
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // A contained modal stays below the toast and the banner.
        presentation: 'containedTransparentModal',
        animation: 'fade',
        animationDuration: durations.content,
        contentStyle: { backgroundColor: colors.transparent },
      }}
    >
      <Stack.Screen name="index" options={{ presentation: 'card' }} />
    </Stack>
  );
}
