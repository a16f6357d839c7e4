import { keyBy } from 'es-toolkit';

import { buildUpsert } from '@/domain/records/changes';
import { RECORD_TYPES } from '@/domain/records/registry';

import { buildTestSession, TODAY } from '../mobile/testing/builders';
import { readExport } from './support/account';
import { createAccount, createDemoAccount, expect, pullEntities, test } from './support/fixtures';
import { signIn } from './support/sign-in';

async function expectProfile(account, expectedFields) {
  await expect.poll(() => pullEntities(account, 'profile')).toMatchObject([expectedFields]);
}

test('the name, disciplines and import sources reach the server', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/settings' });
  await phone.tap('Ana');
  await phone.fill('Display name', ' Ana Souza ');
  await phone.tap('Save');
  for (const label of ['Disciplines', 'Boxing', 'Save']) await phone.tap(label);
  for (const label of ['Import sources', 'Hevy', 'Save']) await phone.tap(label);
  await expectProfile(account, {
    displayName: 'Ana Souza',
    disciplines: ['bjj', 'strength', 'running', 'boxing'],
    importSources: ['hevy'],
  });
});

test('a blank name is refused beside its field', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/settings' });
  await phone.tap('Ana');
  await phone.fill('Display name', ' ');
  await phone.tap('Save');
  await phone.expectText('Enter your name.');
});

test('imperial units apply to a logged run', async ({ openPhone }) => {
  const run = buildTestSession(TODAY, { discipline: 'running', distanceM: 8046.72 });
  const account = await createAccount({ changes: [buildUpsert('session', run)] });
  const phone = await openPhone(account, { path: '/settings' });
  for (const label of ['Units', 'Imperial', 'Save']) await phone.tap(label);
  await expectProfile(account, { unitSystem: 'imperial' });
  await phone.open('/history');
  await phone.expectText(/5 mi\b/);
});

test('zones follow the birth year, then the max heart rate', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/settings/heart-rate' });
  await phone.fill('Birth year', '1997');
  await phone.expectText('171–190 bpm');
  await phone.fill('Max heart rate', '200');
  await phone.expectText('180–200 bpm');
  await phone.tap('Save');
  await expectProfile(account, { birthYear: 1997, maxHr: 200, restingHr: null });
});

test('an offline export holds every record that the server has', async ({ openPhone }) => {
  const account = await createDemoAccount();
  const phone = await openPhone(account, { path: '/settings' });
  await phone.expectText('Last synced');
  await phone.setOffline(true);
  const { records } = await readExport(phone, 'Export My Data');
  for (const type of RECORD_TYPES) {
    const indexById = (entities) => keyBy(entities, ({ id }) => id);
    expect(indexById(records[type]), type).toMatchObject(
      indexById(await pullEntities(account, type)),
    );
  }
});

test('signing out keeps an unsynced write, which uploads at the next sign-in', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/settings' });
  await phone.setOffline(true);
  for (const label of ['Units', 'Imperial', 'Save', 'Sign out']) await phone.tap(label);
  await expect(phone.page.getByText('keeps your log and 1 unsynced change')).toBeVisible();
  await phone.tapOverlay('Sign out');
  await phone.expectText('Continue with email');
  await phone.setOffline(false);
  await signIn(phone, account.credentials.email);
  await expectProfile(account, { unitSystem: 'imperial' });
});
