import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getDatabaseName } from '@/account/account';
import { buildDeletion, buildUpsert } from '@/domain/records/changes';
import { buildLocalStart } from '@/domain/sessions/start-time';
import { saveRecords } from '@/store/records';
import { selectSessionDrafts } from '@/store/session-drafts';

import { buildTestSession, CREDENTIALS, TODAY } from '../../../testing/builders';
import { renderApp, renderAppWith } from '../../../testing/render-app';

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('a double tap on Save stores one session', async () => {
  const { store, accountManager } = await renderApp('/log/mobility');
  const writeChanges = jest.spyOn(accountManager.getState().account.repository, 'writeChanges');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  expect(writeChanges).toHaveBeenCalledTimes(1);
  expect(store.getState().records.session).toHaveLength(1);
});

test('an unsaved draft survives a restart', async () => {
  const { services } = await renderApp('/log/team');
  await typeText('Notes', 'Scored twice');
  screen.unmount();
  await renderAppWith(services, '/log/team');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Scored twice');
});

test('a failed save is shown and keeps the form', async () => {
  const { services } = await renderApp('/log/mobility');
  const database = await services.databaseFiles.open(getDatabaseName(CREDENTIALS.userId));
  await database.execAsync('PRAGMA query_only = ON');
  await typeText('Notes', 'Hips');
  await pressButton('Save');
  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Hips');
});

test('a tag that was typed but not added is saved', async () => {
  const { store } = await renderApp('/log/mobility');
  await typeText('New tag', 'Hot');
  await typeText('New tag', 'Hotel');
  await pressButton('Save');
  expect(store.getState().records.session[0].tags).toEqual(['Hotel']);
});

test('an edit keeps the fields that the logger does not show', async () => {
  const session = buildTestSession(TODAY, {
    discipline: 'mobility',
    source: 'watch',
    avgHr: 101,
    intensity: 2,
  });
  const { store } = await renderApp(`/log/mobility?id=${session.id}`, {
    changes: [buildUpsert('session', session)],
  });
  await pressButton('Increase duration');
  await pressButton('Save');
  expect(store.getState().records.session).toEqual([{ ...session, durationMin: 65, load: 130 }]);
});

describe('an edit of a session that changes elsewhere', () => {
  const session = buildTestSession(TODAY, { discipline: 'mobility', intensity: 2 });
  const path = `/log/mobility?id=${session.id}` as const;
  const remoteChange = buildUpsert('session', { ...session, routineName: 'Hips', avgHr: 101 });
  const expected = { notes: 'Tight', routineName: 'Hips', avgHr: 101 };

  async function startEdit() {
    const { store } = await renderApp(path, { changes: [buildUpsert('session', session)] });
    await typeText('Notes', 'Tight');
    return store;
  }

  test('keeps a change that arrives while the logger is open', async () => {
    const store = await startEdit();
    await act(() => store.dispatch(saveRecords([remoteChange])));
    await pressButton('Save');
    expect(store.getState().records.session).toMatchObject([expected]);
  });

  test('keeps a change that arrives before the draft is reopened', async () => {
    const store = await startEdit();
    await pressButton('Close');
    await act(() => store.dispatch(saveRecords([remoteChange])));
    await act(async () => router.push(path));
    await pressButton('Save');
    expect(store.getState().records.session).toMatchObject([expected]);
  });

  test('is dropped with the next draft once the session is deleted', async () => {
    const store = await startEdit();
    await pressButton('Close');
    await act(() => store.dispatch(saveRecords([buildDeletion('session', session.id)])));
    await act(async () => router.push('/log/team'));
    await typeText('Notes', 'Scored twice');
    expect(Object.keys(selectSessionDrafts(store.getState()))).not.toContain(session.id);
  });
});

test.each([
  ['120', 'Today, 18:00'],
  ['10', 'Today, 19:40'],
])('at 20:00, a duration of %s min gives the proposed start %s', async (duration, expected) => {
  await renderApp('/log/mobility');
  await typeText('Duration', '90');
  await typeText('Duration', duration);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a longer duration does not move a start that was chosen', async () => {
  const session = buildTestSession(TODAY, { discipline: 'mobility' });
  const start = buildLocalStart(TODAY, 19 * 60 + 55);
  const sessionDrafts = { [session.id]: { session, formValues: { start }, isEdit: false } };
  await renderApp('/log/mobility', { localValues: { sessionDrafts } });
  await typeText('Duration', '180');
  expect(screen.getByText('Today, 19:55')).toBeOnTheScreen();
});
