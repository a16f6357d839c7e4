import messages from '../../../targets/watch-messages.json';
import { buildProfile, CREDENTIALS, TODAY } from '../../../testing/builders';
import { buildWatchContext } from './context';
import { convertWatchSession, parseWatchSession } from './messages';

const parseFixture = (overrides = {}) =>
  parseWatchSession(JSON.stringify({ ...messages.session, ...overrides }));

test('the fixture session becomes a watch session with its rounds and zones', () => {
  expect(convertWatchSession(parseFixture())).toMatchObject({
    id: messages.session.id,
    source: 'watch',
    discipline: 'boxing',
    startAt: '2027-01-08T18:00:00.000Z',
    load: 88,
    hrZoneSec: [10, 50, 200, 310, 90],
    rounds: [{ avgHr: 148 }, { avgHr: 163 }, { workSec: 170, restSec: 0, avgHr: null }],
  });
});

test('the local date is the one where the watch was', () => {
  expect(convertWatchSession(parseFixture({ utcOffsetMin: 540 })).localDate).toBe('2027-01-09');
});

test('a session without heart rate is accepted', () => {
  expect(parseFixture({ avgHr: undefined, hrZoneSec: undefined })).toMatchObject({
    avgHr: null,
    hrZoneSec: null,
  });
});

test.each([
  { version: 2 },
  { id: 'not-a-uuid' },
  { discipline: 'chess' },
  { startAt: '8 Jan 2027' },
  { durationMin: 0 },
  { intensity: 11 },
  { hrZoneSec: [1, 2] },
  { rounds: [{ workSec: 0, restSec: 0 }] },
])('a session with %j is rejected', (overrides) => {
  expect(parseFixture(overrides)).toBeNull();
});

test('malformed JSON is rejected', () => {
  expect(parseWatchSession('{"version":')).toBeNull();
});

test("the context has the fixture's format, with the athlete's disciplines first", () => {
  const profile = buildProfile({ birthYear: 1997, disciplines: ['mma', 'running'] });
  const context = buildWatchContext(CREDENTIALS.userId, profile, TODAY);
  expect({ ...context, disciplines: context.disciplines.slice(0, 2) }).toEqual(messages.context);
});
