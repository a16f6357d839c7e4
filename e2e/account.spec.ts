import { buildUpsert } from '@/domain/records/changes';

import { CREDENTIALS_KEY } from '../mobile/dev/fakes/credential-store';
import { buildTestSession, TODAY } from '../mobile/testing/builders';
import { confirmDeletion, deleteOnServer, readExport } from './support/account';
import { createAccount, expect, queryDatabase, test } from './support/fixtures';
import { completeOnboarding, signIn } from './support/sign-in';

const DELETE_PATH = '/settings/delete-account';
const SESSION_NOTES = 'Notes that only this account has';
const INTACT = { hasLog: true, hasKeys: true, hasToken: true };
const ERASED = { hasLog: false, hasKeys: false, hasToken: false };

function createLoggedAccount() {
  const session = buildTestSession(TODAY, { notes: SESSION_NOTES });
  return createAccount({ changes: [buildUpsert('session', session)] });
}

/** The user's rows in `users` and in every table with a `user_id` column. */
function countServerRows({ credentials }) {
  const tables = queryDatabase(
    "SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'",
  );
  const selects = [
    'SELECT id FROM users',
    ...tables.map(({ table_name }) => `SELECT user_id FROM ${table_name}`),
  ];
  const query = `SELECT count(*) FROM (${selects.join(' UNION ALL ')}) AS owners WHERE id = %s`;
  return queryDatabase(query, [credentials.userId])[0].count;
}

/** Reads the browser's storage directly, including the bytes of SQLite's files. */
function inspectDevice(phone, { credentials }) {
  return phone.page.evaluate(
    async ([userId, credentialsKey, notes]) => {
      async function containsNotes(handle) {
        if (handle.kind === 'file') return (await (await handle.getFile()).text()).includes(notes);
        for await (const child of handle.values()) if (await containsNotes(child)) return true;
        return false;
      }
      return {
        hasLog: await containsNotes(await navigator.storage.getDirectory()),
        hasKeys: Object.keys(localStorage).some((key) => key.includes(userId)),
        hasToken: localStorage.getItem(credentialsKey) !== null,
      };
    },
    [credentials.userId, CREDENTIALS_KEY, SESSION_NOTES],
  );
}

async function openDeleteScreen(openPhone, account) {
  const phone = await openPhone(account, { path: DELETE_PATH });
  await phone.expectText("This can't be undone");
  return phone;
}

