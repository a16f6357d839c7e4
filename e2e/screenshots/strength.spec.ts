import { buildUpsert } from '@/domain/records/changes';

import { buildSessionExercise, buildSet, buildTestSession } from '../../mobile/testing/builders';
import { createAccount, createDemoAccount, test } from '../support/fixtures';
import { captureScreen, captureScrolled } from './capture';

test('strength logger', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount(), { path: '/log/strength' });
  await captureScreen(phone, 'strength-logger-start');
  await phone.tap('Lower A');
  await phone.tap('Back squat warmup 1 done');
  await phone.fill('Back squat set 1 weight', '112,5');
  await phone.fill('Back squat set 1 RPE', '8.5');
  await phone.tap('Back squat set 1 done');
  await captureScreen(phone, 'strength-logger-live');
  await phone.tap('Skip rest');
  await phone.tap('Options for Back squat set 2');
  await captureScreen(phone, 'strength-set-options');
  await phone.tap('Close');
  await phone.tap('Actions for Romanian deadlift');
  await captureScreen(phone, 'strength-exercise-menu');
  await phone.tap('Rest timer');
  await captureScreen(phone, 'strength-rest-settings');
  await phone.tap('Done');
  await phone.fill('Back squat set 2 reps', '500');
  await phone.tap('Save');
  await phone.expectText('Check set 2 of Back squat.');
  await phone.getField('Back squat warmup 1 reps').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'strength-logger-error');
  await phone.fill('Back squat set 2 reps', '5');
  await phone.tap('Actions for Plank');
  await phone.tap('Add note');
  await phone.fill('Note on Plank', 'Elbows under the shoulders');
  await captureScreen(phone, 'strength-logger-end');
  await phone.tap('Add exercise');
  await phone.fill('Search exercises', 'pull');
  await captureScreen(phone, 'strength-search');
  await phone.tap('New exercise');
  await captureScreen(phone, 'strength-custom-exercise');
  await phone.tap('Back');
  await phone.tap('Close');
  await phone.tap('Save');
  await phone.expectText('Unticked sets');
  await captureScreen(phone, 'strength-unticked');
  await phone.tap('Save all sets');
  await phone.expectText('Est. 1RM 131.3 kg');
  await captureScreen(phone, 'strength-session');
  await captureScrolled(phone, 'strength-session-sets');
});

test('strength progress', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount(), { path: '/strength' });
  await captureScreen(phone, 'strength-progress');
  await phone.tap('Back squat');
  await phone.expectText('How to do it');
  await captureScreen(phone, 'strength-exercise');
  await captureScrolled(phone, 'strength-exercise-history');
  await phone.tap('Back');
  await phone.tap('Templates');
  await phone.expectText('New template');
  await captureScreen(phone, 'strength-templates');
  await phone.tap('Edit Lower A');
  await phone.expectText('Edit template');
  await captureScreen(phone, 'strength-template-editor');
  await phone.open('/exercises');
  await captureScreen(phone, 'strength-library');
  await phone.fill('Search exercises', 'Dummy throw');
  await captureScreen(phone, 'strength-library-empty');
  await phone.open('/history');
  await captureScreen(phone, 'strength-history');
});

test('strength empty states', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/strength' });
  await captureScreen(phone, 'strength-progress-empty');
  await phone.tap('Templates');
  await phone.expectText('No templates yet');
  await captureScreen(phone, 'strength-templates-empty');
  await phone.tap('New template');
  await phone.tap('Save');
  await phone.expectText('Enter a name.');
  await captureScreen(phone, 'strength-template-error');
  await phone.open('/log/strength');
  await captureScreen(phone, 'strength-logger-empty');
  await phone.tap('Add exercise');
  await phone.fill('Search exercises', 'gi pull');
  await phone.tap('About Gi pull-up');
  await phone.expectText('Not logged yet');
  await captureScreen(phone, 'strength-exercise-empty');
});

test('strength with long names in pounds', async ({ openPhone }) => {
  const name = 'Half-kneeling single-arm landmine press with a pause and a slow lowering';
  const sets = [buildSet({ weightKg: 142.5, reps: 12, rpe: 9.5 })];
  const session = buildTestSession('2027-01-05', {
    discipline: 'strength',
    exercises: [buildSessionExercise(sets, { exerciseId: 'long', name, notes: name })],
  });
  const account = await createAccount({
    changes: [buildUpsert('session', session)],
    profile: { unitSystem: 'imperial' },
  });
  const phone = await openPhone(account, { path: `/sessions/${session.id}` });
  await captureScreen(phone, 'strength-session-long');
  await phone.open('/log/strength');
  await captureScreen(phone, 'strength-logger-recent');
  await phone.tap('Strength');
  await phone.tap(`${name} set 1 done`);
  await captureScreen(phone, 'strength-logger-long');
  await phone.open('/strength');
  await captureScreen(phone, 'strength-progress-long');
  await phone.tap(name);
  await phone.expectText('History');
  await captureScreen(phone, 'strength-exercise-long');
});
