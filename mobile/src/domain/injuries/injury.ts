import { lowerFirst, sortBy } from 'es-toolkit';

import { addDays, type LocalDate } from '@/domain/dates/local-date';
import { createId } from '@/domain/records/ids';
import { LIMITS } from '@/types/limits.generated';
import type { Injury, Schemas } from '@/types/records';

export type PainEntry = Schemas['PainEntry'];
export type Side = NonNullable<Injury['side']>;

export const SIDE_LABELS: Record<Side, string> = { left: 'Left', right: 'Right', both: 'Both' };

type InjuryFields = Pick<Injury, 'bodyPart' | 'startedAt'> & { pain: number } & Partial<Injury>;

export function buildInjury({ pain, ...fields }: InjuryFields): Injury {
  return {
    id: createId(),
    region: null,
    side: null,
    resolvedAt: null,
    pastResolutions: [],
    painHistory: [{ date: fields.startedAt, pain }],
    notes: '',
    ...fields,
  };
}

/** "Left knee", "Right MCL" or "Wrist, both sides". */
export function getInjuryTitle({ bodyPart, side }: Pick<Injury, 'bodyPart' | 'side'>): string {
  if (side === null || /^(left|right|both)\b/i.test(bodyPart)) return bodyPart;
  if (side === 'both') return `${bodyPart}, both sides`;
  const isAcronym = /^[A-Z]{2}/.test(bodyPart);
  return `${SIDE_LABELS[side]} ${isAcronym ? bodyPart : lowerFirst(bodyPart)}`;
}

/** Keeps one entry for each date. */
export function recordPain(injury: Injury, entry: PainEntry): Injury {
  const otherEntries = injury.painHistory.filter(({ date }) => date !== entry.date);
  const painHistory = sortBy([...otherEntries, entry], ['date']);
  return { ...injury, painHistory: painHistory.slice(-LIMITS.Injury.painHistory.maxItems) };
}

export function deletePainEntry(injury: Injury, date: LocalDate): Injury {
  return { ...injury, painHistory: injury.painHistory.filter((entry) => entry.date !== date) };
}

export function resolveInjury(injury: Injury, date: LocalDate): Injury {
  return { ...injury, resolvedAt: date };
}

/** Remembers the resolved days, so their readiness stays as it was. */
export function reopenInjury(injury: Injury, entry: PainEntry): Injury {
  const { resolvedAt } = injury;
  const pastResolutions =
    resolvedAt !== null && resolvedAt < entry.date
      ? [...injury.pastResolutions, { resolvedAt, reopenedAt: entry.date }]
      : injury.pastResolutions;
  return {
    ...recordPain(injury, entry),
    resolvedAt: null,
    pastResolutions: pastResolutions.slice(-LIMITS.Injury.pastResolutions.maxItems),
  };
}

/** The first pain entry moves with the start. `startedAt` must not exceed `getMaxStartDate`. */
export function changeStartDate(injury: Injury, startedAt: LocalDate): Injury {
  const [firstEntry, ...laterEntries] = injury.painHistory;
  return {
    ...injury,
    startedAt,
    painHistory: [{ ...firstEntry, date: startedAt }, ...laterEntries],
  };
}

/** The latest start that precedes the second pain entry and every resolution. */
export function getMaxStartDate(injury: Injury, today: LocalDate): LocalDate {
  const secondEntry = injury.painHistory.at(1);
  const firstResolvedAt = injury.pastResolutions.at(0)?.resolvedAt ?? injury.resolvedAt;
  return [firstResolvedAt ?? today, secondEntry ? addDays(secondEntry.date, -1) : today].sort()[0];
}

/** An injury cannot end before its last pain entry or its last reopening. */
export function getMinResolutionDate({ painHistory, pastResolutions }: Injury): LocalDate {
  const lastEntryDate = painHistory[painHistory.length - 1].date;
  const reopenedAt = pastResolutions.at(-1)?.reopenedAt ?? lastEntryDate;
  return reopenedAt > lastEntryDate ? reopenedAt : lastEntryDate;
}
