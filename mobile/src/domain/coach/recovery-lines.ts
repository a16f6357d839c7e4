import { orderBy } from 'es-toolkit';

import { ABSENCE_REASON_LABELS } from '@/domain/absences/absence';
import { formatDateRange, formatDay, formatHoursAndMinutes } from '@/domain/dates/format';
import { listDates, type LocalDate } from '@/domain/dates/local-date';
import { getInjuryTitle } from '@/domain/injuries/injury';
import { getPainOn, isActiveOn, isHeadInjury } from '@/domain/injuries/pain';
import type { LoadSummary } from '@/domain/load/load-summary';
import type { Measurement } from '@/domain/readiness/health-day';
import {
  computeReadiness,
  type Readiness,
  type ReadinessSources,
} from '@/domain/readiness/readiness';
import { BAND_LABELS } from '@/domain/readiness/score';
import type { Absence, Injury } from '@/types/records';

import { formatNote, joinFacts } from './section';

/** Head injuries first and then by pain, so truncation drops the least serious. */
export function listInjuryLines(injuries: readonly Injury[], today: LocalDate): string[] {
  return orderBy(
    injuries.filter((injury) => isActiveOn(injury, today)),
    [(injury) => Number(isHeadInjury(injury)), (injury) => getPainOn(injury, today)],
    ['desc', 'desc'],
  ).map((injury) =>
    joinFacts([
      getInjuryTitle(injury),
      isHeadInjury(injury) && 'Head injury',
      `Pain ${getPainOn(injury, today)} of 10`,
      `Since ${formatDay(injury.startedAt, today)}`,
      formatNote(injury.notes),
    ]),
  );
}

function describeMeasurement(
  label: string,
  unit: string,
  { value, baseline }: Measurement,
): string {
  const comparison = baseline === null ? '' : ` (usual ${Math.round(baseline)})`;
  return `${label} ${Math.round(value)} ${unit}${comparison}`;
}

function describeLoad({ acute, chronic, ratio, isCalibrating }: LoadSummary): string {
  return joinFacts([
    `Acute load ${Math.round(acute)}`,
    `Chronic load ${Math.round(chronic)}`,
    ratio !== null && (isCalibrating ? 'Ratio still calibrating' : `Ratio ${ratio.toFixed(2)}`),
  ]);
}

function describeDay(
  { date, score, band, isLoadOnly, health }: Readiness,
  today: LocalDate,
): string {
  return joinFacts([
    formatDay(date, today),
    band ? `${score}, ${BAND_LABELS[band]}` : 'Insufficient data',
    isLoadOnly && 'From load only',
    health.sleepMin !== null && `Sleep ${formatHoursAndMinutes(health.sleepMin)}`,
    health.hrv && describeMeasurement('HRV', 'ms', health.hrv),
    health.restingHr && describeMeasurement('Resting HR', 'bpm', health.restingHr),
  ]);
}

/** Today's load and readiness, then the earlier days that have a score. */
export function listReadinessLines(
  sources: ReadinessSources,
  startDate: LocalDate,
  today: LocalDate,
): string[] {
  const days = listDates(startDate, today)
    .map((date) => computeReadiness(sources, date))
    .filter(({ date, score }) => date === today || score !== null)
    .reverse();
  return [describeLoad(days[0].load), ...days.map((day) => describeDay(day, today))];
}

/** Recent, current and planned time away. */
export function listAbsenceLines(
  absences: readonly Absence[],
  startDate: LocalDate,
  today: LocalDate,
): string[] {
  return absences
    .filter(({ endDate }) => endDate >= startDate)
    .map((absence) =>
      joinFacts([
        formatDateRange(absence.startDate, absence.endDate, today),
        ABSENCE_REASON_LABELS[absence.reason],
      ]),
    );
}
