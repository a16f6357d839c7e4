import { createFakeHealthStore } from './health-store';
import { createFakePushService } from './push-service';
import { createFakeShortcuts } from './shortcuts';
import { createFakeSpeechRecognizer } from './speech-recognizer';
import { createFakeTimerAlerts } from './timer-alerts';
import { createFakeWatchLink } from './watch-link';

export interface DeviceFakes {
  healthStore: ReturnType<typeof createFakeHealthStore>;
  pushService: ReturnType<typeof createFakePushService>;
  shortcuts: ReturnType<typeof createFakeShortcuts>;
  speechRecognizer: ReturnType<typeof createFakeSpeechRecognizer>;
  timerAlerts: ReturnType<typeof createFakeTimerAlerts>;
  watchLink: ReturnType<typeof createFakeWatchLink>;
}

/** These also run under Node, so they import nothing from React Native. */
export function createDeviceFakes(): DeviceFakes {
  return {
    healthStore: createFakeHealthStore(),
    pushService: createFakePushService(),
    shortcuts: createFakeShortcuts(),
    speechRecognizer: createFakeSpeechRecognizer(),
    timerAlerts: createFakeTimerAlerts(),
    watchLink: createFakeWatchLink(),
  };
}
