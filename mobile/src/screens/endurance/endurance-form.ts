import { round, sum } from 'es-toolkit';
import { z } from 'zod';

import {
  buildNullableNumberSchema,
  buildNullableTextSchema,
} from '@/components/form/field-schemas';
import { formatClock } from '@/domain/dates/format';
import { parseClockInput } from '@/domain/endurance/clock-input';
import type { IntervalBlock } from '@/domain/endurance/intervals';
import { parseDecimal } from '@/domain/text/numbers';
import {
  convertFromMetres,
  convertToMetres,
  formatDistance,
  getDefaultDistanceUnit,
} from '@/domain/units/distance';
import { sessionFormSchema, type SessionFormValues } from '@/screens/logger/session-form';
import { LIMITS } from '@/types/limits.generated';
import type { DistanceUnit, TrainingSession, UnitSystem } from '@/types/records';

const limits = LIMITS.TrainingSession;
const ZONE_COUNT = limits.hrZoneSec.maxItems;
/** The duration is rounded to whole minutes. */
const DURATION_TOLERANCE_SEC = 60;

/** The distance in metres, null for blank text, or NaN when the server would reject it. */
export function parseDistanceM(text: string, unit: DistanceUnit): number | null {
  // "1,500" in metres or yards is a thousands separator, not a decimal comma.
  const isWholeUnit = unit === 'm' || unit === 'yd';
  const distance = parseDecimal(isWholeUnit ? text.replace(/,(?=\d{3}\b)/g, '') : text);
  if (distance === null) return null;
  const distanceM = convertToMetres(distance, unit);
  return distanceM >= 1 && distanceM <= limits.distanceM.max ? distanceM : NaN;
}

/** null when no zone has any time. An invalid text gives NaN or a negative item. */
export function parseZoneSec(zoneMinutes: string[]): number[] | null {
  const zoneSec = zoneMinutes.map((text) => Math.round((parseDecimal(text) ?? 0) * 60));
  return zoneSec.every((seconds) => seconds === 0) ? null : zoneSec;
}

function formatZoneMinutes(zoneSec: number[] | null): string[] {
  return Array.from({ length: ZONE_COUNT }, (_, index) =>
    zoneSec?.[index] ? String(round(zoneSec[index] / 60, 1)) : '',
  );
}

export const enduranceFormSchema = sessionFormSchema
  .extend({
    activityName: buildNullableTextSchema(limits.activityName),
    distance: z.string(),
    distanceUnit: z.custom<DistanceUnit>(),
    movingTime: z.string(),
    intervals: z.array(z.custom<IntervalBlock>()).max(limits.intervals.maxItems),
    avgHr: buildNullableNumberSchema({ ...limits.avgHr, isInteger: true, unit: 'bpm' }),
    zoneMinutes: z.array(z.string()),
  })
  .superRefine((values, context) => {
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const maxSec = Math.min(values.durationMin * 60 + DURATION_TOLERANCE_SEC, limits.movingSec.max);
    const zoneSec = parseZoneSec(values.zoneMinutes) ?? [];

    if (Number.isNaN(parseDistanceM(values.distance, values.distanceUnit))) {
      const maxDistance = formatDistance(limits.distanceM.max, values.distanceUnit);
      addIssue('distance', `Enter a distance above 0, up to ${maxDistance}.`);
    }
    if ((parseClockInput(values.movingTime) ?? 0) > maxSec) {
      addIssue('movingTime', `Enter a time within the duration of ${values.durationMin} min.`);
    }
    if (!zoneSec.every((seconds) => seconds >= 0)) {
      addIssue('zoneMinutes', 'Enter the minutes in each zone as a number.');
    } else if (sum(zoneSec) > maxSec) {
      addIssue(
        'zoneMinutes',
        `The zones add up to more than the ${values.durationMin} min duration.`,
      );
    }
  });

export type EnduranceFormValues = z.input<typeof enduranceFormSchema>;

export function getEnduranceFormValues(
  session: TrainingSession,
  unitSystem: UnitSystem,
): Omit<EnduranceFormValues, keyof SessionFormValues> {
  const { discipline, distanceM, movingSec, avgHr } = session;
  const storedUnit = distanceM === null ? null : session.distanceUnit;
  const distanceUnit = storedUnit ?? getDefaultDistanceUnit(discipline, unitSystem);
  const precision = distanceUnit === 'm' || distanceUnit === 'yd' ? 0 : 3;
  return {
    activityName: session.activityName,
    distance:
      distanceM === null
        ? ''
        : String(round(convertFromMetres(distanceM, distanceUnit), precision)),
    distanceUnit,
    movingTime: movingSec === null ? '' : formatClock(movingSec),
    intervals: session.intervals,
    avgHr: avgHr === null ? '' : String(avgHr),
    zoneMinutes: formatZoneMinutes(session.hrZoneSec),
  };
}

/** The form shows rounded values, so a distance or zone that was not edited keeps the stored one. */
export function getEnduranceFields(
  values: z.output<typeof enduranceFormSchema>,
  session: TrainingSession,
  unitSystem: UnitSystem,
): Partial<TrainingSession> {
  const initial = getEnduranceFormValues(session, unitSystem);
  const isDistanceEdited =
    values.distance !== initial.distance || values.distanceUnit !== initial.distanceUnit;
  const areZonesEdited = values.zoneMinutes.join() !== initial.zoneMinutes.join();
  const distanceM = isDistanceEdited
    ? parseDistanceM(values.distance, values.distanceUnit)
    : session.distanceM;
  const distanceUnit = isDistanceEdited ? values.distanceUnit : session.distanceUnit;
  return {
    activityName: values.discipline === 'other' ? values.activityName : null,
    distanceM,
    distanceUnit: distanceM === null ? null : distanceUnit,
    movingSec: parseClockInput(values.movingTime),
    intervals: values.intervals,
    avgHr: values.avgHr,
    hrZoneSec: areZonesEdited ? parseZoneSec(values.zoneMinutes) : session.hrZoneSec,
  };
}
