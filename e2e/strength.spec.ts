import { buildUpsert } from '@/domain/records/changes';
import { createId } from '@/domain/records/ids';

import { buildSessionExercise, buildSet, buildTestSession } from '../mobile/testing/builders';
import { createAccount, createAccountWith, expect, pullEntities, test } from './support/fixtures';

function buildWorkout(date, sets, overrides = {}) {
  const exercises = [buildSessionExercise(sets)];
  return buildTestSession(date, { discipline: 'strength', exercises, ...overrides });
}

async function addExercise(phone, name) {
  await phone.tap('Add exercise');
  await phone.fill('Search exercises', name);
  await phone.tap(name);
}

/** The sessions on the server with today's date. */
async function pullTodaySessions(account) {
  return (await pullEntities(account, 'session')).filter(
    ({ localDate }) => localDate === '2027-01-08',
  );
}

test('acceptance 6: 100 kg × 5 with no prior record sets an estimated 1RM of 116.7 kg', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createAccount(), { path: '/log/strength' });
  await addExercise(phone, 'Back squat');
  await phone.fill('Back squat set 1 weight', '100');
  await phone.fill('Back squat set 1 reps', '5');
  await phone.tap('Back squat set 1 done');
  await phone.tap('Save');
  await phone.expectText('Est. 1RM 116.7 kg');
  await phone.expectText('First lift');
  await phone.open('/history');
  await phone.expectText('100×5');
  await phone.open('/strength');
  await phone.expectText('116.7 kg');
});

test("deleting a record's session restores the previous record", async ({ openPhone }) => {
  const recordSession = buildWorkout('2027-01-05', [buildSet({ weightKg: 110 })]);
  const account = await createAccountWith(buildWorkout('2026-12-29', [buildSet()]), recordSession);
  const phone = await openPhone(account, { path: '/exercises/back-squat' });
  await phone.tap(/^Est\. 1RM.*128\.3 kg/);
  await phone.expectText('Was 100×5');
  await phone.tap('More actions');
  await phone.tap('Delete');
  await expect(phone.screen.getByRole('button', { name: /^Est\. 1RM.*116\.7 kg/ })).toBeVisible();
  await phone.expectNoText('128.3 kg');
});

test('a workout in progress survives a restart, with its clock and rest', async ({ openPhone }) => {
  const account = await createAccountWith(buildWorkout('2027-01-05', [buildSet(), buildSet()]));
  const phone = await openPhone(account, { path: '/log/strength' });
  await addExercise(phone, 'Back squat');
  await phone.tap('Back squat set 1 done');
  await phone.fill('Back squat set 2 weight', '102,5');
  await phone.open('/log/strength');
  await expect(phone.screen.getByRole('checkbox', { name: 'Back squat set 1 done' })).toBeChecked();
  await expect(phone.getField('Back squat set 2 weight')).toHaveValue('102,5');
  await phone.expectLabel(/^Elapsed/);
  await phone.expectLabel(/^Rest: /);
});

test('a live workout rests between sets and takes its duration from the clock', async ({
  openPhone,
}) => {
  const account = await createAccountWith(buildWorkout('2027-01-05', [buildSet(), buildSet()]));
  const phone = await openPhone(account, { path: '/log/strength' });
  await addExercise(phone, 'Back squat');
  await phone.tap('Back squat set 1 done');
  await phone.expectLabel(/^Rest: /);
  await phone.page.clock.fastForward('20:00');
  await expect(phone.screen.getByLabel(/^Rest: /)).toHaveCount(0);
  await phone.tap('Back squat set 2 done');
  await phone.tap('Save');
  await phone.expectLabel(/^Minutes.*: 2[01]$/);
});

test('Repeat asks about prefilled sets, and keeps a typed one either way', async ({
  openPhone,
}) => {
  const previous = buildWorkout('2027-01-05', [buildSet(), buildSet()]);
  const account = await createAccountWith(previous);
  const phone = await openPhone(account, { path: `/log/strength?repeatId=${previous.id}` });
  await phone.fill('Back squat set 1 weight', '105');
  await phone.tap('Save');
  await phone.tap('Save without them');
  await phone.expectText('↑ 5 kg');
  await expect
    .poll(() => pullTodaySessions(account))
    .toMatchObject([{ durationMin: 60, exercises: [{ sets: [{ weightKg: 105, reps: 5 }] }] }]);
});

