import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { AccountManager } from '@/account/account-manager';
import { AppProviders } from '@/screens/shell/app-providers';
import { FONT_ASSETS } from '@/theme/font-assets';

const routeContext = require.context('./app');

/** The whole app. An entry point passes its services inside `accountManager`. */
export function AppRoot({
  accountManager,
}: {
  accountManager: AccountManager;
}): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders accountManager={accountManager}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
