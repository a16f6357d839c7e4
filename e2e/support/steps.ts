import { expect } from '@playwright/test';

export async function tapAll(phone, names) {
  for (const name of names) await phone.tap(name);
}

/** Saves the open form, and waits for the screen that follows it. */
export async function saveForm(phone, expectedText) {
  await phone.tap('Save');
  await expect(phone.screen.getByRole('button', { name: 'Save', exact: true })).toHaveCount(0);
  await phone.expectText(expectedText);
}

export async function expectLabels(phone, labels) {
  for (const label of labels) {
    await expect(phone.screen.getByLabel(label, { exact: true }).first()).toBeVisible();
  }
}
