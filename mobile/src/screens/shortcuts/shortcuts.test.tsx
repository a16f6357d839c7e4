import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { CREDENTIALS } from '../../../testing/builders';
import { createSignedInServices, renderApp, renderAppWith } from '../../../testing/render-app';
import { redirectSystemPath } from './system-links';

const deliverUrl = (path) => act(async () => redirectSystemPath({ path, initial: false }));

async function expectDashboardUnderneath() {
  await act(async () => router.back());
  expect(screen).toHavePathname('/');
}

test("the assistant's launch URL opens its logger over the dashboard", async () => {
  await renderApp('/start-exercise?name=yoga');
  expect(screen).toHavePathname('/log/mobility');
  await expectDashboardUnderneath();
});

test('a URL opens its screen while the app runs', async () => {
  await renderApp();
  await deliverUrl('roundbook://timer');
  expect(screen).toHavePathname('/timer');
});

test('a URL that arrives during sign-in opens after it, over the dashboard', async () => {
  const services = await createSignedInServices();
  await services.credentialStore.clear();
  const { accountManager } = await renderAppWith(services);
  await deliverUrl('roundbook://log/mobility');
  await act(() => accountManager.signIn(CREDENTIALS));
  expect(screen).toHavePathname('/log/mobility');
  await expectDashboardUnderneath();
});

test('the privacy link launches the app with the policy while signed out', async () => {
  const services = await createSignedInServices();
  await services.credentialStore.clear();
  await renderAppWith(services, '/privacy');
  expect(screen.getByText('Your log is yours')).toBeOnTheScreen();
});

test('the privacy link shows the policy over the open screen', async () => {
  await renderApp('/timer');
  await deliverUrl('roundbook://privacy');
  expect(screen.getByText('Your log is yours')).toBeOnTheScreen();
  expect(screen).toHavePathname('/timer');
});
