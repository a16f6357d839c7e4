import { forEachInBatches } from './batches';

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, ['a', 'b', 'c']],
  [20, ['a', 'b', 'timer', 'c']],
])('items that take %d ms each run as %j', async (itemDurationMs, expectedEvents) => {
  const events = [];
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const timer = setTimeout(() => events.push('timer'), 0);
  await forEachInBatches(['a', 'b', 'c'], (item) => {
    events.push(item);
    nowMs += itemDurationMs;
  });
  clearTimeout(timer);
  expect(events).toEqual(expectedEvents);
});
