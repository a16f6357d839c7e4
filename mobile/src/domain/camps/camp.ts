import type { Ruleset } from '@/domain/competitions/ruleset-catalog';
import { resolveRuleset } from '@/domain/competitions/rulesets';
import { addDays, countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { createId, deriveId } from '@/domain/records/ids';
import { formatCount } from '@/domain/text/numbers';
import type { Camp, Competition } from '@/types/records';

import { buildDefaultChecklist } from './checklist';

export const DEFAULT_CAMP_DAY_COUNT = 56;
export const MAX_CAMP_DAY_COUNT = 366;
const FIGHT_WEEK_DAY_COUNT = 7;

export type CampPhase = 'upcoming' | 'training' | 'fightWeek' | 'finished';

type CampFields = Pick<Camp, 'name' | 'art' | 'startDate' | 'eventDate'> & Partial<Camp>;

export function buildCamp(fields: CampFields): Camp {
  return {
    id: createId(),
    targetWeightKg: null,
    weighInLeadDays: 0,
    competitionId: null,
    checklist: buildDefaultChecklist(fields.art),
    ...fields,
  };
}

export function getFightWeekStart({ eventDate }: Camp): LocalDate {
  return addDays(eventDate, 1 - FIGHT_WEEK_DAY_COUNT);
}

/** The date on which the target weight is due. */
export function getWeighInDate({ eventDate, weighInLeadDays }: Camp): LocalDate {
  return addDays(eventDate, -weighInLeadDays);
}

/** A fight card weighs in the day before, and a tournament on the day. */
export function getDefaultLeadDays({ hasBracket }: Ruleset): number {
  return hasBracket ? 0 : 1;
}

export function getCampPhase(camp: Camp, today: LocalDate): CampPhase {
  if (today > camp.eventDate) return 'finished';
  if (today < camp.startDate) return 'upcoming';
  return today >= getFightWeekStart(camp) ? 'fightWeek' : 'training';
}

/** The started camp with the nearest event that is not past. `camps` must be in event order. */
export function findActiveCamp(camps: readonly Camp[], today: LocalDate): Camp | undefined {
  return camps.find(({ startDate, eventDate }) => startDate <= today && today <= eventDate);
}

/** The last date of the camp that is not in the future. */
export function getLastElapsedDate({ eventDate }: Camp, today: LocalDate): LocalDate {
  return today < eventDate ? today : eventDate;
}

/** "8 weeks", or "10 days" under two weeks. */
export function formatCampLength({
  startDate,
  eventDate,
}: Pick<Camp, 'startDate' | 'eventDate'>): string {
  const dayCount = countDaysBetween(startDate, eventDate);
  return dayCount < 14
    ? formatCount(dayCount, 'day')
    : formatCount(Math.round(dayCount / 7), 'week');
}

/** The lowest limit among the divisions entered. */
export function getWeightLimitKg({ entries }: Competition): number | null {
  const limitsKg = entries.flatMap(({ weightLimitKg }) => weightLimitKg ?? []);
  return limitsKg.length > 0 ? Math.min(...limitsKg) : null;
}

/** Eight weeks before the event, or `today` when an upcoming event is nearer than that. */
export function getDefaultStartDate(eventDate: LocalDate, today: LocalDate): LocalDate {
  const startDate = addDays(eventDate, -DEFAULT_CAMP_DAY_COUNT);
  return startDate < today && today < eventDate ? today : startDate;
}

export function buildCompetitionCamp(
  competition: Competition,
  existingCamps: readonly Camp[],
  today: LocalDate,
): Camp {
  // A derived id makes two phones create one camp. An unlinked camp may still hold that id.
  const id = deriveId('camp', competition.id);
  return buildCamp({
    id: existingCamps.some((camp) => camp.id === id) ? createId() : id,
    name: competition.name,
    art: competition.art,
    startDate: getDefaultStartDate(competition.date, today),
    eventDate: competition.date,
    targetWeightKg: getWeightLimitKg(competition),
    weighInLeadDays: getDefaultLeadDays(resolveRuleset(competition)),
    competitionId: competition.id,
  });
}
