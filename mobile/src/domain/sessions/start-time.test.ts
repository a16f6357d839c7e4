import { buildLocalStart, buildSessionStart, getStartMinuteOfDay, moveStart } from './start-time';

const TOKYO_START = buildSessionStart(new Date('2027-01-07T22:30:00Z'), 540);

test('a session keeps the date and time of where it took place', () => {
  expect(TOKYO_START.localDate).toBe('2027-01-08');
  expect(getStartMinuteOfDay(TOKYO_START)).toBe(7 * 60 + 30);
});

test('editing a session from another zone keeps its offset', () => {
  expect(moveStart(TOKYO_START, '2027-01-08', 8 * 60)).toEqual({
    startAt: '2027-01-07T23:00:00.000Z',
    utcOffsetMin: 540,
    localDate: '2027-01-08',
  });
});

test('moving a local session into summer time takes the summer offset', () => {
  expect(moveStart(buildLocalStart('2027-01-08', 18 * 60), '2026-07-01', 18 * 60)).toMatchObject({
    startAt: '2026-07-01T17:00:00.000Z',
    utcOffsetMin: 60,
  });
});
