import { buildUpsert } from '@/domain/records/changes';
import { buildSparringNote } from '@/domain/sparring/notes';
import { buildPartner } from '@/domain/sparring/partners';

import { buildTestSession } from '../mobile/testing/builders';
import { buildBelt } from '../mobile/testing/martial-arts-builders';
import { createAccount, expect, pullEntities, test } from './support/fixtures';
import { expectLabels, saveForm, tapAll } from './support/steps';

const CLASSES = [
  { date: '2026-12-07', partner: 'Marcus', exchange: 'Landed: Armbar' },
  { date: '2026-12-10', partner: 'Priya', exchange: 'Landed: Armbar' },
  { date: '2026-12-14', partner: 'Tom', exchange: 'Caught by: Armbar' },
  { date: '2026-12-21', partner: 'Leila', exchange: 'Landed: Kimura' },
  { date: '2026-12-28', partner: 'Jonas', exchange: 'Caught by: Triangle' },
];

/** Moves the clock to the evening of `date` and starts the app at `path`. */
async function openOnDate(phone, date, path) {
  await phone.page.clock.setSystemTime(new Date(`${date}T20:00:00Z`));
  await phone.open(path);
}

async function logClass(phone, { date, partner, exchange }) {
  await openOnDate(phone, date, '/log/combat');
  await phone.fill('Duration', '90');
  await phone.fill('Sparring partner', partner);
  await phone.tap('Add partner');
  await phone.tap(exchange);
  await phone.tap('Done');
  await saveForm(phone, partner);
}

async function addMatch(phone, { opponent, choices, technique = null }) {
  await phone.tap('Add match');
  await phone.fill('Opponent', opponent);
  await tapAll(phone, choices);
  if (technique) {
    await phone.tap('Technique');
    await phone.fill('Search techniques', technique);
    await phone.tap(technique);
  }
  await saveForm(phone, opponent);
}

async function logTournament(phone) {
  await phone.tap('Add a competition');
  await phone.fill('Name', 'New Year Open');
  await saveForm(phone, 'New Year Open');

  await phone.tap('Add division');
  await tapAll(phone, ['Gi', 'Class', 'Middle', 'Adult', '1st']);
  await phone.fill('Weigh-in', '81.6');
  await saveForm(phone, 'Weighed in at 81.6 kg, limit 82.3 kg');
  await addMatch(phone, { opponent: 'Silva', choices: ['Submission'], technique: 'Armbar' });
  await addMatch(phone, { opponent: 'Novak', choices: ['Points', 'Final'] });

  await phone.tap('Add division');
  await tapAll(phone, ['Class', 'Open class', '2nd']);
  await saveForm(phone, 'Gi, Adult, Blue, Open class');
  await addMatch(phone, { opponent: 'Haddad', choices: ['Points'] });
  await addMatch(phone, { opponent: 'Novak', choices: ['Loss', 'Advantages', 'Final'] });

  await phone.tap('Log as a session');
  await saveForm(phone, 'New Year Open');
  await expect(phone.screen.getByRole('button', { name: /New Year Open/ })).toContainText('3–1');
}

async function expectMonthFigures(phone) {
  // Five classes of 90 minutes and a competition day of 70. The stripe came before the last class.
  await phone.open('/belts?art=bjj');
  await phone.expectText('1 of 24 months');
  await expectLabels(phone, ['Blue belt, 1 stripe', 'Hours at blue: 8.7', 'Sessions: 6']);
  await expectLabels(phone, ['Hours since stripe: 2.7']);

  await phone.open('/competitions/record?art=bjj');
  await expectLabels(phone, ['Wins: 3', 'Losses: 1', 'Finish rate: 33%']);
  await expectLabels(phone, ['Points: 2, Submission: 1', 'Advantages: 1']);
  await phone.expectText('1 gold');
  await phone.expectText('1 silver');
  await expect(phone.screen.getByRole('button', { name: /^Blue/ })).toContainText('3–1');
  await expect(phone.screen.getByRole('button', { name: /^Novak/ })).toContainText('1–1');

  await phone.open('/partners');
  for (const { partner } of CLASSES) await phone.expectText(partner);

  await phone.open('/skills?art=bjj');
  await phone.tap('Armbar');
  await expectLabels(phone, ['Landed: 3', 'Caught: 1']);
  await expect(phone.screen.getByRole('radio', { name: /^Level 3/ })).toBeChecked();
}

