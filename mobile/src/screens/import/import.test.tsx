import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildPickedFile, EXPORTS } from '../../../testing/import-files';
import { renderApp } from '../../../testing/render-app';

async function chooseFile(lines) {
  const filePicker = { pickFiles: async () => [buildPickedFile(lines)] };
  const app = await renderApp('/import', { filePicker });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Choose file' })));
  return app;
}

test.each([
  ['hevy', 'Tue 14 Jul 2026, 16:50'],
  ['strava', 'Wed 15 Jul 2026, 00:19'],
  ['fitbod', 'Tue 14 Jul 2026, 20:47'],
])(
  "the preview of a %s file shows its start in the phone's time zone",
  async (source, expectedText) => {
    await chooseFile(EXPORTS[source]);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('the weight question quotes the last top set in the chosen unit', async () => {
  await chooseFile(EXPORTS.strong);
  fireEvent.press(await screen.findByRole('radio', { name: 'Pounds' }));
  expect(await screen.findByText(/Bench Press \(Barbell\), 100\slb/)).toBeOnTheScreen();
});

test('sessions are stored only when the preview is confirmed', async () => {
  const { store } = await chooseFile(EXPORTS.strong);
  const confirmButton = await screen.findByRole('button', { name: 'Import 2 sessions' });
  expect(store.getState().records.session).toEqual([]);
  await act(async () => fireEvent.press(confirmButton));
  await screen.findByText('2 sessions imported');
  expect(store.getState().records.session).toHaveLength(2);
});
