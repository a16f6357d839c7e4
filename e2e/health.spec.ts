import { buildUpsert } from '@/domain/records/changes';

import { TODAY } from '../mobile/testing/builders';
import {
  buildRouteOf,
  buildRun,
  buildSessionChanges,
  deliverWorkout,
  revokeHealthPermission,
} from './support/endurance';
import { createAccount, expect, pullEntities, test } from './support/fixtures';

const FAILURE_MESSAGE = 'No health data was readable. Check access in Apple Health.';

/** Settings on a phone whose first health run has ended. */
async function openConnectedPhone(openPhone, account) {
  const phone = await openPhone(account, { path: '/settings' });
  await phone.tap('Connect Apple Health');
  await phone.expectText(/^Today, 20:/);
  return phone;
}

async function openOnlySession(phone, account) {
  await expect.poll(() => pullEntities(account, 'session')).toHaveLength(1);
  const [session] = await pullEntities(account, 'session');
  await phone.open(`/sessions/${session.id}`);
  return session;
}

test('acceptance 9: a background sync without permission shows its time and failure', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openConnectedPhone(openPhone, account);
  await phone.page.clock.setFixedTime(new Date(`${TODAY}T21:30:00Z`));
  await revokeHealthPermission(phone);

  await phone.expectText('Today, 21:30');
  await phone.expectText(FAILURE_MESSAGE);
  await expect
    .poll(() => pullEntities(account, 'syncStatus'))
    .toMatchObject([{ lastError: FAILURE_MESSAGE }]);
  expect(await pullEntities(account, 'healthReading')).toHaveLength(29 * 3);
});

test('restoring access clears the failure', async ({ openPhone }) => {
  const phone = await openConnectedPhone(openPhone, await createAccount());
  await revokeHealthPermission(phone);
  await phone.expectText(FAILURE_MESSAGE);
  await phone.page.evaluate(() => globalThis.fakes.healthStore.setAllowed(true));
  await phone.tap('Sync now');
  await phone.expectText('Connected');
  await phone.expectNoText(FAILURE_MESSAGE);
});

test('a run arrives with its heart rate and route', async ({ openPhone }) => {
  const account = await createAccount({ profile: { maxHr: 190 } });
  const phone = await openConnectedPhone(openPhone, account);
  await deliverWorkout(phone, { activityType: 'running', distanceM: 8000 });
  await openOnlySession(phone, account);
  await phone.expectLabel('Pace /km: 5:00');
  await phone.expectLabel('Route map, 8 km');
  await phone.expectText('Heart rate zones');
});

test('a route that needs consent is added from session detail', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openConnectedPhone(openPhone, account);
  const workout = { activityType: 'running', distanceM: 8000, requiresRouteConsent: true };
  await deliverWorkout(phone, workout);
  await openOnlySession(phone, account);
  await phone.tap('Add route');
  await phone.expectLabel('Route map, 8 km');
});

test('a martial arts workout takes the main discipline, and a change to it is kept', async ({
  openPhone,
}) => {
  const account = await createAccount({ profile: { disciplines: ['running', 'muay_thai'] } });
  const phone = await openConnectedPhone(openPhone, account);
  await deliverWorkout(phone, { activityType: 'martialArts' });
  expect(await openOnlySession(phone, account)).toMatchObject({ discipline: 'muay_thai' });

  await phone.tap('More actions');
  await phone.tap('Edit');
  await phone.tap('Boxing');
  await phone.tap('Save');
  await phone.expectText('Average heart rate');
  await phone.page.evaluate(() => globalThis.fakes.healthStore.runBackgroundTask());
  await expect
    .poll(() => pullEntities(account, 'session'))
    .toMatchObject([{ discipline: 'boxing' }]);
});

test('duplicates that two phones ingested become one session with the data of both', async ({
  openPhone,
}) => {
  const imported = buildRun(TODAY, { source: 'csv_strava', notes: 'Windy' });
  const recorded = buildRun(TODAY, { source: 'health', avgHr: 150 });
  const changes = [
    ...buildSessionChanges(imported, recorded),
    buildUpsert('route', buildRouteOf(recorded)),
  ];
  const account = await createAccount({ changes });
  await openPhone(account);
  await expect
    .poll(() => pullEntities(account, 'session'))
    .toMatchObject([{ id: imported.id, notes: 'Windy', avgHr: 150 }]);
  expect(await pullEntities(account, 'route')).toMatchObject([{ id: imported.id }]);
});
