import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { buildUpsert } from '@/domain/records/changes';
import { buildSparringNote } from '@/domain/sparring/notes';

import { buildTestSession, TODAY } from '../../../testing/builders';
import { renderApp } from '../../../testing/render-app';

async function saveSession(store) {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(store.getState().records.session).toHaveLength(1));
  return store.getState().records;
}

function renderProposal(fields) {
  const session = buildTestSession(TODAY, fields);
  const sessionDrafts = { [session.id]: { session, formValues: null, isEdit: false } };
  return renderApp(`/log/combat?id=${session.id}`, { localValues: { sessionDrafts } });
}

test('a proposed session keeps its unequal rounds and their heart rates', async () => {
  const rounds = [
    { workSec: 300, restSec: 60, avgHr: 158 },
    { workSec: 95, restSec: 0, avgHr: 171 },
  ];
  const { store } = await renderProposal({ rounds });
  expect((await saveSession(store)).session[0].rounds).toEqual(rounds);
});

test('a proposed note with only a name creates its partner', async () => {
  const { store } = await renderProposal({ sparringNotes: [{ partnerName: 'Marcus' }] });
  const { session, partner } = await saveSession(store);
  expect(partner).toMatchObject([{ name: 'Marcus' }]);
  expect(session[0].sparringNotes).toMatchObject([{ partnerId: partner[0].id, roundCount: 1 }]);
});

test('Save adds a partner whose name is still being typed', async () => {
  const { store } = await renderApp('/log/combat');
  fireEvent.changeText(screen.getByLabelText('Sparring partner'), ' Ana ');
  expect((await saveSession(store)).session[0].sparringNotes).toMatchObject([
    { partnerName: 'Ana' },
  ]);
});

test('a session changed to a striking art has no attire', async () => {
  const { store } = await renderProposal({ attire: 'gi' });
  fireEvent.press(screen.getByRole('radio', { name: 'Boxing' }));
  expect((await saveSession(store)).session[0]).toMatchObject({
    discipline: 'boxing',
    attire: null,
  });
});

test('a change of discipline sets the length of the first round', async () => {
  const { store } = await renderProposal({ discipline: 'bjj' });
  fireEvent.press(screen.getByRole('radio', { name: 'Muay Thai' }));
  fireEvent.press(screen.getByRole('button', { name: 'Increase rounds' }));
  expect((await saveSession(store)).session[0].rounds).toMatchObject([{ workSec: 180 }]);
});

test("a skill's page shows its figures from the log", async () => {
  const sparringNotes = [buildSparringNote({ landed: ['RNC', 'Rear naked choke'] })];
  const changes = [buildUpsert('session', buildTestSession(TODAY, { sparringNotes }))];
  await renderApp('/skills/detail?art=bjj&name=RNC', { changes });
  expect(await screen.findByLabelText('Landed: 2')).toBeTruthy();
});
