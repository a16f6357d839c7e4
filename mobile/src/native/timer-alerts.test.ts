import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState, Vibration } from 'react-native';

import { timerAlerts } from './timer-alerts';

jest.mock('expo-audio', () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  return { createAudioPlayer: () => player, setAudioModeAsync: jest.fn() };
});
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const NOW_MS = 1_000_000;

function buildNotification(timestampMs) {
  return { kind: 'end', timestampMs, title: 'Rest 1:00', body: 'Round 1 of 3 is over.' };
}

function listScheduledTimestamps() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) => trigger.date);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  jest.spyOn(Vibration, 'vibrate').mockReturnValue(undefined);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => Date.now.mockRestore());

test.each([
  ['active', 1],
  ['inactive', 1],
  ['background', 0],
])('a cue in the %s state plays %i times', async (state, expectedCount) => {
  AppState.currentState = state;
  await timerAlerts.playCue('start');
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(expectedCount);
});

test('a cue ducks other audio and plays in silent mode', async () => {
  AppState.currentState = 'active';
  await timerAlerts.playCue('end');
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  });
});

test("scheduling rounds cancels only the round timer's notifications", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'round-timer-1' },
    { identifier: 'rest-timer-1' },
  ]);
  await timerAlerts.scheduleNotifications([]);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['round-timer-1']]);
});

test('a notification whose time has passed is not scheduled', async () => {
  await timerAlerts.scheduleNotifications([NOW_MS, NOW_MS + 60_000].map(buildNotification));
  expect(listScheduledTimestamps()).toEqual([NOW_MS + 60_000]);
});

test('nothing is scheduled without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  await timerAlerts.scheduleNotifications([buildNotification(NOW_MS + 60_000)]);
  expect(listScheduledTimestamps()).toEqual([]);
});
