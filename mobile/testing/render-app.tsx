import { act, renderRouter } from 'expo-router/testing-library';

import { getDatabaseName } from '@/account/account';
import { AccountManager } from '@/account/account-manager';
import { buildUpsert } from '@/domain/records/changes';
import { AppProviders } from '@/screens/shell/app-providers';
import { KeyValueStore } from '@/storage/key-value-store';
import { RecordRepository } from '@/storage/record-repository';

import { createMemoryServices } from '../dev/in-memory/services';
import { buildProfile, CREDENTIALS, NOW } from './builders';

/** Services whose account is signed in and onboarded, with `changes` already synced. */
export async function createSignedInServices({
  changes = [],
  localValues = {},
  profile = buildProfile(),
  ...overrides
} = {}) {
  const services = createMemoryServices({ clock: { now: () => NOW }, ...overrides });
  const database = await services.databaseFiles.open(getDatabaseName(CREDENTIALS.userId));
  const repository = await RecordRepository.open(database);
  const records = profile ? [buildUpsert('profile', profile), ...changes] : changes;
  await repository.applyPulledPage(
    records.map((change) => ({ ...change, updatedAt: 1 })),
    0,
    true,
  );
  const keyValueStore = new KeyValueStore(services.keyValueBackend, CREDENTIALS.userId);
  for (const [key, value] of Object.entries({ healthAccess: 'skipped', ...localValues })) {
    await keyValueStore.write(key, value);
  }
  await services.credentialStore.write(CREDENTIALS);
  return services;
}

const managers = [];

afterEach(async () => {
  // Signing out stops each account's timers, which were set before renderRouter faked them.
  jest.useRealTimers();
  await act(() => Promise.all(managers.splice(0).map((manager) => manager.signOut())));
});

/** Renders the real routes at `path`. Reusing `services` is a restart of the app. */
export async function renderAppWith(services, path = '/') {
  const manager = new AccountManager(services);
  managers.push(manager);
  await manager.restore();
  const wrapper = ({ children }) => (
    <AppProviders accountManager={manager}>{children}</AppProviders>
  );
  renderRouter('src/app', {
    initialUrl: path,
    wrapper,
  });
  await act(async () => undefined);
  return { services, accountManager: manager, store: manager.getState().account?.store };
}

/** `options` holds `changes`, `profile`, `localValues` and any service to replace. */
export async function renderApp(path = '/', options = {}) {
  return renderAppWith(await createSignedInServices(options), path);
}
