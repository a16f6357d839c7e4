import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { AppState, Platform, Vibration } from 'react-native';

import { SerialQueue } from '@/domain/concurrency/serial-queue';
import { TIMER_PATH } from '@/domain/shortcuts/links';
import type { CueKind, TimerNotification } from '@/domain/timer/cues';
import type { TimerAlerts } from '@/services/timer-alerts';

/** Prefixes the channel identifiers, and tags the keep-awake lock. */
const TIMER_TAG = 'round-timer';

/** `idPrefix` keeps one timer's notifications apart from the other's. A tap opens `path`. */
interface NotificationGroup {
  idPrefix: string;
  path: string;
}

const ROUND_GROUP: NotificationGroup = { idPrefix: 'round-timer', path: TIMER_PATH };
const REST_GROUP: NotificationGroup = { idPrefix: 'rest-timer', path: '/log/strength' };
const REST_CONTENT = {
  kind: 'start',
  title: 'Rest is over',
  body: 'Time for your next set.',
} as const;

// Android reads a pattern as alternating pauses and pulses, and iOS as pauses between fixed pulses.
const CUES = {
  start: {
    channelName: 'Round start',
    source: require('../../assets/sounds/round_start.wav'),
    vibrationPattern: Platform.select({ ios: [0], default: [0, 600] }),
  },
  warning: {
    channelName: 'Ten-second warning',
    source: require('../../assets/sounds/round_warning.wav'),
    vibrationPattern: Platform.select({ ios: [0, 500], default: [0, 120, 80, 120] }),
  },
  end: {
    channelName: 'Round end',
    source: require('../../assets/sounds/round_end.wav'),
    vibrationPattern: Platform.select({
      ios: [0, 500, 500],
      default: [0, 300, 100, 300, 100, 600],
    }),
  },
} satisfies Record<CueKind, object>;

const players: Partial<Record<CueKind, AudioPlayer>> = {};
// Overlapping updates would leave the notifications of an earlier schedule behind.
const scheduleQueue = new SerialQueue();

function getSoundFileName(kind: CueKind): string {
  return `round_${kind}.wav`;
}

/** Android takes a notification's sound from its channel, and asks for permission only with one. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const kind of Object.keys(CUES) as CueKind[]) {
    await Notifications.setNotificationChannelAsync(`${TIMER_TAG}-${kind}`, {
      name: CUES[kind].channelName,
      importance: Notifications.AndroidImportance.HIGH,
      sound: getSoundFileName(kind),
      vibrationPattern: CUES[kind].vibrationPattern,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    });
  }
}

async function removeNotifications({ idPrefix }: NotificationGroup): Promise<void> {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const delivered = (await Notifications.getPresentedNotificationsAsync()).map(
    ({ request }) => request,
  );
  const listTimerIds = (requests: Notifications.NotificationRequest[]): string[] =>
    requests.map(({ identifier }) => identifier).filter((id) => id.startsWith(idPrefix));
  await Promise.all([
    ...listTimerIds(scheduled).map((id) => Notifications.cancelScheduledNotificationAsync(id)),
    ...listTimerIds(delivered).map((id) => Notifications.dismissNotificationAsync(id)),
  ]);
}

async function addNotification(
  { idPrefix, path }: NotificationGroup,
  { kind, timestampMs, title, body }: TimerNotification,
): Promise<void> {
  // iOS rejects a trigger that has passed while the earlier ones were being scheduled.
  if (timestampMs < Date.now() + 1000) return;
  await Notifications.scheduleNotificationAsync({
    identifier: `${idPrefix}-${timestampMs}`,
    content: {
      title,
      body,
      sound: getSoundFileName(kind),
      interruptionLevel: 'timeSensitive',
      data: { path },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: timestampMs,
      channelId: `${TIMER_TAG}-${kind}`,
    },
  });
}

// Without a notification handler, expo-notifications presents nothing in the foreground.
async function replaceNotifications(
  group: NotificationGroup,
  notifications: TimerNotification[],
): Promise<void> {
  await scheduleQueue.run(async () => {
    await removeNotifications(group);
    if (notifications.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;
    await createChannels();
    for (const notification of notifications) await addNotification(group, notification);
  });
}

export const timerAlerts: TimerAlerts = {
  async playCue(kind) {
    // `inactive`, as under Control Center, is still the foreground, where no notification rings.
    if (AppState.currentState === 'background') return;
    Vibration.vibrate(CUES[kind].vibrationPattern);
    // Dictation changes the audio session, so the mode is applied for each cue.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    const player = (players[kind] ??= createAudioPlayer(CUES[kind].source));
    await player.seekTo(0);
    player.play();
  },
  setScreenAwake: (isAwake) =>
    isAwake ? activateKeepAwakeAsync(TIMER_TAG) : deactivateKeepAwake(TIMER_TAG),
  async requestPermission() {
    await createChannels();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    const options = { ios: { allowAlert: true, allowSound: true } };
    return (await Notifications.requestPermissionsAsync(options)).granted;
  },
  scheduleNotifications: (notifications) => replaceNotifications(ROUND_GROUP, notifications),
  setRestNotification: (timestampMs) =>
    replaceNotifications(
      REST_GROUP,
      timestampMs === null ? [] : [{ ...REST_CONTENT, timestampMs }],
    ),
  async cancelAll() {
    await Promise.all([ROUND_GROUP, REST_GROUP].map((group) => replaceNotifications(group, [])));
  },
};
