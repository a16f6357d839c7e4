import { buildHealthReading } from '@/domain/readiness/health-day';
import { buildUpsert } from '@/domain/records/changes';

import { CREDENTIALS_KEY } from '../../mobile/dev/fakes/credential-store';
import { buildTestSession, TODAY } from '../../mobile/testing/builders';
import { createAccount, createDemoAccount, createEmail, test } from '../support/fixtures';
import { readSignInCode, requestCode } from '../support/sign-in';
import { captureScreen, captureScrolled } from './capture';

test('onboarding and empty states', async ({ openPhone }) => {
  const phone = await openPhone(null);
  const email = createEmail();
  await captureScreen(phone, 'welcome');
  await phone.tap('Continue with email');
  await phone.tap('Send code');
  await captureScreen(phone, 'email-error');
  await requestCode(phone, email);
  await phone.fill('Code', '000000');
  await phone.expectText("That code isn't right");
  await captureScreen(phone, 'code-error');
  await phone.fill('Code', await readSignInCode(email));
  await phone.fill('Name', 'Ana');
  for (const [name, button] of [
    ['name', 'Continue'],
    ['health', 'Skip'],
    ['disciplines', 'Continue'],
    ['sources', 'Start logging'],
  ]) {
    await captureScreen(phone, `onboarding-${name}`);
    await phone.tap(button);
  }
  await phone.expectText('0 sessions this week');
  await captureScreen(phone, 'dashboard-empty');
  for (const [name, button, dismiss] of [
    ['log-picker', 'Log', 'Close'],
    ['menu', 'Menu', 'Close'],
    ['history', 'History', 'Back'],
    ['readiness', 'Readiness', 'Back'],
    ['sync', 'Sync status', 'Back'],
  ]) {
    await phone.tap(button);
    await captureScreen(phone, `${name}-empty`);
    await phone.tap(dismiss);
  }
  await phone.open('/sessions/unknown');
  await captureScreen(phone, 'session-missing');
});

test('demo account', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount());
  await captureScreen(phone, 'dashboard');
  await phone.tap('Log');
  await captureScreen(phone, 'log-picker');
  await phone.tap('Team sport');
  await captureScreen(phone, 'logger-team');
  await phone.tap('Start');
  await captureScreen(phone, 'logger-start');
  await phone.open('/menu');
  await captureScreen(phone, 'menu');
  await phone.tap('Readiness');
  await captureScreen(phone, 'readiness');
  await captureScrolled(phone, 'readiness-load');
  await phone.tap('Enter readings');
  await phone.fill('Resting heart rate', '500');
  await phone.tap('Save');
  await captureScreen(phone, 'readings-error');
  await phone.open('/history');
  await captureScreen(phone, 'history');
  await phone.tap('Combat');
  await phone.tap('Search and tags');
  await captureScreen(phone, 'history-filters');
  await phone.tap('Go to date');
  await captureScreen(phone, 'history-calendar');
  await phone.tap('Thursday 7 January');
  await phone.fill('Search sessions', 'capoeira');
  await phone.expectText('No sessions match');
  await captureScreen(phone, 'history-no-match');
  await phone.tap('Clear filters');
  await phone.tap(/^BJJ no-gi/);
  await captureScreen(phone, 'session');
  await captureScrolled(phone, 'session-scrolled');
});

test('long content, offline', async ({ openPhone }) => {
  const session = buildTestSession(TODAY, {
    discipline: 'mobility',
    routineName: 'Hips, thoracic spine and the ankle routine from the physiotherapist',
    durationMin: 1_440,
    intensity: 10,
    notes: 'Held every stretch for two minutes and breathed through it. '.repeat(6),
    tags: ['Recovery week after the championships', 'Hotel'],
  });
  const phone = await openPhone(
    await createAccount({ changes: [buildUpsert('session', session)] }),
  );
  await phone.setOffline(true);
  for (const name of ['Log', 'Repeat', 'Save']) await phone.tap(name);
  await phone.expectText('Saved on this phone');
  await captureScreen(phone, 'session-long-offline');
  await phone.tap('Back');
  await captureScreen(phone, 'dashboard-long-offline');
  await phone.tap('Sync status');
  await captureScreen(phone, 'sync-offline');
  for (const name of ['Back', 'History', 'Hips', 'More actions']) await phone.tap(name);
  await captureScreen(phone, 'session-actions');
  await phone.tap('Delete');
  await phone.expectText('This week');
  await captureScreen(phone, 'history-undo');
});

test('low readiness and a failed sync', async ({ openPhone }) => {
  const sleep = buildHealthReading({
    date: TODAY,
    source: 'manual',
    metric: 'sleep_min',
    value: 200,
  });
  const changes = [
    buildUpsert('session', buildTestSession(TODAY)),
    buildUpsert('healthReading', sleep),
  ];
  const phone = await openPhone(await createAccount({ changes }), { path: '/readiness' });
  await captureScreen(phone, 'readiness-low');
  await phone.page.route('**/sync', (route) =>
    route.continue({
      postData: route.request().postData()?.replace('"durationMin":20', '"durationMin":0'),
    }),
  );
  for (const name of ['Back', 'Log', 'Mobility']) await phone.tap(name);
  await captureScreen(phone, 'logger-mobility');
  await phone.tap('Save');
  await phone.expectText("Couldn't upload this session");
  await captureScreen(phone, 'session-rejected');
  await phone.tap('Back');
  await captureScreen(phone, 'dashboard-failed');
  await phone.setServerReachable(false);
  for (const name of ['Sync status', 'Sync now']) await phone.tap(name);
  await phone.expectText('The last sync failed');
  await captureScreen(phone, 'sync-failed');
});

test('an account that cannot be opened', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount());
  await phone.page.evaluate((key) => localStorage.setItem(key, '{'), CREDENTIALS_KEY);
  await phone.open('/');
  await phone.expectText('Try again');
  await captureScreen(phone, 'open-failed');
});
