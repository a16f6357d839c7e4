import { buildUpsert } from '@/domain/records/changes';
import { saveRecords } from '@/store/records';

import { createSignedInPhone, inspectStorage, launchManager } from '../../testing/account-harness';
import { buildTestSession, CREDENTIALS } from '../../testing/builders';

test('signing out removes the token and keeps the data', async () => {
  const { manager, services } = await createSignedInPhone();
  await manager.signOut();
  expect(await inspectStorage(services)).toEqual({
    hasDatabase: true,
    hasKeys: true,
    hasToken: false,
  });
});

test('signing out twice at once closes the account once', async () => {
  const { manager, account } = await createSignedInPhone();
  const close = jest.spyOn(account, 'close');
  await Promise.all([manager.signOut(), manager.signOut()]);
  expect(close).toHaveBeenCalledTimes(1);
});

test('signing out offline keeps unsynced writes for the next sign-in', async () => {
  const { manager, account, server } = await createSignedInPhone();
  server.isReachable = false;
  await account.store.dispatch(saveRecords([buildUpsert('session', buildTestSession())]));
  await manager.signOut();
  await manager.signIn(CREDENTIALS);
  expect(manager.getState().account.store.getState().queue).toHaveLength(1);
});

test('another account on the same phone starts empty', async () => {
  const { manager } = await createSignedInPhone();
  await manager.signOut();
  await manager.signIn({ token: 'other', userId: 'other', email: 'ben@example.com' });
  expect(manager.getState().account.store.getState().records.session).toEqual([]);
});

test('a locked keychain is a failure that a retry recovers from', async () => {
  const { services } = await createSignedInPhone();
  jest.spyOn(services.credentialStore, 'read').mockRejectedValueOnce(new Error('Locked'));
  const manager = await launchManager(services);
  expect(manager.getState().status).toBe('failed');
  await manager.restore();
  expect(manager.getState().status).toBe('signedIn');
});
