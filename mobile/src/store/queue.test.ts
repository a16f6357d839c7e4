import { selectPendingWrites } from './queue';

test('a queued SyncStatus is not a pending change', () => {
  const sessionEntry = { type: 'session', id: 'session', error: null };
  const queue = [{ type: 'syncStatus', id: 'status', error: null }, sessionEntry];
  expect(selectPendingWrites({ queue })).toEqual([sessionEntry]);
});
