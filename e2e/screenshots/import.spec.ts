import { buildGpx, EXPORTS, STRAVA_HEADER } from '../../mobile/testing/import-files';
import { chooseFiles } from '../support/choose-files';
import { createAccount, test } from '../support/fixtures';
import { captureScreen, captureScrolled } from './capture';

const TYPES = [
  'Run',
  'Run',
  'Ride',
  'Weight Training',
  'Workout',
  'Yoga',
  'Swim',
  'Stand Up Paddling',
];

function buildStravaRow(index) {
  const start = new Date(Date.UTC(2025, 2, 1, 7) + index ** 0.8 * 9 * 86_400_000).toISOString();
  const type = TYPES[(index * 3) % TYPES.length];
  const elapsedSec = index % 50 === 49 ? 90_000 : 2400;
  return `${index},${start},Morning ${type},${type},,${elapsedSec},,activities/${index}.gpx,,2200,${5000 + index * 9},`;
}

test('import of sets', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/import' });
  await captureScreen(phone, 'import-empty');
  await phone.tap('Pick your apps');
  await phone.tap('Strong');
  await phone.tap('Strava');
  await captureScreen(phone, 'import-apps');
  await phone.tap('Save');
  await phone.expectText('In Strong, open');
  await captureScreen(phone, 'import-sources');
  await chooseFiles(phone, 'Choose file', { 'bank.csv': 'a,b\n1,2' });
  await phone.expectText("don't match");
  await captureScreen(phone, 'import-refused');

  const lines = [
    ...EXPORTS.strong,
    '2026-12-20 10:00:00,A long conditioning circuit before the Winter Open,40h,Jump Rope,1,0,200,0,0,,,',
    '2026-12-20 10:00:00,A long conditioning circuit before the Winter Open,40h,Push Up,É,0,20,0,0,,,',
    '2026-12-20 10:00:00,A long conditioning circuit before the Winter Open,40h,Partner fireman carry around the mat,1,0,4,0,0,,,',
  ];
  await chooseFiles(phone, 'Choose file', { 'strong_workouts_export_2027-01-08.csv': lines });
  await phone.expectText('Check these');
  await captureScreen(phone, 'import-preview-1');
  await captureScrolled(phone, 'import-preview-2');
  await captureScrolled(phone, 'import-preview-3');
  await phone.tap('Time zone');
  await captureScreen(phone, 'import-time-zone');
  await phone.fill('Search time zones', 'Atlantis');
  await captureScreen(phone, 'import-time-zone-empty');
  await phone.tap('Close');
  await phone.tap('Match exercises');
  await phone.tap('Sandbag Toss');
  await phone.fill('Search exercises', 'sandbag');
  await captureScreen(phone, 'import-exercise-search');
  await phone.tap('Sandbag shouldering');
  await captureScreen(phone, 'import-exercise-matches');
  await phone.tap('Done');
  await phone.setOffline(true);
  await phone.tap('Import 3 sessions');
  await phone.expectText('3 sessions imported');
  await captureScreen(phone, 'import-result-offline');
  await phone.tap('Import more');
  await chooseFiles(phone, 'Choose file', { 'strong.csv': lines });
  await phone.expectText('Nothing new');
  await captureScreen(phone, 'import-nothing-new');
});

test('import of activities', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/import' });
  await chooseFiles(phone, 'Choose file', {
    'activities.csv': [
      STRAVA_HEADER,
      ...Array.from({ length: 210 }, (_, index) => buildStravaRow(index)),
    ],
    '0.gpx': buildGpx(),
    '1.fit.gz': 'FIT',
  });
  await phone.expectText('Activity types');
  await captureScreen(phone, 'import-strava-1');
  await captureScrolled(phone, 'import-strava-2');
  await captureScrolled(phone, 'import-strava-3');
  await phone.tap('Workout');
  await captureScreen(phone, 'import-strava-type');
  await phone.tap('Leave out');
  await phone.tap('Import 184 sessions');
  await phone.expectText('sessions imported');
  await captureScreen(phone, 'import-strava-result');
});

test('import progress', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/import' });
  await phone.page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
  await chooseFiles(phone, 'Choose file', { 'hevy.csv': EXPORTS.hevy });
  await phone.expectText('Reading your file');
  await captureScreen(phone, 'import-progress');
});
