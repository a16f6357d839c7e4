import { addDays, listDates, type LocalDate } from '@/domain/dates/local-date';
import { getPainOn, isActiveOn, isHeadInjury } from '@/domain/injuries/pain';
import { computeLoadSummary, type LoadSummary } from '@/domain/load/load-summary';
import type { Absence, HealthReading, Injury, TrainingSession } from '@/types/records';

import { getHealthDay, type HealthDay } from './health-day';
import { type ReadinessScore, scoreReadiness } from './score';

export interface ReadinessSources {
  sessions: readonly TrainingSession[];
  readings: readonly HealthReading[];
  injuries: readonly Injury[];
  absences: readonly Absence[];
  fallbackRestingHr: number | null;
  isHealthAccessMissing: boolean;
}

export interface Readiness extends ReadinessScore {
  date: LocalDate;
  health: HealthDay;
  load: LoadSummary;
}

export function computeReadiness(sources: ReadinessSources, date: LocalDate): Readiness {
  const health = getHealthDay(sources.readings, date, sources.fallbackRestingHr);
  const load = computeLoadSummary(sources.sessions, sources.absences, date);
  const activeInjuries = sources.injuries
    .filter((injury) => isActiveOn(injury, date))
    .map((injury) => ({ pain: getPainOn(injury, date), isHeadInjury: isHeadInjury(injury) }));
  const { isHealthAccessMissing } = sources;
  return {
    date,
    health,
    load,
    ...scoreReadiness({ health, load, activeInjuries, isHealthAccessMissing }),
  };
}

/** The 28 days to `endDate`, oldest first. */
export function listReadinessDays(sources: ReadinessSources, endDate: LocalDate): Readiness[] {
  return listDates(addDays(endDate, -27), endDate).map((date) => computeReadiness(sources, date));
}
