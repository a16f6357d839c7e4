import fc from 'fast-check';
import Papa from 'papaparse';

import { LIMITS } from '@/types/limits.generated';

import {
  buildPickedFile,
  convertExport,
  EXPORTS,
  HEVY_HEADER,
  STRONG_HEADER,
} from '../../../testing/import-files';
import { ImportError } from './import-error';
import { loadCsvFile } from './import-file';

const SOURCES = Object.keys(EXPORTS);

function rewriteCells(lines, delimiter, rewriteCell = (cell) => cell) {
  const rows = Papa.parse(lines.join('\n')).data.map((cells) => cells.map(rewriteCell));
  return Papa.unparse(rows, { delimiter });
}

const SPREADSHEET_CHANGES = {
  'a BOM': (lines) => `\ufeff${lines.join('\n')}`,
  'mixed line ends': ([header, ...rows]) => `${header}\r\n${rows.join('\r')}\n`,
  tabs: (lines) => rewriteCells(lines, '\t'),
  'semicolons and decimal commas': (lines) =>
    rewriteCells(lines, ';', (cell) => cell.replace(/^( ?\d+)\.(\d+)$/, '$1,$2')),
  'an uppercase header': ([header, ...rows]) => [header.toUpperCase(), ...rows],
  'empty rows': (lines) => lines.flatMap((line) => [line, '', ',,,']),
  'a title above the header': (lines) => ['My training', '', ...lines],
  'an extra column': (lines) => lines.map((line) => `${line},Extra`),
};

describe.each(SOURCES)('a %s export', (source) => {
  test('is recognised from its header', async () => {
    expect((await convertExport(EXPORTS[source])).file.source).toBe(source);
  });

  test.each(Object.keys(SPREADSHEET_CHANGES))('gives the same sessions with %s', async (name) => {
    const { sessions } = await convertExport(SPREADSHEET_CHANGES[name](EXPORTS[source]));
    expect(sessions).toEqual((await convertExport(EXPORTS[source])).sessions);
  });

  test('is converted within the limits or refused, however it is damaged', async () => {
    const insertions = fc.oneof(
      fc.constantFrom(
        '',
        ',',
        '"',
        '\n',
        '\0',
        '-',
        '9',
        '999999',
        'e99',
        ':',
        '/',
        'x'.repeat(200),
      ),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(12), insertions), { minLength: 1 });
    const property = fc.asyncProperty(edits, async (editList) => {
      const [header, ...rows] = EXPORTS[source];
      const text = editList.reduce(
        (current, [position, length, insertion], editIndex) => {
          // Most edits spare the header, since damage there only tests the refusal.
          const minIndex = editIndex === 5 ? 0 : header.length;
          const index = minIndex + (position % Math.max(1, current.length - minIndex));
          return current.slice(0, index) + insertion + current.slice(index + length);
        },
        [header, ...rows].join('\n'),
      );
      const result = await convertExport(text).catch((error) => error);
      if (result instanceof Error) expect(result).toBeInstanceOf(ImportError);
      else result.sessions.forEach(expectWithinLimits);
    });
    await fc.assert(property, { seed: 7, numRuns: 100 });
  }, 60_000);
});

function expectFieldsWithinLimits(record, limits) {
  for (const [field, { min = 0, max, maxLength }] of Object.entries(limits)) {
    const value = record[field];
    if (typeof value === 'number') expect(value >= min && value <= max).toBe(true);
    if (typeof value === 'string')
      expect(value.length <= maxLength && !value.includes('\0')).toBe(true);
  }
}

function expectWithinLimits(session) {
  expectFieldsWithinLimits(session, LIMITS.TrainingSession);
  for (const exercise of session.exercises) {
    expectFieldsWithinLimits(exercise, LIMITS.SessionExercise);
    for (const set of exercise.sets) expectFieldsWithinLimits(set, LIMITS.StrengthSet);
  }
}

describe('refusals', () => {
  test.each([
    ['an empty file', ' \n', /empty/],
    ['plain text', 'Dear diary', /isn't a CSV file/],
    ['unknown headers', 'a,b,c\n1,2,3', /headers don't match/],
    ['a missing column', HEVY_HEADER.replace(',reps', ''), /Hevy export.*“reps” column/],
    ['a header alone', STRONG_HEADER, /no sessions/],
    ['UTF-16', Buffer.from(`\ufeff${STRONG_HEADER}`, 'utf16le'), /UTF-8/],
    ['an unclosed quote', [...EXPORTS.strong, '2026-12-18,"Cut'], /Row 9 opens a quotation/],
    ['no readable date', [STRONG_HEADER, 'soon,A,1h,Squat,1,100,5'], /Row 2: “soon” isn't a date/],
  ])('names the cause for %s', async (_name, content, message) => {
    await expect(convertExport(content)).rejects.toThrow(message);
  });

  test('refuses a file over 20 MB without reading it', async () => {
    const file = { name: 'large.csv', sizeBytes: 20 * 1024 * 1024 + 1, readBytes: jest.fn() };
    await expect(loadCsvFile(file)).rejects.toThrow(/over 20 MB/);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('asks to unzip an archive', async () => {
    await expect(loadCsvFile(buildPickedFile('PK', 'export.zip'))).rejects.toThrow(/Unzip/);
  });
});

test('skips a row whose values an unquoted comma has shifted', async () => {
  const row = '2026-12-18 18:00:00,A,1h,Squat,1,62,5,5,0,0,,,';
  const { skippedRows } = await convertExport([...EXPORTS.strong, row]);
  expect(skippedRows).toEqual([
    { rowNumber: 9, reason: 'More values than the header has columns' },
  ]);
});

test('reads rows, quoted line breaks and multi-byte text across chunk boundaries', async () => {
  const notes = `${'💪'.repeat(100)}\nEnd`;
  const rows = Array.from(
    { length: 1500 },
    (_, index) => `2026-12-14 18:00:00,Day ${index},1h,Squat,1,100,5,0,0,,"${notes}",`,
  );
  const { sessions, skippedRows } = await convertExport([STRONG_HEADER, ...rows, 'Total']);
  expect(sessions.filter((session) => session.notes === notes)).toHaveLength(1500);
  expect(skippedRows).toMatchObject([{ rowNumber: 1502 }]);
}, 60_000);

describe('in a chosen time zone', () => {
  test('a local time keeps its clock time', async () => {
    const { sessions } = await convertExport(EXPORTS.hevy, { timeZone: 'America/Los_Angeles' });
    expect(sessions[0]).toMatchObject({ startAt: '2026-07-14T23:50:00.000Z', utcOffsetMin: -420 });
  });

  test('a UTC time keeps its instant and takes the date of that zone', async () => {
    const { sessions } = await convertExport(EXPORTS.strava, { timeZone: 'America/Los_Angeles' });
    expect(sessions[0]).toMatchObject({
      startAt: '2026-07-14T23:19:20.000Z',
      localDate: '2026-07-14',
    });
  });

  test('session ids do not change', async () => {
    const { sessions, file } = await convertExport(EXPORTS.hevy, { timeZone: 'Asia/Tokyo' });
    expect(sessions[0].id).toBe(file.sessions[0].id);
  });
});
