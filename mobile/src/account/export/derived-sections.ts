import { compact, pick } from 'es-toolkit';

import { listDates, type LocalDate } from '@/domain/dates/local-date';
import { computeReadiness, type Readiness } from '@/domain/readiness/readiness';
import type { PersonalRecord } from '@/domain/strength/personal-records';
import { selectPersonalRecords } from '@/store/personal-records';
import { selectReadinessSources } from '@/store/selectors';
import type { RootState } from '@/store/state';

import { buildSection, type ExportSection } from './export-section';

/** Each day from the first session or health reading to today. */
function listReadinessDates({ records, today }: RootState): LocalDate[] {
  const firstDates = compact([records.session.at(0)?.localDate, records.healthReading.at(0)?.date]);
  const firstDate = firstDates.sort().at(0);
  return firstDate && firstDate <= today ? listDates(firstDate, today) : [];
}

// The items name their fields, so a change to a domain type cannot change the file format.
function buildPersonalRecordItem(record: PersonalRecord): object {
  return pick(record, [
    'exerciseId',
    'exerciseName',
    'kind',
    'valueKg',
    'set',
    'previousSet',
    'sessionId',
    'achievedAt',
    'localDate',
  ]);
}

function buildReadinessItem(readiness: Readiness): object {
  return {
    ...pick(readiness, [
      'date',
      'score',
      'band',
      'isLoadOnly',
      'components',
      'injuryPenalty',
      'cautions',
    ]),
    health: pick(readiness.health, ['sleepMin', 'hrv', 'restingHr']),
    load: pick(readiness.load, [
      'acute',
      'chronic',
      'ratio',
      'calendarWeekLoad',
      'isCalibrating',
      'isAbsenceDay',
    ]),
  };
}

/** What the app computes from the records and never stores. */
export function listDerivedSections(state: RootState): ExportSection[] {
  const readinessSources = selectReadinessSources(state);
  return [
    buildSection('personalRecords', selectPersonalRecords(state), buildPersonalRecordItem),
    buildSection('readiness', listReadinessDates(state), (date) =>
      buildReadinessItem(computeReadiness(readinessSources, date)),
    ),
  ];
}
