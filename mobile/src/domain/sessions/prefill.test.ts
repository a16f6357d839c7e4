import { buildTestSession, NOW, TODAY } from '../../../testing/builders';
import { buildRepeatedSession, listRepeatCandidates, proposeSession } from './prefill';

test('a repeat keeps the plan and drops what was measured or written', () => {
  const previous = buildTestSession('2027-01-05', {
    source: 'watch',
    intensity: 8,
    notes: 'Tired',
    hrZoneSec: [1, 2, 3, 4, 5],
    rounds: [{ workSec: 300, restSec: 60, avgHr: 160 }],
  });
  expect(buildRepeatedSession(previous, NOW)).toMatchObject({
    source: 'manual',
    localDate: TODAY,
    intensity: 8,
    notes: '',
    hrZoneSec: null,
    rounds: [{ workSec: 300, restSec: 60, avgHr: null }],
  });
});

test("a first session takes the athlete's discipline", () => {
  expect(proposeSession('combat', [], ['running', 'boxing'], NOW).discipline).toBe('boxing');
});

test('a proposed session ends at about the current time', () => {
  expect(proposeSession('combat', [], [], NOW).startAt).toBe('2027-01-08T19:00:00.000Z');
});

test("repeat offers the last session and last week's session of this weekday", () => {
  const sessions = [
    buildTestSession('2027-01-01', { discipline: 'boxing' }),
    buildTestSession('2027-01-04', { discipline: 'running' }),
    buildTestSession('2027-01-07'),
  ];
  expect(listRepeatCandidates(sessions, TODAY)).toEqual([sessions[2], sessions[0]]);
});
