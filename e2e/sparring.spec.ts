import { buildUpsert } from '@/domain/records/changes';
import { buildSparringNote } from '@/domain/sparring/notes';
import { buildPartner } from '@/domain/sparring/partners';

import { buildTestSession } from '../mobile/testing/builders';
import { createAccount, expect, pullEntities, test } from './support/fixtures';
import { expectLabels, tapAll } from './support/steps';

const PARTNERS = ['Marcus', 'Ana', 'Dev', 'Priya', 'Tom'].map((name) => buildPartner({ name }));
const [MARCUS, ANA] = PARTNERS;

function buildNote(partner, fields = {}) {
  return buildSparringNote({ partnerId: partner.id, partnerName: partner.name, ...fields });
}

function createSparringAccount(sessions, partners = PARTNERS) {
  return createAccount({
    changes: [
      ...partners.map((partner) => buildUpsert('partner', partner)),
      ...sessions.map((session) => buildUpsert('session', session)),
    ],
  });
}

async function pullNotes(account) {
  return (await pullEntities(account, 'session')).flatMap(({ sparringNotes }) => sparringNotes);
}

test('five rolls with known partners, each with a submission, take at most 25 taps', async ({
  openPhone,
}) => {
  const account = await createSparringAccount([]);
  const phone = await openPhone(account);
  const submissions = ['Armbar', 'Triangle', 'Rear naked choke', 'Kimura', 'Guillotine'];
  await phone.page.evaluate(() => {
    globalThis.tapCount = 0;
    document.addEventListener('pointerdown', () => globalThis.tapCount++, true);
  });

  await tapAll(phone, ['Log', 'Combat']);
  for (const [index, { name }] of PARTNERS.entries()) {
    await tapAll(phone, [`Add ${name}`, `Landed: ${submissions[index]}`, 'Done']);
  }
  await phone.tap('Save');

  await expect
    .poll(() => pullNotes(account))
    .toMatchObject(
      PARTNERS.map(({ id }, index) => ({ partnerId: id, landed: [submissions[index]] })),
    );
  const tapCount = await phone.page.evaluate(() => globalThis.tapCount);
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(25);
});

test('a striking note written offline with a new partner syncs in full', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/log/combat' });
  await phone.setOffline(true);
  await tapAll(phone, ['Muay Thai', 'Increase rounds', 'Decrease round length', 'Pads']);
  await phone.fill('Sparring partner', 'Niran');
  await tapAll(phone, ['Add partner', 'Landed: Teep', 'Increase teep', 'Hit by: Find']);
  await phone.fill('Search techniques', 'sok klap');
  await tapAll(phone, ['Spinning elbow', 'Light', 'On the ropes']);
  await phone.fill('Other position', 'Corner');
  await phone.fill('Note', 'Hands up on the exit');
  await tapAll(phone, ['Done', 'Save']);
  await phone.expectText('1 × 2:30');

  await phone.setOffline(false);
  await expect
    .poll(() => pullNotes(account))
    .toMatchObject([
      {
        text: 'Hands up on the exit',
        landed: ['Teep', 'Teep'],
        conceded: ['Spinning elbow'],
        troublePositions: ['On the ropes', 'Corner'],
        contactLevel: 'light',
      },
    ]);
  expect(await pullEntities(account, 'partner')).toMatchObject([{ name: 'Niran' }]);
});

test('choosing a partner shows the last note, and a removed note can be restored', async ({
  openPhone,
}) => {
  const sparringNotes = [buildNote(MARCUS, { text: 'Keep the elbow in' })];
  const account = await createSparringAccount([buildTestSession('2027-01-04', { sparringNotes })]);
  const phone = await openPhone(account, { path: '/log/combat' });
  await phone.tap('Add Marcus');
  await phone.expectText('Keep the elbow in');
  await tapAll(phone, ['Caught by: Kimura', 'Remove note']);
  await phone.expectNoText('Caught by Kimura');
  await phone.tapOverlay('Undo');
  await phone.expectText('Caught by Kimura');
});

test('editing and deleting a session correct the skill, partner and summary figures', async ({
  openPhone,
}) => {
  const sessions = ['2027-01-04', '2027-01-07'].map((date) =>
    buildTestSession(date, {
      techniques: ['Armbar'],
      sparringNotes: [buildNote(MARCUS, { landed: ['Armbar'], conceded: ['Triangle'] })],
    }),
  );
  const phone = await openPhone(await createSparringAccount(sessions), { path: '/sparring' });
  await expectLabels(phone, ['Armbar: 2', 'Triangle: 2']);

  await tapAll(phone, [/Marcus.*Yesterday/, 'More actions', 'Edit', /^Marcus/]);
  await tapAll(phone, [
    'Increase armbar',
    'Caught by: Triangle',
    'Increase rounds',
    'Done',
    'Save',
  ]);
  await phone.expectText('2 – 0');
  await phone.tap(/^Armbar$/);
  await expectLabels(phone, ['Drilled: 2', 'Landed: 3']);
  await tapAll(phone, ['Back', /^Marcus/]);
  await expectLabels(phone, ['Rounds: 3', 'Landed: 3', 'Caught: 1', 'Armbar: 3', 'Triangle: 1']);

  await tapAll(phone, ['Back', 'More actions', 'Delete']);
  await expectLabels(phone, ['Armbar: 1', 'Triangle: 1']);
  await tapAll(phone, [/Marcus.*Mon 4 Jan/, /^Armbar$/]);
  await expectLabels(phone, ['Drilled: 1', 'Landed: 1']);
  await phone.expectText('drilled 4 days ago');
  await tapAll(phone, ['Back', /^Marcus/]);
  await expectLabels(phone, ['Rounds: 1', 'Landed: 1', 'Caught: 1']);
});

