import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildUpsert } from '@/domain/records/changes';
import { saveRecords } from '@/store/records';

import { buildProfile } from '../../../testing/builders';
import { renderApp } from '../../../testing/render-app';

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a double tap on a link opens its route once', async () => {
  await renderApp('/settings');
  // The handler is called directly, as for a touch that was queued before the screen was covered.
  let link = screen.getByRole('button', { name: 'Privacy' });
  while (!link.props.onPress) link = link.parent;
  const { onPress } = link.props;
  await act(async () => onPress());
  await act(async () => onPress());
  await pressButton('Back');
  expect(screen).toHavePathname('/settings');
});

describe('a restored draft', () => {
  const path = '/settings/heart-rate';

  async function reopenDraft() {
    const { store } = await renderApp(path, { profile: buildProfile({ maxHr: 190 }) });
    await act(async () => fireEvent.changeText(screen.getByLabelText('Max heart rate'), '185'));
    await pressButton('Back');
    const profile = buildProfile({ maxHr: 190, restingHr: 48 });
    await act(() => store.dispatch(saveRecords([buildUpsert('profile', profile)])));
    await act(async () => router.push(path));
    return store;
  }

  test('keeps the fields that changed in the record since', async () => {
    const store = await reopenDraft();
    await pressButton('Save');
    expect(store.getState().records.profile).toMatchObject([{ maxHr: 185, restingHr: 48 }]);
  });

  test('can be discarded for good', async () => {
    await reopenDraft();
    await pressButton('Discard');
    expect(screen.getByLabelText('Max heart rate')).toHaveDisplayValue('190');
    await pressButton('Back');
    await act(async () => router.push(path));
    expect(screen.getByLabelText('Max heart rate')).toHaveDisplayValue('190');
  });

  test('takes its toast along when the form closes', async () => {
    await reopenDraft();
    await pressButton('Back');
    await waitFor(() => expect(screen.queryByText('Unsaved changes restored')).toBeNull());
  });
});
