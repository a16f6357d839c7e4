import { readFile } from 'node:fs/promises';

/** Taps `buttonName` and parses the file that reaches the share sheet. */
export async function readExport(phone, buttonName) {
  const download = phone.page.waitForEvent('download');
  await phone.tap(buttonName);
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

export async function confirmDeletion(phone) {
  await phone.tap('Delete account');
  await phone.tapOverlay('Delete forever');
}

export function deleteOnServer(account) {
  return account.api.send((client) => client.DELETE('/account'));
}
