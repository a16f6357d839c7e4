import messages from '../mobile/targets/watch-messages.json';
import { createAccount, expect, pullEntities, test } from './support/fixtures';
import { signIn } from './support/sign-in';

const callWatch = (phone, method, argument = undefined) =>
  phone.page.evaluate(
    ([name, value]) => globalThis.fakes.watchLink[name](value),
    [method, argument],
  );
const readQueue = (phone) => phone.page.evaluate(() => globalThis.fakes.watchLink.queue);
const readContext = (phone) => phone.page.evaluate(() => globalThis.fakes.watchLink.context);

async function openSettings(openPhone, account, options = {}) {
  const phone = await openPhone(account, { path: '/settings', ...options });
  await phone.expectText('Watch connected');
  return phone;
}

async function signOut(phone) {
  await phone.tap('Sign out');
  await phone.tapOverlay('Sign out');
}

test('the watch queues a session while the phone is unreachable', async ({ openPhone }) => {
  const account = await createAccount({ profile: { maxHr: 188 } });
  const phone = await openSettings(openPhone, account);
  expect(await readContext(phone)).toMatchObject({ maxHr: 188 });
  await callWatch(phone, 'setStatus', 'installed');
  await callWatch(phone, 'finishSession');
  await phone.expectText('Sessions wait on the watch');
  expect(await readQueue(phone)).toHaveLength(1);

  await callWatch(phone, 'setStatus', 'reachable');
  await phone.expectText('Boxing · Today');
  await expect.poll(() => readQueue(phone)).toEqual([]);
  await expect
    .poll(() => pullEntities(account, 'session'))
    .toMatchObject([
      { source: 'watch', hrZoneSec: messages.session.hrZoneSec, rounds: messages.session.rounds },
    ]);
});

test('a repeated delivery stores one session', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openSettings(openPhone, account);
  const json = JSON.stringify({ ...messages.session, accountId: account.credentials.userId });
  await callWatch(phone, 'deliver', json);
  await callWatch(phone, 'deliver', json);
  // Deliveries are stored in order, so this one arrives after the repeat.
  await callWatch(phone, 'finishSession', { discipline: 'wrestling' });
  const pullDisciplines = async () =>
    (await pullEntities(account, 'session')).map(({ discipline }) => discipline).sort();
  await expect.poll(pullDisciplines).toEqual(['boxing', 'wrestling']);
});

test('the same workout from the health store is not counted twice', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openSettings(openPhone, account, {
    localValues: { healthAccess: 'granted' },
  });
  const { startAt, durationMin } = messages.session;
  await callWatch(phone, 'finishSession', { startAt });
  await phone.expectText('Last session');
  const startMs = Date.parse(startAt);
  await phone.page.evaluate(
    (workout) => {
      globalThis.fakes.healthStore.addWorkout(workout);
      return globalThis.fakes.healthStore.runBackgroundTask();
    },
    { activityType: 'boxing', startMs, endMs: startMs + durationMin * 60_000 },
  );
  await expect
    .poll(() => pullEntities(account, 'session'))
    .toMatchObject([{ source: 'watch', mergedIds: [expect.any(String)] }]);
});

test('an unreadable session stays on the watch, and Settings says so', async ({ openPhone }) => {
  const phone = await openSettings(openPhone, await createAccount());
  await callWatch(phone, 'finishSession', { version: 2 });
  await phone.expectText("Couldn't read a watch session");
  expect(await readQueue(phone)).toHaveLength(1);
});

test("one account's session never lands in another", async ({ openPhone }) => {
  const [firstAccount, secondAccount] = [await createAccount(), await createAccount()];
  const phone = await openSettings(openPhone, firstAccount);
  await callWatch(phone, 'setStatus', 'installed');
  await callWatch(phone, 'finishSession');
  const [waitingSession] = await readQueue(phone);
  await signOut(phone);
  await signIn(phone, secondAccount.credentials.email);
  await expect
    .poll(() => readContext(phone))
    .toMatchObject({ accountId: secondAccount.credentials.userId });

  await callWatch(phone, 'setStatus', 'reachable');
  await callWatch(phone, 'deliver', JSON.stringify(waitingSession));
  await callWatch(phone, 'finishSession', { discipline: 'wrestling' });
  await expect
    .poll(() => pullEntities(secondAccount, 'session'))
    .toMatchObject([{ discipline: 'wrestling' }]);
  expect(await readQueue(phone)).toEqual([waitingSession]);
});
