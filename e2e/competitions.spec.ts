import { buildCompetition } from '@/domain/competitions/competition';
import { buildUpsert } from '@/domain/records/changes';

import { buildTournament } from '../mobile/testing/martial-arts-builders';
import { createAccount, expect, pullEntities, test } from './support/fixtures';
import { saveForm, tapAll } from './support/steps';

test('a name, division and one-line result make a competition', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/competitions/edit' });
  await phone.fill('Name', 'Club day');
  await phone.fill('Division', 'Under 80 kg');
  await phone.fill('Result in one line', 'Won two, lost one');
  await saveForm(phone, 'Won two, lost one');
  await expect
    .poll(() => pullEntities(account, 'competition'))
    .toMatchObject([{ name: 'Club day', entries: [{ division: 'Under 80 kg', matches: [] }] }]);
});

test('a Muay Thai fight needs no division and leads the dashboard', async ({ openPhone }) => {
  const account = await createAccount({ profile: { disciplines: ['muay_thai'] } });
  const phone = await openPhone(account, { path: '/competitions/edit' });
  await phone.fill('Name', 'Fight night');
  await saveForm(phone, 'Fight night');
  await phone.tap('Add fight');
  await phone.tap('TKO');
  await phone.fill('Round', '2');
  await phone.fill('Minutes', '1');
  await phone.fill('Seconds', '5');
  await saveForm(phone, 'R2 1:05');
  await phone.open('/');
  await phone.expectText('Muay Thai, 1–0');
});

test('weights are typed and shown in pounds', async ({ openPhone }) => {
  const competition = buildTournament('2026-10-17', []);
  const account = await createAccount({
    changes: [buildUpsert('competition', competition)],
    profile: { unitSystem: 'imperial' },
  });
  const phone = await openPhone(account, { path: `/competitions/${competition.id}` });
  await phone.tap('Division details');
  await tapAll(phone, ['Class', 'Middle']);
  await phone.fill('Weigh-in', '180.4');
  await saveForm(phone, 'Weighed in at 180.4 lb, limit 181.4 lb');
});

test('a deleted match leaves the record and returns with Undo', async ({ openPhone }) => {
  const competition = buildTournament('2026-10-17', [{ opponent: 'Silva' }, { outcome: 'loss' }]);
  const account = await createAccount({ changes: [buildUpsert('competition', competition)] });
  const phone = await openPhone(account, { path: `/competitions/${competition.id}` });
  await phone.tap(/Silva/);
  await phone.tap('Edit match');
  await phone.tap('Delete match');
  await phone.expectText('0–1');
  await phone.tapOverlay('Undo');
  await phone.expectText('1–1');
});

test('a link that is not http or https is neither opened nor saved', async ({ openPhone }) => {
  const competition = buildTournament('2026-10-17', [{ opponent: 'Silva', videoUrl: 'tel:123' }]);
  const account = await createAccount({ changes: [buildUpsert('competition', competition)] });
  const phone = await openPhone(account, { path: `/competitions/${competition.id}` });
  await phone.tap(/Silva/);
  await phone.tap('Watch video');
  await expect(
    phone.page.getByText('Only http and https links can be opened.').last(),
  ).toBeVisible();
  await phone.tap('Edit match');
  await phone.tap('Save');
  await phone.expectText('Enter a link that starts with http:// or https://.');
});

test('an http link is opened', async ({ openPhone }) => {
  const videoUrl = `${process.env.E2E_PREVIEW_URL}/final-video`;
  const competition = buildTournament('2026-10-17', [{ opponent: 'Silva', videoUrl }]);
  const account = await createAccount({ changes: [buildUpsert('competition', competition)] });
  const phone = await openPhone(account, { path: `/competitions/${competition.id}` });
  await phone.page.route(videoUrl, (route) =>
    route.fulfill({ contentType: 'text/html', body: 'The final' }),
  );
  await tapAll(phone, [/Silva/, 'Watch video']);
  await expect(phone.page).toHaveURL(videoUrl);
});

test('a scheduled fight stays out of the record until it has a result', async ({ openPhone }) => {
  const card = buildCompetition({ name: 'Cage Night', date: '2027-01-30', art: 'mma' });
  const account = await createAccount({
    changes: [buildUpsert('competition', card)],
    profile: { disciplines: ['mma'] },
  });
  const phone = await openPhone(account, { path: '/martial-arts' });
  await tapAll(phone, ['Cage Night', 'Add fight']);
  await phone.fill('Opponent', 'Reyes');
  await saveForm(phone, 'Scheduled');
  await phone.tap('Back');
  await phone.expectText('vs Reyes');
  await phone.expectNoText('MMA record');
  await expect
    .poll(() => pullEntities(account, 'competition'))
    .toMatchObject([{ entries: [{ matches: [{ outcome: 'scheduled' }] }] }]);

  const laterPhone = await openPhone(account, {
    path: '/martial-arts',
    now: new Date('2027-01-31T10:00:00Z'),
  });
  await tapAll(laterPhone, [/Cage Night/, 'Add result', 'Win', 'Split decision']);
  await saveForm(laterPhone, 'Split decision');
  await laterPhone.tap('Back');
  await laterPhone.expectText('1–0');
});

test('a wrestler picks a class in pounds and keeps the ruleset for the next event', async ({
  openPhone,
}) => {
  const account = await createAccount({
    profile: { disciplines: ['wrestling'], unitSystem: 'imperial' },
  });
  const phone = await openPhone(account, { path: '/competitions' });
  await tapAll(phone, ['Add competition', 'Folkstyle']);
  await phone.fill('Name', 'Conference duals');
  await saveForm(phone, 'Wrestling, Folkstyle');
  await tapAll(phone, ['Add division', 'Class', 'College', '174 lb']);
  await saveForm(phone, 'Limit 174 lb');
  await tapAll(phone, ['Back', 'Add competition']);
  await expect(phone.screen.getByRole('radio', { name: 'Folkstyle' })).toBeChecked();
});

test('a placement without matches shows its medal and no record of zeros', async ({
  openPhone,
}) => {
  const competition = buildTournament('2026-10-17', [], { placement: 1 });
  const account = await createAccount({ changes: [buildUpsert('competition', competition)] });
  const phone = await openPhone(account, { path: '/competitions' });
  await phone.expectText('1 gold');
  await phone.expectNoText('Losses');
});
