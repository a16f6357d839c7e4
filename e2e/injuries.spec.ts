import { addDays, listDates } from '@/domain/dates/local-date';
import { buildInjury, resolveInjury } from '@/domain/injuries/injury';
import { buildUpsert } from '@/domain/records/changes';
import { createId } from '@/domain/records/ids';

import { buildTestSession, NOW, TODAY } from '../mobile/testing/builders';
import { createAccount, expect, pullEntities, test } from './support/fixtures';

const INJURY = buildInjury({ bodyPart: 'Knee', side: 'left', startedAt: '2027-01-02', pain: 7 });

/** An equal load on each of the 40 days to `endDate`, which gives a ratio of 1 and a score of 100. */
function buildDailySessions(endDate = TODAY) {
  return listDates(addDays(endDate, -39), endDate).map((date) =>
    buildUpsert('session', buildTestSession(date, { intensity: 5 })),
  );
}

async function addAbsence(phone, firstDay, lastDay) {
  await phone.tap('Add time away');
  await phone.tap(firstDay);
  await phone.tap(lastDay);
  await phone.tap('Save time away');
}

test('acceptance 5: a resolved injury has no penalty on a second phone', async ({ openPhone }) => {
  const account = await createAccount({ changes: buildDailySessions() });
  const firstPhone = await openPhone(account, { path: '/injuries/edit' });
  await firstPhone.tap('Pain 7');
  await firstPhone.tap('Left knee');
  await firstPhone.tap('Save injury');
  await firstPhone.expectText('Pain history');
  await firstPhone.open('/readiness');
  await firstPhone.expectText('−10 points');
  await firstPhone.expectText(/^90$/);

  await firstPhone.tap('Left knee');
  await firstPhone.tap('Resolve');
  await expect
    .poll(() => pullEntities(account, 'injury'))
    .toMatchObject([{ region: 'knee', side: 'left', resolvedAt: TODAY }]);

  const secondPhone = await openPhone(account, { path: '/injuries' });
  await secondPhone.expectText('Resolved');
  await secondPhone.expectText('Left knee');
  await secondPhone.open('/readiness');
  await secondPhone.expectText(/^100$/);
  await secondPhone.expectNoText('−10 points');
});

test('the later of two pain updates wins, whichever syncs last', async ({ openPhone }) => {
  const account = await createAccount({ changes: [buildUpsert('injury', INJURY)] });
  const path = `/injuries/${INJURY.id}`;
  const offlinePhone = await openPhone(account, { path });
  await offlinePhone.expectText('Pain 7');
  await offlinePhone.setOffline(true);
  const onlinePhone = await openPhone(account, { path, now: new Date(NOW.getTime() + 3_600_000) });
  for (const [phone, pain] of [
    [offlinePhone, 'Pain 9'],
    [onlinePhone, 'Pain 2'],
  ]) {
    await phone.tap('Update pain');
    await phone.tap(pain);
    await phone.tap('Save pain');
    await phone.expectText(pain);
  }
  await expect
    .poll(() => pullEntities(account, 'injury'))
    .toMatchObject([{ painHistory: [{ pain: 7 }, { pain: 2 }] }]);
  await offlinePhone.setOffline(false);
  await offlinePhone.expectText('Pain 2');
});

test('reopening syncs the days on which the injury was resolved', async ({ openPhone }) => {
  const changes = [buildUpsert('injury', resolveInjury(INJURY, '2027-01-05'))];
  const account = await createAccount({ changes });
  const phone = await openPhone(account, { path: `/injuries/${INJURY.id}` });
  await phone.tap('Reopen injury');
  await phone.tap('Reopen');
  await expect
    .poll(() => pullEntities(account, 'injury'))
    .toMatchObject([
      { resolvedAt: null, pastResolutions: [{ resolvedAt: '2027-01-05', reopenedAt: TODAY }] },
    ]);
});

test('a resolution can be backdated', async ({ openPhone }) => {
  const account = await createAccount({ changes: [buildUpsert('injury', INJURY)] });
  const phone = await openPhone(account, { path: `/injuries/${INJURY.id}` });
  for (const name of ['Resolve', 'Ended', 'Tuesday 5 January']) await phone.tap(name);
  await expect
    .poll(() => pullEntities(account, 'injury'))
    .toMatchObject([{ resolvedAt: '2027-01-05' }]);
});

test('a deleted injury is removed from the server', async ({ openPhone }) => {
  const account = await createAccount({ changes: [buildUpsert('injury', INJURY)] });
  const phone = await openPhone(account, { path: '/injuries' });
  await phone.tap('Left knee');
  await phone.tap('More actions');
  await phone.tap('Delete injury');
  await phone.expectText('No injuries');
  await expect.poll(() => pullEntities(account, 'injury')).toEqual([]);
});

test('a typed head injury without pain shows the guidance offline', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/injuries' });
  await phone.setOffline(true);
  await phone.tap('Add injury');
  await phone.tap('Pain 0');
  await phone.fill('Body part', 'concussion');
  await phone.tap('Save injury');
  await phone.expectText('Pain history');
  await phone.expectText('Call an ambulance');
});

test('the combat logger notes an active injury and still saves', async ({ openPhone }) => {
  const account = await createAccount({ changes: [buildUpsert('injury', INJURY)] });
  const phone = await openPhone(account, { path: '/log/combat' });
  await phone.expectText('Left knee, pain 7.');
  await phone.tap('Save');
  await expect.poll(() => pullEntities(account, 'session')).toHaveLength(1);
});

test('overlapping time away is refused with the conflicting range', async ({ openPhone }) => {
  const absence = {
    id: createId(),
    startDate: '2027-01-11',
    endDate: '2027-01-17',
    reason: 'vacation',
  };
  const account = await createAccount({ changes: [buildUpsert('absence', absence)] });
  const phone = await openPhone(account, { path: '/time-away' });
  await phone.expectText('11 to 17 Jan');
  await addAbsence(phone, 'Sunday 17 January', 'Wednesday 20 January');
  await phone.expectText('This overlaps 11 to 17 Jan (vacation).');

  await phone.tap('Monday 18 January');
  await phone.tap('Wednesday 20 January');
  await phone.tap('Save time away');
  await expect
    .poll(() => pullEntities(account, 'absence'))
    .toMatchObject([absence, { startDate: '2027-01-18', endDate: '2027-01-20' }]);
});

test('time away from two offline phones counts as its union', async ({ openPhone }) => {
  const account = await createAccount();
  const firstPhone = await openPhone(account, { path: '/time-away' });
  const secondPhone = await openPhone(account, { path: '/time-away' });
  await secondPhone.setOffline(true);
  await addAbsence(firstPhone, 'Friday 1 January', 'Monday 4 January');
  await addAbsence(secondPhone, 'Sunday 3 January', 'Wednesday 6 January');
  await expect.poll(() => pullEntities(account, 'absence')).toHaveLength(1);
  await secondPhone.setOffline(false);
  await secondPhone.expectText('Overlapping days count once.');
  await secondPhone.expectLabel('6 days away in the last 12 months');
});

test('two weeks away leave the load ratio where it was', async ({ openPhone }) => {
  const account = await createAccount({ changes: buildDailySessions() });
  const phone = await openPhone(account, { path: '/time-away' });
  await addAbsence(phone, 'Saturday 9 January', 'Friday 22 January');
  await phone.expectText('Upcoming');
  await phone.tap('Back');
  await phone.expectText('1.00');
  await phone.page.clock.setSystemTime('2027-01-22T20:00:00Z');
  await phone.sync();
  await phone.expectText('Fri 22 Jan');
  await phone.expectText('1.00');
});
