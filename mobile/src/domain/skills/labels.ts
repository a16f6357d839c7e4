import { countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { getSideCountLabel, NOTE_SIDES } from '@/domain/sparring/notes';
import { formatCount } from '@/domain/text/numbers';

import { isLapsed } from './skill-list';
import type { TechniqueEvent } from './technique-events';
import type { TechniqueStats } from './technique-stats';

const MAX_WEEK_COUNT = 12;
const DAYS_IN_MONTH = 30.44;

/** "Drilled yesterday", "Drilled 12 days ago" or "Not drilled in 9 weeks". */
export function describeLastDrilled(stats: TechniqueStats, today: LocalDate): string {
  if (stats.lastDrilledDate === null) return 'Not drilled yet';
  const dayCount = countDaysBetween(stats.lastDrilledDate, today);
  if (!isLapsed(stats, today)) {
    if (dayCount <= 0) return 'Drilled today';
    return dayCount === 1 ? 'Drilled yesterday' : `Drilled ${dayCount} days ago`;
  }
  const weekCount = Math.floor(dayCount / 7);
  return weekCount <= MAX_WEEK_COUNT
    ? `Not drilled in ${weekCount} weeks`
    : `Not drilled in ${Math.round(dayCount / DAYS_IN_MONTH)} months`;
}

/** "Drilled 31 times, landed 14". */
export function describeUsage(art: string, stats: TechniqueStats): string {
  const landedCount = stats.sparring.landed + stats.competition.landed;
  const drilled =
    stats.drilledCount === 1
      ? 'Drilled once'
      : `Drilled ${formatCount(stats.drilledCount, 'time')}`;
  return landedCount === 0
    ? drilled
    : `${drilled}, ${getSideCountLabel(art, 'landed').toLowerCase()} ${landedCount}`;
}

/** "Drilled · Landed ×2". */
export function describeEvent(art: string, event: TechniqueEvent): string {
  const tallies = NOTE_SIDES.filter((side) => event[side] > 0).map(
    (side) => `${getSideCountLabel(art, side)} ×${event[side]}`,
  );
  return (event.isDrilled ? ['Drilled', ...tallies] : tallies).join(' · ');
}