test('a month of training shows the same figures on a second phone', async ({ openPhone }) => {
  test.setTimeout(300_000);
  const account = await createAccount();
  const phone = await openPhone(account, { now: new Date('2026-12-01T20:00:00Z') });
  await phone.tap('Add your belt');
  await phone.tap('Add your belt');
  await phone.tap('Blue');
  await saveForm(phone, '0 of 24 months');

  for (const trainingClass of CLASSES.slice(0, 4)) await logClass(phone, trainingClass);
  await openOnDate(phone, '2026-12-23', '/belts');
  await phone.tap('Add stripe');
  await saveForm(phone, 'Stripe 1');
  await logClass(phone, CLASSES[4]);

  await openOnDate(phone, '2027-01-02', '/martial-arts');
  await logTournament(phone);

  await openOnDate(phone, '2027-01-08', '/skills?art=bjj');
  await phone.tap('Armbar');
  await phone.tap('Level 3');
  await expect.poll(() => pullEntities(account, 'skill')).toHaveLength(1);

  await expectMonthFigures(phone);
  await expectMonthFigures(await openPhone(account));
});

test('editing or deleting a session corrects every statistic', async ({ openPhone }) => {
  test.slow();
  const partner = buildPartner({ name: 'Marcus' });
  const sessions = ['2027-01-04', '2027-01-06'].map((date) =>
    buildTestSession(date, {
      techniques: ['Armbar'],
      sparringNotes: [
        buildSparringNote({
          partnerId: partner.id,
          partnerName: partner.name,
          landed: ['Armbar'],
          conceded: ['Triangle'],
        }),
      ],
    }),
  );
  const account = await createAccount({
    changes: [
      buildUpsert('belt', buildBelt('2026-01-01', 'blue')),
      buildUpsert('partner', partner),
      ...sessions.map((session) => buildUpsert('session', session)),
    ],
  });
  const phone = await openPhone(account, { path: '/martial-arts' });

  // Navigates without a reload, which would hide a stale memoized figure.
  async function expectFigures({ hours, sessionCount, landedCount }) {
    await expect(phone.screen.getByRole('button', { name: /^Blue belt/ })).toContainText(
      `${hours}Mat hours`,
    );
    await phone.tap('Blue belt');
    await expectLabels(phone, [`Hours at blue: ${hours}`, `Sessions: ${sessionCount}`]);
    await tapAll(phone, ['Back', 'Choose a focus', 'Armbar']);
    await expectLabels(phone, [`Drilled: ${sessionCount}`, `Landed: ${landedCount}`]);
    await tapAll(phone, ['Back', 'Back']);
    await phone.screen
      .getByRole('button', { name: `All ${sessionCount}` })
      .last()
      .click();
    await expectLabels(phone, [`Armbar: ${landedCount}`, `Triangle: ${sessionCount}`]);
    await tapAll(phone, ['Partners', /Marcus/]);
    await expectLabels(phone, [
      `Rounds: ${sessionCount}`,
      `Landed: ${landedCount}`,
      `Caught: ${sessionCount}`,
    ]);
    await tapAll(phone, ['Back', 'Back', 'Back']);
  }

  await expectFigures({ hours: 2, sessionCount: 2, landedCount: 2 });

  await tapAll(phone, [/Marcus.*Mon 4 Jan/, 'More actions', 'Edit']);
  await phone.fill('Duration', '150');
  await tapAll(phone, [/^Marcus/, 'Increase armbar', 'Done']);
  await saveForm(phone, '2 – 1');
  await phone.tap('Back');
  await expectFigures({ hours: 3.5, sessionCount: 2, landedCount: 3 });

  await tapAll(phone, [/Marcus.*Wed 6 Jan/, 'More actions', 'Delete']);
  await expectFigures({ hours: 2.5, sessionCount: 1, landedCount: 2 });
});