/** The server receives the deletion, then the phone hears nothing from it. */
async function loseDeletionResponse(phone) {
  await phone.setServerReachable(false);
  await phone.page.route('**/account', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await confirmDeletion(phone);
  await phone.expectText("Couldn't reach the server");
  await phone.page.unroute('**/account');
}

test('deletion erases the account from PostgreSQL and from the phone', async ({ openPhone }) => {
  const account = await createLoggedAccount();
  const phone = await openDeleteScreen(openPhone, account);
  expect(await inspectDevice(phone, account)).toEqual(INTACT);
  await confirmDeletion(phone);
  await phone.expectText('Your account is deleted');
  expect(countServerRows(account)).toBe(0);
  expect(await inspectDevice(phone, account)).toEqual(ERASED);
  expect(await phone.page.evaluate(() => globalThis.fakes.watchLink.context)).toBeNull();
});

test('cancelling the confirmation deletes nothing', async ({ openPhone }) => {
  const account = await createLoggedAccount();
  const phone = await openDeleteScreen(openPhone, account);
  const expectedRowCount = countServerRows(account);
  await phone.tap('Delete account');
  await phone.tapOverlay('Cancel');
  await phone.sync();
  expect(countServerRows(account)).toBe(expectedRowCount);
});

test('acceptance 10: with the server unreachable, deletion shows an error and keeps the data', async ({
  openPhone,
}) => {
  const account = await createLoggedAccount();
  const phone = await openDeleteScreen(openPhone, account);
  const expectedRowCount = countServerRows(account);
  await phone.setServerReachable(false);
  await confirmDeletion(phone);
  await phone.expectText("Couldn't reach the server");

  await phone.open(DELETE_PATH);
  const file = await readExport(phone, 'Export my data first');
  expect(file.records.session).toMatchObject([{ notes: SESSION_NOTES }]);
  expect(await inspectDevice(phone, account)).toEqual(INTACT);
  expect(countServerRows(account)).toBe(expectedRowCount);
});

test('an expired token deletes nothing and asks to sign in again', async ({ openPhone }) => {
  const account = await createLoggedAccount();
  const phone = await openDeleteScreen(openPhone, account);
  await phone.page.route('**/account', async (route) => {
    queryDatabase('DELETE FROM auth_sessions WHERE user_id = %s', [account.credentials.userId]);
    await route.continue();
  });
  await confirmDeletion(phone);
  await expect(phone.page.getByText('Sign in again to delete your account')).toBeVisible();
  await expect.poll(() => inspectDevice(phone, account)).toEqual({ ...INTACT, hasToken: false });
  expect(countServerRows(account)).toBeGreaterThan(0);
});

test('after a lost response, the next launch takes account_deleted as the confirmation', async ({
  openPhone,
}) => {
  const account = await createLoggedAccount();
  const phone = await openDeleteScreen(openPhone, account);
  await loseDeletionResponse(phone);
  expect(countServerRows(account)).toBe(0);
  expect(await inspectDevice(phone, account)).toEqual(INTACT);

  await phone.page.goto('about:blank');
  await phone.setServerReachable(true);
  await phone.open();
  await phone.expectText('Your account is deleted');
  expect(await inspectDevice(phone, account)).toEqual(ERASED);
});

test('after a lost response, the screen does not offer to keep the account', async ({
  openPhone,
}) => {
  const phone = await openDeleteScreen(openPhone, await createLoggedAccount());
  await loseDeletionResponse(phone);
  await phone.expectText('If the server already deleted your account');
  await phone.expectNoText('Keep account');
});

test('Back during the request keeps the screen open for its failure', async ({ openPhone }) => {
  const phone = await openDeleteScreen(openPhone, await createLoggedAccount());
  const heldRoute = new Promise((resolve) => phone.page.route('**/account', resolve));
  await confirmDeletion(phone);
  await phone.expectText('Deleting');
  await phone.tap('Back');
  await (await heldRoute).abort();
  await phone.expectText("Couldn't reach the server");
});

test('a launch after a kill during clearing finishes it without the server', async ({
  openPhone,
}) => {
  const account = await createLoggedAccount();
  const phone = await openDeleteScreen(openPhone, account);
  await phone.page.evaluate(() => {
    globalThis.fakes.watchLink.clear = () => new Promise(() => undefined);
  });
  await confirmDeletion(phone);
  await phone.expectText('Clearing this phone');
  await phone.setServerReachable(false);
  await phone.open();
  await phone.expectText('Your account is deleted');
  expect(await inspectDevice(phone, account)).toEqual(ERASED);
});

test('a second phone keeps its copy until the athlete has exported and erased it', async ({
  openPhone,
}) => {
  const account = await createLoggedAccount();
  const secondPhone = await openPhone(account, { path: '/log/mobility' });
  await secondPhone.setOffline(true);
  await secondPhone.tap('Save');
  const firstPhone = await openDeleteScreen(openPhone, account);
  await confirmDeletion(firstPhone);
  await firstPhone.expectText('Your account is deleted');

  await secondPhone.setOffline(false);
  await secondPhone.expectText('This account was deleted');
  expect(countServerRows(account)).toBe(0);
  await expect
    .poll(() => inspectDevice(secondPhone, account))
    .toEqual({ ...INTACT, hasToken: false });

  const file = await readExport(secondPhone, 'Export this copy');
  expect(file.records.session).toHaveLength(2);
  expect(file.unsyncedWrites).toMatchObject([{ type: 'session' }]);

  await secondPhone.tap('Erase copy');
  await secondPhone.tap('Erase forever');
  await expect(secondPhone.page.getByText('Copy erased')).toBeVisible();
  expect(await inspectDevice(secondPhone, account)).toEqual(ERASED);
});

test('signing up again with the same email opens an empty dashboard', async ({ openPhone }) => {
  const account = await createLoggedAccount();
  const phone = await openDeleteScreen(openPhone, account);
  await confirmDeletion(phone);
  await phone.tap('Done');
  await signIn(phone, account.credentials.email);
  await completeOnboarding(phone);
  await phone.expectText('Log your first session.');
});

test('a copy that was kept can be erased later from Settings', async ({ openPhone }) => {
  const account = await createLoggedAccount();
  const phone = await openDeleteScreen(openPhone, account);
  await deleteOnServer(account);
  await phone.open();
  await phone.tap('Keep for now');
  await signIn(phone, (await createAccount()).credentials.email);
  await phone.tap('Skip');
  await phone.expectText('Log your first session.');
  await phone.open('/settings');
  for (const label of ['Copy of a deleted account', 'Erase copy', 'Erase forever']) {
    await phone.tap(label);
  }
  await expect(phone.page.getByText('Copy erased')).toBeVisible();
  await phone.expectNoText('Copy of a deleted account');
  expect(await inspectDevice(phone, account)).toEqual({ ...ERASED, hasToken: true });
});
