import { memoize } from 'es-toolkit';

import { listMatches } from '@/domain/competitions/competition';
import type { LocalDate } from '@/domain/dates/local-date';
import { getSessionArt } from '@/domain/ranks/arts';
import type { Technique, TechniqueIndex } from '@/domain/techniques/technique-index';
import type { Competition, TrainingSession } from '@/types/records';

export interface Tally {
  landed: number;
  conceded: number;
}

export interface TechniqueStats {
  /** The number of sessions that list the technique. */
  drilledCount: number;
  lastDrilledDate: LocalDate | null;
  sparring: Tally;
  competition: Tally;
}

export function createEmptyStats(): TechniqueStats {
  return {
    drilledCount: 0,
    lastDrilledDate: null,
    sparring: { landed: 0, conceded: 0 },
    competition: { landed: 0, conceded: 0 },
  };
}

/** The finishing technique of a win is landed, and that of a loss is conceded. */
export function listFinishes(competition: Competition): { name: string; side: keyof Tally }[] {
  return listMatches(competition).flatMap(({ outcome, technique }) =>
    technique && (outcome === 'win' || outcome === 'loss')
      ? { name: technique, side: outcome === 'win' ? 'landed' : 'conceded' }
      : [],
  );
}

/** The figures of every technique that the art's log mentions. `sessions` must be in date order. */
export function computeTechniqueStats(
  index: TechniqueIndex,
  sessions: readonly TrainingSession[],
  competitions: readonly Competition[],
): Map<Technique, TechniqueStats> {
  const statsByTechnique = new Map<Technique, TechniqueStats>();
  const lastSessions = new Map<TechniqueStats, TrainingSession>();

  const getStats = memoize((name: string): TechniqueStats => {
    const technique = index.resolveTechnique(name);
    const stats = statsByTechnique.get(technique) ?? createEmptyStats();
    statsByTechnique.set(technique, stats);
    return stats;
  });

  for (const session of sessions) {
    if (getSessionArt(session) !== index.art) continue;
    for (const name of session.techniques) {
      const stats = getStats(name);
      // A session can list one technique under two names.
      if (lastSessions.get(stats) !== session) stats.drilledCount++;
      lastSessions.set(stats, session);
      stats.lastDrilledDate = session.localDate;
    }
    for (const note of session.sparringNotes) {
      for (const name of note.landed) getStats(name).sparring.landed++;
      for (const name of note.conceded) getStats(name).sparring.conceded++;
    }
  }
  for (const competition of competitions.filter(({ art }) => art === index.art)) {
    for (const { name, side } of listFinishes(competition)) getStats(name).competition[side]++;
  }
  return statsByTechnique;
}
