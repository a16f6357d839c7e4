// Dev entry point: the real app, storage and API, with fakes for the device services.
import '@expo/metro-runtime';
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { AccountManager } from '@/account/account-manager';
import { AppRoot } from '@/app-root';
import { RouteOutline } from '@/components/charts/route-outline';
import { connectivity } from '@/native/connectivity';
import { filePicker } from '@/native/file-picker';
import { fileSharing } from '@/native/file-sharing';
import { haptics } from '@/native/haptics';
import { sqliteFiles } from '@/storage/sqlite-files';

import { getDevApiUrl } from './api-url';
import { simulateBackButton } from './browser/back-button';
import { browserServices } from './browser/browser-services';
import { PhoneFrame } from './browser/phone-frame';
import { simulateSafeArea } from './browser/safe-area';
import { DevPanel } from './dev-panel';
import { createKeyValueCredentialStore } from './fakes/credential-store';
import { createDeviceFakes } from './fakes/device-fakes';

const MAX_PHONE_WIDTH = 600;
const isBrowser = Platform.OS === 'web';
const apiUrl = getDevApiUrl();

function registerApp(): void {
  const fakes = createDeviceFakes();
  const accountManager = new AccountManager({
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    fetch: (request) => fetch(request),
    clock: { now: () => new Date() },
    credentialStore: createKeyValueCredentialStore(AsyncStorage),
    databaseFiles: sqliteFiles,
    keyValueBackend: AsyncStorage,
    RouteMap: RouteOutline,
    ...(isBrowser ? browserServices : { connectivity, filePicker, fileSharing, haptics }),
    ...fakes,
  });
  if (isBrowser) {
    simulateSafeArea();
    simulateBackButton();
  }
  // The end-to-end tests drive the fakes through this.
  Object.assign(globalThis, { fakes });

  registerRootComponent(() => (
    <>
      <AppRoot accountManager={accountManager} />
      <DevPanel actions={Object.values(fakes).flatMap((fake) => fake.panelActions)} />
    </>
  ));
}

if (isBrowser && window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(() => <PhoneFrame apiUrl={apiUrl} />);
} else {
  registerApp();
}
