import { buildCompetition, buildEntry, buildMatch } from '@/domain/competitions/competition';
import { buildUpsert } from '@/domain/records/changes';

import { buildTestSession } from '../../mobile/testing/builders';
import { buildBelt } from '../../mobile/testing/martial-arts-builders';
import { createAccount, test } from '../support/fixtures';
import { saveForm, tapAll } from '../support/steps';
import { captureScreen, captureScrolled } from './capture';

test.slow();

function buildFightCard(name, date, ruleset, matchFields) {
  const matches = [buildMatch(matchFields)];
  const entries = [buildEntry({ weightClass: 'Lightweight', weightLimitKg: 70.3, matches })];
  return buildUpsert('competition', buildCompetition({ name, date, art: 'mma', ruleset, entries }));
}

test('an MMA fighter', async ({ openPhone }) => {
  const upcomingCard = buildCompetition({ name: 'Cage Night 9', date: '2027-02-13', art: 'mma' });
  const changes = [
    buildFightCard('Contenders 4', '2025-11-08', 'Amateur', {
      opponent: 'A. Reyes',
      outcome: 'loss',
      method: 'Split decision',
    }),
    buildFightCard('Contenders 6', '2026-04-18', 'Amateur', {
      opponent: 'M. Doyle',
      method: 'Unanimous decision',
    }),
    buildFightCard('Cage Night 8', '2026-10-24', 'Unified rules', {
      opponent: 'K. Osei',
      method: 'TKO',
      technique: 'Ground and pound',
      endRound: 2,
      endTimeSec: 161,
    }),
    buildUpsert('competition', upcomingCard),
    buildUpsert('session', buildTestSession('2027-01-05', { discipline: 'mma' })),
  ];
  const account = await createAccount({ changes, profile: { disciplines: ['mma'] } });
  const phone = await openPhone(account, { path: '/martial-arts' });
  await phone.tap('Cage Night 9');
  await captureScreen(phone, 'mma-upcoming');
  await phone.tap('Add fight');
  await phone.fill('Opponent', 'A. Reyes');
  await captureScreen(phone, 'mma-opponent-form');
  await saveForm(phone, 'Scheduled');
  await captureScreen(phone, 'mma-scheduled');
  await phone.tap('Back');
  await captureScreen(phone, 'mma-profile');
  await phone.tap(/^MMA record/);
  await captureScrolled(phone, 'mma-competitions');
  await phone.tap(/Cage Night 8/);
  await captureScreen(phone, 'mma-win');
  await tapAll(phone, ['Back', 'Record in detail']);
  await captureScreen(phone, 'mma-record');
  await captureScrolled(phone, 'mma-record-groups');
});

test('a wrestler', async ({ openPhone }) => {
  const profile = { disciplines: ['wrestling'], unitSystem: 'imperial' };
  const phone = await openPhone(await createAccount({ profile }), { path: '/martial-arts' });
  await captureScreen(phone, 'wrestling-profile-empty');
  await tapAll(phone, ['Log a session', 'Increase rounds', 'High crotch']);
  await captureScreen(phone, 'wrestling-logger');
  await phone.fill('Sparring partner', 'Cole');
  await tapAll(phone, ['Add partner', 'Scored: Double leg', 'Gave up: Snap down']);
  await captureScreen(phone, 'wrestling-note');
  await phone.tap('Done');
  await saveForm(phone, 'Scored Double leg');
  await tapAll(phone, [/Cole/, 'More actions', 'Edit partner']);
  await captureScreen(phone, 'wrestling-partner-editor');
  await phone.open('/martial-arts');
  await captureScreen(phone, 'wrestling-profile');
  await tapAll(phone, ['Add a competition', 'Folkstyle', '2nd']);
  await phone.fill('Name', 'Midwest Open');
  await saveForm(phone, 'Silver');
  await phone.tap('Add match');
  await captureScrolled(phone, 'wrestling-match-form');
  await phone.open('/competitions');
  await captureScreen(phone, 'wrestling-medals-only');
});

test('a Muay Thai fighter after a stoppage', async ({ openPhone }) => {
  const account = await createAccount({ profile: { disciplines: ['muay_thai'] } });
  const phone = await openPhone(account, { path: '/competitions/edit' });
  await phone.fill('Name', 'Riverside Fight Night');
  await captureScreen(phone, 'muay-thai-competition-form');
  await saveForm(phone, 'Riverside Fight Night');
  await tapAll(phone, ['Add fight', 'Loss', 'TKO']);
  await saveForm(phone, 'do not spar before Sun 7 Feb');
  await captureScreen(phone, 'muay-thai-stoppage');
  await phone.open('/log/combat');
  await phone.expectText('TKO on Fri 8 Jan');
  await captureScreen(phone, 'muay-thai-logger');
  await phone.tap('Note without a partner');
  await captureScrolled(phone, 'muay-thai-note');
});

test('an athlete without an art', async ({ openPhone }) => {
  const account = await createAccount({ profile: { disciplines: ['running'] } });
  const phone = await openPhone(account, { path: '/martial-arts' });
  await captureScreen(phone, 'martial-arts-choice');
});

test('a judo background', async ({ openPhone }) => {
  const judo = { art: 'judo', rankSystem: 'judo' };
  const belts = [
    buildBelt('2009-06-01', 'blue', 0, judo),
    buildBelt('2010-11-20', 'brown', 0, judo),
    buildBelt('2014-03-08', 'black', 1, judo),
  ];
  const account = await createAccount({ changes: belts.map((belt) => buildUpsert('belt', belt)) });
  const phone = await openPhone(account, { path: '/martial-arts?art=judo' });
  await captureScreen(phone, 'judo-profile');
  await phone.tap('Log a session');
  await captureScreen(phone, 'judo-logger');
  await phone.tap('Uchi mata');
  await saveForm(phone, 'Uchi mata');
  await captureScreen(phone, 'judo-session');
  await phone.open('/belts?art=judo');
  await captureScreen(phone, 'judo-belts');
  await phone.open('/skills?art=judo');
  await captureScreen(phone, 'judo-skills');
});
