import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';

const CLOCK = /^(?:(\d+):)?(\d+):(\d{2}(?:[.,]\d+)?)$/;
const AMOUNT_WITH_UNIT = /(\d+(?:[.,]\d+)?)\s*([^\d\s]+)/g;
// Hours come first, since "Std." and "sa" also start with "s".
const UNITS: [pattern: RegExp, durationSec: number][] = [
  [/^(h|std|sa|u|t|g|o|ч|小时|小時|時間|시간)/i, secondsInHour],
  [/^(m|dk|м|分|분)/i, secondsInMinute],
  [/^(s|с|秒|초)/i, 1],
];

function parseAmount(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Reads "1:05:00", "65:00", "1h 5m" or "1小时5分钟". NaN for any other text. */
export function parseDurationSec(text: string): number {
  const clock = CLOCK.exec(text);
  if (clock) {
    const [, hours = '0', minutes, seconds] = clock;
    return Number(hours) * secondsInHour + Number(minutes) * secondsInMinute + parseAmount(seconds);
  }
  const parts = [...text.matchAll(AMOUNT_WITH_UNIT)];
  if (parts.length === 0) return NaN;
  return sumBy(parts, ([, amount, unit]) => {
    const unitSec = UNITS.find(([pattern]) => pattern.test(unit))?.[1] ?? NaN;
    return parseAmount(amount) * unitSec;
  });
}
