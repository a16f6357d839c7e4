import { countBy, maxBy, range, sumBy } from 'es-toolkit';

import { formatClock } from '@/domain/dates/format';
import type { Schemas } from '@/types/records';

export type Round = Schemas['Round'];

/** The logger's three round fields. */
export interface RoundPlan {
  roundCount: number;
  workSec: number;
  restSec: number;
}

const DEFAULT_WORK_SEC = 300;
const DEFAULT_REST_SEC = 60;

function findMode(values: number[]): number | undefined {
  const counts = countBy(values, (value) => value);
  return maxBy(values, (value) => counts[value]);
}

/** Unequal rounds give their most frequent length and rest. No rounds give `defaultWorkSec`. */
export function getRoundPlan(
  rounds: readonly Round[],
  defaultWorkSec = DEFAULT_WORK_SEC,
): RoundPlan {
  return {
    roundCount: rounds.length,
    workSec: findMode(rounds.map((round) => round.workSec)) ?? defaultWorkSec,
    restSec: findMode(rounds.map((round) => round.restSec)) ?? DEFAULT_REST_SEC,
  };
}

/** Applies only the fields of `plan` that changed, so recorded lengths and heart rates survive. */
export function applyRoundPlan(rounds: readonly Round[], plan: RoundPlan): Round[] {
  const initialPlan = getRoundPlan(rounds);
  const { workSec, restSec } = plan;
  return range(plan.roundCount).map((index) => {
    const round = rounds.at(index) ?? { workSec, restSec, avgHr: null };
    return {
      workSec: workSec === initialPlan.workSec ? round.workSec : workSec,
      restSec: restSec === initialPlan.restSec ? round.restSec : restSec,
      avgHr: round.avgHr,
    };
  });
}

export function hasUnequalLengths(rounds: readonly Round[]): boolean {
  return rounds.some((round) => round.workSec !== rounds[0].workSec);
}

/** "5 × 5:00", or "3 in 12:40" for unequal rounds. `rounds` must not be empty. */
export function formatRounds(rounds: readonly Round[]): string {
  return hasUnequalLengths(rounds)
    ? `${rounds.length} in ${formatClock(sumBy(rounds, (round) => round.workSec))}`
    : `${rounds.length} × ${formatClock(rounds[0].workSec)}`;
}
