import { expect } from '@playwright/test';

async function findSignInCode(email) {
  const response = await fetch(`${process.env.E2E_API_URL}/dev/sign-in-codes`);
  return (await response.json())[email];
}

/** The mailer runs after the response, so this waits for a code other than `previousCode`. */
export async function readSignInCode(email, previousCode) {
  await expect.poll(() => findSignInCode(email)).not.toBe(previousCode);
  return findSignInCode(email);
}

/** From the welcome or email step to the code step. */
export async function requestCode(phone, email) {
  await phone.expectText(/Continue with email|What's your email/);
  if (!(await phone.getField('Email').isVisible())) await phone.tap('Continue with email');
  await phone.fill('Email', email);
  await phone.tap('Send code');
  await phone.expectText('Enter the code');
}

export async function signIn(phone, email) {
  const previousCode = await findSignInCode(email);
  await requestCode(phone, email);
  await phone.fill('Code', await readSignInCode(email, previousCode));
}

/** Takes a new account through onboarding with the fewest choices. */
export async function completeOnboarding(phone) {
  await phone.fill('Name', 'Ana');
  await phone.tap('Continue');
  await phone.tap('Skip');
  await phone.expectText('What do you train?');
  await phone.tap('Continue');
  await phone.tap('Start logging');
}
