import { buildTestSession } from '../../../testing/builders';
import { maskClockInput, parseClockInput } from './clock-input';
import { findComparableSession } from './comparison';
import { buildDistanceStep, describeBlock, listStepUnits } from './intervals';
import { formatPace, formatPaceChange, getPaceConvention } from './pace';
import { listWeeklyDistances } from './weekly-distance';

test.each([
  ['running', null, 'metric', '5:00 /km'],
  ['running', null, 'imperial', '8:03 /mi'],
  ['cycling', null, 'metric', '12.0 km/h'],
  ['cycling', null, 'imperial', '7.5 mph'],
  ['swimming', null, 'metric', '0:30 /100 m'],
  ['swimming', null, 'imperial', '0:27 /100 yd'],
  ['other', 'Indoor rowing', 'imperial', '2:30 /500 m'],
  ['other', 'Hiking', 'metric', '5:00 /km'],
  ['other', 'Skiing', 'metric', '12.0 km/h'],
])('12 km/h of %s (%s) in %s units is %s', (discipline, activityName, unitSystem, expected) => {
  const convention = getPaceConvention({ discipline, activityName }, unitSystem);
  expect(`${formatPace(10 / 3, convention)} ${convention.unit}`).toBe(expected);
});

test.each([
  ['running', 4, 5, '0:50 /km slower'],
  ['cycling', 10, 9, '3.6 km/h faster'],
  ['cycling', 10, 10.001, null],
])('%s at %d m/s after %d m/s is %s', (discipline, speedMps, previousSpeedMps, expected) => {
  const convention = getPaceConvention({ discipline, activityName: null }, 'metric');
  expect(formatPaceChange(speedMps, previousSpeedMps, convention)).toBe(expected);
});

test.each([
  ['5', '0:05', 5],
  ['0:255', '2:55', 175],
  ['10530', '1:05:30', 3930],
  ['0:0', '', null],
])('typing "%s" shows "%s"', (text, expectedText, expectedSec) => {
  expect(maskClockInput(text)).toBe(expectedText);
  expect(parseClockInput(expectedText)).toBe(expectedSec);
});

test.each([
  [400, 'running', 'imperial', '4 × 400 m'],
  [1609.344, 'running', 'imperial', '4 × 1 mi'],
  [2000, 'running', 'metric', '4 × 2 km'],
  [91.44, 'swimming', 'imperial', '4 × 100 yd'],
])('repeats of %d m in %s, %s, read "%s"', (distanceM, discipline, unitSystem, expected) => {
  const block = {
    kind: 'repeat',
    repeatCount: 4,
    work: buildDistanceStep(distanceM),
    recovery: null,
  };
  expect(describeBlock(block, listStepUnits(discipline, unitSystem)).value).toBe(expected);
});

describe('the comparable session', () => {
  const buildRun = (day, distanceM, routineName = null) =>
    buildTestSession(`2027-01-0${day}`, { discipline: 'running', distanceM, routineName });
  const sessions = [buildRun(1, 9000, 'Hills'), buildRun(2, 5500), buildRun(3, 12_000)];

  test('has the same routine name where one exists', () => {
    expect(findComparableSession(sessions, buildRun(4, 5000, 'hills'))).toBe(sessions[0]);
  });

  test('is otherwise the latest within 20% of the distance', () => {
    expect(findComparableSession(sessions, buildRun(4, 5000, 'New'))).toBe(sessions[1]);
  });

  test('ignores a name that Strava generated', () => {
    const runs = [buildRun(1, 5000), buildRun(2, 21_000, 'Morning Run')];
    expect(findComparableSession(runs, buildRun(4, 5000, 'Morning Run'))).toBe(runs[0]);
  });

  test('is never a later session', () => {
    expect(findComparableSession(sessions, buildRun(1, 5000))).toBeUndefined();
  });
});

test('weekly distances add up one sport from Monday to Sunday', () => {
  const sessions = [
    ['2027-01-03', 'running', 5000],
    ['2027-01-04', 'running', 8000],
    ['2027-01-05', 'cycling', 40_000],
    ['2027-01-10', 'running', 3000],
  ].map(([date, discipline, distanceM]) => buildTestSession(date, { discipline, distanceM }));
  expect(listWeeklyDistances(sessions, sessions[1], 2)).toEqual([
    { startDate: '2026-12-28', distanceM: 5000 },
    { startDate: '2027-01-04', distanceM: 11_000 },
  ]);
});
