import { buildCamp } from '@/domain/camps/camp';
import { buildWeighIn } from '@/domain/camps/weight-progress';
import { addDays } from '@/domain/dates/local-date';
import { buildUpsert } from '@/domain/records/changes';
import { createId } from '@/domain/records/ids';

import { TODAY } from '../../mobile/testing/builders';
import { createAccount, createDemoAccount, test } from '../support/fixtures';
import { captureScreen, captureScrolled } from './capture';

test('camps', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount(), { path: '/camps' });
  await phone.expectText('Autumn camp');
  await captureScreen(phone, 'camps-list');
  await phone.tap('Open Winter Open');
  await phone.expectText('a week needed');
  await captureScreen(phone, 'camps-detail-1');
  await captureScrolled(phone, 'camps-detail-2');
  await captureScrolled(phone, 'camps-detail-3');
  await captureScrolled(phone, 'camps-detail-4');
  await phone.tap('Add weigh-in');
  await phone.fill('Weight', '8');
  await phone.tap('Save weigh-in');
  await phone.expectText('Enter a number');
  await captureScreen(phone, 'camps-weigh-in-error');
  await phone.tap('Close');
  await phone.tap('Edit checklist');
  await captureScreen(phone, 'camps-checklist-edit');
  await phone.tap('Add item');
  await phone.fill(
    'Item 7',
    'Ask the promoter for the corner passes and two tickets for my parents',
  );
  await phone.tap('Plan food');
  await captureScrolled(phone, 'camps-checklist-long');
  await phone.open('/camps');
  await phone.tap('Autumn camp');
  await phone.expectText('Finished');
  await captureScreen(phone, 'camps-finished');
  await phone.open('/camps/edit');
  await phone.tap('Save camp');
  await phone.expectText('Name the camp');
  await captureScreen(phone, 'camps-form-error');
  await captureScrolled(phone, 'camps-form-scrolled');
});

test('fight week, in pounds with a long name and days away', async ({ openPhone }) => {
  const camp = buildCamp({
    name: 'European Championship no-gi masters qualifier',
    art: 'mma',
    startDate: addDays(TODAY, -26),
    eventDate: addDays(TODAY, 4),
    targetWeightKg: 83.91,
    weighInLeadDays: 1,
  });
  const weighIns = [-26, -22, -18, -9, -5, -2, -1, 0].map((offset, index) =>
    buildWeighIn(camp.id, addDays(TODAY, offset), 88 - index * 0.4),
  );
  const absence = {
    id: createId(),
    startDate: addDays(TODAY, -17),
    endDate: addDays(TODAY, -12),
    reason: 'vacation',
  };
  const account = await createAccount({
    profile: { unitSystem: 'imperial' },
    changes: [
      buildUpsert('camp', camp),
      buildUpsert('absence', absence),
      ...weighIns.map((weighIn) => buildUpsert('weighIn', weighIn)),
    ],
  });
  const phone = await openPhone(account, { path: `/camps/${camp.id}` });
  await phone.expectText('Fight week');
  await captureScreen(phone, 'camps-fight-week-1');
  await phone.tap('Confirm registration');
  await captureScrolled(phone, 'camps-fight-week-2');
  await phone.open('/');
  await phone.expectText('European Championship');
  await captureScreen(phone, 'camps-dashboard');
  await phone.tap('European Championship');
  for (const [name, offset, text] of [
    ['camps-weigh-in-day', 3, 'Weigh-in day'],
    ['camps-event-day', 4, 'Event day'],
  ]) {
    await phone.page.clock.setSystemTime(`${addDays(TODAY, offset)}T08:00:00Z`);
    await phone.sync();
    await phone.expectText(text);
    await captureScreen(phone, name);
  }
});

test('a first camp, offline', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/camps' });
  await phone.expectText('No camps');
  await captureScreen(phone, 'camps-empty');
  await phone.setOffline(true);
  await phone.tap('Add camp');
  await phone.fill('Name', 'Spring Open');
  await phone.fill('Target weight', '66.7');
  await phone.tap('Save camp');
  await phone.expectText('No sessions');
  await captureScreen(phone, 'camps-new');
});
