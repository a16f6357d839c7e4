import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { renderApp } from '../../../testing/render-app';

test('a double tap on Save stores one session', async () => {
  const { store } = await renderApp('/log/mobility');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitFor(() => expect(store.getState().records.session).toHaveLength(1));
});
