import { buildCamp } from '@/domain/camps/camp';
import { buildWeighIn } from '@/domain/camps/weight-progress';
import { buildCompetition, buildEntry, buildMatch } from '@/domain/competitions/competition';
import { buildInjury } from '@/domain/injuries/injury';
import { buildUpsert } from '@/domain/records/changes';
import { createId } from '@/domain/records/ids';

import { buildTestSession, TODAY } from '../mobile/testing/builders';
import { createAccount, expect, pullEntities, test } from './support/fixtures';
import { tapAll } from './support/steps';

const SCENARIOS = [
  {
    unitSystem: 'metric',
    unit: 'kg',
    target: '82.3',
    targetKg: 82.3,
    start: { weight: '85.3', gap: '3', rate: '1' },
    fightWeek: { weight: '83.4', rate: '1.9' },
  },
  {
    unitSystem: 'imperial',
    unit: 'lb',
    target: '181.5',
    targetKg: 82.327,
    start: { weight: '187.5', gap: '6', rate: '2' },
    fightWeek: { weight: '183.9', rate: '4.2' },
  },
];

async function advanceToDate(phone, date) {
  await phone.page.clock.setSystemTime(`${date}T08:00:00Z`);
  await phone.sync();
}

async function addWeighIn(phone, weight) {
  await phone.tap(/^(Add weigh-in|Weigh in)$/);
  await phone.fill('Weight', weight);
  await phone.tap('Save weigh-in');
  await expect(phone.page.getByTestId('modal-sheet')).toHaveCount(0);
}

async function createAccountWithCamp(fields = {}) {
  const camp = buildCamp({
    name: 'Winter Open',
    art: 'boxing',
    startDate: '2026-12-20',
    eventDate: '2027-01-12',
    ...fields,
  });
  const weighIn = buildWeighIn(camp.id, TODAY, 80);
  const changes = [buildUpsert('camp', camp), buildUpsert('weighIn', weighIn)];
  return { account: await createAccount({ changes }), path: `/camps/${camp.id}` };
}

for (const { unitSystem, unit, target, targetKg, start, fightWeek } of SCENARIOS) {
  test(`a camp runs through fight week to its result, in ${unit}`, async ({ openPhone }) => {
    const session = buildTestSession(TODAY, {
      intensity: 8,
      sessionType: 'sparring',
      rounds: Array(5).fill({ workSec: 300, restSec: 60, avgHr: null }),
    });
    const account = await createAccount({
      profile: { unitSystem },
      changes: [buildUpsert('session', session)],
    });
    const phone = await openPhone(account, { path: '/camps/edit' });
    await phone.fill('Name', 'Winter Open');
    await phone.tap('Event date');
    await phone.tap('Previous month');
    await phone.tap('Previous month');
    await phone.tap('Friday 29 January');
    await phone.fill('Target weight', target);
    await phone.tap('Save camp');

    await phone.expectText('Camp week 1');
    await phone.expectText('1 session, 5 sparring rounds');
    await addWeighIn(phone, start.weight);
    await phone.expectText(`${start.gap} ${unit} to go`);
    await phone.expectText(`Target ${target} ${unit}`);
    await phone.expectText(`${start.rate} ${unit} a week needed`);
    await phone.expectNoText('not safe');

    await phone.tap('Back');
    await phone.expectLabel('Winter Open, 21 days');
    await advanceToDate(phone, '2027-01-22');
    await phone.expectLabel('Winter Open, 7 days');
    await advanceToDate(phone, '2027-01-25');
    await phone.tap('Winter Open, fight week, 4 days');
    await addWeighIn(phone, fightWeek.weight);
    await phone.expectLabel(`Mon 25 Jan: ${fightWeek.weight} ${unit}`);
    await phone.expectText(`${fightWeek.rate} ${unit} a week needed`);
    await phone.expectText('More than 1.5% a week is not safe');
    await phone.tap('Confirm registration');
    await phone.expectText('1 of 6');

    await advanceToDate(phone, '2027-01-29');
    await phone.expectText('Event day');
    await phone.expectText('over on the day');
    await addWeighIn(phone, target);
    await phone.expectText('On weight');

    await advanceToDate(phone, '2027-01-30');
    await phone.expectText('Finished');
    await phone.expectLabel('Load: 480');
    await phone.tap('Record result');
    await expect(phone.page).toHaveURL(/\/competitions\/[\da-f-]{36}/);
    await expect
      .poll(() => pullEntities(account, 'competition'))
      .toMatchObject([{ name: 'Winter Open', date: '2027-01-29' }]);
    const [camp] = await pullEntities(account, 'camp');
    expect(camp.targetWeightKg).toBeCloseTo(targetKg, 3);
    expect(phone.page.url()).toContain(camp.competitionId);

    await phone.open('/');
    await phone.expectNoText('Winter Open');
  });
}

test('a boxer makes weight the day before and rehydrates without a warning', async ({
  openPhone,
}) => {
  const account = await createAccount({ profile: { unitSystem: 'imperial' } });
  const phone = await openPhone(account, { path: '/camps/edit' });
  await phone.fill('Name', 'Title fight');
  await phone.fill('Target weight', '147');
  await phone.tap('Boxing');
  await phone.tap('Save camp');
  await phone.expectText('56 days');

  await advanceToDate(phone, '2027-03-04');
  await phone.expectText('Weigh-in day');
  await addWeighIn(phone, '146.8');
  await advanceToDate(phone, '2027-03-05');
  await phone.expectText('Event day');
  await addWeighIn(phone, '156');
  await phone.expectLabel('Fri 5 Mar, event: 156 lb');
  await phone.expectText('On weight');
  await phone.expectNoText('not safe');
});

