import { buildUpsert } from '@/domain/records/changes';

import { seedDemoGym } from '../../mobile/dev/demo/gym';
import { buildTestSession, TODAY } from '../../mobile/testing/builders';
import { createAccount, expect, test } from '../support/fixtures';
import { chooseMenuAction } from '../support/gym';
import { captureScreen, captureScrolled } from './capture';

test('a gym with members', async ({ openPhone }) => {
  test.slow();
  const session = buildTestSession(TODAY, { durationMin: 220, intensity: 7 });
  const account = await createAccount({ changes: [buildUpsert('session', session)] });
  await seedDemoGym(process.env.E2E_API_URL, account, TODAY);
  const phone = await openPhone(account, { path: '/gym' });
  await phone.expectText('3 days left');
  await phone.expectLabel(/^Fire/);
  await captureScreen(phone, 'gym-feed');
  await phone.tap('React');
  await captureScreen(phone, 'gym-reaction-choice');
  await captureScrolled(phone, 'gym-feed-scrolled');

  await chooseMenuAction(phone, 'Weekly challenge');
  await phone.expectText('This week');
  await captureScreen(phone, 'gym-challenge');
  await chooseMenuAction(phone, 'Change challenge');
  await captureScreen(phone, 'gym-challenge-form');

  await phone.open('/gym/members');
  await phone.expectText('Marcus');
  await captureScreen(phone, 'gym-members');

  await phone.open(`/sessions/${session.id}`);
  await phone.tap('Share with gym');
  await phone.expectText('Visible to');
  await phone.page.evaluate(() => globalThis.fakes.pushService.panelActions[1].run());
  await captureScrolled(phone, 'gym-share-and-banner');

  await phone.open('/settings/delete-account');
  await phone.expectText('Gym membership');
  await captureScreen(phone, 'gym-delete-account');

  await phone.open('/gym');
  await phone.expectText('3 days left');
  await phone.setOffline(true);
  await phone.expectText("You're offline");
  await captureScreen(phone, 'gym-offline');
});

test('joining and creating a gym', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone(await createAccount(), { path: '/gym' });
  await phone.expectText("You're not in a gym");
  await captureScreen(phone, 'gym-none');
  await phone.tap('Join with a code');
  await phone.fill('Gym code', '000000');
  await phone.tap('Join gym');
  await phone.expectText('No gym has that code');
  await captureScreen(phone, 'gym-join-error');
  await phone.tap('Close');

  await phone.tap('Create a gym');
  await phone.fill('Gym name', 'Northside Brazilian Jiu-Jitsu and Mixed Martial Arts Academy');
  await phone.tap('Create gym');
  await phone.expectText('Nothing shared yet');
  await captureScreen(phone, 'gym-empty');
  await phone.tap('Set a weekly challenge');
  await phone.tap('Set challenge');
  await phone.tap('Join the challenge');
  await expect(phone.page.getByText('Your total counts every session')).toBeVisible();
  await captureScreen(phone, 'gym-challenge-join');

  await phone.setServerReachable(false);
  await phone.open('/gym');
  await phone.expectText('This may be out of date');
  await captureScreen(phone, 'gym-error');
});
