import * as Notifications from 'expo-notifications';

import { subscribeToNotificationLinks } from './notification-links';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: () => (mockLastResponse = null),
  getLastNotificationResponse: () => mockLastResponse,
}));

let mockLastResponse = null;

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

test('the notification that launched the app is reported once', () => {
  mockLastResponse = buildResponse({ path: '/timer' });
  const listener = jest.fn();
  subscribeToNotificationLinks(listener)();
  subscribeToNotificationLinks(listener)();
  expect(listener.mock.calls).toEqual([['/timer']]);
});

test('a later tap is reported when its notification has a path', () => {
  const listener = jest.fn();
  subscribeToNotificationLinks(listener);
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(buildResponse(undefined));
  handleResponse(buildResponse({ path: '/log/strength' }));
  expect(listener.mock.calls).toEqual([['/log/strength']]);
});
