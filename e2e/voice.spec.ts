import { buildUpsert } from '@/domain/records/changes';
import { buildPartner } from '@/domain/sparring/partners';

import { captureRequestBody, configureSpeech, failRequests } from './support/coach';
import { createAccount, expect, pullEntities, test } from './support/fixtures';
import { advanceTime, openTimer } from './support/timer';

function expectStoredSessions(account, sessions) {
  return expect
    .poll(() => pullEntities(account, 'session'), { timeout: 20_000 })
    .toMatchObject(sessions);
}

function getSpeechProperty(phone, name) {
  return phone.page.evaluate((key) => globalThis.fakes.speechRecognizer[key], name);
}

test('records, corrects and drafts a session, which is saved only on Save', async ({
  openPhone,
}) => {
  const partner = buildPartner({ name: 'Marcus Silva' });
  const account = await createAccount({ changes: [buildUpsert('partner', partner)] });
  const phone = await openPhone(account);
  await phone.tap('Speak');
  await configureSpeech(phone, { script: 'Rolled with Markus' });
  await phone.tap('Record');
  await phone.expectText('Rolled with Markus');
  await phone.expectLabel('Microphone level');
  expect(await getSpeechProperty(phone, 'hints')).toEqual(
    expect.arrayContaining(['Marcus Silva', 'Armbar']),
  );
  await phone.tap('Stop');
  await phone.fill('Transcript', 'Rolled with Marcus');
  const body = await captureRequestBody(phone, '/coach/draft', () => phone.tap('Create draft'));
  expect(body).toMatchObject({ transcript: 'Rolled with Marcus', spokenOn: '2027-01-08' });

  await phone.expectText('Knee cut');
  await phone.sync();
  expect(await pullEntities(account, 'session')).toEqual([]);
  await phone.tap('Save');
  const sparringNotes = [{ partnerId: partner.id, landed: ['Rear naked choke'] }];
  await expectStoredSessions(account, [
    { source: 'voice', discipline: 'bjj', durationMin: 90, intensity: 7, sparringNotes },
  ]);
  await phone.open('/speak');
  await phone.expectText('Say what you trained');
});

test('stops at three minutes, on an interruption and on closing, keeping the words', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createAccount(), { path: '/speak' });
  await configureSpeech(phone, { script: 'Pads.' });
  await phone.tap('Record');
  await phone.expectText('Pads.');
  await phone.page.clock.fastForward(61_000);
  await phone.expectLabel(/^1:\d\d left/);
  await phone.page.clock.fastForward(120_000);
  await phone.expectText('Recording stopped at 3 minutes');

  await configureSpeech(phone, { script: 'Clinch.' });
  await phone.tap('Record more');
  await phone.expectText('Pads. Clinch.');
  await phone.page.evaluate(() => globalThis.fakes.speechRecognizer.interrupt());
  await phone.expectText('Recording was interrupted');
  await phone.tap('Discard transcript');
  await phone.tapOverlay('Undo');
  await expect(phone.getField('Transcript')).toHaveValue('Pads. Clinch.');

  await phone.tap('Record more');
  await phone.expectText('Listening');
  await phone.tap('Close');
  await expect.poll(() => getSpeechProperty(phone, 'isListening')).toBe(false);
});

test('offers typing without permission or on-device recognition', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/speak' });
  await configureSpeech(phone, { failure: 'permissionDenied' });
  await phone.tap('Record');
  await phone.expectText('Microphone access is off');
  await configureSpeech(phone, { failure: 'unsupported' });
  await phone.tap('Record');
  await phone.expectText("This phone can't transcribe by itself");
  await phone.fill('Transcript', 'No-gi for 90 minutes');
  await phone.tap('Create draft');
  await phone.expectText('Knee cut');
});

test('keeps the transcript through failures and a restart, and opens the manual form', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/speak' });
  await phone.tap('Type');
  await phone.fill('Transcript', 'Hips and shoulders');
  const restore = await failRequests(phone, '/coach/draft', 503, 'coach_unavailable');
  await phone.tap('Create draft');
  await phone.expectText('Drafts are not available');
  await phone.expectNoText('Try again');
  await restore();
  await failRequests(phone, '/coach/draft', 502, 'model_output_invalid');
  await phone.open('/speak');
  await phone.tap('Create draft');
  await phone.expectText("Couldn't create the draft");
  await captureRequestBody(phone, '/coach/draft', () => phone.tap('Try again'));

  await phone.open('/speak');
  await phone.setOffline(true);
  await phone.expectText('A draft needs a connection');
  await phone.tap('Open manual form');
  await phone.tap('Mobility');
  await expect(phone.getField('Notes')).toHaveValue('Hips and shoulders');
  await phone.tap('Save');
  await phone.setOffline(false);
  await expectStoredSessions(account, [{ discipline: 'mobility', notes: 'Hips and shoulders' }]);
});

test('deleting a spoken session does not bring its transcript back', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/speak' });
  await phone.tap('Type');
  await phone.fill('Transcript', 'No-gi for 90 minutes');
  await phone.tap('Create draft');
  await phone.tap('Save');
  await phone.tap('More actions');
  await phone.tap('Delete');
  await phone.tap('Speak');
  await phone.expectText('Say what you trained');
});

async function finishTimerWithMarcus(openPhone, account) {
  const phone = await openTimer(openPhone, account);
  await phone.tap('Fewer');
  await phone.tap('Start');
  await phone.expectText('Get ready');
  await advanceTime(phone, 1500);
  await phone.tap('Add partner');
  await phone.fill("Partner's name", 'Marcus Silva');
  await phone.tap('Add partner');
  return phone;
}

test('speaking after the last bell gives one session with the timed rounds', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await finishTimerWithMarcus(openPhone, account);
  await phone.tap('Speak');
  await phone.expectText('4 BJJ rounds from the timer');
  await phone.tap('Type');
  await phone.fill('Transcript', 'No-gi for 90 minutes. Got Marcus with an RNC.');
  await phone.tap('Create draft');
  await phone.tap('Save');
  await expectStoredSessions(account, [
    {
      source: 'voice',
      durationMin: 90,
      rounds: Array(4).fill({ workSec: 300 }),
      sparringNotes: [{ partnerName: 'Marcus Silva', landed: ['Rear naked choke'] }],
    },
  ]);
  await phone.open('/timer');
  await phone.expectText('Ready');
});

test("offline, the manual form takes over the timer's closed draft", async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await finishTimerWithMarcus(openPhone, account);
  await phone.setOffline(true);
  await phone.tap('Log');
  await phone.expectText('Round length');
  await phone.tap('Close');
  await phone.tap('Speak');
  await phone.tap('Type');
  await phone.fill('Transcript', 'Gassed in the last round');
  await phone.tap('Open manual form');
  await phone.tap('Combat');
  await phone.tap('Save');
  await phone.setOffline(false);
  await expectStoredSessions(account, [
    { notes: 'Gassed in the last round', rounds: Array(4).fill({ workSec: 300 }) },
  ]);
  await phone.open('/speak');
  await phone.expectText('Say what you trained');
  await phone.expectNoText('from the timer');
});
