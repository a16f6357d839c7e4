import { addDays } from '@/domain/dates/local-date';
import { buildSession } from '@/domain/sessions/session';
import { buildLocalStart } from '@/domain/sessions/start-time';

import { buildTestSession, TODAY } from '../../../testing/builders';
import { listDisciplineLoads, listWeekLoads } from './load-breakdown';
import { computeLoadSummary } from './load-summary';

/** `entries` are `[daysAgo, load]`, oldest first. */
function buildSessions(...entries) {
  return entries.map(([daysAgo, load]) => ({
    ...buildTestSession(addDays(TODAY, -daysAgo)),
    load,
  }));
}

function buildAbsence(startDate, endDate) {
  return { id: startDate, startDate, endDate, reason: 'vacation' };
}

test.each([
  [650, 2_000, 1.3],
  [420, 2_400, 0.7],
])('acute %i and a 28-day sum of %i give a ratio of %d', (acute, chronicSum, expectedRatio) => {
  const summary = computeLoadSummary(
    buildSessions([27, chronicSum - acute], [0, acute]),
    [],
    TODAY,
  );
  expect(summary).toMatchObject({ acute, chronic: chronicSum / 4, isCalibrating: false });
  expect(summary.ratio).toBeCloseTo(expectedRatio);
});

test('the windows hold exactly 7 and 28 days, today included', () => {
  const sessions = buildSessions([28, 1_000], [27, 100], [7, 20], [6, 4], [-1, 5_000]);
  expect(computeLoadSummary(sessions, [], TODAY)).toMatchObject({ acute: 4, chronic: 31 });
});

test('a first week scores as 1.0', () => {
  expect(computeLoadSummary(buildSessions([3, 400], [0, 500]), [], TODAY).ratio).toBe(1);
});

test('the ratio is calibrating until day 28', () => {
  expect(computeLoadSummary(buildSessions([26, 400]), [], TODAY).isCalibrating).toBe(true);
  expect(computeLoadSummary(buildSessions([27, 400]), [], TODAY).isCalibrating).toBe(false);
});

test('a chronic sum of 0 gives no ratio', () => {
  expect(computeLoadSummary(buildSessions([40, 400]), [], TODAY).ratio).toBeNull();
});

test('two weeks away leave the ratio unchanged', () => {
  const sessions = buildSessions([27, 500], [15, 500], [9, 500], [2, 700]);
  const absences = [buildAbsence(addDays(TODAY, 1), addDays(TODAY, 14))];
  expect(computeLoadSummary(sessions, absences, addDays(TODAY, 14)).ratio).toBe(
    computeLoadSummary(sessions, [], TODAY).ratio,
  );
});

test('a session on an absence day is in neither sum', () => {
  const absences = [buildAbsence(addDays(TODAY, -2), addDays(TODAY, -1))];
  const summary = computeLoadSummary(buildSessions([8, 100], [1, 900]), absences, TODAY);
  expect(summary).toMatchObject({ acute: 100, chronic: 25 });
});

test('overlapping absences count as their union', () => {
  const sessions = buildSessions([30, 300], [12, 200]);
  const overlapping = [
    buildAbsence('2026-12-30', '2027-01-04'),
    buildAbsence('2027-01-02', '2027-01-06'),
  ];
  expect(computeLoadSummary(sessions, overlapping, TODAY)).toEqual(
    computeLoadSummary(sessions, [buildAbsence('2026-12-30', '2027-01-06')], TODAY),
  );
});

// The tests run in Europe/London, whose clocks change on these Sundays.
test.each(['2026-03-29', '2026-10-25'])(
  'the daylight-saving change on %s moves no session',
  (changeDate) => {
    const buildSessionAt = (date, minuteOfDay) =>
      buildSession({
        ...buildLocalStart(date, minuteOfDay),
        discipline: 'bjj',
        durationMin: 10,
        intensity: 10,
      });
    const sessions = [
      buildSessionAt(addDays(changeDate, -4), 23 * 60 + 55),
      buildSessionAt(addDays(changeDate, -3), 5),
      buildSessionAt(addDays(changeDate, 3), 23 * 60 + 55),
      buildSessionAt(addDays(changeDate, 4), 5),
    ];
    expect(sessions[0].utcOffsetMin).not.toBe(sessions[3].utcOffsetMin);
    expect(computeLoadSummary(sessions, [], addDays(changeDate, 3)).acute).toBe(200);
  },
);

test('weekly load runs from Monday to Sunday', () => {
  const weeks = listWeekLoads(buildSessions([5, 100], [4, 20], [0, 3]), [], TODAY, 2);
  expect(weeks).toMatchObject([
    { weekStart: '2026-12-28', load: 100 },
    { weekStart: '2027-01-04', load: 23 },
  ]);
});

test('load by discipline lists the largest acute load first', () => {
  const sessions = [
    buildTestSession(addDays(TODAY, -10), { intensity: 10 }),
    buildTestSession(TODAY, { discipline: 'running', intensity: 2 }),
  ];
  expect(listDisciplineLoads(sessions, [], TODAY)).toEqual([
    { discipline: 'running', acute: 120, chronic: 30 },
    { discipline: 'bjj', acute: 0, chronic: 150 },
  ]);
});
