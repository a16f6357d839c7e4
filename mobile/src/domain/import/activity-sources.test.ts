import {
  convertExport,
  EXPORTS,
  GARMIN_HEADER,
  STRAVA_HEADER,
} from '../../../testing/import-files';
import { findDiscipline } from './activity-types';

function buildShortStravaExport(distanceHeader, distance) {
  return [
    `Activity ID,Activity Date,Activity Name,Activity Type,Elapsed Time,${distanceHeader}`,
    `1,2026-07-14 07:00:00,Run,Run,1800,${distance}`,
  ];
}

function buildGarminRow({
  type = 'Running',
  day = 14,
  distance = '5.00',
  time,
  rest = '--,--,--',
}) {
  return `${type},2026-07-${day} 07:00:00,false,Title,${distance},300,${time},140,${rest}`;
}

function convertGarminRows(rows, answers) {
  return convertExport([GARMIN_HEADER, ...rows.map(buildGarminRow)], answers);
}

describe('Strava', () => {
  test('reads UTC times, the metres column, notes and perceived exertion', async () => {
    expect((await convertExport(EXPORTS.strava)).sessions[0]).toMatchObject({
      discipline: 'running',
      startAt: '2026-07-14T23:19:20.000Z',
      localDate: '2026-07-15',
      routineName: 'Night run',
      notes: 'Windy',
      distanceM: 5014.5,
      durationMin: 32,
      movingSec: 1800,
      intensity: 7,
    });
  });

  test('reads the first distance of a swim as metres', async () => {
    expect((await convertExport(EXPORTS.strava)).sessions[1].distanceM).toBe(1250);
  });

  test.each([
    ['Distance (mi)', 3.1, {}, 4988.97, 'mi'],
    ['distance_miles', 3.1, {}, 4988.97, 'mi'],
    ['Distance', 3.1, { distanceUnit: 'mi' }, 4988.97, 'mi'],
    ['Distance', 3.1, { unitSystem: 'imperial' }, 3100, 'km'],
    ['distance', 5014.5, {}, 5014.5, 'km'],
  ])(
    'converts %s of %d with the answers %j',
    async (header, value, answers, distanceM, distanceUnit) => {
      const { sessions } = await convertExport(buildShortStravaExport(header, value), answers);
      expect(sessions[0]).toMatchObject({ distanceM: expect.closeTo(distanceM), distanceUnit });
    },
  );

  test('reads a translated export with decimal commas', async () => {
    const { sessions } = await convertExport([
      "ID de l'activité,Date de l'activité,Nom de l'activité,Type d'activité,Description de l'activité,Temps écoulé,Distance",
      '1,"2 févr. 2026, 21:30:58",Sortie,Course à pied,,3000,"9,72"',
    ]);
    expect(sessions).toMatchObject([{ discipline: 'running', distanceM: 9720 }]);
  });

  test('replaces an elapsed time of days with the moving time', async () => {
    const row = '1,2026-07-14 07:00:00,Run,Run,,700000,3.2,,700000,900,3200,';
    expect((await convertExport([STRAVA_HEADER, row])).sessions[0].durationMin).toBe(15);
  });

  test('skips a repeated row', async () => {
    const { skippedRows } = await convertExport([...EXPORTS.strava, EXPORTS.strava[1]]);
    expect(skippedRows).toEqual([{ rowNumber: 5, reason: 'Repeats the session in row 2' }]);
  });
});

describe('activity types', () => {
  test('keeps the name of an unknown type', async () => {
    const { sessions } = await convertExport(EXPORTS.strava);
    expect(sessions[2]).toMatchObject({ discipline: 'other', activityName: 'Hike' });
  });

  test("follows the athlete's answer for each type", async () => {
    const disciplinesByType = new Map(Object.entries({ Run: 'skip', Swim: 'skip', Hike: 'bjj' }));
    const { sessions, skippedRows } = await convertExport(EXPORTS.strava, { disciplinesByType });
    expect(sessions).toMatchObject([{ discipline: 'bjj' }]);
    expect(skippedRows).toMatchObject([{ rowNumber: 2 }, { rowNumber: 3 }]);
  });

  test.each([
    ['open_water_swimming', 'swimming'],
    ['Løb', 'running'],
    ['E-Bike Ride', 'cycling'],
    ['Kickboxing', 'muay_thai'],
    ['Football (Soccer)', 'team_sport'],
    ['Motorcycling', null],
    ['Langlaufen', null],
  ])('maps %s to %s', (type, expected) => {
    expect(findDiscipline(type)).toBe(expected);
  });
});

describe('Garmin', () => {
  test('preselects miles from cadence and stride length', async () => {
    const { sessions } = await convertGarminRows([{ time: '00:42:00', rest: '160,1.2,--' }]);
    expect(sessions[0]).toMatchObject({ distanceM: 8046.72, distanceUnit: 'mi', avgHr: 140 });
  });

  test('converts swims by the pool unit', async () => {
    const { sessions } = await convertExport(EXPORTS.garmin, { poolUnit: 'yd' });
    expect(sessions.map(({ distanceM }) => Math.round(distanceM))).toEqual([10050, 1372]);
  });

  test('tells a track run in metres from a ride whose decimals a spreadsheet dropped', async () => {
    const { sessions } = await convertGarminRows([
      { type: 'Track Running', distance: '450', time: '00:01:39.1' },
      { type: 'Cycling', day: 15, distance: '100', time: '04:00:00' },
    ]);
    expect(sessions.map(({ distanceM }) => distanceM)).toEqual([450, 100_000]);
  });

  test.each([
    [[{ time: '32:11' }], [32]],
    [
      [{ time: '0:45' }, { day: 15, time: '1:03' }],
      [45, 63],
    ],
    [[{ time: '12:00', rest: '--,--,11:59:40' }], [720]],
    [[{ time: '5:31', rest: '--,--,00:05:40' }], [6]],
  ])('reads the two-part times %j', async (rows, expected) => {
    const { sessions } = await convertGarminRows(rows);
    expect(sessions.map(({ durationMin }) => durationMin)).toEqual(expected);
  });
});
