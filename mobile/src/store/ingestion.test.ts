import { openAccount } from '@/account/account';
import { yieldToEventLoop } from '@/domain/collections/batches';
import { buildUpsert } from '@/domain/records/changes';

import { createMemoryServices } from '../../dev/in-memory/services';
import { buildTestSession, CREDENTIALS, NOW, TODAY } from '../../testing/builders';
import { ingestSessions } from './ingestion';
import { saveRecords } from './records';
import { updateSyncState } from './sync';

afterEach(() => jest.restoreAllMocks());

test('an edit that is saved while duplicates are matched is kept', async () => {
  const services = createMemoryServices({ clock: { now: () => NOW } });
  const account = await openAccount(services, CREDENTIALS, jest.fn());
  const { dispatch, getState } = account.store;
  dispatch(updateSyncState({ hasCompletedPull: true, isOnline: false }));
  const stored = buildTestSession(TODAY, { id: 'stored', source: 'watch' });
  await dispatch(saveRecords([buildUpsert('session', stored)]));
  // Every item exceeds the batch duration, so the planner yields after each.
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 1_000));

  const duplicate = { ...stored, id: 'incoming', source: 'health', avgHr: 140 };
  const ingestion = dispatch(ingestSessions([{ session: duplicate }]));
  await yieldToEventLoop();
  await dispatch(saveRecords([buildUpsert('session', { ...stored, notes: 'Edited' })]));
  await ingestion;

  expect(getState().records.session).toMatchObject([{ notes: 'Edited', avgHr: 140 }]);
  await account.close();
});
