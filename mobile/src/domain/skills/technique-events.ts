import type { LocalDate } from '@/domain/dates/local-date';
import { getSessionArt } from '@/domain/ranks/arts';
import type { NoteSide } from '@/domain/sparring/notes';
import type { Technique, TechniqueIndex } from '@/domain/techniques/technique-index';
import type { Competition, TrainingSession } from '@/types/records';

import { createEmptyStats, listFinishes, type Tally, type TechniqueStats } from './technique-stats';

/** A session or a competition in which a technique came up. */
export type TechniqueEvent = Tally & { date: LocalDate; isDrilled: boolean } & (
    { kind: 'session'; record: TrainingSession } | { kind: 'competition'; record: Competition }
  );

/** Newest first. `sessions` must be in date order. */
export function listTechniqueEvents(
  index: TechniqueIndex,
  technique: Technique,
  sessions: readonly TrainingSession[],
  competitions: readonly Competition[],
): TechniqueEvent[] {
  const isTechnique = (name: string): boolean => index.resolveTechnique(name) === technique;

  function countSide({ sparringNotes }: TrainingSession, side: NoteSide): number {
    let count = 0;
    for (const note of sparringNotes) {
      for (const name of note[side]) if (isTechnique(name)) count++;
    }
    return count;
  }

  function buildSessionEvent(record: TrainingSession): TechniqueEvent {
    return {
      kind: 'session',
      record,
      date: record.localDate,
      isDrilled: record.techniques.some(isTechnique),
      landed: countSide(record, 'landed'),
      conceded: countSide(record, 'conceded'),
    };
  }

  function buildCompetitionEvent(record: Competition): TechniqueEvent {
    const finishes = listFinishes(record).filter(({ name }) => isTechnique(name));
    const landed = finishes.filter(({ side }) => side === 'landed').length;
    const conceded = finishes.length - landed;
    return { kind: 'competition', record, date: record.date, isDrilled: false, landed, conceded };
  }

  const events = [
    ...sessions.filter((session) => getSessionArt(session) === index.art).map(buildSessionEvent),
    ...competitions.filter(({ art }) => art === index.art).map(buildCompetitionEvent),
  ].filter(({ isDrilled, landed, conceded }) => isDrilled || landed + conceded > 0);
  return events
    .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date))
    .reverse();
}

/** One technique's figures without a second pass over the log. `events` must be newest first. */
export function summarizeEvents(events: readonly TechniqueEvent[]): TechniqueStats {
  const stats = createEmptyStats();
  for (const { kind, date, isDrilled, landed, conceded } of events) {
    const tally = kind === 'session' ? stats.sparring : stats.competition;
    tally.landed += landed;
    tally.conceded += conceded;
    if (isDrilled) {
      stats.drilledCount++;
      stats.lastDrilledDate ??= date;
    }
  }
  return stats;
}
