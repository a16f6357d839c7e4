import { isEqual, pickBy } from 'es-toolkit';

/** The top-level fields of `values` that differ from `baseValues`. */
export function pickChangedValues<Values extends object>(
  values: Values,
  baseValues: Values,
): Partial<Values> {
  return pickBy(values, (value, name) => !isEqual(value, baseValues[name as keyof Values]));
}
