import { gzipSync } from 'node:zlib';

import { buildGpx, EXPORTS, STRONG_HEADER } from '../mobile/testing/import-files';
import { chooseFiles } from './support/choose-files';
import { createAccount, expect, pullEntities, test } from './support/fixtures';

async function previewFile(openPhone, account, lines, options = {}) {
  const phone = await openPhone(account, { path: '/import', ...options });
  await chooseFiles(phone, 'Choose file', { 'export.csv': lines });
  return phone;
}

async function waitForEntities(account, type, count) {
  await expect.poll(() => pullEntities(account, type)).toHaveLength(count);
  return pullEntities(account, type);
}

for (const header of ['Distance (mi)', 'Distance']) {
  test(`acceptance 3: 3.1 miles under "${header}" are stored as 4,989 m`, async ({ openPhone }) => {
    const account = await createAccount();
    const phone = await previewFile(openPhone, account, [
      `Activity ID,Activity Date,Activity Name,Activity Type,Elapsed Time,${header}`,
      '1,"Jan 5, 2027, 7:00:00 AM",Morning run,Run,1680,3.1',
    ]);
    if (header === 'Distance') await phone.tap('Miles');
    await phone.tap('Import 1 session');
    await phone.expectText('1 session imported');
    const [session] = await waitForEntities(account, 'session', 1);
    expect(session.distanceM).toBeCloseTo(4989, 0);
  });
}

test('acceptance 4: Strong warmups are flagged, set no 1RM, and hard days load more', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await previewFile(openPhone, account, EXPORTS.strong);
  await phone.expectLabel('Warmups: 2');
  await phone.tap('Import 2 sessions');
  await phone.expectText('2 sessions imported');

  const sessions = await waitForEntities(account, 'session', 2);
  const [easy, hard] = ['Easy day', 'Hard day'].map((name) =>
    sessions.find(({ routineName }) => routineName === name),
  );
  expect(easy.exercises[0].sets).toMatchObject([{ isWarmup: true }, { isWarmup: false }]);
  expect(hard.load).toBeGreaterThan(easy.load);
  // The warmup of 140 kg × 5 would give 163.3 kg.
  await phone.open('/strength');
  await phone.expectText(/116\.7/);
  await phone.expectNoText(/163\.3/);
});

test('a second phone in another time zone finds nothing new in the same file', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await previewFile(openPhone, account, EXPORTS.hevy);
  await phone.tap('Import 1 session');
  await waitForEntities(account, 'session', 1);

  const secondPhone = await previewFile(openPhone, account, EXPORTS.hevy, {
    timezoneId: 'Asia/Tokyo',
  });
  await secondPhone.expectText('Nothing new');
});

test("local times are read in the phone's time zone until another is chosen", async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await previewFile(openPhone, account, EXPORTS.hevy, { timezoneId: 'Asia/Tokyo' });
  await phone.tap(/^Time zone.*Tokyo/);
  await phone.fill('Search time zones', 'miami');
  await phone.tap('New York');
  await phone.tap('Import 1 session');
  const [session] = await waitForEntities(account, 'session', 1);
  expect(new Date(session.startAt)).toEqual(new Date('2026-07-14T16:50:00-04:00'));
  expect(session.utcOffsetMin).toBe(-240);
});

test('an unknown exercise name is matched once, also for a later export', async ({ openPhone }) => {
  const account = await createAccount();
  const lines = ['14', '17'].map(
    (day) => `2026-12-${day} 18:00:00,Pernas,1h,Agachamento,1,100,5,0,0,,,`,
  );
  const phone = await previewFile(openPhone, account, [STRONG_HEADER, lines[0]]);
  await phone.tap('Match exercises');
  await phone.tap('Agachamento');
  await phone.fill('Search exercises', 'squat');
  await phone.tap('Back squat');
  await phone.expectText('Same as Back squat');
  await phone.tap('Done');
  await phone.tap('Import 1 session');
  await phone.tap('Import more');
  await chooseFiles(phone, 'Choose file', { 'export.csv': [STRONG_HEADER, ...lines] });
  await phone.tap('Import 1 session');
  const expected = { exercises: [{ exerciseId: 'back-squat' }] };
  expect(await waitForEntities(account, 'session', 2)).toMatchObject([expected, expected]);
});

test('Strava routes attach with the CSV and after it', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/import' });
  await chooseFiles(phone, 'Choose file', {
    'activities.csv': EXPORTS.strava,
    '73.gpx': buildGpx(),
  });
  await phone.tap('Import 3 sessions');
  await phone.expectLabel('Routes: 1');
  await chooseFiles(phone, 'Add routes', { '71.gpx.gz': gzipSync(buildGpx()) });
  await phone.expectText('1 route added');
  await waitForEntities(account, 'route', 2);
});

test('the server accepts oversized and unstorable text, and the result names skipped rows', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const name = `a\0${'💪'.repeat(100)}b`;
  const notes = `a${'💪'.repeat(6000)}`;
  const phone = await previewFile(openPhone, account, [
    STRONG_HEADER,
    `2026-12-14 18:00:00,x${name},600h,x${name},1,62.5,5,0,0.4,${notes},${notes},7.3`,
    `2026-12-14 18:00:00,x${name},600h,x${name},2,62.5,150,0,0,,,`,
  ]);
  await phone.tap('Import 1 session');
  await phone.expectText('Row 3');
  await phone.expectText('Reps are outside 1 to 100');
  await waitForEntities(account, 'session', 1);
  await waitForEntities(account, 'exercise', 1);
});

test('a refused file is explained, and another can be chosen', async ({ openPhone }) => {
  const phone = await previewFile(openPhone, await createAccount(), ['a,b', '1,2']);
  await phone.expectText("The column headers don't match");
  await chooseFiles(phone, 'Choose file', { 'garmin.csv': EXPORTS.garmin });
  await phone.expectText('Import 2 sessions');
});

test('changed sources are remembered', async ({ openPhone }) => {
  const account = await createAccount({ profile: { importSources: ['strava'] } });
  const phone = await openPhone(account, { path: '/import' });
  await phone.tap('Your apps: Change');
  await phone.tap('Hevy');
  await phone.tap('Save');
  await phone.expectText('In Hevy, open');
  await phone.open('/import');
  await phone.expectText('In Hevy, open');
  await phone.expectText('On strava.com');
});
