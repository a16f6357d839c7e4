import { waitFor } from '@testing-library/react-native';

import { buildUpsert } from '@/domain/records/changes';
import { saveRecords } from '@/store/records';
import { watchProblem } from '@/store/watch';

import { buildProfile, CREDENTIALS } from '../../../testing/builders';
import { createSignedInServices } from '../../../testing/render-app';
import { getDatabaseName } from '../account';
import { AccountManager } from '../account-manager';

let manager;
afterEach(() => manager.signOut());

async function openAccount() {
  const services = await createSignedInServices();
  manager = new AccountManager(services);
  await manager.restore();
  return { services, watch: services.watchLink, store: manager.getState().account.store };
}

test('a session that cannot be stored stays on the watch until it can', async () => {
  const { services, watch, store } = await openAccount();
  const database = await services.databaseFiles.open(getDatabaseName(CREDENTIALS.userId));
  await database.execAsync('PRAGMA query_only = ON');
  watch.finishSession();
  await waitFor(() => expect(watchProblem.select(store.getState())).toBe('notStored'));
  expect(watch.queue).toHaveLength(1);

  await database.execAsync('PRAGMA query_only = OFF');
  watch.setStatus('reachable');
  await waitFor(() => expect(watch.queue).toEqual([]));
  expect(store.getState().records.session).toHaveLength(1);
  expect(watchProblem.select(store.getState())).toBeNull();
});

test('a changed max heart rate reaches the watch', async () => {
  const { watch, store } = await openAccount();
  await store.dispatch(saveRecords([buildUpsert('profile', buildProfile({ maxHr: 187 }))]));
  expect(watch.context.maxHr).toBe(187);
});
