import { getDefaultDistanceUnit } from '@/domain/units/distance';
import { getWeightUnit, type WeightUnit } from '@/domain/units/weight';
import type { Discipline, DistanceUnit, UnitSystem } from '@/types/records';

import { findDiscipline } from './activity-types';
import type { FileFacts } from './file-facts';
import type { ParsedFile } from './parsed-file';
import { DEFAULT_DURATION_MIN } from './session-duration';

export type TypeAnswer = Discipline | 'skip';

/** From the custom exercise id that an unknown name would get, to the exercise that it means. */
export type ExerciseMatches = Record<string, string>;

/** The athlete's answers to what the file does not state. */
export interface ImportAnswers {
  weightUnit: WeightUnit;
  distanceUnit: DistanceUnit;
  poolUnit: DistanceUnit;
  /** The unknown set tags that mean warmup. */
  warmupTags: string[];
  /** For missing and implausible durations. `recorded` keeps those of up to 24 hours. */
  durationMethod: 'estimate' | 'fixed' | 'recorded';
  fixedDurationMin: number;
  disciplinesByType: ReadonlyMap<string, TypeAnswer>;
  exerciseMatches: ExerciseMatches;
  /** The IANA zone where the sessions took place. null is the phone's. */
  timeZone: string | null;
  restoresDeleted: boolean;
}

/** Preselects from the file's figures where they tell, and otherwise from the athlete's units. */
export function suggestAnswers(
  file: ParsedFile,
  facts: FileFacts,
  unitSystem: UnitSystem,
): ImportAnswers {
  return {
    weightUnit: facts.likelyWeightUnit ?? getWeightUnit(unitSystem),
    distanceUnit:
      file.likelyDistanceUnit ??
      (facts.distanceUnits.has('mi') ? 'mi' : getDefaultDistanceUnit('running', unitSystem)),
    poolUnit: getDefaultDistanceUnit('swimming', unitSystem),
    warmupTags: [...facts.unknownTags]
      .filter(([, { count, leadingCount }]) => leadingCount * 2 > count)
      .map(([tag]) => tag),
    durationMethod: 'estimate',
    fixedDurationMin: DEFAULT_DURATION_MIN,
    disciplinesByType: new Map(
      [...facts.sessionCountsByType.keys()].map((type) => [type, findDiscipline(type) ?? 'other']),
    ),
    exerciseMatches: {},
    timeZone: null,
    restoresDeleted: false,
  };
}
