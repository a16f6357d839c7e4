import { buildUpsert } from '@/domain/records/changes';

import { readGym, seedDemoGym } from '../../mobile/dev/demo/gym';
import { buildTestSession, TODAY } from '../../mobile/testing/builders';
import { failRequests } from '../support/coach';
import { createAccount, expect, test } from '../support/fixtures';
import { chooseMenuAction, createGymMember, shareSessions } from '../support/gym';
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
  await phone.expectText('Minutes this week');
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
  await phone.setOffline(true);
  await phone.expectText('Gyms need a connection');
  await captureScreen(phone, 'gym-none-offline');
  await phone.setOffline(false);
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
  await chooseMenuAction(phone, 'Weekly challenge');
  await phone.expectText('No challenge yet');
  await captureScreen(phone, 'gym-challenge-empty');
  await phone.tap('Back');
  await phone.tap('Set a weekly challenge');
  await phone.setServerReachable(false);
  await phone.tap('Set challenge');
  await phone.expectText("Couldn't set the challenge");
  await captureScreen(phone, 'gym-challenge-form-error');
  await phone.setServerReachable(true);
  await phone.tap('Set challenge');
  await phone.tap('Join the challenge');
  await expect(phone.page.getByText('Your total counts every session')).toBeVisible();
  await captureScreen(phone, 'gym-challenge-join');

  await phone.setServerReachable(false);
  await phone.open('/gym');
  await phone.expectText('This may be out of date');
  await captureScreen(phone, 'gym-error');
});

test('long names, a failed first load and a removal', async ({ openPhone }) => {
  test.slow();
  const session = buildTestSession(TODAY, {
    routineName: 'Competition class with shark tank and positional rounds from bad spots',
    durationMin: 1_240,
    intensity: 10,
    rounds: Array(24).fill({ workSec: 300, restSec: 60, avgHr: null }),
    techniques: ['Berimbolo', 'Single-leg X sweep', 'Bow and arrow choke', 'Knee cut', 'Arm drag'],
  });
  const creator = await createGymMember('Maximiliana Featherstonehaugh-Smythe', {
    sessions: [session],
  });
  const member = await createGymMember('Tom', { gymMember: creator });
  const name = 'Northside Brazilian Jiu-Jitsu and Mixed Martial Arts Academy';
  const weekStart = '2027-01-04';
  await creator.api.send((client) => client.PATCH('/gyms/current', { body: { name } }));
  await creator.api.send((client) =>
    client.PUT('/gyms/current/challenge', { body: { weekStart, metric: 'load', target: 12_000 } }),
  );
  for (const { api } of [creator, member]) {
    await api.send((client) =>
      client.PUT('/gyms/current/challenge/entry', { body: { weekStart } }),
    );
  }
  await shareSessions(creator, [session]);

  const phone = await openPhone(member, { path: '/gym' });
  await phone.expectText('Berimbolo');
  await phone.expectText('3 days left');
  await captureScreen(phone, 'gym-long-feed');
  await chooseMenuAction(phone, 'Members and code');
  await captureScreen(phone, 'gym-long-members');
  await phone.open('/gym/challenge');
  await phone.expectText('target reached');
  await captureScreen(phone, 'gym-long-challenge');

  // Next week's leaderboard has no cached copy.
  await failRequests(phone, '/gyms/current/challenge?weekStart=2027-01-11', 503, 'unavailable');
  await phone.page.clock.setSystemTime('2027-01-11T09:00:00Z');
  await phone.open('/gym/challenge');
  await phone.expectText("Couldn't load the leaderboard");
  await captureScreen(phone, 'gym-challenge-error');

  const params = { path: { membership_id: (await readGym(member)).membership.id } };
  await creator.api.send((client) =>
    client.DELETE('/gyms/current/members/{membership_id}', { params }),
  );
  await phone.expectText("You're no longer in");
  await captureScreen(phone, 'gym-removed');
});
