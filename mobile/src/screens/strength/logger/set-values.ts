// A set as it is typed, and its conversion to and from a stored set.
import { mapValues, memoize } from 'es-toolkit';
import { z } from 'zod';

import { buildNullableNumberSchema } from '@/components/form/field-schemas';
import type { ExerciseKind } from '@/domain/exercises/attributes';
import { createId } from '@/domain/records/ids';
import { getSetDistanceUnit } from '@/domain/strength/format';
import { buildStrengthSet } from '@/domain/strength/sets';
import { convertFromMetres, convertToMetres } from '@/domain/units/distance';
import { convertFromKg, convertToKg, getWeightUnit } from '@/domain/units/weight';
import { LIMITS } from '@/types/limits.generated';
import type { StrengthSet, UnitSystem } from '@/types/records';

const limits = LIMITS.StrengthSet;

/** `proposed` is prefilled or empty, `edited` is typed but not ticked, and `done` is ticked. */
export type SetStatus = 'proposed' | 'edited' | 'done';
export type SetField = 'weight' | 'amount' | 'rpe';

export interface SetValues extends Record<SetField, string> {
  key: string;
  status: SetStatus;
  isWarmup: boolean;
  /** The set that the text came from. Unchanged text keeps its exact value in any unit. */
  source: StrengthSet;
}

export interface SetFormat {
  kind: ExerciseKind;
  unitSystem: UnitSystem;
}

export type ParsedSet =
  { set: StrengthSet; error: null } | { set: null; error: { field: SetField; message: string } };

/** The stored field behind the `amount` column. */
export const AMOUNT_FIELDS = {
  weighted: 'reps',
  bodyweight: 'reps',
  assisted: 'reps',
  timed: 'durationSec',
  distance: 'distanceM',
} as const satisfies Record<ExerciseKind, keyof StrengthSet>;

export const AMOUNT_NAMES = { reps: 'reps', durationSec: 'seconds', distanceM: 'distance' };

/** Every set is parsed on each keystroke, and zod compiles an object schema on its first use. */
const getSchemas = memoize((unitSystem: UnitSystem) => {
  const weightUnit = getWeightUnit(unitSystem);
  const distanceUnit = getSetDistanceUnit(unitSystem);
  const maxWeight = convertFromKg(limits.weightKg.max, weightUnit);
  const amountSchemas = {
    reps: buildNullableNumberSchema({ ...limits.reps, isInteger: true, unit: 'reps' }),
    durationSec: buildNullableNumberSchema({
      ...limits.durationSec,
      isInteger: true,
      unit: 'seconds',
    }),
    distanceM: buildNullableNumberSchema({
      min: 0.1,
      max: limits.distanceM.max,
      unit: distanceUnit,
    }),
  };
  const weight = buildNullableNumberSchema({ min: 0, max: maxWeight, unit: weightUnit });
  const rpe = buildNullableNumberSchema({ ...limits.rpe, unit: 'for RPE' }).refine(
    (value) => value === null || Number.isInteger(value * 2),
    'Enter RPE in half steps, such as 7.5.',
  );
  return mapValues(amountSchemas, (amount) => z.object({ weight, amount, rpe }));
});

function formatFields(set: StrengthSet, { kind, unitSystem }: SetFormat): Record<SetField, string> {
  const amount =
    kind === 'distance' && set.distanceM !== null
      ? convertFromMetres(set.distanceM, getSetDistanceUnit(unitSystem))
      : set[AMOUNT_FIELDS[kind]];
  return {
    weight: String(convertFromKg(set.weightKg, getWeightUnit(unitSystem)) || ''),
    amount: String(amount ?? ''),
    rpe: String(set.rpe ?? ''),
  };
}

/** A proposal keeps the visible weight and amount only, since effort belongs to its own day. */
export function buildSetValues(set: StrengthSet, status: SetStatus, format: SetFormat): SetValues {
  const { weightKg, isWarmup } = set;
  const amountField = AMOUNT_FIELDS[format.kind];
  const source =
    status === 'proposed'
      ? buildStrengthSet({ weightKg, isWarmup, [amountField]: set[amountField] })
      : set;
  return { key: createId(), status, isWarmup, source, ...formatFields(source, format) };
}

function isSetBlank({ weight, amount, rpe }: SetValues): boolean {
  return `${weight}${amount}${rpe}`.trim() === '';
}

/** Ticked sets and typed sets are saved. */
export function isSetIncluded(values: SetValues): boolean {
  return values.status === 'done' || (values.status === 'edited' && !isSetBlank(values));
}

/** Prefilled with a whole set that the athlete has not touched. */
export function isSetUnconfirmed({ status, amount }: SetValues): boolean {
  return status === 'proposed' && amount !== '';
}

export function parseSetValues(values: SetValues, format: SetFormat): ParsedSet {
  const { kind, unitSystem } = format;
  const { source, isWarmup } = values;
  const amountField = AMOUNT_FIELDS[kind];
  const { data, error } = getSchemas(unitSystem)[amountField].safeParse(values);
  if (error) {
    const [{ path, message }] = error.issues;
    return { set: null, error: { field: path[0] as SetField, message } };
  }
  const sourceText = formatFields(source, format);
  const set = { ...source, isWarmup, rpe: data.rpe };
  if (values.weight !== sourceText.weight) {
    set.weightKg = convertToKg(data.weight ?? 0, getWeightUnit(unitSystem));
  }
  if (values.amount !== sourceText.amount) {
    set[amountField] =
      kind === 'distance' && data.amount !== null
        ? convertToMetres(data.amount, getSetDistanceUnit(unitSystem))
        : data.amount;
  }
  if ((set.reps ?? set.durationSec ?? set.distanceM) !== null) return { set, error: null };
  const message = `Enter the ${AMOUNT_NAMES[amountField]}.`;
  return { set: null, error: { field: 'amount', message } };
}
