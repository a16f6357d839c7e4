import type { LocalDate } from '@/domain/dates/local-date';
import type { Profile } from '@/types/records';

const ZONE_LOWER_PERCENTAGES = [50, 60, 70, 80, 90];

/** The athlete's value, or 220 minus age. null when neither is known. */
export function getMaxHr(
  { maxHr, birthYear }: Pick<Profile, 'maxHr' | 'birthYear'>,
  today: LocalDate,
): number | null {
  if (maxHr !== null) return maxHr;
  return birthYear === null ? null : 220 - (Number(today.slice(0, 4)) - birthYear);
}

/** The inclusive lower bounds of zones 1 to 5, in beats per minute. */
export function getZoneLowerBounds(maxHr: number): number[] {
  return ZONE_LOWER_PERCENTAGES.map((percentage) => (maxHr * percentage) / 100);
}

/** The whole beats per minute of zones 1 to 5, such as "96–115". */
export function formatZoneRanges(maxHr: number): string[] {
  const bounds = getZoneLowerBounds(maxHr).map(Math.ceil);
  return bounds.map((bound, index) => `${bound}–${(bounds.at(index + 1) ?? maxHr + 1) - 1}`);
}
