import { computeReadiness } from '@/domain/readiness/readiness';

import {
  buildInjury,
  changeStartDate,
  deletePainEntry,
  getInjuryTitle,
  getMaxStartDate,
  getMinResolutionDate,
  recordPain,
  reopenInjury,
  resolveInjury,
} from './injury';
import { getPainOn, isActiveOn, isHeadInjury } from './pain';

const injury = buildInjury({ bodyPart: 'Knee', startedAt: '2027-01-01', pain: 7 });

function listPenalties(subject, days) {
  const sources = {
    sessions: [],
    readings: [],
    injuries: [subject],
    absences: [],
    fallbackRestingHr: null,
    isHealthAccessMissing: true,
  };
  return days.map((day) => computeReadiness(sources, `2027-01-0${day}`).injuryPenalty);
}

test('a pain update leaves the penalty of earlier days', () => {
  const updated = recordPain(injury, { date: '2027-01-04', pain: 5 });
  expect(listPenalties(updated, [1, 3, 4])).toEqual([10, 10, 0]);
});

test('a second update on one date replaces the first', () => {
  const updated = recordPain(injury, { date: '2027-01-01', pain: 2 });
  expect(updated.painHistory).toEqual([{ date: '2027-01-01', pain: 2 }]);
});

test('a backdated update is stored in date order', () => {
  const updated = recordPain(injury, { date: '2027-01-06', pain: 1 });
  expect(getPainOn(recordPain(updated, { date: '2027-01-03', pain: 4 }), '2027-01-07')).toBe(1);
});

test('reopening leaves the resolved days without a penalty', () => {
  const resolved = resolveInjury(injury, '2027-01-03');
  const reopened = reopenInjury(resolved, { date: '2027-01-06', pain: 8 });
  expect(listPenalties(reopened, [2, 3, 5, 6, 7])).toEqual([10, 0, 0, 10, 10]);
});

test('every earlier resolution survives another reopening', () => {
  const first = reopenInjury(resolveInjury(injury, '2027-01-02'), { date: '2027-01-03', pain: 6 });
  const second = reopenInjury(resolveInjury(first, '2027-01-05'), { date: '2027-01-07', pain: 6 });
  expect(listPenalties(second, [1, 2, 3, 4, 5, 6, 7])).toEqual([10, 0, 10, 10, 0, 0, 10]);
});

test('reopening on the date of resolution leaves no inactive day', () => {
  const resolved = resolveInjury(injury, '2027-01-03');
  const reopened = reopenInjury(resolved, { date: '2027-01-03', pain: 7 });
  expect(isActiveOn(reopened, '2027-01-03')).toBe(true);
});

test('the first pain entry moves with the start date', () => {
  expect(changeStartDate(injury, '2026-12-30').painHistory).toEqual([
    { date: '2026-12-30', pain: 7 },
  ]);
});

test.each([
  [injury, '2027-01-08'],
  [recordPain(injury, { date: '2027-01-04', pain: 5 }), '2027-01-03'],
  [resolveInjury(injury, '2027-01-05'), '2027-01-05'],
])('the start cannot pass a later event (%#)', (subject, expected) => {
  expect(getMaxStartDate(subject, '2027-01-08')).toBe(expected);
});

test('a resolution cannot precede the last pain entry', () => {
  const updated = recordPain(injury, { date: '2027-01-04', pain: 5 });
  expect(getMinResolutionDate(updated)).toBe('2027-01-04');
});

test('a resolution cannot precede a reopening whose pain entry was deleted', () => {
  const reopened = reopenInjury(resolveInjury(injury, '2027-01-03'), {
    date: '2027-01-06',
    pain: 4,
  });
  expect(getMinResolutionDate(deletePainEntry(reopened, '2027-01-06'))).toBe('2027-01-06');
});

test.each([
  ['Concussion', true],
  ['head', true],
  ['Headache after sparring', true],
  ['Knocked out', true],
  ['TKO', true],
  ['Knee', false],
  ['Radial head fracture', false],
  ['Shoulder, overhead press', false],
])('typed body part "%s" is a head injury: %s', (bodyPart, expected) => {
  expect(isHeadInjury({ region: null, bodyPart })).toBe(expected);
});

test('the head region is a head injury under any name', () => {
  expect(isHeadInjury({ region: 'head', bodyPart: 'Bump' })).toBe(true);
});

test.each([
  ['Knee', 'left', 'Left knee'],
  ['MCL sprain', 'right', 'Right MCL sprain'],
  ['Left thumb', 'left', 'Left thumb'],
  ['Wrist', 'both', 'Wrist, both sides'],
  ['Neck', null, 'Neck'],
])('%s with side %s is titled "%s"', (bodyPart, side, expected) => {
  expect(getInjuryTitle({ bodyPart, side })).toBe(expected);
});
