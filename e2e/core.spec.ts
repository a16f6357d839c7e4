import { buildTestSession, TODAY } from '../mobile/testing/builders';
import {
  createAccount,
  createAccountWith,
  createEmail,
  expect,
  pullEntities,
  queryDatabase,
  test,
} from './support/fixtures';
import { startProductionServer } from './support/production-server';
import { completeOnboarding, readSignInCode, requestCode, signIn } from './support/sign-in';

async function logMobility(phone) {
  await phone.tap('Log');
  await phone.tap('Mobility');
  await phone.tap('Save');
  await phone.tap('Back');
}

test.describe('sign-in', () => {
  test('the production entry delivers the code over SMTP, and limits requests', async ({
    openPhone,
  }) => {
    const server = await startProductionServer({ CODE_REQUESTS_PER_EMAIL: '1' });
    try {
      const phone = await openPhone(null, { apiUrl: server.apiUrl });
      const email = createEmail();
      await requestCode(phone, email);
      await phone.tap('Send a new code');
      await phone.expectText('Too many attempts. Try again in 60 minutes.');
      await expect.poll(() => server.messages).toEqual([expect.stringContaining(`To: ${email}`)]);
      const [, first, last] = server.messages[0].match(/code is (\d{3})(\d{3})/);
      await phone.fill('Code', ` ${first} ${last}`);
      await completeOnboarding(phone);
      await phone.expectText('0 sessions this week');
    } finally {
      await server.stop();
    }
  });

  test('wrong and expired codes are explained, and a new code works', async ({ openPhone }) => {
    const phone = await openPhone(null);
    const email = createEmail();
    await requestCode(phone, email);
    const code = await readSignInCode(email);
    await phone.fill('Code', code === '000000' ? '111111' : '000000');
    await phone.expectText("That code isn't right");
    queryDatabase('UPDATE sign_in_codes SET expires_at = now() WHERE email = %s', [email]);
    await phone.fill('Code', code);
    await phone.expectText('That code has expired');
    await phone.tap('Send a new code');
    await expect(phone.getField('Code')).toHaveValue('');
    await phone.fill('Code', await readSignInCode(email, code));
    await phone.expectText("What's your name?");
  });

  test('onboarding stores the choices in the profile', async ({ openPhone }) => {
    const phone = await openPhone(null);
    const email = createEmail();
    await signIn(phone, email);
    await phone.expectText("What's your name?");
    await phone.tap('Continue');
    await phone.expectText('Enter your name.');
    await phone.fill('Name', 'Zoë');
    for (const name of [
      'Imperial',
      'Continue',
      'Skip',
      'Muay Thai',
      'Continue',
      'Hevy',
      'Start logging',
    ]) {
      await phone.tap(name);
    }
    await phone.expectText('0 sessions this week');
    const query =
      'SELECT profiles.* FROM profiles JOIN users ON users.id = user_id WHERE email = %s';
    expect(queryDatabase(query, [email])).toMatchObject([
      {
        display_name: 'Zoë',
        unit_system: 'imperial',
        disciplines: ['muay_thai'],
        import_sources: ['hevy'],
      },
    ]);
  });

  test('a returning athlete is asked only for health access and finds the log', async ({
    openPhone,
  }) => {
    const account = await createAccountWith(
      buildTestSession(TODAY, { routineName: 'Morning rolls' }),
    );
    const phone = await openPhone(null);
    await signIn(phone, account.credentials.email);
    await phone.tap('Skip');
    await phone.expectText('Morning rolls');
  });

  test('a 401 keeps the queue, and another account receives none of it', async ({ openPhone }) => {
    const [account, otherAccount] = [await createAccount(), await createAccount()];
    const phone = await openPhone(account);
    const revokeTokens = ({ credentials }) =>
      queryDatabase('DELETE FROM auth_sessions WHERE user_id = %s', [credentials.userId]);
    await phone.setOffline(true);
    await logMobility(phone);
    revokeTokens(account);
    await phone.setOffline(false);
    await phone.expectText('You were signed out');

    await signIn(phone, otherAccount.credentials.email);
    await phone.tap('Skip');
    await phone.expectText('Log your first session.');
    expect(await pullEntities(otherAccount, 'session')).toEqual([]);
    revokeTokens(otherAccount);
    await phone.open('/');

    await signIn(phone, account.credentials.email);
    await phone.expectText('1 session this week');
  });
});

