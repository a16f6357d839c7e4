import { configureSpeech, delayRequest, failRequests } from '../support/coach';
import { createAccount, createDemoAccount, test } from '../support/fixtures';
import { captureScreen, captureScrolled } from './capture';

test('coach', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone(await createDemoAccount(), { path: '/coach' });
  await phone.expectText('two hard weeks');
  await captureScreen(phone, 'coach-thread');
  const release = await delayRequest(phone, '/coach');
  await phone.tap('Review my week');
  await phone.expectText('Reading your log');
  await captureScreen(phone, 'coach-waiting');
  release();
  await phone.expectText('Your week is on track.');
  await captureScreen(phone, 'coach-reply');
  await failRequests(phone, '/coach', 503, 'coach_unavailable');
  await phone.fill(
    'Message',
    'I lift on Tuesday and Friday. Which day should be my hard sparring day?',
  );
  await phone.tap('Send');
  await phone.expectText('Coach is not available');
  await captureScreen(phone, 'coach-unavailable');
  await phone.tap('More actions');
  await phone.tap('View what is sent');
  await captureScreen(phone, 'coach-context-1');
  await captureScrolled(phone, 'coach-context-2');
  await phone.tap('Close');
  await phone.setOffline(true);
  await phone.fill('Message', 'Took a knee in sparring and I have had a headache since');
  await phone.expectText('Coach needs a connection.');
  await captureScreen(phone, 'coach-offline');
  await phone.tap('Check the emergency signs');
  await captureScreen(phone, 'coach-warning-signs');
  await phone.tap('Close');
  await phone.setOffline(false);
  await phone.fill('Message', '');
  await phone.tap('More actions');
  await phone.tap('Clear conversation');
  await phone.expectText('Last 14 days');
  await phone.page.clock.fastForward(7_000);
  await captureScreen(phone, 'coach-empty');
});

test('voice capture', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone(await createDemoAccount(), { path: '/speak' });
  await phone.expectText('Say what you trained');
  await captureScreen(phone, 'voice-ready');
  await configureSpeech(phone, { failure: 'permissionDenied' });
  await phone.tap('Record');
  await phone.expectText('Microphone access is off');
  await captureScreen(phone, 'voice-denied');
  await configureSpeech(phone, { failure: null });
  await phone.tap('Record');
  await phone.expectText('knee slice');
  await captureScreen(phone, 'voice-recording');
  await phone.expectText('Felt sharp.');
  await phone.tap('Stop');
  await captureScreen(phone, 'voice-transcript');
  const restore = await failRequests(phone, '/coach/draft', 504, 'model_timeout');
  await phone.tap('Create draft');
  await phone.expectText("Couldn't create the draft");
  await captureScreen(phone, 'voice-failed');
  await restore();
  await phone.setOffline(true);
  await phone.expectText('A draft needs a connection');
  await captureScreen(phone, 'voice-offline');
  await phone.tap('Open manual form');
  await captureScreen(phone, 'voice-manual-form');
  await phone.tap('Close');
  await phone.setOffline(false);
  await phone.tap('Try again');
  await phone.expectText('Knee cut');
  await captureScreen(phone, 'voice-draft');
});

test('the coach with an empty log, and a long message', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/coach' });
  await phone.expectText('0 sessions');
  await captureScreen(phone, 'coach-empty-log');
  await phone.setOffline(true);
  await phone.expectText('Coach needs a connection.');
  await captureScreen(phone, 'coach-empty-offline');
  await phone.setOffline(false);
  await phone.fill('Message', 'I keep losing the underhook from half guard. '.repeat(12));
  await captureScreen(phone, 'coach-long-input');
  await failRequests(phone, '/coach', 504, 'model_timeout');
  await phone.tap('Send');
  await phone.expectText('Coach did not answer');
  await captureScreen(phone, 'coach-failed');
});

test('voice capture without recognition or a model', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/speak' });
  await configureSpeech(phone, { failure: 'unsupported' });
  await phone.tap('Record');
  await phone.expectText("This phone can't transcribe");
  await captureScreen(phone, 'voice-unsupported');
  await phone.fill(
    'Transcript',
    'Six rounds of pads, then clinch work until the bell. '.repeat(14),
  );
  await failRequests(phone, '/coach/draft', 503, 'coach_unavailable');
  await phone.tap('Create draft');
  await phone.expectText('Drafts are not available');
  await captureScreen(phone, 'voice-long-unavailable');
});
