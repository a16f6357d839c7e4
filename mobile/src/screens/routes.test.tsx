// Runs under both the iOS and the Android preset.
import { readdirSync } from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { buildDemoRecords } from '../../dev/demo/demo-records';
import { CREDENTIALS, TODAY } from '../../testing/builders';
import { createSignedInServices, renderApp, renderAppWith } from '../../testing/render-app';

const ROUTES = readdirSync('src/app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/[_+]/.test(file))
  .map((file) => `/${file.replace(/(\/?index)?\.tsx$/, '')}`);

const RECORD_TYPES_BY_SEGMENT = {
  camps: 'camp',
  competitions: 'competition',
  injuries: 'injury',
  partners: 'partner',
  sessions: 'session',
  templates: 'template',
};

const changes = buildDemoRecords(TODAY);
let demoServices;
let consoleError;

beforeAll(async () => {
  demoServices = await createSignedInServices({ changes });
});

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => consoleError.mockRestore());

function findDemoId(route) {
  const type = RECORD_TYPES_BY_SEGMENT[route.split('/')[1]];
  return changes.findLast((change) => change.type === type)?.id ?? 'back-squat';
}

/** A phone crashes on text outside a `Text`, which a browser shows. */
function listUnwrappedText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listUnwrappedText);
}

function expectRenderedScreen() {
  expect([screen.toJSON()].flat().flatMap(listUnwrappedText)).toEqual([]);
  expect(screen.getByTestId('active-screen')).toBeOnTheScreen();
  expect(screen.queryByText('This screen stopped working')).toBeNull();
  expect(consoleError).not.toHaveBeenCalled();
}

test.each(ROUTES)('%s renders with the demo log', async (route) => {
  // The previous test's cleanup signed out.
  await demoServices.credentialStore.write(CREDENTIALS);
  await renderAppWith(
    demoServices,
    `${route.replace('[id]', findDemoId(route))}?art=bjj&name=Armbar`,
  );
  expectRenderedScreen();
});

test.each(ROUTES)('%s renders with an empty log and unknown parameters', async (route) => {
  const path = route.includes('[id]')
    ? `${route.replace('[id]', 'unknown')}?`
    : `${route}?id=unknown&`;
  await renderApp(`${path}art=unknown&date=unknown`);
  expectRenderedScreen();
});
