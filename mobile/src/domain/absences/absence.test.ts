import fc from 'fast-check';

import { addDays, listDates } from '@/domain/dates/local-date';
import { findAbsence } from '@/domain/load/load-summary';

import { countAbsenceDays, findConflict, selectRangeDate } from './absence';

const vacation = { id: 'a', startDate: '2027-01-10', endDate: '2027-01-20', reason: 'vacation' };

test.each([
  ['2027-01-05', '2027-01-09', undefined],
  ['2027-01-05', '2027-01-10', vacation],
  ['2027-01-12', '2027-01-13', vacation],
  ['2027-01-01', '2027-01-31', vacation],
  ['2027-01-20', '2027-01-20', vacation],
  ['2027-01-21', '2027-01-25', undefined],
])('finds the conflict of %s to %s', (startDate, endDate, expected) => {
  expect(findConflict([vacation], { startDate, endDate })).toBe(expected);
});

test('an edited absence does not conflict with itself', () => {
  expect(findConflict([vacation], { ...vacation, endDate: '2027-01-25' })).toBeUndefined();
});

test('overlapping absences count as their union', () => {
  const bounds = { startDate: '2027-01-10', endDate: '2027-02-10' };
  const arbitraryAbsence = fc.tuple(fc.nat(50), fc.nat(15)).map(([offset, length]) => ({
    startDate: addDays('2027-01-01', offset),
    endDate: addDays('2027-01-01', offset + length),
  }));
  fc.assert(
    fc.property(fc.array(arbitraryAbsence, { maxLength: 6 }), (absences) => {
      const dates = listDates(bounds.startDate, bounds.endDate);
      const expected = dates.filter((date) => findAbsence(absences, date)).length;
      expect(countAbsenceDays(absences, bounds)).toBe(expected);
    }),
  );
});

test('a range can be selected from its last day', () => {
  expect(selectRangeDate({ startDate: '2027-01-20', endDate: null }, '2027-01-10')).toEqual({
    startDate: '2027-01-10',
    endDate: '2027-01-20',
  });
});

test('a third date starts a new range', () => {
  expect(selectRangeDate(vacation, '2027-01-15')).toEqual({
    startDate: '2027-01-15',
    endDate: null,
  });
});
