import { createEmail, expect, test } from './support/fixtures';
import { readSignInCode, requestCode, signIn } from './support/sign-in';

test('the privacy statement opens before sign-in', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.tap('Privacy');
  await phone.expectText('What the server stores');
});

test('a code requested before a restart still signs in', async ({ openPhone }) => {
  const phone = await openPhone(null);
  const email = createEmail();
  await requestCode(phone, email);
  const code = await readSignInCode(email);
  await phone.open();
  await phone.tap('Continue with email');
  await phone.fill('Email', email);
  await phone.tap('I already have a code');
  await phone.fill('Code', code);
  await phone.expectText("What's your name?");
});

test('Back on the first onboarding step asks before signing out', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await signIn(phone, createEmail());
  await phone.expectText("What's your name?");
  await phone.tap('Back');
  await expect(phone.page.getByText('Signing in again needs a new code.')).toBeVisible();
  await phone.tapOverlay('Sign out');
  await phone.expectText('Continue with email');
});