test('an invalid set stops the save until it is corrected', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/log/strength' });
  await addExercise(phone, 'Deadlift');
  await phone.fill('Deadlift set 1 weight', '140');
  await phone.tap('Save');
  await phone.expectText('Enter the reps.');
  await phone.expectText('Check set 1 of Deadlift.');
  await phone.fill('Deadlift set 1 reps', '3');
  await phone.expectNoText('Check set 1 of Deadlift.');
  await phone.tap('Save');
  await phone.expectText('Est. 1RM 154 kg');
});

test('bodyweight, assisted, timed and distance sets are stored in the chosen order', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/log/strength' });
  await addExercise(phone, 'Gi pull-up');
  await phone.fill('Gi pull-up set 1 reps', '6');
  await addExercise(phone, 'Assisted dip');
  await phone.fill('Assisted dip set 1 assistance', '20');
  await phone.fill('Assisted dip set 1 reps', '8');
  await addExercise(phone, 'Sled push');
  await phone.fill('Sled push set 1 distance', '25');
  await addExercise(phone, 'Plank');
  await expect(phone.getField('Plank set 1 seconds')).toBeInViewport();
  await phone.fill('Plank set 1 seconds', '60');
  await phone.tap('Actions for Plank');
  await phone.tap('Move up');
  await phone.tap('Actions for Plank');
  await phone.tap('Add note');
  await phone.fill('Note on Plank', 'On rings');
  await phone.tap('Save');
  const exercises = [
    { exerciseId: 'gi-pull-up', sets: [{ reps: 6, weightKg: 0 }] },
    { exerciseId: 'assisted-dip', sets: [{ reps: 8, weightKg: 20 }] },
    { exerciseId: 'plank', notes: 'On rings', sets: [{ reps: null, durationSec: 60 }] },
    { exerciseId: 'sled-push', sets: [{ reps: null, distanceM: 25 }] },
  ];
  await expect.poll(() => pullTodaySessions(account)).toMatchObject([{ exercises }]);
});

test('editing marks a warmup, and Undo restores a removed set', async ({ openPhone }) => {
  const session = buildWorkout('2027-01-08', [buildSet({ weightKg: 60 }), buildSet({ rpe: 8 })]);
  const account = await createAccountWith(session);
  const phone = await openPhone(account, { path: `/log/strength?id=${session.id}` });
  await phone.tap('Options for Back squat set 2');
  await phone.tap('Remove set');
  await phone.tapOverlay('Undo');
  await phone.tap('Options for Back squat set 1');
  await phone.tap('Warmup');
  await phone.tap('Save');
  const sets = [buildSet({ weightKg: 60, isWarmup: true }), buildSet({ rpe: 8 })];
  await expect
    .poll(() => pullTodaySessions(account))
    .toMatchObject([{ startAt: session.startAt, durationMin: 60, exercises: [{ sets }] }]);
});

test('a custom exercise is created from a search, unless the list has it', async ({
  openPhone,
}) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/log/strength' });
  await phone.tap('Add exercise');
  await phone.fill('Search exercises', 'Dummy carry');
  await phone.tap(/^Create/);
  await phone.fill('Name', 'Squat (Barbell)');
  await phone.tap('Save exercise');
  await phone.expectText('This is already in the list as Back squat.');
  await phone.fill('Name', 'Dummy carry');
  await phone.tap('Distance');
  await phone.tap('Save exercise');
  await expect(phone.getField('Dummy carry set 1 distance')).toBeVisible();
  await expect
    .poll(() => pullEntities(account, 'exercise'))
    .toMatchObject([{ name: 'Dummy carry', kind: 'distance' }]);
});

test('Recent lists logged exercises, whose info opens without adding them', async ({
  openPhone,
}) => {
  const account = await createAccountWith(buildWorkout('2027-01-05', [buildSet()]));
  const phone = await openPhone(account, { path: '/log/strength' });
  await phone.tap('Add exercise');
  await phone.tap('Recent');
  await phone.expectNoText('Air squat');
  await phone.tap('About Back squat');
  await phone.expectText('Rest the bar on your upper back');
  await phone.expectText('116.7 kg');
  await phone.tap('Back');
  await phone.tap('Close');
  await phone.expectText('Repeat a workout');
  await expect(phone.getField('Back squat set 1 weight')).toHaveCount(0);
});

