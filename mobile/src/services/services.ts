import type { KeyValueBackend } from '@/storage/key-value-store';
import type { DatabaseFiles } from '@/storage/sql-database';

import type { Connectivity } from './connectivity';
import type { CredentialStore } from './credential-store';
import type { FilePicker } from './file-picker';
import type { FileSharing } from './file-sharing';
import type { Haptics } from './haptics';
import type { HealthStore } from './health-store';
import type { PushService } from './push-service';
import type { RouteMapComponent } from './route-map';
import type { Shortcuts } from './shortcuts';
import type { SpeechRecognizer } from './speech-recognizer';
import type { TimerAlerts } from './timer-alerts';
import type { WatchLink } from './watch-link';

/** Everything that the app needs from the device. Each entry point builds its own. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  fetch: (request: Request) => Promise<Response>;
  clock: { now(): Date };
  connectivity: Connectivity;
  credentialStore: CredentialStore;
  databaseFiles: DatabaseFiles;
  keyValueBackend: KeyValueBackend;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  haptics: Haptics;
  healthStore: HealthStore;
  pushService: PushService;
  RouteMap: RouteMapComponent;
  shortcuts: Shortcuts;
  speechRecognizer: SpeechRecognizer;
  timerAlerts: TimerAlerts;
  watchLink: WatchLink;
}
