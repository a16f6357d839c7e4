import { buildCompetition, buildEntry, buildMatch } from '@/domain/competitions/competition';
import { buildUpsert } from '@/domain/records/changes';

import { buildBelt } from '../../mobile/testing/martial-arts-builders';
import { createAccount, createDemoAccount, test } from '../support/fixtures';
import { captureScreen, captureScrolled } from './capture';

test('martial arts profile and belts', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone(await createDemoAccount());
  await captureScreen(phone, 'martial-arts-banner');
  await phone.tap('BJJ Blue belt');
  await captureScreen(phone, 'martial-arts');
  await phone.tap('Muay Thai');
  await captureScreen(phone, 'martial-arts-unranked');
  await phone.tap('BJJ');
  await phone.tap('Blue belt');
  await captureScreen(phone, 'belts');
  await captureScrolled(phone, 'belts-history');
  await captureScrolled(phone, 'belts-time');
  await phone.tap('Add stripe');
  await captureScreen(phone, 'belts-stripe');
  await phone.tap('Close');
  await phone.tap('New belt');
  await captureScreen(phone, 'belts-new');
  await phone.tap('Save');
  await phone.expectText('IBJJF minimum at purple');
  await captureScreen(phone, 'belts-ticket');
  await phone.open('/menu');
  await captureScreen(phone, 'martial-arts-menu');
});

test('competitions', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone(await createDemoAccount(), { path: '/competitions?art=bjj' });
  await captureScreen(phone, 'competitions');
  await phone.tap('Record in detail');
  await captureScreen(phone, 'competitions-record');
  await captureScrolled(phone, 'competitions-record-groups');
  await phone.tap('J. Okafor');
  await captureScreen(phone, 'competitions-opponent');
  await phone.tap(/Autumn Open/);
  await captureScreen(phone, 'competition');
  await captureScrolled(phone, 'competition-end');
  await phone.tap(/J\. Okafor/);
  await captureScreen(phone, 'competition-match');
  await phone.tap('Edit match');
  await captureScreen(phone, 'competition-match-form');
  await phone.fill('Video link', 'tel:123');
  await phone.tap('Save');
  await captureScreen(phone, 'competition-match-error');
  await phone.open('/competitions?art=bjj');
  await phone.expectText('Upcoming');
  await phone.tap('Winter Open');
  await phone.expectText('Countdown');
  await captureScreen(phone, 'competition-upcoming');
  await phone.tap('Division details');
  await captureScreen(phone, 'competition-division');
  await phone.tap('Class');
  await captureScreen(phone, 'competition-weight-class');
  await phone.tap('Close');
  await captureScrolled(phone, 'competition-division-end');
});

test('martial arts empty states', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone(await createAccount());
  await captureScreen(phone, 'martial-arts-banner-empty');
  await phone.tap('Add your belt');
  await captureScreen(phone, 'martial-arts-empty');
  await phone.tap(/^Add$/);
  await phone.tap('Another art');
  await captureScreen(phone, 'martial-arts-another');
  await phone.open('/belts');
  await captureScreen(phone, 'belts-empty');
  await phone.open('/competitions');
  await captureScreen(phone, 'competitions-empty');
  await phone.tap('Add competition');
  await phone.tap('Save');
  await captureScreen(phone, 'competition-form-error');
});

test('other rank systems and long content', async ({ openPhone }) => {
  test.slow();
  const longName = 'The International Invitational Championship of the Northern Counties';
  const competition = buildCompetition({
    name: longName,
    date: '2026-11-14',
    art: 'mma',
    location: longName,
    entries: [
      buildEntry({
        division: longName,
        result: longName,
        matches: [buildMatch({ opponent: longName, method: 'TKO', endRound: 2, endTimeSec: 65 })],
      }),
    ],
  });
  const belts = [
    buildBelt('1975-01-01', 'grey_white', 2, { rankSystem: 'bjj_youth' }),
    buildBelt('1990-01-01', 'black'),
    buildBelt('1999-01-01', 'black', 3),
    buildBelt('2021-01-01', 'red_black', 7),
    buildBelt('2020-01-01', 'green', 0, { art: 'muay_thai', rankSystem: 'muay_thai' }),
    buildBelt('2020-01-01', longName, 2, {
      art: 'Sambo',
      rankSystem: 'custom',
      customColor: 'black',
    }),
  ];
  const account = await createAccount({
    changes: [
      buildUpsert('competition', competition),
      ...belts.map((belt) => buildUpsert('belt', belt)),
    ],
  });
  const phone = await openPhone(account);
  await captureScreen(phone, 'martial-arts-banner-coral');
  await phone.open('/belts?art=bjj');
  await captureScreen(phone, 'belts-coral');
  await captureScrolled(phone, 'belts-coral-history');
  await phone.open('/martial-arts?art=muay_thai');
  await captureScreen(phone, 'martial-arts-armband');
  await phone.tap('Sambo');
  await captureScreen(phone, 'martial-arts-long');
  await phone.open(`/competitions/${competition.id}`);
  await captureScreen(phone, 'competition-long');
});

test('a boxer, offline', async ({ openPhone }) => {
  test.slow();
  const account = await createAccount({ profile: { disciplines: ['boxing'] } });
  const phone = await openPhone(account);
  await phone.setOffline(true);
  await captureScreen(phone, 'boxing-banner-offline');
  await phone.tap(/^Boxing$/i);
  await phone.tap('Add a competition');
  await phone.fill('Name', 'Town Hall Show');
  await phone.tap('Save');
  await phone.tap('Add division');
  await phone.tap('Class');
  await captureScreen(phone, 'boxing-division-offline');
  await phone.tap('Welterweight');
  await phone.tap('Save');
  await phone.tap('Add bout');
  await phone.fill('Opponent', 'L. Byrne');
  await phone.tap('TKO');
  await captureScreen(phone, 'boxing-bout-offline');
  await phone.fill('Round', '3');
  await phone.tap('Save');
  await phone.expectText('R3');
  await captureScreen(phone, 'boxing-competition-offline');
  await phone.tap('Back');
  await phone.expectText('Stoppage');
  await captureScreen(phone, 'boxing-profile-offline');
});
