// Loading the page again stands in for killing the app: it ends the SQLite worker mid-statement.
import { range } from 'es-toolkit';

import { addDays } from '@/domain/dates/local-date';

import { TODAY } from '../mobile/testing/builders';
import { chooseFiles } from './support/choose-files';
import { createAccount, expect, pullEntities, test } from './support/fixtures';

/** From now on the app's SQLite worker never receives a COMMIT. Resolves when one is dropped. */
async function blockCommits(phone) {
  await phone.page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message.data?.source === 'COMMIT') globalThis.isCommitBlocked = true;
      else postMessage.call(this, message, ...rest);
    };
  });
  return () =>
    phone.page.waitForFunction(() => globalThis.isCommitBlocked, null, { timeout: 60_000 });
}

test('killed during a save, the session is still a draft and saves once', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/log/mobility' });
  await phone.fill('Notes', 'Hips and spine');
  const waitForBlockedCommit = await blockCommits(phone);
  await phone.tap('Save');
  await waitForBlockedCommit();

  await phone.open('/');
  await phone.expectText('Log your first session.');
  for (const name of ['Log', 'Continue mobility draft', 'Save']) await phone.tap(name);
  await expect
    .poll(() => pullEntities(account, 'session'))
    .toMatchObject([{ notes: 'Hips and spine' }]);
});

test('killed during an import, nothing is stored and the file imports again', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const lines = [
    'Activity ID,Activity Date,Activity Name,Activity Type,Elapsed Time,Distance (mi)',
    ...range(1, 451).map((index) => `${index},${addDays(TODAY, -index)} 07:00:00,Run,Run,1680,3.1`),
  ];
  const phone = await openPhone(account, { path: '/import' });
  await chooseFiles(phone, 'Choose file', { 'activities.csv': lines });
  const waitForBlockedCommit = await blockCommits(phone);
  await phone.tap('Import 450 sessions');
  await waitForBlockedCommit();

  await phone.open('/import');
  await chooseFiles(phone, 'Choose file', { 'activities.csv': lines });
  await phone.tap('Import 450 sessions');
  await expect.poll(async () => (await pullEntities(account, 'session')).length).toBe(450);
});

test('killed after the server applied a push, the replay adds nothing', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/log/mobility' });
  await phone.page.route('**/sync', (route) => route.fetch(), { times: 1 });
  await phone.tap('Save');
  await expect.poll(() => pullEntities(account, 'session')).toHaveLength(1);

  await phone.open('/');
  await phone.expectText('1 session this week');
  expect(await pullEntities(account, 'session')).toHaveLength(1);
});
