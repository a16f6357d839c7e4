// Production entry point. Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { AccountManager } from '@/account/account-manager';
import { AppRoot } from '@/app-root';
import { connectivity } from '@/native/connectivity';
import { credentialStore } from '@/native/credential-store';
import { filePicker } from '@/native/file-picker';
import { fileSharing } from '@/native/file-sharing';
import { haptics } from '@/native/haptics';
import { healthStore } from '@/native/health-store';
import { defineHealthTask } from '@/native/health-task';
import { pushService } from '@/native/push-service';
import { RouteMap } from '@/native/route-map';
import { shortcuts } from '@/native/shortcuts';
import { speechRecognizer } from '@/native/speech-recognizer';
import { timerAlerts } from '@/native/timer-alerts';
import { watchLink } from '@/native/watch-link';
import { sqliteFiles } from '@/storage/sqlite-files';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server');

const accountManager = new AccountManager({
  apiUrl,
  appVersion: Constants.expoConfig?.version ?? '',
  fetch: (request) => fetch(request),
  clock: { now: () => new Date() },
  connectivity,
  credentialStore,
  databaseFiles: sqliteFiles,
  keyValueBackend: AsyncStorage,
  filePicker,
  fileSharing,
  haptics,
  healthStore,
  pushService,
  RouteMap,
  shortcuts,
  speechRecognizer,
  timerAlerts,
  watchLink,
});

// At module scope, because a background launch on Android renders nothing.
defineHealthTask(accountManager);

registerRootComponent(() => <AppRoot accountManager={accountManager} />);
