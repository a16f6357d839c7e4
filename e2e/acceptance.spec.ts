// The other acceptance checks are in the spec of their feature. Run all with `-g acceptance`.
import { createAccount, createEmail, expect, pullEntities, test } from './support/fixtures';
import { completeOnboarding, signIn } from './support/sign-in';

test('acceptance 1: a fresh account shows the empty state and insufficient data', async ({
  openPhone,
}) => {
  const phone = await openPhone(null);
  await signIn(phone, createEmail());
  await completeOnboarding(phone);
  await phone.expectText('Log your first session.');
  await phone.expectText('Insufficient data');
});

test('acceptance 2: manual strength sessions at 07:00 and 07:02 both remain after sync', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  for (const minute of ['0', '2']) {
    await phone.tap('Log');
    await phone.tap('Strength');
    await phone.tap('Start');
    await phone.fill('Hour', '7');
    await phone.fill('Minute', minute);
    await phone.tap('Done');
    await phone.tap('Save');
    await phone.expectText(`07:0${minute}`);
    await phone.tap('Back');
  }
  await phone.expectLabel('Sync status: synced, 2 sessions this week');

  const secondPhone = await openPhone(account);
  await secondPhone.expectLabel('Sync status: synced, 2 sessions this week');
  const startTimes = (await pullEntities(account, 'session')).map((session) => session.startAt);
  expect(startTimes).toEqual(['2027-01-08T07:00:00.000Z', '2027-01-08T07:02:00.000Z']);
});

test('acceptance 7: a combat session logged in airplane mode uploads when back online', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  await phone.setOffline(true);
  await phone.tap('Log');
  await phone.tap('Combat');
  await phone.tap('Save');
  await phone.expectText('Saved on this phone');
  await phone.tap('Back');
  await phone.expectText('Offline, 1 pending');
  expect(await pullEntities(account, 'session')).toEqual([]);

  await phone.setOffline(false);
  await phone.expectText('1 session this week');
  expect(await pullEntities(account, 'session')).toMatchObject([
    { discipline: 'bjj', source: 'manual' },
  ]);
});
