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
  await phone.tap('Middle');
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
