import type { LocalDate } from '@/domain/dates/local-date';
import type { Injury } from '@/types/records';

/** An injury stops counting on its date of resolution. */
export function isActiveOn(injury: Injury, date: LocalDate): boolean {
  return injury.startedAt <= date && (injury.resolvedAt === null || date < injury.resolvedAt);
}

/** `painHistory` is in date order. Its first entry also covers the days since `startedAt`. */
export function getPainOn({ painHistory }: Injury, date: LocalDate): number {
  return (painHistory.findLast((entry) => entry.date <= date) ?? painHistory[0]).pain;
}

export function isHeadInjury(injury: Injury): boolean {
  return injury.region === 'head';
}