test('a merge combines two partners, can be undone, and reaches a second phone', async ({
  openPhone,
}) => {
  const duplicate = buildPartner({ name: 'Markus' });
  const sparringNotes = [buildNote(MARCUS), buildNote(duplicate, { roundCount: 2 })];
  const account = await createSparringAccount(
    [buildTestSession('2027-01-04', { sparringNotes })],
    [MARCUS, duplicate],
  );
  const phone = await openPhone(account, { path: `/partners/${duplicate.id}` });
  await tapAll(phone, ['More actions', 'Merge', 'Marcus']);
  await phone.tapOverlay('Undo');
  await phone.expectText('Markus');
  await expectLabels(phone, ['Rounds: 2']);

  await tapAll(phone, ['More actions', 'Merge', 'Marcus']);
  await expectLabels(phone, ['Rounds: 3']);
  await expect
    .poll(() => pullEntities(account, 'partner'))
    .toMatchObject([{ mergedIds: [duplicate.id] }]);
  const secondPhone = await openPhone(account, { path: `/partners/${MARCUS.id}` });
  await expectLabels(secondPhone, ['Rounds: 3']);
});

test('renaming a partner changes their notes, and deleting them keeps the notes', async ({
  openPhone,
}) => {
  const sparringNotes = [buildNote(MARCUS, { text: 'Heavy top game' })];
  const account = await createSparringAccount([buildTestSession('2027-01-04', { sparringNotes })]);
  const phone = await openPhone(account, { path: '/sparring' });
  await tapAll(phone, ['Partners', 'Marcus', 'More actions', 'Edit partner']);
  await phone.fill('Name', 'Marcus Silva');
  await tapAll(phone, ['Purple', 'Save']);
  await phone.expectText('Purple belt');
  await tapAll(phone, ['Back', 'Back']);
  await phone.expectText('Marcus Silva');

  await tapAll(phone, ['Partners', 'Marcus', 'More actions', 'Delete partner']);
  await phone.expectLabel('Search partners');
  await phone.expectNoText('Marcus');
  await phone.tap('Back');
  await phone.expectText('Heavy top game');
});

test('the notes list searches text and filters by partner, art, technique and date', async ({
  openPhone,
}) => {
  const account = await createSparringAccount([
    buildTestSession('2026-10-01', {
      sparringNotes: [buildNote(MARCUS, { text: 'Old roll', conceded: ['Kimura'] })],
    }),
    buildTestSession('2027-01-04', {
      discipline: 'boxing',
      sparringNotes: [buildNote(ANA, { text: 'New round' })],
    }),
  ]);
  const phone = await openPhone(account, { path: '/sparring' });
  const noteTexts = phone.screen.getByText(/^(Old roll|New round)$/);
  const filters = [
    { taps: [/^Partner$/, /^Ana$/], chip: /^Ana$/, expected: 'New round' },
    { taps: ['Art', 'BJJ'], chip: 'BJJ', expected: 'Old roll' },
    { taps: ['Technique', 'Kimura'], chip: 'Kimura', expected: 'Old roll' },
    { taps: ['Date', '7 days', 'Show notes'], chip: '2 to 8 Jan', expected: 'New round' },
  ];
  for (const { taps, chip, expected } of filters) {
    await tapAll(phone, taps);
    await expect(noteTexts).toHaveText([expected]);
    await phone.tap(chip);
    await expect(noteTexts).toHaveCount(2);
  }
  await phone.fill('Search notes', 'old');
  await expect(noteTexts).toHaveText(['Old roll']);
});

test('a renamed custom skill keeps its history, level and focus', async ({ openPhone }) => {
  const account = await createSparringAccount([
    buildTestSession('2026-11-02', { techniques: ['50/50 lapel trap'] }),
  ]);
  const phone = await openPhone(account, { path: '/skills?art=bjj' });
  await tapAll(phone, ['Not drilled lately', '50/50 lapel trap', 'Level 2']);
  await phone.expectText('Level history');
  await tapAll(phone, ['Focus', 'Notes']);
  await phone.fill('Name', 'Worm guard');
  await phone.fill('Video link', 'ftp://example.com/worm');
  await tapAll(phone, ['Guard', 'Save']);
  await phone.expectText('Enter a link that starts with http');
  await phone.fill('Video link', 'https://example.com/worm');
  await phone.tap('Save');
  await expectLabels(phone, ['Drilled: 1']);
  await phone.expectText('Worm guard');
  await expect
    .poll(() => pullEntities(account, 'skill'))
    .toMatchObject([
      { name: 'Worm guard', category: 'guard', isFocus: true, levelHistory: [{ level: 2 }] },
    ]);

  await phone.tap('Back');
  await phone.expectLabel('Average level: Guard 2,');
  await phone.open('/log/combat');
  await expect(phone.screen.getByRole('checkbox').first()).toHaveText('Worm guard');
});

test('a skill added from the catalogue can be deleted and restored', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/skills?art=bjj' });
  await phone.tap('Add skill');
  await phone.fill('Search techniques', 'RNC');
  await tapAll(phone, ['Rear naked choke', 'More actions', 'Delete skill']);
  await phone.expectText('No skills yet');
  await phone.tapOverlay('Undo');
  await phone.expectText('Rear naked choke');
});

test("choosing a partner shows the partner's own note", async ({ openPhone }) => {
  const account = await createSparringAccount(
    [],
    [buildPartner({ name: 'Ana', note: 'Southpaw' })],
  );
  const phone = await openPhone(account, { path: '/log/combat' });
  await phone.tap('Add Ana');
  await phone.expectText('Southpaw');
});
