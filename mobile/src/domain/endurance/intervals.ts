import { formatClock } from '@/domain/dates/format';
import { convertFromMetres, formatDistance, getDefaultDistanceUnit } from '@/domain/units/distance';
import type { Discipline, DistanceUnit, Schemas, UnitSystem } from '@/types/records';

export type IntervalBlock = Schemas['IntervalBlock'];
export type IntervalStep = Schemas['IntervalStep'];
export type BlockKind = IntervalBlock['kind'];

export const BLOCK_LABELS: Record<BlockKind, string> = {
  warmup: 'Warmup',
  repeat: 'Repeats',
  cooldown: 'Cooldown',
};

const BLOCK_KINDS = Object.keys(BLOCK_LABELS) as BlockKind[];

export function buildTimeStep(durationSec: number): IntervalStep {
  return { durationSec, distanceM: null };
}

export function buildDistanceStep(distanceM: number): IntervalStep {
  return { durationSec: null, distanceM };
}

export function buildDefaultBlock(kind: BlockKind): IntervalBlock {
  return kind === 'repeat'
    ? { kind, repeatCount: 5, work: buildTimeStep(180), recovery: buildTimeStep(60) }
    : { kind, repeatCount: 1, work: buildTimeStep(600), recovery: null };
}

/** The index that keeps the warmup first and the cooldown last. */
export function getInsertionIndex(blocks: readonly IntervalBlock[], kind: BlockKind): number {
  const rank = BLOCK_KINDS.indexOf(kind);
  return blocks.findLastIndex((block) => BLOCK_KINDS.indexOf(block.kind) <= rank) + 1;
}

/** The units that a step can be measured in. A track is in metres in either unit system. */
export function listStepUnits(discipline: Discipline, unitSystem: UnitSystem): DistanceUnit[] {
  const defaultUnit = getDefaultDistanceUnit(discipline, unitSystem);
  return defaultUnit === 'm' ? ['m'] : ['m', defaultUnit];
}

/** The athlete's unit when `distanceM` is a round amount of it, and otherwise metres. */
export function getStepUnit(distanceM: number, units: DistanceUnit[]): DistanceUnit {
  const unit = units[units.length - 1];
  const distance = convertFromMetres(distanceM, unit);
  const isRound = Number.isInteger(unit === 'yd' ? distance : distance * 4);
  return isRound && (unit !== 'km' || distance >= 1) ? unit : 'm';
}

function formatStep({ durationSec, distanceM }: IntervalStep, units: DistanceUnit[]): string {
  return distanceM === null
    ? formatClock(durationSec ?? 0)
    : formatDistance(distanceM, getStepUnit(distanceM, units));
}

/** A row such as "Repeats", "1:30 recovery", "6 × 400 m". */
export function describeBlock(
  { kind, repeatCount, work, recovery }: IntervalBlock,
  units: DistanceUnit[],
): { title: string; subtitle: string | null; value: string } {
  return {
    title: BLOCK_LABELS[kind],
    subtitle: recovery && `${formatStep(recovery, units)} recovery`,
    value: `${kind === 'repeat' ? `${repeatCount} × ` : ''}${formatStep(work, units)}`,
  };
}
