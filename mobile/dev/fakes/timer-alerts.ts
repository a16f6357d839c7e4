import type { CueKind, TimerNotification } from '@/domain/timer/cues';
import type { TimerAlerts } from '@/services/timer-alerts';

import type { Fake } from './fake';

interface FakeTimerAlerts extends Fake<TimerAlerts> {
  playedCues: CueKind[];
  scheduledNotifications: TimerNotification[];
  restNotificationMs: number | null;
  isScreenAwake: boolean;
  isPermissionGranted: boolean;
}

/** Records what the phone would play and schedule. */
export function createFakeTimerAlerts(): FakeTimerAlerts {
  const fake: FakeTimerAlerts = {
    playedCues: [],
    scheduledNotifications: [],
    restNotificationMs: null,
    isScreenAwake: false,
    isPermissionGranted: true,
    playCue: async (kind) => void fake.playedCues.push(kind),
    setScreenAwake: async (isAwake) => void (fake.isScreenAwake = isAwake),
    requestPermission: async () => fake.isPermissionGranted,
    async scheduleNotifications(notifications) {
      fake.scheduledNotifications = fake.isPermissionGranted ? notifications : [];
    },
    setRestNotification: async (timestampMs) => void (fake.restNotificationMs = timestampMs),
    async cancelAll() {
      await Promise.all([fake.scheduleNotifications([]), fake.setRestNotification(null)]);
    },
    panelActions: [
      { label: 'Timer: deny notifications', run: () => void (fake.isPermissionGranted = false) },
    ],
  };
  return fake;
}
