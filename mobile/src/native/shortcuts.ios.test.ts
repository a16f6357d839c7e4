import { Settings } from 'react-native';

import { shortcuts } from './shortcuts';

jest.mock('./notification-links', () => ({ subscribeToNotificationLinks: () => jest.fn() }));
jest.mock('react-native/Libraries/Settings/Settings', () => {
  const values = {};
  return {
    default: {
      get: (key) => values[key],
      set: (update) => Object.assign(values, update),
      watchKeys: jest.fn(),
      clearWatch: jest.fn(),
    },
  };
});

const LINK = 'roundbook://timer';

test('a link stored before launch is delivered once', () => {
  Settings.set({ pendingShortcutLink: LINK });
  const listener = jest.fn();
  shortcuts.subscribe(listener)();
  shortcuts.subscribe(listener)();
  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('a link stored while the app runs is delivered', () => {
  const listener = jest.fn();
  shortcuts.subscribe(listener);
  const [key, handleChange] = Settings.watchKeys.mock.lastCall;
  Settings.set({ [key]: LINK });
  handleChange();
  expect(listener.mock.calls).toEqual([[LINK]]);
});
