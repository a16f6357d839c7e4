import { readFile } from 'node:fs/promises';

import { buildUpsert } from '@/domain/records/changes';

import { TODAY } from '../mobile/testing/builders';
import { attachGpx, buildRouteOf, buildRun, buildSessionChanges } from './support/endurance';
import { createAccount, expect, pullEntities, test } from './support/fixtures';

const GPX = `<?xml version="1.0"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>
<trkpt lat="51.5" lon="-0.1"><ele>10</ele><time>2027-01-08T18:00:00Z</time></trkpt>
<trkpt lat="51.509" lon="-0.1"><ele>30</ele><time>2027-01-08T18:05:00Z</time></trkpt>
<trkpt lat="51.518" lon="-0.1"><ele>20</ele><time>2027-01-08T18:11:00Z</time></trkpt>
</trkseg></trk></gpx>`;

async function openSession(openPhone, session, changes = [], profile = {}) {
  const account = await createAccount({
    changes: [...buildSessionChanges(session), ...changes],
    profile,
  });
  return { account, phone: await openPhone(account, { path: `/sessions/${session.id}` }) };
}

/** Runs in the page, with the browser's own XML parser. */
function readGpxWithDomParser(text) {
  const document = new DOMParser().parseFromString(text, 'application/xml');
  const readText = (parent, selector) => parent.querySelector(selector)?.textContent;
  return {
    error: readText(document, 'parsererror'),
    namespace: document.documentElement.namespaceURI,
    version: document.documentElement.getAttribute('version'),
    name: readText(document, 'trk > name'),
    points: [...document.querySelectorAll('trk > trkseg > trkpt')].map((point) => [
      Number(point.getAttribute('lat')),
      Number(point.getAttribute('lon')),
      Number(readText(point, 'ele')),
      Date.parse(readText(point, 'time')),
    ]),
  };
}

test('acceptance 12: a run exports as valid GPX with matching track points', async ({
  openPhone,
}) => {
  const run = buildRun(TODAY, { routineName: `Tom & Ana's <fast> "loop"` });
  const route = buildRouteOf(run, 2500);
  const { phone } = await openSession(openPhone, run, [buildUpsert('route', route)]);
  await phone.tap('More actions');
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.tap('Export GPX');
  const download = await downloadEvent;

  const text = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe('2027-01-08-running.gpx');
  expect(await phone.page.evaluate(readGpxWithDomParser, text)).toEqual({
    error: undefined,
    namespace: 'http://www.topografix.com/GPX/1/1',
    version: '1.1',
    name: run.routineName,
    points: route.points.map(([latitude, longitude, elevationM, offsetSec]) => [
      latitude,
      longitude,
      elevationM,
      Date.parse(route.startAt) + Math.round(offsetSec * 1000),
    ]),
  });
});

test('a run with intervals and zones survives a restart and reaches the server', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/log/endurance' });
  await phone.fill('Distance', '7,5');
  await phone.fill('Moving time', '4000');
  await phone.tap('Add repeats');
  await phone.tap('Increase repeats');
  await phone.tap('Metres');
  await phone.tap('Done');
  await phone.tap('Add warmup');
  await phone.tap('Done');
  await phone.tap('Add heart rate');
  await phone.fill('Minutes in zone 2', '30');
  await phone.fill('Minutes in zone 4', '10');
  await phone.expectText('Estimated load 200');
  await phone.open('/log/endurance');
  await phone.tap('Save');

  await phone.expectLabel('Pace /km: 5:20');
  await phone.expectLabel('Z5: 0, Z4: 10, Z3: 0, Z2: 30, Z1: 0');
  await phone.expectText('6 × 400 m');
  await expect
    .poll(() => pullEntities(account, 'session'))
    .toMatchObject([
      {
        distanceM: 7500,
        durationMin: 40,
        load: 200,
        intervals: [{ kind: 'warmup' }, { kind: 'repeat', work: { distanceM: 400 } }],
      },
    ]);
});

test('an imperial swim is entered in yards and paced per 100 yd', async ({ openPhone }) => {
  const account = await createAccount({ profile: { unitSystem: 'imperial' } });
  const phone = await openPhone(account, { path: '/log/endurance' });
  await phone.tap('Swimming');
  await phone.fill('Distance', '1,500');
  await phone.fill('Moving time', '3000');
  await phone.tap('Save');
  await phone.expectLabel('Yards: 1,500');
  await phone.expectLabel('Pace /100 yd: 2:00');
});

