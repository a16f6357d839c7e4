import { buildUpsert } from '@/domain/records/changes';
import { buildSparringNote } from '@/domain/sparring/notes';
import { buildPartner } from '@/domain/sparring/partners';

import { buildTestSession, TODAY } from '../../mobile/testing/builders';
import { createAccount, createDemoAccount, test } from '../support/fixtures';
import { captureScreen, captureScrolled } from './capture';

test.slow();

test('combat logger', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount(), { path: '/log/combat' });
  await phone.expectText('Techniques');
  await captureScreen(phone, 'combat-logger');
  await phone.tap('Knee cut');
  await phone.tap('Find a technique');
  await captureScreen(phone, 'combat-technique-picker');
  await phone.fill('Search techniques', 'mata');
  await captureScreen(phone, 'combat-technique-search');
  await phone.tap('Rear naked choke');
  await phone.tap('Add Marcus');
  await phone.tap('Landed: Knee cut');
  await captureScreen(phone, 'combat-note');
  await captureScrolled(phone, 'combat-note-scrolled');
  await phone.tap('Done');
  await captureScreen(phone, 'combat-logger-sparring');
  await phone.setOffline(true);
  await phone.tap('Save');
  await phone.expectText('Total work');
  await captureScrolled(phone, 'combat-session-offline');
});

test('sparring notes and partners', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount(), { path: '/sparring?art=bjj' });
  await phone.expectText('30 days');
  await captureScreen(phone, 'sparring');
  await captureScrolled(phone, 'sparring-scrolled');
  await phone.tap('Date');
  await captureScreen(phone, 'sparring-period');
  await phone.tap('Show notes');
  await phone.fill('Search notes', 'no such note');
  await phone.expectText('No notes match');
  await captureScreen(phone, 'sparring-no-match');
  await phone.tap('Partners');
  await phone.expectText('Marcus');
  await captureScreen(phone, 'partners');
  await phone.tap('Marcus');
  await phone.expectText('Trend');
  await captureScreen(phone, 'partner');
  await captureScrolled(phone, 'partner-scrolled');
  await phone.tap('More actions');
  await phone.tap('Merge');
  await captureScreen(phone, 'partner-merge');
  await phone.tap('Close');
  await phone.tap('More actions');
  await phone.tap('Edit partner');
  await phone.fill('Name', 'Ana');
  await phone.tap('Save');
  await captureScreen(phone, 'partner-editor-error');
});

test('skills', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount(), { path: '/skills?art=bjj' });
  await phone.expectText('Knee shield');
  await captureScreen(phone, 'skills');
  await phone.tap('Not drilled lately');
  await captureScrolled(phone, 'skills-lapsed');
  await phone.open('/skills/detail?art=bjj&name=Knee cut');
  await captureScreen(phone, 'skill');
  await captureScrolled(phone, 'skill-scrolled');
  await phone.tap('Applying');
  await captureScreen(phone, 'skill-level-change');
});

test('empty states', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/log/combat' });
  await phone.tap('Muay Thai');
  await captureScreen(phone, 'combat-logger-empty');
  await phone.open('/sparring');
  await captureScreen(phone, 'sparring-empty');
  await phone.open('/partners');
  await captureScreen(phone, 'partners-empty');
  await phone.open('/skills?art=boxing');
  await captureScreen(phone, 'skills-empty');
});

test('long content', async ({ openPhone }) => {
  const technique = 'Reverse half guard kimura trap to the back from a failed single leg';
  const partner = buildPartner({
    name: 'Maximiliano Albuquerque de Vasconcelos Filho',
    rankSystem: 'bjj_adult',
    rank: 'black',
  });
  const note = buildSparringNote({
    partnerId: partner.id,
    text: 'Lost the underhook every time he switched his hips. '.repeat(9),
    landed: [technique, technique],
  });
  const session = buildTestSession(TODAY, { techniques: [technique], sparringNotes: [note] });
  const changes = [buildUpsert('partner', partner), buildUpsert('session', session)];
  const phone = await openPhone(await createAccount({ changes }), { path: '/sparring' });
  await phone.expectText(partner.name);
  await captureScreen(phone, 'sparring-long');
  await phone.open(`/partners/${partner.id}`);
  await captureScreen(phone, 'partner-long');
  await phone.open('/skills');
  await captureScreen(phone, 'skills-long');
  await phone.tap(technique);
  await phone.expectText('Not rated');
  await captureScreen(phone, 'skill-long');
  await phone.tap('Notes');
  await phone.fill('Video link', 'ftp://example.com/video');
  await phone.tap('Save');
  await captureScreen(phone, 'skill-editor-error');
});
