import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildHealthReading } from '@/domain/readiness/health-day';
import { buildUpsert } from '@/domain/records/changes';

import { buildTestSession, TODAY } from '../../../testing/builders';
import { renderApp } from '../../../testing/render-app';

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const session = buildTestSession(TODAY, { intensity: 7 });
const changes = [buildUpsert('session', session)];

test('an empty log shows the prompt and no score', async () => {
  await renderApp('/');
  expect(screen.getByText('Log your first session.')).toBeOnTheScreen();
  expect(screen.getByText('Insufficient data')).toBeOnTheScreen();
});

test('without health access the score is labelled load only', async () => {
  await renderApp('/', { changes });
  expect(
    screen.getByLabelText(
      'Readiness: 100, Ready, load only. Acute 420. Chronic 105. Ratio Calibrating',
    ),
  ).toBeOnTheScreen();
});

test('readiness shows what each component contributed', async () => {
  const sleep = buildHealthReading({
    date: TODAY,
    metric: 'sleep_min',
    source: 'manual',
    value: 360,
  });
  await renderApp('/readiness', { changes: [...changes, buildUpsert('healthReading', sleep)] });
  expect(screen.getByText('45 of 60')).toBeOnTheScreen();
  expect(screen.getByText('40 of 40')).toBeOnTheScreen();
});

test('Undo restores a deleted session together with its route', async () => {
  const route = {
    id: session.id,
    startAt: session.startAt,
    points: [
      [1, 2, null, 0],
      [1, 2.01, null, 9],
    ],
  };
  const { store } = await renderApp(`/sessions/${session.id}`, {
    changes: [...changes, buildUpsert('route', route)],
  });
  await pressButton('More actions');
  await pressButton('Delete');
  expect(store.getState().records).toMatchObject({ session: [], route: [] });
  await pressButton('Undo');
  expect(store.getState().records).toMatchObject({
    session: [session],
    route: [{ id: session.id }],
  });
});

test('a history search without a match offers to clear the filters', async () => {
  await renderApp('/history', { changes });
  await pressButton('Search and tags');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search sessions'), 'deadlift'));
  await pressButton('Clear filters');
  expect(screen.getByText('Fri 8 Jan, 60 min')).toBeOnTheScreen();
});

test('a light week after a break explains its full load score', async () => {
  const sessions = [buildTestSession('2026-10-01'), buildTestSession(TODAY, { intensity: 3 })];
  await renderApp('/readiness', { changes: sessions.map((item) => buildUpsert('session', item)) });
  expect(screen.getByText('Ratio 4.00, light week')).toBeOnTheScreen();
});