test('a rate from an old weigh-in names its date', async ({ openPhone }) => {
  const fields = { eventDate: '2027-02-20', targetWeightKg: 77 };
  const { account, path } = await createAccountWithCamp(fields);
  const phone = await openPhone(account, { path, now: new Date('2027-01-18T08:00:00Z') });
  await phone.expectText('Based on your weigh-in of Fri 8 Jan.');
});

test('a finished camp without a final weigh-in claims no missed weight', async ({ openPhone }) => {
  const { account, path } = await createAccountWithCamp({ targetWeightKg: 77 });
  const phone = await openPhone(account, { path, now: new Date('2027-01-13T08:00:00Z') });
  await phone.expectText('Finished');
  await phone.expectNoText('3 kg over');
});

test('a camp lists active injuries and its time away', async ({ openPhone }) => {
  const { account, path } = await createAccountWithCamp();
  const dates = { startDate: '2026-12-24', endDate: '2026-12-27' };
  await account.pushChanges([
    buildUpsert('injury', buildInjury({ bodyPart: 'Hand', startedAt: TODAY, pain: 4 })),
    buildUpsert('absence', { id: createId(), ...dates, reason: 'vacation' }),
  ]);
  const phone = await openPhone(account, { path });
  await phone.expectText('Pain 4, since 8 Jan');
  await phone.expectText('Vacation, 4 days');
});

test('an event date on the start date is refused', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/camps/edit' });
  await phone.fill('Name', 'Winter Open');
  await phone.tap('Start date');
  await phone.tap('Next month');
  await phone.tap('Friday 5 March');
  await phone.tap('Save camp');
  await phone.expectText('Choose a date after the start.');
});

test('a competition creates its camp in one step', async ({ openPhone }) => {
  const competition = buildCompetition({
    name: 'Winter Open',
    art: 'bjj',
    date: '2027-01-31',
    entries: [buildEntry({ weightLimitKg: 82.3 })],
  });
  const account = await createAccount({ changes: [buildUpsert('competition', competition)] });
  const phone = await openPhone(account, { path: `/competitions/${competition.id}` });
  await phone.tap('Create camp');
  await phone.expectText('Camp week 1');
  await expect
    .poll(() => pullEntities(account, 'camp'))
    .toMatchObject([{ competitionId: competition.id, targetWeightKg: 82.3 }]);
});

test('a bout that is only scheduled still needs its result', async ({ openPhone }) => {
  const entries = [buildEntry({ matches: [buildMatch({ outcome: 'scheduled' })] })];
  const competition = buildCompetition({ name: 'Card', art: 'boxing', date: TODAY, entries });
  const { account, path } = await createAccountWithCamp({
    eventDate: TODAY,
    competitionId: competition.id,
  });
  await account.pushChanges([buildUpsert('competition', competition)]);
  const phone = await openPhone(account, { path });
  await phone.expectText('Record result');
});

test('editing the checklist keeps its completed items', async ({ openPhone }) => {
  const { account, path } = await createAccountWithCamp();
  const phone = await openPhone(account, { path });
  await phone.tap('Confirm your corner');
  await phone.expectText('1 of 6');
  await phone.tap('Edit checklist');
  await phone.tap('Remove item 1');
  await phone.tap('Add item');
  await phone.fill('Item 6', 'Book the hotel');
  await phone.tap('Save checklist');
  await phone.expectText('Book the hotel');
  await phone.expectNoText('Confirm registration');
  await expect(phone.screen.getByRole('checkbox', { name: 'Confirm your corner' })).toBeChecked();
});

test('a checklist item is renamed after an earlier one is removed', async ({ openPhone }) => {
  const { account, path } = await createAccountWithCamp();
  const phone = await openPhone(account, { path });
  await tapAll(phone, ['Edit checklist', 'Last hard round', 'Remove item 1']);
  await phone.fill('Item 1', 'Last spar on Tuesday');
  await phone.tap('Save checklist');
  await expect(phone.screen.getByRole('checkbox').first()).toHaveText('Last spar on Tuesday');
});

test('items ticked before the first write commits are all kept', async ({ openPhone }) => {
  const { account, path } = await createAccountWithCamp();
  const phone = await openPhone(account, { path });
  await phone.expectText('0 of 6');
  await phone.screen
    .getByRole('checkbox')
    .evaluateAll((checkboxes) => checkboxes.forEach((checkbox) => checkbox.click()));
  await phone.expectText('6 of 6');
});

test('changing the date of a weigh-in moves it', async ({ openPhone }) => {
  const { account, path } = await createAccountWithCamp();
  const phone = await openPhone(account, { path });
  await phone.tap(/: 80 kg$/);
  await phone.tap('Date');
  await phone.tap('Thursday 7 January');
  await phone.tap('Save weigh-in');
  await expect
    .poll(() => pullEntities(account, 'weighIn'))
    .toMatchObject([{ date: '2027-01-07', weightKg: 80 }]);
});

test('Undo restores a deleted camp with its weigh-ins', async ({ openPhone }) => {
  const phone = await openPhone((await createAccountWithCamp()).account, { path: '/camps' });
  await phone.tap('Open Winter Open');
  await phone.tap('More actions');
  await phone.tap('Delete camp');
  await phone.expectText('No camps');
  await phone.tapOverlay('Undo');
  await phone.expectText('80 kg');
});
