import { maxBy } from 'es-toolkit';

import { forEachInBatches } from '@/domain/collections/batches';
import type { WeightUnit } from '@/domain/units/weight';
import type { DistanceUnit } from '@/types/records';

import { guessWeightUnit } from './guess-weight-unit';
import {
  listSets,
  type ParsedActivity,
  type ParsedExercise,
  type ParsedFile,
  type ParsedSession,
  type ParsedSet,
} from './parsed-file';
import {
  type DurationProblem,
  estimateDurationSec,
  findDurationProblem,
  hasStorableDuration,
} from './session-duration';

const MAX_WEIGHT_SAMPLE_SIZE = 2_000;

interface TagUsage {
  count: number;
  /** How often it marks a set that no working set precedes, as a warmup would. */
  leadingCount: number;
}

/** What a file states and what it leaves open. The preview's questions come from this. */
export interface FileFacts {
  /** null stands for the values that have no unit. */
  weightUnits: Set<WeightUnit | null>;
  distanceUnits: Set<DistanceUnit | 'pool' | null>;
  likelyWeightUnit: WeightUnit | null;
  /** The heaviest of the latest session that has weights without a unit. */
  latestUnitlessLift: { name: string; weight: number } | null;
  unknownTags: Map<string, TagUsage>;
  sessionCountsByType: Map<string, number>;
  durationProblemCounts: Record<DurationProblem, number>;
  /** Whether some session with a duration problem has neither sets nor a moving time. */
  needsFixedDuration: boolean;
  /** Whether some implausible duration is short enough to store. */
  canKeepDuration: boolean;
}

function hasUnitlessWeight({ weight, weightUnit }: ParsedSet): boolean {
  return weight > 0 && weightUnit === null;
}

function countUnknownTags({ sets }: ParsedExercise, usages: Map<string, TagUsage>): void {
  let isLeading = true;
  for (const { unknownTag, isWarmup } of sets) {
    if (unknownTag === null) {
      isLeading &&= isWarmup;
      continue;
    }
    const { count = 0, leadingCount = 0 } = usages.get(unknownTag) ?? {};
    usages.set(unknownTag, { count: count + 1, leadingCount: leadingCount + Number(isLeading) });
  }
}

function findLatestUnitlessLift(sessions: ParsedSession[]): FileFacts['latestUnitlessLift'] {
  const session = sessions.findLast((item) => listSets(item).some(hasUnitlessWeight));
  const lifts = (session?.exercises ?? []).flatMap(({ name, sets }) =>
    sets.filter(hasUnitlessWeight).map(({ weight }) => ({ name, weight })),
  );
  return maxBy(lifts, ({ weight }) => weight) ?? null;
}

export async function collectFileFacts({ sessions }: ParsedFile): Promise<FileFacts> {
  const unitlessWeights: number[] = [];
  const facts: FileFacts = {
    weightUnits: new Set(),
    distanceUnits: new Set(),
    likelyWeightUnit: null,
    latestUnitlessLift: null,
    unknownTags: new Map(),
    sessionCountsByType: new Map(),
    durationProblemCounts: { missing: 0, implausible: 0 },
    needsFixedDuration: false,
    canKeepDuration: false,
  };

  function addSet(set: ParsedSet): void {
    const { weight, weightUnit, distance, distanceUnit } = set;
    if (distance > 0) facts.distanceUnits.add(distanceUnit);
    if (weight > 0) facts.weightUnits.add(weightUnit);
    if (hasUnitlessWeight(set)) unitlessWeights.push(weight);
  }

  function addActivity({ type, distance, distanceUnit }: ParsedActivity): void {
    if (distance > 0) facts.distanceUnits.add(distanceUnit);
    facts.sessionCountsByType.set(type, (facts.sessionCountsByType.get(type) ?? 0) + 1);
  }

  await forEachInBatches(sessions, (session) => {
    if (session.activity) addActivity(session.activity);
    for (const exercise of session.exercises) {
      exercise.sets.forEach(addSet);
      countUnknownTags(exercise, facts.unknownTags);
    }
    const problem = findDurationProblem(session);
    if (problem === null) return;
    facts.durationProblemCounts[problem]++;
    facts.needsFixedDuration ||= estimateDurationSec(session) === 0;
    facts.canKeepDuration ||= hasStorableDuration(session);
  });
  facts.likelyWeightUnit = guessWeightUnit(unitlessWeights.slice(-MAX_WEIGHT_SAMPLE_SIZE));
  if (unitlessWeights.length > 0) facts.latestUnitlessLift = findLatestUnitlessLift(sessions);
  return facts;
}