test("a session saved as a template starts a workout at last time's weights", async ({
  openPhone,
}) => {
  const session = buildWorkout('2027-01-05', [buildSet(), buildSet()], { routineName: 'Legs' });
  const phone = await openPhone(await createAccountWith(session), {
    path: `/sessions/${session.id}`,
  });
  await phone.tap('More actions');
  await phone.tap('Save as template');
  await phone.tap('Increase sets');
  await phone.tap('Save');
  await expect(phone.page.getByText('Template saved')).toBeVisible();
  await phone.open('/log/strength');
  await phone.tap('Add exercise');
  await phone.tap('Templates');
  await phone.tap('Legs');
  await expect(phone.getField('Back squat set 3 weight')).toHaveValue('100');
  await expect(phone.getField('Routine name')).toHaveValue('Legs');
});

test('a template is edited, deleted and restored with Undo', async ({ openPhone }) => {
  const template = {
    id: createId(),
    name: 'Pull',
    items: [{ exerciseId: 'deadlift', sets: 3, reps: 5 }],
  };
  const account = await createAccount({ changes: [buildUpsert('template', template)] });
  const phone = await openPhone(account, { path: '/templates' });
  await phone.tap('Edit Pull');
  await addExercise(phone, 'Chin-up');
  await phone.tap('Actions for Chin-up');
  await phone.tap('Move up');
  await phone.tap('Save');
  await phone.expectText('Chin-up, Deadlift');
  await phone.tap('Edit Pull');
  await phone.tap('Delete template');
  await phone.expectText('No templates yet');
  await phone.tapOverlay('Undo');
  await phone.tap('Pull');
  await expect(phone.getField('Deadlift set 3 reps')).toHaveValue('5');
});

test('an earlier routine is repeated, and a set that beats a record is marked at once', async ({
  openPhone,
}) => {
  const previous = buildWorkout('2027-01-05', [buildSet(), buildSet()], { routineName: 'Legs' });
  const phone = await openPhone(await createAccountWith(previous), { path: '/log/strength' });
  await phone.tap('Legs');
  await phone.tap('Back squat set 1 done');
  await phone.fill('Back squat set 2 reps', '6');
  await phone.tap('Back squat set 2 done');
  await expect(phone.screen.getByLabel(/new record$/)).toHaveAccessibleName(
    'Back squat set 2 done, new record',
  );
  await expect(phone.getField('Routine name')).toHaveValue('Legs');
});

test('an exercise keeps a rest of its own, which names the next set', async ({ openPhone }) => {
  const account = await createAccountWith(buildWorkout('2027-01-05', [buildSet(), buildSet()]));
  const phone = await openPhone(account, { path: '/log/strength' });
  await addExercise(phone, 'Back squat');
  await phone.tap('Actions for Back squat');
  await phone.tap('Rest timer');
  for (let tapCount = 0; tapCount < 6; tapCount++) await phone.tap('Increase rest');
  await phone.tap('Done');
  await phone.tap('Back squat set 1 done');
  await phone.expectLabel(/^Rest: (3:00|2:\d\d) left/);
  await phone.expectText('Next: Back squat');
});

test('an exercise is replaced, warmed up and loaded in pounds', async ({ openPhone }) => {
  const account = await createAccount({ profile: { unitSystem: 'imperial' } });
  const phone = await openPhone(account, { path: '/log/strength' });
  await addExercise(phone, 'Leg press');
  await phone.tap('Actions for Leg press');
  await phone.tap('Replace exercise');
  await phone.fill('Search exercises', 'Front squat');
  await phone.tap('Front squat');
  await phone.expectNoText('Leg press');
  await phone.fill('Front squat set 1 weight', '225');
  await phone.fill('Front squat set 1 reps', '5');
  await phone.tap('Actions for Front squat');
  await phone.tap('Add warmup');
  await expect(phone.getField('Front squat warmup 1 weight')).toHaveValue('115');
  await phone.tap('Options for Front squat set 1');
  await phone.expectText('45 + 45');
});
