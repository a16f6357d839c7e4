import { fireEvent, screen } from 'expo-router/testing-library';

import { buildUpsert } from '@/domain/records/changes';

import { buildTestSession, TODAY } from '../../../testing/builders';
import { renderApp } from '../../../testing/render-app';

test('a run logged in miles opens its review', async () => {
  const { store } = await renderApp('/log/endurance');
  fireEvent.press(screen.getByRole('radio', { name: 'mi' }));
  fireEvent.changeText(screen.getByLabelText('Distance'), '3,1');
  fireEvent.changeText(screen.getByLabelText('Moving time'), '2500');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByLabelText('Pace /km: 5:01');
  expect(store.getState().records.session).toMatchObject([
    { distanceM: expect.closeTo(4988.97), distanceUnit: 'mi', durationMin: 25 },
  ]);
});

test('a moving time longer than the chosen duration is refused', async () => {
  const { store } = await renderApp('/log/endurance');
  fireEvent.changeText(screen.getByLabelText('Duration'), '20');
  fireEvent.changeText(screen.getByLabelText('Moving time'), '2500');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Enter a time within the duration of 20 min.');
  expect(store.getState().records.session).toEqual([]);
});

test('a heart rate without a max heart rate asks for one', async () => {
  const session = buildTestSession(TODAY, { avgHr: 140 });
  await renderApp(`/sessions/${session.id}`, { changes: [buildUpsert('session', session)] });
  expect(screen.getByRole('button', { name: 'Set up zones' })).toBeOnTheScreen();
});

test('an imported run does not ask for a max heart rate', async () => {
  const session = buildTestSession(undefined, {
    discipline: 'running',
    source: 'csv_strava',
    avgHr: 150,
  });
  await renderApp(`/sessions/${session.id}`, { changes: [buildUpsert('session', session)] });
  await screen.findByText('150 bpm');
  expect(screen.queryByRole('button', { name: 'Set up zones' })).toBeNull();
});
