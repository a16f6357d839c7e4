import { readFile } from 'node:fs/promises';

import { range } from 'es-toolkit';

import { addDays } from '@/domain/dates/local-date';
import { formatInvitation } from '@/domain/gym/join-code';
import { buildUpsert } from '@/domain/records/changes';

import { readGym, seedDemoGym } from '../mobile/dev/demo/gym';
import { buildTestSession, TODAY } from '../mobile/testing/builders';
import { delayRequest, failRequests } from './support/coach';
import { createAccount, expect, test } from './support/fixtures';
import { chooseMenuAction, createGymMember, shareSessions } from './support/gym';

test('acceptance 11: a session is absent from the feed until it is shared', async ({
  openPhone,
}) => {
  const session = buildTestSession(TODAY, { routineName: 'Open mat', notes: 'Sore ribs' });
  const ana = await createGymMember('Ana', { sessions: [session] });
  const marcus = await createGymMember('Marcus', { gymMember: ana });
  const marcusPhone = await openPhone(marcus, { path: '/gym' });
  const anaPhone = await openPhone(ana, { path: `/sessions/${session.id}` });
  await anaPhone.expectText('What your gym would see');
  await marcusPhone.expectText('Nothing shared yet');

  await anaPhone.tap('Share with gym');
  await marcusPhone.expectText('Open mat');
  await marcusPhone.expectNoText('Sore ribs');

  await anaPhone.tap('Share with gym');
  await marcusPhone.expectText('Nothing shared yet');
});

test('two members see reactions, the leaderboard and a removal live', async ({ openPhone }) => {
  test.slow();
  const session = buildTestSession(TODAY, { routineName: 'Open mat', durationMin: 75 });
  const ana = await createGymMember('Ana', { sessions: [session] });
  const marcus = await createGymMember('Marcus', { gymMember: ana });
  await shareSessions(ana, [session]);
  const anaPhone = await openPhone(ana, { path: '/gym' });
  const marcusPhone = await openPhone(marcus, { path: '/gym' });

  await marcusPhone.tap('React');
  await marcusPhone.tap('Fire');
  await anaPhone.expectLabel('Fire: 1');
  await anaPhone.tap('Fire');
  await marcusPhone.expectLabel('Fire: 2');
  await marcusPhone.tap('Fire');
  await anaPhone.expectLabel('Fire: 1');

  await anaPhone.tap('Set a weekly challenge');
  await anaPhone.tap('Set challenge');
  await marcusPhone.page.getByRole('button', { name: /Ana set a new weekly challenge/ }).click();
  await expect(marcusPhone.page).toHaveURL(/\/gym\/challenge$/);
  await marcusPhone.expectText('3 days left');
  await anaPhone.tap('Join the challenge');
  await anaPhone.tapOverlay('Join');
  await marcusPhone.expectLabel('1 Ana: 75');

  await chooseMenuAction(anaPhone, 'Members and code');
  await anaPhone.tap('Remove Marcus');
  await anaPhone.tapOverlay('Remove');
  await marcusPhone.expectText("You're not in a gym");
  await marcusPhone.expectText("You're no longer in Northside");
});

test('an athlete who leaves and rejoins starts with nothing shared', async ({ openPhone }) => {
  const session = buildTestSession(TODAY, { routineName: 'Open mat' });
  const ana = await createGymMember('Ana');
  const marcus = await createGymMember('Marcus', { gymMember: ana, sessions: [session] });
  await shareSessions(marcus, [session]);
  const phone = await openPhone(marcus, { path: '/gym' });
  await phone.expectText('Open mat');
  await chooseMenuAction(phone, 'Leave gym');
  await phone.tapOverlay('Leave');
  await phone.expectText("You're not in a gym");
  await phone.expectNoText('no longer in');

  await phone.tap('Join with a code');
  await phone.fill('Gym code', '000000');
  await phone.tap('Join gym');
  await phone.expectText('No gym has that code');
  await phone.fill('Gym code', (await readGym(ana)).joinCode.toLowerCase());
  await phone.tap('Join gym');
  await phone.expectText('Nothing shared yet');
  await phone.open(`/sessions/${session.id}`);
  await expect(phone.screen.getByRole('switch', { name: 'Share with gym' })).not.toBeChecked();
});

test('an athlete creates and renames a gym, and replaces its code', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/gym' });
  await phone.tap('Create a gym');
  await phone.fill('Gym name', 'Northside');
  await phone.tap('Create gym');
  await chooseMenuAction(phone, 'Rename gym');
  await phone.fill('Gym name', 'Southside');
  await phone.tap('Save');
  await phone.expectText('Southside');

  const { joinCode } = await readGym(account);
  await phone.tap('Invite training partners');
  await phone.expectText(joinCode);
  await phone.tap('Replace code');
  await phone.tapOverlay('Replace');
  await phone.expectNoText(joinCode);
  await phone.expectText((await readGym(account)).joinCode);
});

