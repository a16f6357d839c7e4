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
  ['strong', "The file states none, so times are read in this phone's"],
  ['strava', "Times are converted to this phone's"],
  ['fitbod', "Times are converted to this phone's"],
])('the preview of a %s file says how its times are read', async (source, expectedText) => {
  await chooseFile(EXPORTS[source]);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('sessions are stored only when the preview is confirmed', async () => {
  const { store } = await chooseFile(EXPORTS.strong);
  const confirmButton = await screen.findByRole('button', { name: 'Import 2 sessions' });
  expect(store.getState().records.session).toEqual([]);
  await act(async () => fireEvent.press(confirmButton));
  await screen.findByText('2 sessions imported');
  expect(store.getState().records.session).toHaveLength(2);
});
