import { createAccount, createDemoAccount, test } from '../support/fixtures';
import { advanceTime, openTimer } from '../support/timer';
import { captureScreen } from './capture';

test('round timer', async ({ openPhone }) => {
  const phone = await openTimer(openPhone, await createDemoAccount());
  await phone.expectText('Ready');
  await captureScreen(phone, 'timer-idle');
  await phone.tap('Timer settings');
  await captureScreen(phone, 'timer-settings');
  await phone.tap('Done');
  await phone.tap('Start');
  await phone.expectText('Get ready');
  await advanceTime(phone, 865);
  await phone.expectText('Round 3/5');
  await captureScreen(phone, 'timer-work');
  await advanceTime(phone, 1045);
  await phone.screen.getByRole('checkbox').first().click();
  await captureScreen(phone, 'timer-rest');
  await phone.tap('Find or add a partner');
  await captureScreen(phone, 'timer-partner-search');
  await phone.tap('Close');
  await advanceTime(phone, 2000);
  await phone.expectText('Worked');
  await captureScreen(phone, 'timer-finished');
  await phone.tap('Speak');
  await phone.expectText('from the timer');
  await captureScreen(phone, 'timer-speak');
  await phone.open('/timer');
  await phone.tap('Log');
  await phone.expectText('Round length');
  await captureScreen(phone, 'timer-logger');
});

test('round timer with many long rounds and no notifications', async ({ openPhone }) => {
  const timerSettings = {
    art: 'muay_thai',
    sessionType: 'pads',
    roundCount: 30,
    workSec: 600,
    restSec: 120,
    leadInSec: 0,
    hasWarning: true,
  };
  const phone = await openTimer(openPhone, await createAccount(), {
    localValues: { timerSettings },
  });
  await phone.page.evaluate(() => (globalThis.fakes.timerAlerts.isPermissionGranted = false));
  await phone.tap('Start');
  await phone.expectText('Notifications off');
  await advanceTime(phone, 14 * 720 + 592);
  await phone.expectText('Last 10 s');
  await captureScreen(phone, 'timer-long');
  await advanceTime(phone, 14 * 720 + 610);
  await phone.tap('Pause');
  await captureScreen(phone, 'timer-paused-no-partners');
  await phone.tap('Timer settings');
  await captureScreen(phone, 'timer-settings-denied');
});

test('watch status and unknown link', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/settings' });
  await phone.expectText('Watch connected');
  await phone.page.evaluate(() => {
    globalThis.fakes.watchLink.finishSession();
    globalThis.fakes.watchLink.finishSession({ version: 2 });
  });
  await phone.expectText('Last session');
  await phone.screen.getByText("Couldn't read a watch session").scrollIntoViewIfNeeded();
  await captureScreen(phone, 'watch-settings');
  await phone.open('/log/chess');
  await phone.expectText('This link opens nothing');
  await captureScreen(phone, 'not-found');
});
