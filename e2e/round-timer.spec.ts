import { buildUpsert } from '@/domain/records/changes';
import { buildPartner } from '@/domain/sparring/partners';

import { createAccount, expect, pullEntities, test } from './support/fixtures';
import { advanceTime, openTimer } from './support/timer';

const readAlerts = (phone, field) =>
  phone.page.evaluate((name) => globalThis.fakes.timerAlerts[name], field);

async function expectDisplay(phone, round, status, clock) {
  await phone.expectText(`Round ${round}`);
  await phone.expectText(new RegExp(`^${status}$`));
  await expect(phone.screen.getByRole('timer')).toHaveText(clock);
}

test('rings the lead-in, the warning and the rest, with the screen awake', async ({
  openPhone,
}) => {
  const phone = await openTimer(openPhone, await createAccount());
  await expectDisplay(phone, '1/5', 'Ready', '5:00');
  await phone.tap('Start');
  await expectDisplay(phone, '1/5', 'Get ready', '0:10');
  for (const [offsetSec, status, clock, cues] of [
    [10, 'Work', '5:00', ['start']],
    [300, 'Last 10 s', '0:10', ['start', 'warning']],
    [310, 'Rest', '1:00', ['start', 'warning', 'end']],
  ]) {
    await advanceTime(phone, offsetSec);
    await expectDisplay(phone, '1/5', status, clock);
    await expect.poll(() => readAlerts(phone, 'playedCues')).toEqual(cues);
  }
  expect(await readAlerts(phone, 'isScreenAwake')).toBe(true);
});

test('a pause stops the clock and the notifications', async ({ openPhone }) => {
  const phone = await openTimer(openPhone, await createAccount());
  await phone.tap('Start');
  await expect.poll(() => readAlerts(phone, 'scheduledNotifications')).toHaveLength(15);
  await advanceTime(phone, 70);
  await phone.tap('Pause');
  await advanceTime(phone, 600);
  await expectDisplay(phone, '1/5', 'Paused', '4:00');
  expect(await readAlerts(phone, 'scheduledNotifications')).toEqual([]);
  await phone.tap('Resume');
  await advanceTime(phone, 630);
  await expectDisplay(phone, '1/5', 'Work', '3:30');
});

test('the time is right after the app was killed', async ({ openPhone }) => {
  const phone = await openTimer(openPhone, await createAccount());
  await phone.tap('Start');
  await phone.expectText('Get ready');
  await phone.page.goto('about:blank');
  await advanceTime(phone, 865);
  await phone.open('/log');
  await phone.expectText('Round 3 of 5, 2:45 left');
  await phone.tap('Round timer');
  await expectDisplay(phone, '3/5', 'Work', '2:45');
});

test('ending opens the logger with the real rounds and partners', async ({ openPhone }) => {
  const partner = buildPartner({ name: 'Marta' });
  const account = await createAccount({ changes: [buildUpsert('partner', partner)] });
  const phone = await openTimer(openPhone, account);
  await phone.tap('Start');
  await phone.expectText('Get ready');
  await advanceTime(phone, 320);
  await phone.tap('Marta');
  await advanceTime(phone, 490);
  await phone.tap('Skip');
  await phone.tap('Find or add a partner');
  await phone.fill("Partner's name", 'Jonas');
  await phone.tap('Add partner');
  await advanceTime(phone, 510);
  await phone.tap('End');
  await phone.expectText('Rounds kept as recorded');
  expect(await readAlerts(phone, 'scheduledNotifications')).toEqual([]);
  expect(await readAlerts(phone, 'isScreenAwake')).toBe(false);
  await phone.tap('Save');

  await expect
    .poll(() => pullEntities(account, 'session'))
    .toMatchObject([
      {
        discipline: 'bjj',
        sessionType: 'sparring',
        durationMin: 9,
        rounds: [
          { workSec: 300, restSec: 60 },
          { workSec: 120, restSec: 20 },
        ],
        sparringNotes: [{ partnerId: partner.id }, { partnerName: 'Jonas' }],
      },
    ]);
});

test('custom rounds are remembered', async ({ openPhone }) => {
  const phone = await openTimer(openPhone, await createAccount());
  await phone.tap('Timer settings');
  await phone.tap('Boxing');
  await phone.tap('Bag');
  await phone.tap('Increase round length');
  await phone.tap('Done');
  await phone.tap('Fewer');
  await phone.expectText('Boxing rounds');
  await phone.open('/log');
  await phone.expectText('7 × 3:15, rest 0:30');
});

test('the settings open with the selected preset in view', async ({ openPhone }) => {
  const phone = await openTimer(openPhone, await createAccount());
  await phone.tap('Timer settings');
  await phone.tap('Increase lead-in');
  await phone.expectText('0:15');
  await expect(phone.screen.getByRole('radio', { name: 'Sparring' })).toBeInViewport({ ratio: 1 });
});

test('one more round can follow the last bell', async ({ openPhone }) => {
  const phone = await openTimer(openPhone, await createAccount());
  await phone.tap('Start');
  await phone.expectText('Get ready');
  await advanceTime(phone, 2000);
  await expectDisplay(phone, '5/5', 'Done', '25:00');
  await phone.tap('More');
  await expectDisplay(phone, '5/6', 'Rest', '1:00');
});

test('ending before a round was worked resets the timer, with Undo', async ({ openPhone }) => {
  const phone = await openTimer(openPhone, await createAccount());
  await phone.tap('Start');
  await phone.tap('End');
  await expectDisplay(phone, '1/5', 'Ready', '5:00');
  await phone.tapOverlay('Undo');
  await phone.expectText('Get ready');
});

test('without notification permission the timer runs and says so', async ({ openPhone }) => {
  const phone = await openTimer(openPhone, await createAccount());
  await phone.page.evaluate(() => (globalThis.fakes.timerAlerts.isPermissionGranted = false));
  await phone.tap('Start');
  await phone.expectText('Notifications off');
  await phone.expectText('Get ready');
});
