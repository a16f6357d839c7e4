import { reloadAppAsync } from 'expo';

import { getPhoneTimeZone } from '@/domain/dates/time-zones';
import { subscribeToForeground } from '@/services/foreground';

import { startTimeZoneReload } from './time-zone-reload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('@/services/foreground');
jest.mock('@/domain/dates/time-zones', () => ({
  ...jest.requireActual('@/domain/dates/time-zones'),
  getPhoneTimeZone: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['reloads when Date keeps the old offset', 'Europe/London', 'Asia/Bangkok', 0, 1],
  ['does not reload when Date follows the change', 'Europe/London', 'Asia/Bangkok', 420, 0],
  ['does not reload without a zone change', 'Asia/Bangkok', 'Asia/Bangkok', 0, 0],
])('%s', (_, initialTimeZone, timeZone, dateOffsetMin, expectedReloadCount) => {
  const now = new Date('2027-01-08T20:00:00Z');
  now.getTimezoneOffset = () => -dateOffsetMin;
  getPhoneTimeZone.mockReturnValueOnce(initialTimeZone).mockReturnValueOnce(timeZone);
  startTimeZoneReload({ services: { clock: { now: () => now } } });
  const [[handleForeground]] = subscribeToForeground.mock.calls;
  handleForeground();
  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedReloadCount);
});