test('an invalid distance shows its error and saves nothing', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/log/endurance' });
  await phone.fill('Distance', '5000');
  await phone.tap('Save');
  await phone.expectText('Enter a distance above 0, up to 2,000 km.');
  await expect(phone.getField('Distance')).toHaveValue('5000');
});

test('editing an imported activity keeps its exact measurements', async ({ openPhone }) => {
  const measurements = { distanceM: 4988.9664, hrZoneSec: [61, 622, 333, 0, 0] };
  const walk = buildRun(TODAY, {
    discipline: 'other',
    source: 'csv_strava',
    activityName: 'Walk',
    ...measurements,
  });
  const { account, phone } = await openSession(openPhone, walk);
  await phone.tap('More actions');
  await phone.tap('Edit');
  await phone.fill('Activity', 'Hike');
  await phone.tap('Save');
  await expect
    .poll(() => pullEntities(account, 'session'))
    .toMatchObject([{ activityName: 'Hike', source: 'csv_strava', ...measurements }]);
});

test('the review shows the change against the last comparable run', async ({ openPhone }) => {
  const earlierRuns = buildSessionChanges(
    buildRun('2027-01-01', { durationMin: 26 }),
    buildRun('2027-01-05', { distanceM: 15_000, durationMin: 90 }),
  );
  const { phone } = await openSession(openPhone, buildRun(), earlierRuns);
  await phone.expectText('Against Fri 1 Jan');
  await phone.expectText('0:12 /km faster');
});

test('an attached GPX file gives a run its map, distance, splits and climb', async ({
  openPhone,
}) => {
  const { account, phone } = await openSession(openPhone, buildRun(TODAY, { distanceM: null }));
  await attachGpx(phone, GPX);
  await phone.expectLabel('Route map, 2 km');
  await phone.expectLabel('Kilometres: 2');
  await phone.expectLabel('1: 5:00, 2: 6:00');
  await phone.expectLabel('Elevation from 10 m to 30 m, 20 m climbed');
  await expect.poll(() => pullEntities(account, 'route')).toHaveLength(1);
});

test('a truncated GPX file is refused with the reason', async ({ openPhone }) => {
  const { phone } = await openSession(openPhone, buildRun());
  await attachGpx(phone, GPX.slice(0, -30));
  await expect(phone.page.getByText(/isn't a complete GPX file/)).toBeVisible();
  await expect(phone.screen.getByLabel(/^Route map/)).toHaveCount(0);
});

test('removing a route can be undone', async ({ openPhone }) => {
  const run = buildRun();
  const { phone } = await openSession(openPhone, run, [buildUpsert('route', buildRouteOf(run))]);
  await phone.tap('More actions');
  await phone.tap('Remove route');
  await expect(phone.page.getByLabel(/^Route map/)).toHaveCount(0);
  await phone.tapOverlay('Undo');
  await phone.expectLabel('Route map, 5 km');
});

test('a recorded run combines into the manual one, and Undo restores both', async ({
  openPhone,
}) => {
  const manual = buildRun(TODAY, { distanceM: null, notes: 'Heavy legs' });
  const recorded = buildRun(TODAY, { source: 'health', avgHr: 150 });
  const { account, phone } = await openSession(openPhone, recorded, [
    ...buildSessionChanges(manual),
    buildUpsert('route', buildRouteOf(recorded)),
  ]);
  await phone.tap('Combine');
  await phone.expectText('Heavy legs');
  await phone.expectLabel('Avg bpm: 150');
  await phone.expectLabel('Route map, 5 km');

  await phone.tapOverlay('Undo');
  await phone.expectText('Also recorded automatically');
  await phone.sync();
  await expect.poll(() => pullEntities(account, 'session')).toHaveLength(2);
  await expect.poll(() => pullEntities(account, 'route')).toMatchObject([{ id: recorded.id }]);
});

test('"Keep both" is remembered on both sessions', async ({ openPhone }) => {
  const recorded = buildRun(TODAY, { source: 'health' });
  const { phone } = await openSession(openPhone, buildRun(), buildSessionChanges(recorded));
  await phone.tap('Keep both');
  await phone.open(`/sessions/${recorded.id}`);
  await phone.expectLabel('Kilometres: 5');
  await phone.expectNoText('Also logged by hand');
});
