import { z } from 'zod';

import { buildNullableTextSchema, buildTextSchema } from '@/components/form/field-schemas';
import { LIMITS } from '@/types/limits.generated';
import type { TrainingSession } from '@/types/records';

const limits = LIMITS.TrainingSession;

/** The fields that every logger has. A logger extends it with its own. */
export const sessionFormSchema = z.object({
  discipline: z.custom<TrainingSession['discipline']>(),
  start: z.object({ startAt: z.string(), utcOffsetMin: z.number(), localDate: z.string() }),
  durationMin: z.int().min(limits.durationMin.min).max(limits.durationMin.max),
  intensity: z.int().min(limits.intensity.min).max(limits.intensity.max).nullable(),
  routineName: buildNullableTextSchema(limits.routineName),
  notes: buildTextSchema(limits.notes),
  tags: z
    .array(buildTextSchema({ maxLength: limits.tags.maxItemLength }))
    .max(limits.tags.maxItems),
});

export type SessionFormValues = z.input<typeof sessionFormSchema>;

export function getSessionFormValues(session: TrainingSession): SessionFormValues {
  const { discipline, durationMin, intensity, routineName, notes, tags } = session;
  const { startAt, utcOffsetMin, localDate } = session;
  const start = { startAt, utcOffsetMin, localDate };
  return { discipline, start, durationMin, intensity, routineName, notes, tags };
}

export function getSessionFields(values: SessionFormValues): Partial<TrainingSession> {
  const { discipline, start, durationMin, intensity, routineName, notes, tags } = values;
  return { ...start, discipline, durationMin, intensity, routineName, notes, tags };
}
