import { createAccount, createEmail, expect, test } from './support/fixtures';
import { completeOnboarding, signIn } from './support/sign-in';

const runIntent = (phone, link) =>
  phone.page.evaluate((value) => globalThis.fakes.shortcuts.publish(value), link);

async function expectCombatLoggerOverDashboard(phone) {
  await phone.expectText('Rounds');
  await expect(phone.page).toHaveURL(/\/log\/combat$/);
  // The dashboard is mounted beneath, not opened as a fallback by Close.
  await expect(phone.page.getByText('Log your first session.')).toBeAttached();
  await phone.tap('Close');
  await phone.expectText('Log your first session.');
}

test('acceptance 8: the combat shortcut opens the combat logger from a cold start', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createAccount(), { path: '/log/combat' });
  await expectCombatLoggerOverDashboard(phone);
});

test('a launch link survives sign-in and onboarding', async ({ openPhone }) => {
  const phone = await openPhone(null, { path: '/log/combat' });
  await signIn(phone, createEmail());
  await completeOnboarding(phone);
  await expectCombatLoggerOverDashboard(phone);
});

test('an intent that runs during sign-in opens after onboarding', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await runIntent(phone, 'roundbook://log/combat');
  await signIn(phone, createEmail());
  await completeOnboarding(phone);
  await expectCombatLoggerOverDashboard(phone);
});

test('a repeated intent opens one screen', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount());
  await phone.expectText('Log your first session.');
  await runIntent(phone, 'roundbook://timer');
  await phone.expectText('Round 1/5');
  await runIntent(phone, 'roundbook://timer');
  await phone.tap('Close');
  await phone.expectText('Log your first session.');
});

test('an unknown link shows the not-found screen, which leads to the dashboard', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createAccount(), { path: '/log/chess' });
  await phone.expectText('This link opens nothing');
  await phone.tap('Go to dashboard');
  await phone.expectText('Log your first session.');
});
