import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  transferUserInfo,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import messages from '../../targets/watch-messages.json';
import { watchLink } from './watch-link.ios';

jest.mock('react-native-watch-connectivity', () => ({
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  getReachability: jest.fn(),
  transferUserInfo: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));
jest.mock('react-native/Libraries/Settings/Settings', () => {
  const values = {};
  return { default: { get: (key) => values[key], set: (update) => Object.assign(values, update) } };
});

beforeEach(() => jest.clearAllMocks());

test.each([
  [false, false, false, 'notPaired'],
  [true, false, false, 'notInstalled'],
  [true, true, false, 'installed'],
  [true, true, true, 'reachable'],
])(
  'paired %s, installed %s and reachable %s is %s',
  async (isPaired, isInstalled, isReachable, expected) => {
    getIsPaired.mockResolvedValue(isPaired);
    getIsWatchAppInstalled.mockResolvedValue(isInstalled);
    getReachability.mockResolvedValue(isReachable);
    expect(await new Promise((resolve) => watchLink.subscribeToStatus(resolve))).toBe(expected);
  },
);

test('each session in a batch of transfers is delivered', () => {
  const listener = jest.fn();
  watchLink.subscribeToSessions(listener);
  const [, handleTransfers] = watchEvents.addListener.mock.calls[0];
  handleTransfers([{ session: 'first' }, { unrelated: true }, { session: 'second' }]);
  expect(listener.mock.calls).toEqual([['first'], ['second']]);
});

test('clear deletes the linked account once, and sends a context without it', async () => {
  watchLink.sendContext(messages.context);
  await watchLink.clear();
  await watchLink.clear();
  expect(transferUserInfo.mock.calls).toEqual([[{ deletedAccountId: messages.context.accountId }]]);
  expect(updateApplicationContext).toHaveBeenLastCalledWith({ sentAtMs: expect.any(Number) });
});