test.describe('logging', () => {
  test('a usual class is saved in three taps', async ({ openPhone }) => {
    const rounds = Array(5).fill({ workSec: 300, restSec: 60, avgHr: null });
    const usual = { attire: 'no_gi', durationMin: 90, intensity: 7, rounds };
    const account = await createAccountWith(buildTestSession('2027-01-05', usual));
    const phone = await openPhone(account);
    for (const name of ['Log', 'Repeat BJJ no-gi', 'Save']) await phone.tap(name);
    await phone.expectLabel('Load: 630');
    await expect
      .poll(() => pullEntities(account, 'session'))
      .toMatchObject([usual, { ...usual, localDate: TODAY }]);
  });

  test('a drag across the scale sets the intensity', async ({ openPhone }) => {
    const phone = await openPhone(await createAccount(), { path: '/log/mobility' });
    const getCell = (level) =>
      phone.screen.getByRole('radio', { name: `Intensity ${level}`, exact: true });
    await getCell(2).dragTo(getCell(8), { steps: 12 });
    await expect(getCell(8)).toBeChecked();
  });

  test('a backdated draft survives a restart and appears on a second phone', async ({
    openPhone,
  }) => {
    const account = await createAccount();
    const phone = await openPhone(account, { path: '/log/team' });
    await phone.fill('Sport', 'Rugby');
    for (const name of ['Intensity 8', 'Tired', 'Start', 'Sunday 3 January', 'Done'])
      await phone.tap(name);
    await phone.open('/log');
    await phone.tap('Continue team sport draft');
    await phone.tap('Save');
    await expect.poll(() => pullEntities(account, 'session')).toMatchObject([{ tags: ['Tired'] }]);

    const secondPhone = await openPhone(account, { path: '/history' });
    await secondPhone.expectText('28 Dec to 3 Jan');
    await secondPhone.tap('Rugby');
    await secondPhone.expectLabel('Load: 480');
  });

  test('an edit updates the comparison with the last session of the routine', async ({
    openPhone,
  }) => {
    const routine = { discipline: 'mobility', routineName: 'Hips', durationMin: 20, intensity: 3 };
    const session = buildTestSession(TODAY, routine);
    const account = await createAccountWith(
      buildTestSession('2027-01-01', routine),
      buildTestSession('2027-01-05', { ...routine, routineName: 'Neck', durationMin: 5 }),
      session,
    );
    const phone = await openPhone(account, { path: `/sessions/${session.id}` });
    await phone.tap('More actions');
    await phone.tap('Edit');
    await phone.fill('Duration', '30');
    await phone.tap('Save');
    await phone.expectLabel('Load, ↑ 30: 90');
    await phone.expectText('Was 20 min');
  });

  test('a delete and its Undo both reach the server', async ({ openPhone }) => {
    const session = buildTestSession();
    const account = await createAccountWith(session);
    const phone = await openPhone(account, { path: `/sessions/${session.id}` });
    await phone.tap('More actions');
    await phone.tap('Delete');
    await phone.expectText('Log your first session.');
    await phone.tapOverlay('Undo');
    await phone.expectText('1 session this week');
    expect(await pullEntities(account, 'session')).toEqual([session]);
  });
});

test.describe('readiness', () => {
  test('a reading entered by hand, with a decimal comma, joins the score', async ({
    openPhone,
  }) => {
    const phone = await openPhone(await createAccountWith(buildTestSession()), {
      path: '/readiness',
    });
    await phone.expectLabel('Score: 100, Ready, load only');
    await phone.tap('Enter readings');
    await phone.fill('Hours of sleep', '4,5');
    await phone.tap('Save');
    await phone.expectLabel('Score: 74, Go easy');
    await phone.expectText('Under 5 hours of sleep');
    await phone.tap('Thu 7 Jan');
    await phone.expectLabel('Score: Insufficient data');
  });

  test('the dashboard rolls over at midnight', async ({ openPhone }) => {
    const phone = await openPhone(
      await createAccountWith(buildTestSession('2027-01-02', { intensity: 5 })),
    );
    await phone.expectLabel(/Acute 300/);
    await phone.page.clock.fastForward('04:01:00');
    await phone.expectText('Sat 9 Jan');
    await phone.expectLabel(/Acute 0/);
  });
});

test.describe('sync', () => {
  test('a pending write survives a restart while the server is unreachable', async ({
    openPhone,
  }) => {
    const account = await createAccount();
    const phone = await openPhone(account);
    await phone.setServerReachable(false);
    await logMobility(phone);
    await phone.open('/');
    await phone.tap('Sync status: 1 pending');
    await phone.expectText("Couldn't reach the server");
    await phone.setServerReachable(true);
    await phone.sync();
    await phone.expectText('Nothing waiting to upload');
    expect(await pullEntities(account, 'session')).toHaveLength(1);
  });

  test('a rejected write shows its reason and can be retried', async ({ openPhone }) => {
    const phone = await openPhone(await createAccount());
    await phone.page.route('**/sync', (route) =>
      route.continue({
        postData: route.request().postData()?.replace('"durationMin":20', '"durationMin":0'),
      }),
    );
    await logMobility(phone);
    await phone.tap('Sync status: 1 failed');
    await phone.expectText('Duration min: Input should be greater than or equal to 1');
    await phone.page.unroute('**/sync');
    await phone.tap('Retry');
    await phone.expectText('Nothing waiting to upload');
  });
});
