import { buildTestSession, TODAY } from '../../../testing/builders';
import { classifyActivity, getMainArt } from './activity-types';
import { buildDailyReadings } from './readings';
import { buildWorkoutSession } from './workouts';

const parseUtc = (time) => Date.parse(`${time}:00Z`);
const buildRange = (start, end) => ({ startMs: parseUtc(start), endMs: parseUtc(end) });
const buildSample = (time, value) => ({ timestampMs: parseUtc(time), value });

function listReadings(samples, { source = 'healthkit', dates = ['2027-01-07', TODAY] } = {}) {
  return buildDailyReadings({ sleep: [], hrvMs: [], restingHr: [], ...samples }, source, dates).map(
    ({ date, metric, value }) => [date, metric, value],
  );
}

describe('daily readings', () => {
  test('overlapping sleep counts once, and all of a night belongs to the date of waking', () => {
    const sleep = [
      buildRange('2027-01-08T00:10', '2027-01-08T06:00'),
      buildRange('2027-01-07T22:00', '2027-01-07T23:50'),
      buildRange('2027-01-08T01:00', '2027-01-08T02:00'),
      buildRange('2027-01-08T05:00', '2027-01-08T06:30'),
    ];
    expect(listReadings({ sleep })).toEqual([[TODAY, 'sleep_min', 490]]);
  });

  test('a night with a clock change has its true length', () => {
    const sleep = [buildRange('2026-03-28T23:00', '2026-03-29T06:00')];
    const readings = listReadings({ sleep }, { dates: ['2026-03-29'] });
    expect(readings).toEqual([['2026-03-29', 'sleep_min', 420]]);
  });

  test('HRV is the mean of the samples taken asleep', () => {
    const sleep = [buildRange('2027-01-07T22:00', '2027-01-08T06:00')];
    const hrvMs = [
      buildSample('2027-01-07T23:00', 60),
      buildSample('2027-01-08T04:00', 70),
      buildSample('2027-01-08T19:00', 20),
    ];
    expect(listReadings({ sleep, hrvMs })).toContainEqual([TODAY, 'hrv_sdnn_ms', 65]);
  });

  test('Health Connect HRV is stored as RMSSD', () => {
    const hrvMs = [buildSample('2027-01-08T07:00', 48)];
    expect(listReadings({ hrvMs }, { source: 'health_connect' })).toEqual([
      [TODAY, 'hrv_rmssd_ms', 48],
    ]);
  });

  test('resting heart rate is the last sample of the day', () => {
    const restingHr = [buildSample('2027-01-08T12:00', 51), buildSample('2027-01-08T06:00', 55)];
    expect(listReadings({ restingHr })).toEqual([[TODAY, 'resting_hr', 51]]);
  });
});

describe('workouts', () => {
  const workout = {
    ...buildRange('2027-01-08T23:30', '2027-01-09T00:30'),
    id: 'workout',
    activityType: 'running',
  };

  function buildSession(overrides) {
    const details = { distanceM: 900, heartRates: [], track: [], requiresRouteConsent: false };
    const athlete = { maxHr: null, mainArt: 'bjj' };
    return buildWorkoutSession({ ...workout, ...overrides }, details, athlete).session;
  }

  test.each([
    ['martialArts', 'wrestling', null],
    ['MARTIAL_ARTS', 'wrestling', null],
    ['kickboxing', 'muay_thai', null],
    ['traditionalStrengthTraining', 'strength', null],
    ['BIKING_STATIONARY', 'cycling', null],
    ['soccer', 'team_sport', 'Soccer'],
    ['ROWING_MACHINE', 'other', 'Rowing machine'],
  ])('%s is %s', (activityType, discipline, activityName) => {
    expect(classifyActivity(activityType, 'wrestling')).toEqual({ discipline, activityName });
  });

  test('the main art is the one logged most, health sessions aside', () => {
    const sessions = [
      ...['boxing', 'boxing', 'bjj'].map((discipline) => buildTestSession(TODAY, { discipline })),
      ...['bjj', 'bjj'].map((discipline) =>
        buildTestSession(TODAY, { discipline, source: 'health' }),
      ),
    ];
    expect(getMainArt(sessions, ['bjj'])).toBe('boxing');
  });

  test("a judoka's martial arts workout is a judo session", () => {
    const judoFields = { discipline: 'other', activityName: 'Judo' };
    const mainArt = getMainArt([buildTestSession(TODAY, judoFields)], []);
    expect(classifyActivity('martialArts', mainArt)).toEqual(judoFields);
  });

  test('the date is the one where the workout took place', () => {
    expect(buildSession({ utcOffsetMin: 60 }).localDate).toBe('2027-01-09');
  });

  test('a workout left paused lasts its active time', () => {
    expect(buildSession({ activeSec: 1200 }).durationMin).toBe(20);
  });

  test('a combat workout takes no distance', () => {
    expect(buildSession({ activityType: 'boxing' }).distanceM).toBeNull();
  });
});
