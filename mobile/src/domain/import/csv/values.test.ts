import { createTimeParser, resolveInstant } from './dates';
import { parseDurationSec } from './durations';
import { parseNumber } from './numbers';

function parseWallClock(text, otherTexts = []) {
  return createTimeParser([text, ...otherTexts])(text)
    ?.wallClock.toISOString()
    .slice(0, 19);
}

describe('dates', () => {
  test.each([
    ['2025-03-28 17:29:05', '2025-03-28T17:29:05'],
    ['2025-03-28T17:29:05.250', '2025-03-28T17:29:05'],
    ['28 Mar 2025, 17:29', '2025-03-28T17:29:00'],
    ['Mar 28, 2025, 5:29\u202fPM', '2025-03-28T17:29:00'],
    ['Mar 28, 2025, 12:29:05 AM', '2025-03-28T00:29:05'],
    ['28 mrt 2025, 17:29:05', '2025-03-28T17:29:05'],
    ['6 de out. de 2022 7:48:29', '2022-10-06T07:48:29'],
    ['09.12.2022, 15:24:49', '2022-12-09T15:24:49'],
    ['28/03/2025 17:29', '2025-03-28T17:29:00'],
    ['3/28/25 17:29', '2025-03-28T17:29:00'],
  ])('reads %s', (text, expected) => {
    expect(parseWallClock(text)).toBe(expected);
  });

  test.each(['en', 'fr', 'de', 'nl', 'es', 'pt', 'it', 'tr', 'sv', 'da', 'nb', 'pl'])(
    'reads every abbreviated month in the locale %s',
    (locale) => {
      const monthFormat = new Intl.DateTimeFormat(locale, { month: 'short' });
      const dates = Array.from(
        { length: 12 },
        (_, month) => new Date(Date.UTC(2025, month, 15, 9)),
      );
      expect(
        dates.map((date) => parseWallClock(`15 ${monthFormat.format(date)} 2025, 09:00`)),
      ).toEqual(dates.map((date) => date.toISOString().slice(0, 19)));
    },
  );

  test.each(['', 'Total', '2025-02-30 10:00', '2025-03-28 25:00', '0025-03-28 10:00', '45744.7'])(
    'rejects "%s"',
    (text) => {
      expect(parseWallClock(text)).toBeUndefined();
    },
  );

  test('takes the order of day and month from the other dates', () => {
    expect(parseWallClock('03/04/2025 10:00', ['03/24/2025 10:00'])).toBe('2025-03-04T10:00:00');
  });

  test('refuses dates whose order no row settles', () => {
    expect(() => parseWallClock('03/04/2025 10:00')).toThrow(/day or the month/);
  });

  test('applies a written offset', () => {
    const time = createTimeParser([])('2025-07-01 10:00:00 -0330');
    expect(resolveInstant(time, false).toISOString()).toBe('2025-07-01T13:30:00.000Z');
  });
});

describe('numbers', () => {
  test.each([
    ['62.5', '.', 62.5],
    ['62,5', '.', 62.5],
    ['62.5', ',', 62.5],
    ['1,250', '.', 1250],
    ['1,250', ',', 1.25],
    ['1.250', ',', 1250],
    ['1,250.5', '.', 1250.5],
    ['1.250,5', ',', 1250.5],
    ['1 250,5', ',', 1250.5],
    ['2.0E+01', '.', 20],
    ['1,250', null, NaN],
    ['0x10', '.', NaN],
    ['Infinity', '.', NaN],
    ['20 kg', '.', NaN],
  ])('reads "%s" with the decimal mark %s as %d', (text, decimalMark, expected) => {
    expect(parseNumber(text, decimalMark)).toBe(expected);
  });
});

describe('durations', () => {
  test.each([
    ['1h 5m', 3900],
    ['38min', 2280],
    ['45s', 45],
    ['1 Std. 5 Min.', 3900],
    ['1小时13分钟', 4380],
    ['01:14:14', 4454],
    ['08:02.5', 482.5],
    ['soon', NaN],
  ])('reads "%s" as %d seconds', (text, expected) => {
    expect(parseDurationSec(text)).toBe(expected);
  });
});