test('a promotion is deleted offline and restored with Undo', async ({ openPhone }) => {
  const belts = [buildBelt('2026-01-01', 'blue'), buildBelt('2026-06-01', 'blue', 1)];
  const account = await createAccount({ changes: belts.map((belt) => buildUpsert('belt', belt)) });
  const phone = await openPhone(account, { path: '/belts' });
  await phone.setOffline(true);
  await phone.tap(/Stripe 1/);
  await phone.tap('Delete promotion');
  await expectLabels(phone, ['Blue belt']);
  await phone.tapOverlay('Undo');
  await expectLabels(phone, ['Blue belt, 1 stripe']);
});

test('a custom art takes a custom rank', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/martial-arts' });
  await phone.tap(/^Add$/);
  await phone.tap('Another art');
  await phone.fill('Or type its name', 'Krav Maga');
  await phone.tap('Continue');
  await phone.tap(/^Add$/);
  await phone.tap('New rank');
  await phone.fill('Rank name', 'P3');
  await phone.tap('Orange');
  await saveForm(phone, 'Krav Maga ranks');
  await expect
    .poll(() => pullEntities(account, 'belt'))
    .toMatchObject([{ art: 'Krav Maga', rank: 'P3', customColor: 'orange' }]);
});

test("a boxer gets boxing's rounds and vocabulary", async ({ openPhone }) => {
  const account = await createAccount({ profile: { disciplines: ['boxing'] } });
  const phone = await openPhone(account, { path: '/log/combat' });
  await phone.expectText('Pads');
  await phone.expectNoText('Open mat');
  await phone.tap('Increase rounds');
  await phone.fill('Sparring partner', 'Callum');
  await tapAll(phone, ['Add partner', 'Hit by: Cross', 'Done']);
  await saveForm(phone, '1 × 3:00');

  await phone.tap(/Callum/);
  await expectLabels(phone, ['Taken: 1']);
  await tapAll(phone, ['More actions', 'Edit partner']);
  await expect(phone.getField('Level')).toBeVisible();
  await phone.expectNoText('BJJ');

  await phone.open('/sparring');
  await phone.expectText(/^Hit by$/);
  await phone.open('/martial-arts');
  await phone.expectText('Hours trained');
  await expectLabels(phone, ['Sessions: 1', 'Rounds: 1']);
});

test('a judoka gets hours, skills and sparring notes from the combat logger', async ({
  openPhone,
}) => {
  const account = await createAccount({ profile: { disciplines: ['strength'] } });
  const phone = await openPhone(account);
  await tapAll(phone, ['Add a martial art', 'Judo', 'Add your belt', 'Brown']);
  await saveForm(phone, 'Judo belts');
  await tapAll(phone, ['Back', 'Log a session', 'Uchi mata']);
  await phone.fill('Sparring partner', 'Kenji');
  await tapAll(phone, ['Add partner', 'Scored: Uchi mata', 'Done']);
  await saveForm(phone, 'Scored Uchi mata');

  await tapAll(phone, ['More actions', 'Edit']);
  await phone.fill('Duration', '90');
  await saveForm(phone, 'Scored Uchi mata');
  await phone.tap(/^Uchi mata$/);
  await expectLabels(phone, ['Drilled: 1', 'Scored: 1']);
  await tapAll(phone, ['Back', 'Back']);
  await phone.expectText('Kenji');
  await expect(phone.screen.getByRole('button', { name: /^Brown belt/ })).toContainText(
    '1.5Mat hours',
  );
  await expect
    .poll(() => pullEntities(account, 'session'))
    .toMatchObject([{ discipline: 'other', activityName: 'Judo', durationMin: 90 }]);
});
