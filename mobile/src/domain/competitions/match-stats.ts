import type { CompetitionEntry, CompetitionMatch, MatchOutcome } from './competition';
import { isFinishMethod } from './rulesets';

export const MEDALS = ['gold', 'silver', 'bronze'] as const;

export type Medal = (typeof MEDALS)[number];

/** The number of matches with each outcome. */
export interface MatchStats extends Record<MatchOutcome, number> {
  /** Wins by a finishing method. */
  finishCount: number;
}

export function computeMatchStats(matches: readonly CompetitionMatch[]): MatchStats {
  const stats = {
    win: 0,
    loss: 0,
    draw: 0,
    no_contest: 0,
    bye: 0,
    walkover: 0,
    scheduled: 0,
    finishCount: 0,
  };
  for (const { outcome, method } of matches) {
    stats[outcome] += 1;
    if (outcome === 'win' && isFinishMethod(method)) stats.finishCount += 1;
  }
  return stats;
}

/** Whether there is a win, a loss or a draw to show. */
export function hasRecord({ win, loss, draw }: MatchStats): boolean {
  return win + loss + draw > 0;
}

/** The share of wins that were finishes, and null without a win. */
export function computeFinishRate({ win, finishCount }: MatchStats): number | null {
  return win === 0 ? null : finishCount / win;
}

export function getMedal(placement: number | null): Medal | undefined {
  return placement === null ? undefined : MEDALS.at(placement - 1);
}

export function countMedals(entries: readonly CompetitionEntry[]): Record<Medal, number> {
  const counts = { gold: 0, silver: 0, bronze: 0 };
  for (const { placement } of entries) {
    const medal = getMedal(placement);
    if (medal) counts[medal] += 1;
  }
  return counts;
}

export function findBestPlacement(entries: readonly CompetitionEntry[]): number | null {
  const placements = entries.flatMap(({ placement }) => placement ?? []);
  return placements.length === 0 ? null : Math.min(...placements);
}
