import fc from 'fast-check';

import { PRESET_ARTS } from '@/domain/ranks/arts';

import { buildTestSession, NOW } from '../../../testing/builders';
import { listCues, listNotifications } from './cues';
import { getDefaultSettings, getTimerTitle, listPresets } from './settings';
import {
  changeSettings,
  getPosition,
  getRemainingSec,
  pauseRun,
  resumeRun,
  setRoundPartner,
  skipPhase,
  startRun,
} from './timer-run';
import { buildTimerSession } from './timer-session';

const SETTINGS = { ...getDefaultSettings(), roundCount: 3, workSec: 180, restSec: 60 };
const getTimestamp = (offsetSec) => NOW.getTime() + offsetSec * 1000;
const buildRun = (overrides = {}) => startRun({ ...SETTINGS, ...overrides }, getTimestamp(0));
const buildSessionAt = (run, offsetSec) => buildTimerSession(run, getTimestamp(offsetSec), []);

function describePosition(run, offsetSec) {
  const position = getPosition(run, getTimestamp(offsetSec));
  if (position.isFinished) return 'finished';
  return `${position.phase.kind} ${position.phase.roundIndex + 1} ${getRemainingSec(position)}`;
}

describe('position', () => {
  test.each([
    [-30, 'leadIn 1 10'],
    [0, 'leadIn 1 10'],
    [10, 'work 1 180'],
    [189.5, 'work 1 1'],
    [190, 'rest 1 60'],
    [250, 'work 2 180'],
    [669, 'work 3 1'],
    [670, 'finished'],
  ])('at %d s is %s', (offsetSec, expected) => {
    expect(describePosition(buildRun(), offsetSec)).toBe(expected);
  });

  test('passes over a lead-in and rests of zero length', () => {
    const run = buildRun({ leadInSec: 0, restSec: 0 });
    expect([0, 180].map((offsetSec) => describePosition(run, offsetSec))).toEqual([
      'work 1 180',
      'work 2 180',
    ]);
  });

  test('excludes a pause', () => {
    const paused = pauseRun(buildRun(), getTimestamp(40));
    expect(describePosition(paused, 500)).toBe('work 1 150');
    expect(describePosition(resumeRun(paused, getTimestamp(500)), 510)).toBe('work 1 140');
  });

  test('a skip starts the next phase in full', () => {
    expect(describePosition(skipPhase(buildRun(), getTimestamp(40)), 40)).toBe('rest 1 60');
  });

  test('new settings apply from the next phase', () => {
    const run = changeSettings(buildRun(), { ...SETTINGS, workSec: 60 }, getTimestamp(100));
    expect(describePosition(run, 100)).toBe('work 1 90');
    expect(describePosition(run, 250)).toBe('work 2 60');
  });

  test('new settings cannot remove a round that has begun', () => {
    const run = changeSettings(buildRun(), { ...SETTINGS, roundCount: 1 }, getTimestamp(260));
    expect(run.settings.roundCount).toBe(2);
  });

  test('a round added after the last bell starts with a full rest', () => {
    const run = changeSettings(buildRun(), { ...SETTINGS, roundCount: 4 }, getTimestamp(900));
    expect(describePosition(run, 900)).toBe('rest 3 60');
  });
});

describe('cues', () => {
  test('each round has a start, a warning and an end', () => {
    const cues = listCues(buildRun({ roundCount: 1 }));
    expect(cues.map(({ kind, offsetMs }) => [kind, offsetMs / 1000])).toEqual([
      ['start', 10],
      ['warning', 180],
      ['end', 190],
    ]);
  });

  test('rounds without a rest share one bell', () => {
    const cues = listCues(buildRun({ roundCount: 2, restSec: 0, hasWarning: false }));
    expect(cues.map(({ kind }) => kind)).toEqual(['start', 'start', 'end']);
  });

  test('notifications move later by the length of a pause', () => {
    const run = resumeRun(pauseRun(buildRun(), getTimestamp(185)), getTimestamp(285));
    expect(listNotifications(run, getTimestamp(285))[0]).toEqual({
      kind: 'end',
      timestampMs: getTimestamp(290),
      title: 'Rest 1:00',
      body: 'Round 1 of 3 is over.',
    });
  });

  test('a paused run has no notifications', () => {
    expect(listNotifications(pauseRun(buildRun(), getTimestamp(5)), getTimestamp(6))).toEqual([]);
  });

  test('the longest run keeps every bell within the iOS limit', () => {
    const notifications = listNotifications(buildRun({ roundCount: 30 }), getTimestamp(0));
    expect(notifications).toHaveLength(63);
    expect(notifications.filter(({ kind }) => kind !== 'warning')).toHaveLength(60);
  });
});

describe('session', () => {
  test('has the actual length of skipped and unfinished rounds', () => {
    const run = skipPhase(buildRun(), getTimestamp(110));
    expect(buildSessionAt(run, 215).rounds).toEqual([
      { workSec: 100, restSec: 60, avgHr: null },
      { workSec: 45, restSec: 0, avgHr: null },
    ]);
  });

  test('is null when no round lasted ten seconds', () => {
    expect(buildSessionAt(buildRun(), 19)).toBeNull();
  });

  test('ends at the last bell, however late it is logged', () => {
    expect(buildSessionAt(buildRun(), 86_400)).toMatchObject({
      startAt: NOW.toISOString(),
      durationMin: 11,
    });
  });

  test('has one note for each partner, with their round count', () => {
    const [sam, lee] = ['Sam', 'Lee'].map((partnerName) => ({ partnerId: null, partnerName }));
    const run = [sam, lee, sam].reduce(
      (current, partner, index) => setRoundPartner(current, index, partner),
      buildRun(),
    );
    expect(buildSessionAt(run, 700).sparringNotes).toMatchObject([
      { partnerName: 'Sam', roundCount: 2 },
      { partnerName: 'Lee', roundCount: 1 },
    ]);
  });

  test('takes the attire of the last session in its discipline', () => {
    const sessions = [buildTestSession(undefined, { attire: 'no_gi' })];
    expect(buildTimerSession(buildRun(), getTimestamp(700), sessions).attire).toBe('no_gi');
  });

  test('of an art without a discipline keeps the name of the art', () => {
    expect(buildSessionAt(buildRun({ art: 'judo' }), 700)).toMatchObject({
      discipline: 'other',
      activityName: 'Judo',
    });
  });

  test('never exceeds the planned rounds or the wall-clock time', () => {
    const steps = fc.array(
      fc.tuple(fc.constantFrom(pauseRun, resumeRun, skipPhase), fc.nat({ max: 200 })),
    );
    fc.assert(
      fc.property(steps, (operations) => {
        let run = buildRun();
        let offsetSec = 0;
        for (const [applyOperation, delaySec] of operations) {
          offsetSec += delaySec;
          run = applyOperation(run, getTimestamp(offsetSec));
        }
        const rounds = buildSessionAt(run, offsetSec)?.rounds ?? [];
        const totalSec = rounds.reduce((sum, round) => sum + round.workSec + round.restSec, 0);
        expect(rounds.length).toBeLessThanOrEqual(3);
        expect(totalSec).toBeLessThanOrEqual(Math.min(offsetSec, 660));
      }),
    );
  });
});

test('the default is the first preset of the first combat sport', () => {
  expect(getTimerTitle(getDefaultSettings(['running', 'boxing']))).toBe('Boxing sparring');
});

test.each(PRESET_ARTS)('%s has a preset', (art) => {
  expect(listPresets(art)).not.toEqual([]);
});
