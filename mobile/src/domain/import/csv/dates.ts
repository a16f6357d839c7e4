// Hermes rejects these formats in `new Date`, so each has an explicit date-fns format.
import { millisecondsInMinute } from 'date-fns/constants';
import { isValid } from 'date-fns/isValid';
import { da } from 'date-fns/locale/da';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nb } from 'date-fns/locale/nb';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import { sv } from 'date-fns/locale/sv';
import { tr } from 'date-fns/locale/tr';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit';

import { ImportError } from '../import-error';

const LOCALES = [enUS, fr, de, nl, es, pt, it, tr, sv, da, nb, pl];
const REFERENCE_DATE = new Date(2020, 0, 1);
const MIN_YEAR = 1971;
const MAX_YEAR = 2100;
const MAX_TEXT_LENGTH = 60;
const HOUR_WITHOUT_TIME = '12';

const TIME_SUFFIX =
  /[\sT]([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?\s?(?:([ap])\.?\s?m\.?)?\s?(?:(Z|UTC)|([+-])([01]\d):?([0-5]\d))?$/i;
const DAY_MONTH_NUMBERS = /^(\d{1,2})[/-](\d{1,2})[/-]\d{2}/;

type DayMonthFormat = 'd M' | 'M d';

interface WrittenTime {
  /** The date and time as written, held in the UTC fields. Identical in every time zone. */
  wallClock: Date;
  /** null when the text has no offset. */
  utcOffsetMin: number | null;
}

/** Settles "03/04/2025" from the file's other dates, and refuses the file when they cannot. */
function detectDayMonthFormat(texts: string[]): DayMonthFormat {
  const pairs = texts
    .map((text) => DAY_MONTH_NUMBERS.exec(text))
    .filter((match) => match !== null)
    .map(([, first, second]) => [Number(first), Number(second)]);
  const isDayFirst = pairs.some(([first]) => first > 12);
  const isMonthFirst = pairs.some(([, second]) => second > 12);
  if (isDayFirst === isMonthFirst && pairs.some(([first, second]) => first !== second)) {
    const example = texts.find((text) => DAY_MONTH_NUMBERS.test(text));
    throw new ImportError(
      `Dates such as “${example}” could start with the day or the month. Choose the original export, or save the dates as 2025-12-31 18:30.`,
    );
  }
  return isMonthFirst ? 'M d' : 'd M';
}

function chooseFormat(text: string, words: string, dayMonthFormat: DayMonthFormat): string | null {
  const year = /\d{4}$/.test(words) ? 'yyyy' : 'yy';
  if (/^\d{4} \d+ \d+$/.test(words)) return 'yyyy M d';
  if (/^\d+ \d+ \d+$/.test(words)) return `${text.includes('.') ? 'd M' : dayMonthFormat} ${year}`;
  if (/^\d+ \D+ \d+$/.test(words)) return `d MMMM ${year}`;
  if (/^\D+ \d+ \d+$/.test(words)) return `MMMM d ${year}`;
  return null;
}

function parseDay(text: string, dayMonthFormat: DayMonthFormat): Date | null {
  const words = text
    .normalize()
    .replace(/[\s.,/-]+(de )?/g, ' ')
    .trim();
  const format = chooseFormat(text, words, dayMonthFormat);
  if (!format) return null;
  // Some locales require the full stop of an abbreviated month, and others reject it.
  for (const spelling of [words, words.replace(/([^\d ]) /, '$1. ')]) {
    for (const locale of LOCALES) {
      const day = parse(spelling, format, REFERENCE_DATE, { locale });
      if (!isValid(day)) continue;
      return day.getFullYear() >= MIN_YEAR && day.getFullYear() <= MAX_YEAR ? day : null;
    }
  }
  return null;
}

/** `texts` holds every date of one file. The parser returns null for text that is no date. */
export function createTimeParser(texts: string[]): (text: string) => WrittenTime | null {
  const dayMonthFormat = detectDayMonthFormat(texts);
  const parseDayOnce = memoize((text: string) => parseDay(text, dayMonthFormat));

  return (text) => {
    if (text.length > MAX_TEXT_LENGTH) return null;
    const time = TIME_SUFFIX.exec(text);
    const day = parseDayOnce(text.slice(0, time?.index));
    if (!day) return null;

    const [, hour = HOUR_WITHOUT_TIME, minute = '0', second = '0', meridiem, ...zone] = time ?? [];
    const wallClock = new Date(Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()));
    wallClock.setUTCHours(convertTo24Hours(Number(hour), meridiem), Number(minute), Number(second));
    return { wallClock, utcOffsetMin: parseOffsetMin(zone) };
  };
}

function convertTo24Hours(hour: number, meridiem: string | undefined): number {
  if (!meridiem) return hour;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

function parseOffsetMin([utcName, sign, hours, minutes]: (string | undefined)[]): number | null {
  if (utcName) return 0;
  if (!sign) return null;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** A time without an offset is UTC when `isUtc`, and otherwise in the phone's time zone. */
export function resolveInstant({ wallClock, utcOffsetMin }: WrittenTime, isUtc: boolean): Date {
  if (utcOffsetMin !== null || isUtc) {
    return new Date(wallClock.getTime() - (utcOffsetMin ?? 0) * millisecondsInMinute);
  }

  return parseISO(wallClock.toISOString().slice(0, -1));
}
