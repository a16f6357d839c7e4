import { confirmDeletion, deleteOnServer } from '../support/account';
import { createAccount, createDemoAccount, expect, test } from '../support/fixtures';
import { signIn } from '../support/sign-in';
import { captureScreen, captureScrolled } from './capture';

test('settings', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount(), { path: '/settings' });
  await phone.expectText('Last synced');
  await captureScreen(phone, 'settings');
  for (const label of ['Units', 'Disciplines', 'Import sources']) {
    await phone.tap(label);
    await captureScreen(phone, `settings-${label.toLowerCase().replace(' ', '-')}`);
    await phone.tap('Close');
  }
  await phone.setOffline(true);
  for (const label of ['Units', 'Imperial', 'Save']) await phone.tap(label);
  await phone.screen.getByText('Roundbook 1').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-offline');
  await phone.tap('Sign out');
  await captureScreen(phone, 'settings-sign-out');
  await phone.tapOverlay('Cancel');
  await phone.tap('Privacy');
  await captureScreen(phone, 'settings-privacy');
  await captureScrolled(phone, 'settings-privacy-scrolled');
});

test('name and heart rate', async ({ openPhone }) => {
  const profile = { displayName: 'Maria Fernanda de Albuquerque Gonçalves' };
  const phone = await openPhone(await createAccount({ profile }), { path: '/settings' });
  await captureScreen(phone, 'settings-long-name');
  await phone.tap('Maria');
  await phone.fill('Display name', '');
  await phone.tap('Save');
  await captureScreen(phone, 'settings-name-error');
  await phone.tap('Close');
  await phone.tap('Age and heart rate');
  await captureScreen(phone, 'settings-heart-rate-empty');
  await phone.fill('Birth year', '1995');
  await captureScreen(phone, 'settings-heart-rate');
  await phone.fill('Resting heart rate', '5');
  await phone.tap('Save');
  await captureScreen(phone, 'settings-heart-rate-error');
});

test('deletion', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount(), { path: '/settings/delete-account' });
  await phone.expectText("This can't be undone");
  await captureScreen(phone, 'delete-account');
  await phone.setOffline(true);
  await phone.tap('Delete account');
  await captureScreen(phone, 'delete-account-confirm');
  await phone.tapOverlay('Delete forever');
  await expect(phone.page.getByText('Delete forever')).toBeHidden();
  await captureScreen(phone, 'delete-account-offline');

  await phone.setOffline(false);
  await phone.page.evaluate(() => {
    globalThis.fakes.watchLink.clear = () => Promise.reject(new Error('Session inactive'));
  });
  await phone.tap('Try again');
  await phone.expectText("Couldn't finish clearing this phone");
  await captureScreen(phone, 'delete-account-unfinished');
  await phone.open();
  await phone.expectText('Your account is deleted');
  await captureScreen(phone, 'delete-account-done');
});

test('a slow deletion', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/settings/delete-account' });
  const heldRoute = new Promise((resolve) => phone.page.route('**/account', resolve, { times: 1 }));
  await confirmDeletion(phone);
  await expect(phone.page.getByText('Delete forever')).toBeHidden();
  await captureScreen(phone, 'delete-account-sending');
  await (await heldRoute).abort();
  await phone.expectText('If the server already deleted');
  await captureScreen(phone, 'delete-account-unconfirmed');
  await phone.page.evaluate(() => {
    globalThis.fakes.watchLink.clear = () => new Promise(() => undefined);
  });
  await phone.tap('Try again');
  await phone.expectText('Clearing this phone');
  await captureScreen(phone, 'delete-account-clearing');
});

test('export progress', async ({ openPhone }) => {
  const phone = await openPhone(await createDemoAccount(), { path: '/settings' });
  await phone.expectText('Last synced');
  // Every batch appears slow enough to report progress, and the first route is never read.
  await phone.page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    let elapsedMs = performance.now();
    performance.now = () => (elapsedMs += 100);
    Worker.prototype.postMessage = function (message, ...options) {
      const isRouteRead = JSON.stringify(message).includes('SELECT entity FROM');
      if (!isRouteRead) postMessage.call(this, message, ...options);
    };
  });
  await phone.tap('Export My Data');
  await phone.expectText(/Exporting [1-9]/);
  await captureScreen(phone, 'settings-export-progress');
});

test('export', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(), { path: '/settings/delete-account' });
  await phone.expectText("This can't be undone");
  await phone.page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Disk full');
    };
  });
  await phone.tap('Export my data first');
  await phone.expectText("Couldn't write the file");
  await captureScreen(phone, 'delete-account-export-error');
});

test('second phone', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone(account, { path: '/settings' });
  await phone.expectText('Last synced');
  await deleteOnServer(account);
  await phone.open();
  await phone.expectText('This account was deleted');
  await captureScreen(phone, 'delete-copy');
  await phone.tap('Erase copy');
  await captureScreen(phone, 'delete-copy-confirm');
  await phone.tap('Close');
  await signIn(phone, (await createAccount()).credentials.email);
  await phone.tap('Skip');
  await phone.open('/settings');
  await phone.screen.getByText('Roundbook 1').scrollIntoViewIfNeeded();
  await phone.expectText('Copy of a deleted account');
  await captureScreen(phone, 'settings-deleted-copy');
});