test('without a gym, session detail leads to joining one and back', async ({ openPhone }) => {
  const session = buildTestSession(TODAY);
  const { joinCode } = await readGym(await createGymMember('Ana'));
  const account = await createAccount({ changes: [buildUpsert('session', session)] });
  const phone = await openPhone(account, { path: `/sessions/${session.id}` });
  await phone.tap('Share with gym');
  await phone.tap('Join with a code');
  await phone.fill('Gym code', formatInvitation('Northside', joinCode));
  await phone.tap('Join gym');
  await phone.expectText('Nothing shared yet');
  await phone.tap('Back');
  await expect(phone.screen.getByRole('switch', { name: 'Share with gym' })).not.toBeChecked();
});

test('no banner covers the round timer', async ({ openPhone }) => {
  const phone = await openPhone(await createGymMember('Ana'), { path: '/timer' });
  await phone.page.evaluate(() => globalThis.fakes.pushService.panelActions[1].run());
  await phone.tap('Start');
  await phone.expectText('Get ready');
  expect(await phone.page.getByRole('button', { name: 'Dismiss' }).count()).toBe(0);
});

test('a feed that fails to load says so, and recovers by itself', async ({ openPhone }) => {
  const ana = await createGymMember('Ana');
  const phone = await openPhone(await createAccount(), { path: '/gym' });
  const restore = await failRequests(phone, '/gyms/current/feed', 503, 'database_unavailable');
  await phone.tap('Join with a code');
  await phone.fill('Gym code', (await readGym(ana)).joinCode);
  await phone.tap('Join gym');
  await phone.expectText("Couldn't load the feed");
  await restore();
  await phone.expectText('Nothing shared yet');
});

test('scrolling loads older pages of the feed', async ({ openPhone }) => {
  const sessions = range(25).map((daysAgo) =>
    buildTestSession(addDays(TODAY, -daysAgo), { routineName: `Class ${daysAgo}` }),
  );
  const ana = await createGymMember('Ana', { sessions });
  await shareSessions(ana, sessions);
  const phone = await openPhone(ana, { path: '/gym' });
  await phone.screen.getByText('Class 0').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2_000);
    expect(await phone.screen.getByText('Class 24').count()).toBe(1);
  }).toPass();
});

test('offline, the cached feed shows and a reaction is reverted', async ({ openPhone }) => {
  const session = buildTestSession(TODAY, { routineName: 'Open mat' });
  const ana = await createGymMember('Ana', { sessions: [session] });
  await shareSessions(ana, [session]);
  const phone = await openPhone(ana, { path: '/gym' });
  await phone.expectText('Open mat');
  await phone.setOffline(true);
  await phone.expectText("You're offline");
  await phone.tap('React');
  await phone.tap('Fire');
  await expect(phone.page.getByText("Couldn't reach the server")).toBeVisible();
  await phone.expectNoText('🔥');
  await phone.expectText('Open mat');
});

test('a refresh that was under way does not undo a reaction', async ({ openPhone }) => {
  const sessions = ['Open mat', 'Drills'].map((routineName) =>
    buildTestSession(TODAY, { routineName }),
  );
  const ana = await createGymMember('Ana', { sessions });
  await shareSessions(ana, sessions.slice(0, 1));
  const [{ id }] = (await ana.api.send((client) => client.GET('/gyms/current/feed'))).items;
  const phone = await openPhone(ana, { path: '/gym' });
  await phone.tap('React');
  const releaseFeed = await delayRequest(phone, '/gyms/current/feed');
  const releaseReaction = await delayRequest(phone, `/gyms/current/feed/${id}/reaction`);
  const feedRequest = phone.page.waitForRequest(/\/feed$/);
  await shareSessions(ana, sessions.slice(1));
  await feedRequest;
  await phone.tap('Fire');
  const reactionRequest = phone.page.waitForRequest(/\/reaction$/);
  releaseFeed();
  await reactionRequest;
  await phone.expectLabel('Fire: 1');
  releaseReaction();
});

test('the offline export and the deletion cover the gym', async ({ openPhone }) => {
  test.slow();
  const account = await createAccount();
  await seedDemoGym(process.env.E2E_API_URL, account, TODAY);
  const reactions = await account.api.send((client) => client.GET('/gyms/current/reactions'));
  const phone = await openPhone(account, { path: '/menu' });
  await phone.tap('Gym');
  await phone.expectText('3 days left');
  await phone.open('/settings/delete-account');
  await phone.expectText(`${reactions.length} reactions, your challenge totals`);

  await phone.setOffline(true);
  const download = phone.page.waitForEvent('download');
  await phone.tap('Export my data first');
  const { gym } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(gym).toMatchObject({
    name: 'Northside Grappling',
    membership: { isCreator: true, firstChallengeWeek: '2026-12-28' },
    reactions,
    challengeEntries: [{ weekStart: '2026-12-28' }, { weekStart: '2027-01-04', total: 0 }],
  });

  await phone.setOffline(false);
  await phone.tap('Delete account');
  await phone.tapOverlay('Delete forever');
  await phone.expectText('Your account is deleted');
});
