import { buildCamp } from '@/domain/camps/camp';
import { addDays } from '@/domain/dates/local-date';
import { buildUpsert } from '@/domain/records/changes';
import { buildSparringNote } from '@/domain/sparring/notes';
import { buildPartner } from '@/domain/sparring/partners';

import { buildTestSession, TODAY } from '../mobile/testing/builders';
import { captureRequestBody, delayRequest, failRequests } from './support/coach';
import { createAccount, expect, pullEntities, test } from './support/fixtures';

const REPLY = 'Your week is on track.';

function expectStoredRoles(account, roles) {
  const pullRoles = async () =>
    (await pullEntities(account, 'coachMessage')).map(({ role }) => role).sort();
  return expect.poll(pullRoles, { timeout: 20_000 }).toEqual(roles);
}

test('sends the summary that the athlete viewed, and syncs the thread', async ({ openPhone }) => {
  const partner = buildPartner({ name: 'Marcus' });
  const sparringNotes = [
    buildSparringNote({ partnerId: partner.id, partnerName: 'Marcus', conceded: ['Triangle'] }),
  ];
  const dates = { startDate: addDays(TODAY, -7), eventDate: addDays(TODAY, 20) };
  const account = await createAccount({
    changes: [
      buildUpsert('partner', partner),
      buildUpsert('session', buildTestSession(TODAY, { sparringNotes })),
      buildUpsert('camp', buildCamp({ name: 'Winter Open', art: 'bjj', ...dates })),
    ],
  });
  const phone = await openPhone(account);
  await phone.tap('Coach');
  await phone.expectText('Each message goes to an AI model');
  await phone.tap('View what is sent');
  await phone.expectText('Partner 1');
  const viewedText = await phone.screen.textContent();
  await phone.tap('Close');

  const release = await delayRequest(phone, '/coach');
  const first = await captureRequestBody(phone, '/coach', () =>
    phone.tap('Prepare for Winter Open'),
  );
  await phone.expectText('Reading your log');
  await phone.tap('Back');
  await phone.tap('Coach');
  await phone.expectText('Reading your log');
  release();
  await phone.expectText(REPLY);
  await phone.expectText('•');
  await phone.expectNoText('**');
  expect(viewedText).toContain(first.context.replace(/^# |\n/gm, ''));
  expect(first.context).not.toMatch(/Marcus|@/);

  await phone.fill('Message', 'And my guard?');
  const second = await captureRequestBody(phone, '/coach', () => phone.tap('Send'));
  expect(second.history.map(({ role }) => role)).toEqual(['user', 'coach']);
  await expectStoredRoles(account, ['coach', 'coach', 'user', 'user']);

  const otherPhone = await openPhone(account, { path: '/coach' });
  await otherPhone.expectText('And my guard?');
  await otherPhone.tap('More actions');
  await otherPhone.tap('Clear conversation');
  await otherPhone.expectText('Each message goes to an AI model');
  await expectStoredRoles(account, []);
});

test('keeps a failed message across a restart, and retries without a duplicate', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/coach' });
  await phone.expectNoText('Prepare for');
  const restore = await failRequests(phone, '/coach', 504, 'model_timeout');
  await phone.fill('Message', 'Why am I so tired?');
  await phone.tap('Send');
  await phone.expectText('took too long to answer');
  await restore();

  await phone.open('/coach');
  await phone.expectText('Coach did not answer');
  const body = await captureRequestBody(phone, '/coach', () => phone.tap('Retry'));
  await phone.expectText(REPLY);
  expect(body).toMatchObject({ message: 'Why am I so tired?', history: [] });
  await expectStoredRoles(account, ['coach', 'user']);

  await phone.tap('More actions');
  await phone.tap('Clear conversation');
  await phone.tapOverlay('Undo');
  await phone.expectText(REPLY);
});

test('offline, keeps the typed text and still shows the emergency signs', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/coach' });
  await phone.setOffline(true);
  await phone.expectText('Coach needs a connection.');
  await phone.fill('Message', 'I feel dizzy after sparring');
  await expect(phone.screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await phone.tap('Check the emergency signs');
  await phone.expectText('Call an ambulance for neck pain');

  await phone.setOffline(false);
  await phone.open('/coach');
  await expect(phone.getField('Message')).toHaveValue('I feel dizzy after sparring');
  await phone.setServerReachable(false);
  await phone.tap('Send');
  await phone.expectText('Coach needs a connection.');
});

test('explains a server without a model', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/coach' });
  await failRequests(phone, '/coach', 503, 'coach_unavailable');
  await phone.tap('Review my week');
  await phone.expectText('Coach is not available');
  await phone.expectText('has not connected an AI model');
});

test('a late reply to a cleared conversation leaves the next question waiting', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createAccount(), { path: '/coach' });
  const releaseFirst = await delayRequest(phone, '/coach');
  await captureRequestBody(phone, '/coach', () => phone.tap('Review my week'));
  await phone.tap('More actions');
  await phone.tap('Clear conversation');
  const releaseSecond = await delayRequest(phone, '/coach');
  await captureRequestBody(phone, '/coach', () => phone.tap('Review my sparring'));
  const firstResponse = phone.page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/coach'),
  );
  releaseFirst();
  await firstResponse;
  await phone.fill('Message', 'And my guard?');
  await phone.expectText('Reading your log');
  releaseSecond();
  await phone.expectText(REPLY);
});
