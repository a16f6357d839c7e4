import { compact } from 'es-toolkit';

import { listDates, type LocalDate } from '@/domain/dates/local-date';
import { computeReadiness } from '@/domain/readiness/readiness';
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

/** What the app computes from the records and never stores. */
export function listDerivedSections(state: RootState): ExportSection[] {
  const readinessSources = selectReadinessSources(state);
  return [
    buildSection('personalRecords', selectPersonalRecords(state)),
    buildSection('readiness', listReadinessDates(state), (date) =>
      computeReadiness(readinessSources, date),
    ),
  ];
}
