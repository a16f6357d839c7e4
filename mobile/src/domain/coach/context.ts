// The summary that accompanies each message. Every line is built from named fields, never from a
// whole record, so an email address, a route or a partner's name field cannot enter it.
import { addDays, type LocalDate } from '@/domain/dates/local-date';
import type { ReadinessSources } from '@/domain/readiness/readiness';
import { sliceSessions } from '@/domain/sessions/session';
import type { SkillItem } from '@/domain/skills/skill-list';
import type { PartnerIndex } from '@/domain/sparring/partners';
import type { PersonalRecord } from '@/domain/strength/personal-records';
import type { TechniqueIndex } from '@/domain/techniques/technique-index';
import type { Belt, Camp, UnitSystem, WeighIn } from '@/types/records';

import { listCampLines, listRankLines, listRecordLines, listSkillLines } from './progress-lines';
import { listAbsenceLines, listInjuryLines, listReadinessLines } from './recovery-lines';
import { buildSection, type ContextSection, formatFullDay, joinFacts } from './section';
import { listSessionLines, listSparringLines } from './session-lines';

const CONTEXT_DAY_COUNT = 14;
const ADULT_AGE = 18;

export interface ContextSources extends ReadinessSources {
  today: LocalDate;
  unitSystem: UnitSystem;
  birthYear: number | null;
  belts: readonly Belt[];
  camps: readonly Camp[];
  weighIns: readonly WeighIn[];
  personalRecords: readonly PersonalRecord[];
  skillsByArt: ReadonlyMap<string, SkillItem[]>;
  partnerIndex: PartnerIndex;
  getTechniqueIndex: (art: string) => TechniqueIndex;
}

export function getContextStartDate(today: LocalDate): LocalDate {
  return addDays(today, 1 - CONTEXT_DAY_COUNT);
}

function describeToday({ today, unitSystem, birthYear }: ContextSources): string {
  // The system prompt forbids weight-cutting advice to a minor.
  const mayBeMinor = birthYear !== null && Number(today.slice(0, 4)) - birthYear <= ADULT_AGE;
  return joinFacts([
    `${formatFullDay(today)}, ${unitSystem} units`,
    mayBeMinor && 'May be under 18',
  ]);
}

/** The sections' maximum lengths add up to less than `LIMITS.CoachRequest.context`. */
export function buildContext(sources: ContextSources): ContextSection[] {
  const { today } = sources;
  const startDate = getContextStartDate(today);
  const sessions = sliceSessions(sources.sessions, startDate, today);
  return [
    buildSection('Today', 100, [describeToday(sources)]),
    buildSection('Active injuries', 900, listInjuryLines(sources.injuries, today)),
    buildSection('Readiness', 1_700, listReadinessLines(sources, startDate, today)),
    buildSection('Sessions, last 14 days', 5_400, listSessionLines(sessions, sources)),
    buildSection('Sparring notes', 3_300, listSparringLines(sessions, sources)),
    buildSection('Active camp', 800, listCampLines(sources)),
    buildSection('Skills', 1_700, listSkillLines(sources)),
    buildSection('Current ranks', 400, listRankLines(sources)),
    buildSection('Personal records', 1_000, listRecordLines(sources)),
    buildSection('Time away', 300, listAbsenceLines(sources.absences, startDate, today)),
  ];
}
