import { addDays } from '@/domain/dates/local-date';
import { buildDefaultBlock } from '@/domain/endurance/intervals';
import { buildUpsert } from '@/domain/records/changes';

import { buildTestSession, TODAY } from '../../mobile/testing/builders';
import {
  attachGpx,
  buildRouteOf,
  buildRun,
  buildSessionChanges,
  revokeHealthPermission,
} from '../support/endurance';
import { createAccount, test } from '../support/fixtures';
import { captureScreen, captureScrolled } from './capture';

const HEART_RATE = { avgHr: 148, hrZoneSec: [720, 1320, 1680, 1140, 360] };

test('endurance logger', async ({ openPhone }) => {
  const account = await createAccount({ profile: { maxHr: 192 } });
  const phone = await openPhone(account, { path: '/log/endurance' });
  await captureScreen(phone, 'endurance-logger-empty');
  await phone.fill('Distance', '7,4');
  await phone.fill('Moving time', '3842');
  await captureScreen(phone, 'endurance-logger-filled');
  await phone.tap('Add warmup');
  await phone.tap('Done');
  await phone.tap('Add repeats');
  await phone.tap('Metres');
  await captureScreen(phone, 'endurance-interval');
  await phone.tap('Done');
  await phone.tap('Add heart rate');
  await phone.fill('Minutes in zone 2', '22.5');
  await phone.fill('Minutes in zone 3', '120');
  await phone.fill('Average heart rate', '400');
  await phone.tap('Save');
  await phone.screen.getByText(/The zones add up/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'endurance-logger-errors');
});

test('endurance review', async ({ openPhone }) => {
  const previous = buildRun('2027-01-03', { distanceM: 7000, durationMin: 38, avgHr: 151 });
  const run = buildRun('2027-01-06', {
    distanceM: 7420,
    durationMin: 39,
    movingSec: 2322,
    avgHr: 148,
    hrZoneSec: [120, 840, 1010, 340, 12],
  });
  const rolling = buildTestSession('2027-01-07', { durationMin: 90, intensity: 7, ...HEART_RATE });
  const manual = buildTestSession(TODAY);
  const recorded = buildTestSession(TODAY, { source: 'health', avgHr: 141 });
  const changes = [
    ...buildSessionChanges(previous, run, rolling, manual, recorded),
    buildUpsert('route', buildRouteOf(run)),
  ];
  const phone = await openPhone(await createAccount({ changes }), { path: `/sessions/${run.id}` });
  await phone.expectLabel(/^Route map/);
  await captureScreen(phone, 'endurance-review');
  await captureScrolled(phone, 'endurance-review-charts');
  await captureScrolled(phone, 'endurance-review-end');
  await phone.open(`/sessions/${rolling.id}`);
  await captureScreen(phone, 'endurance-zones');
  await phone.open(`/sessions/${recorded.id}`);
  await captureScreen(phone, 'endurance-combine');
  await phone.open(`/sessions/${previous.id}`);
  await attachGpx(phone, 'Date,Distance');
  await phone.page.getByText(/isn't a complete GPX file/).waitFor();
  await captureScreen(phone, 'endurance-gpx-error');
});

test('health status', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/settings' });
  const scrollToText = (text) =>
    phone.screen.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await scrollToText('Connect Apple Health');
  await captureScreen(phone, 'health-not-connected');
  await phone.tap('Connect Apple Health');
  await phone.expectText(/^Today, 20:/);
  await scrollToText('Last run');
  await captureScreen(phone, 'health-connected');
  await revokeHealthPermission(phone);
  await scrollToText('Health sync failed');
  await captureScreen(phone, 'health-failed');
});

test('endurance review in miles', async ({ openPhone }) => {
  const runs = [0, 2, 9, 12, 16, 23, 30, 37].map((dayCount) =>
    buildRun(addDays(TODAY, -dayCount), {
      source: 'csv_strava',
      routineName: 'Morning Run',
      distanceM: 21_100 - dayCount * 350,
      durationMin: 118 - dayCount * 2,
      intervals: ['warmup', 'repeat', 'cooldown'].map(buildDefaultBlock),
    }),
  );
  const changes = [...buildSessionChanges(...runs), buildUpsert('route', buildRouteOf(runs[0]))];
  const account = await createAccount({ changes, profile: { unitSystem: 'imperial' } });
  const phone = await openPhone(account, { path: `/sessions/${runs[0].id}` });
  await phone.expectLabel(/^Route map/);
  await captureScreen(phone, 'endurance-miles');
  await captureScrolled(phone, 'endurance-miles-splits');
  await phone.screen.getByText('Earlier average').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'endurance-miles-weeks');
  await phone.open(`/log/endurance?id=${runs[0].id}`);
  await captureScrolled(phone, 'endurance-logger-intervals');
});
