import { createAccount, createEmail, expect, queryDatabase, test } from '../support/fixtures';
import { requestCode, signIn } from '../support/sign-in';
import { captureScreen } from './capture';

test('a new athlete', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.tap('Privacy');
  await captureScreen(phone, 'sign-in-privacy');
  await phone.tap('Close');
  await phone.tap('Continue with email');
  await phone.fill('Email', 'ana@example.com');
  await phone.setOffline(true);
  await phone.tap('Send code');
  await phone.expectText("Couldn't reach the server");
  await captureScreen(phone, 'sign-in-offline');
  await phone.setOffline(false);
  await requestCode(phone, createEmail());
  await phone.fill('Code', '482');
  await captureScreen(phone, 'sign-in-code');
  await phone.tap('Back');
  await signIn(phone, createEmail());
  await phone.expectText("What's your name?");
  await phone.tap('Continue');
  await phone.expectText('Enter your name.');
  await captureScreen(phone, 'onboarding-name-error');
  await phone.tap('Back');
  await captureScreen(phone, 'onboarding-sign-out');
});

test('a returning athlete', async ({ openPhone }) => {
  const { credentials } = await createAccount();
  const phone = await openPhone(null);
  const heldRoute = new Promise((resolve) => phone.page.route('**/sync?*', resolve, { times: 1 }));
  await signIn(phone, credentials.email);
  await expect(phone.page.getByText('Fetching your log')).toBeVisible();
  await captureScreen(phone, 'onboarding-first-pull');
  await phone.setOffline(true);
  await (await heldRoute).abort();
  await expect(phone.page.getByText("Couldn't fetch your log")).toBeVisible();
  await captureScreen(phone, 'onboarding-first-pull-offline');
  await phone.setOffline(false);
  await phone.expectText('Welcome back');
  await captureScreen(phone, 'onboarding-returning');
  queryDatabase('DELETE FROM auth_sessions WHERE user_id = %s', [credentials.userId]);
  await phone.open();
  await phone.expectText('You were signed out');
  await captureScreen(phone, 'sign-in-expired');
});
