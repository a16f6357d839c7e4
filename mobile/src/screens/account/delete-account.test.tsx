import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildUpsert } from '@/domain/records/changes';
import { saveRecords } from '@/store/records';
import { updateSyncState } from '@/store/sync';

import { buildTestSession } from '../../../testing/builders';
import { renderApp } from '../../../testing/render-app';

const PATH = '/settings/delete-account';

test('the list includes writes that are not yet synced', async () => {
  const { store } = await renderApp(PATH);
  await act(() => store.dispatch(saveRecords([buildUpsert('session', buildTestSession())])));
  expect(screen.getByText('Changes not yet synced')).toBeTruthy();
});

test('a running export shows its progress and holds back the deletion', async () => {
  const shareFile = () => new Promise(() => undefined);
  await renderApp(PATH, { fileSharing: { shareFile } });
  fireEvent.press(screen.getByText('Export my data first'));
  expect(screen.getByText('Exporting 0%')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('on iOS the final screen says where to withdraw Health access', async () => {
  const { store } = await renderApp(PATH, {
    fetch: async () => new Response(null, { status: 204 }),
  });
  act(() => void store.dispatch(updateSyncState({ isOnline: true })));
  fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete forever' }));
  expect(await screen.findByText('Withdraw Health access')).toBeTruthy();
});
