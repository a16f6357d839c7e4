import { buildTestSession } from '../../../testing/builders';
import { describeResult, formatDaysLeft, listPanelStandings } from './challenge';
import { formatInvitation, joinCodeSchema } from './join-code';
import { replaceOwnReaction } from './reactions';
import { buildSharedSession } from './shared-session';
import { parseSocketMessage } from './socket-messages';

function buildLeaderboard(totals) {
  const standings = totals.map((total, index) => ({
    membershipId: `id-${index}`,
    displayName: `Member ${index}`,
    rank: totals.indexOf(total) + 1,
    total,
  }));
  return { weekStart: '2027-01-04', metric: 'minutes', target: 300, standings };
}

test.each([
  ['2027-01-04', '7 days left'],
  ['2027-01-08', '3 days left'],
  ['2027-01-10', 'Last day'],
])('%s has "%s"', (today, expectedText) => {
  expect(formatDaysLeft(today)).toBe(expectedText);
});

test.each([
  [[420, 90], 'Member 0 won with 420 min'],
  [[420, 420], 'Member 0 and You tied on 420 min'],
  [[90, 90, 90], '3 members tied on 90 min'],
  [[0, 0], null],
])('the result of totals %j is %j', (totals, expectedText) => {
  expect(describeResult(buildLeaderboard(totals), 'id-1')).toBe(expectedText);
});

test('a viewer below the leaders takes the last panel row', () => {
  const standings = listPanelStandings(buildLeaderboard([60, 50, 40, 30, 20, 10]), 'id-5');
  expect(standings.map(({ rank }) => rank)).toEqual([1, 2, 3, 6]);
});

test('a pasted join code is normalised', () => {
  expect(joinCodeSchema.parse(' k7m-2qx ')).toBe('K7M2QX');
});

test('a pasted invitation gives its code', () => {
  expect(joinCodeSchema.parse(formatInvitation('Crack the code MMA', 'K7M2QX'))).toBe('K7M2QX');
});

test.each(['', 'K7M2Q', 'K7M2QXX', 'K7M2Q?'])('join code "%s" is rejected', (code) => {
  expect(joinCodeSchema.safeParse(code).success).toBe(false);
});

test('changing a reaction moves one count', () => {
  const reactions = [{ emoji: '🔥', count: 2, isOwn: true }];
  expect(replaceOwnReaction(reactions, '👏')).toEqual([
    { emoji: '🔥', count: 1, isOwn: false },
    { emoji: '👏', count: 1, isOwn: true },
  ]);
});

test('removing the only reaction leaves no count', () => {
  expect(replaceOwnReaction([{ emoji: '🔥', count: 1, isOwn: true }], null)).toEqual([]);
});

test('the share preview holds no private field', () => {
  const session = buildTestSession(undefined, { notes: 'private', tags: ['private'] });
  expect(JSON.stringify(buildSharedSession(session))).not.toContain('private');
});

test.each([
  ['other', 'Judo'],
  ['team_sport', null],
])('the preview of a %s session has the activity name %j', (discipline, expectedName) => {
  const session = buildTestSession(undefined, { discipline, activityName: 'Judo' });
  expect(buildSharedSession(session).activityName).toBe(expectedName);
});

test('a notification of an unknown kind keeps its topics', () => {
  const text = JSON.stringify({ topics: ['feed'], notification: { kind: 'future' } });
  expect(parseSocketMessage(text)).toEqual({ topics: ['feed'], notification: null });
});

test('a malformed socket message is ignored', () => {
  expect(parseSocketMessage('{')).toBeNull();
});
