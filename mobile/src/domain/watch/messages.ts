// The messages between the phone and the watch. targets/watch-messages.json pins their format.
import { z } from 'zod';

import { ALL_DISCIPLINES } from '@/domain/sessions/disciplines';
import { buildSession } from '@/domain/sessions/session';
import { buildSessionStart } from '@/domain/sessions/start-time';
import type { RoundFormat } from '@/domain/timer/settings';
import { LIMITS } from '@/types/limits.generated';
import type { Discipline, TrainingSession } from '@/types/records';

/** What the watch needs to record a session. */
export interface WatchContext {
  accountId: string;
  /** The lower bounds of the zones are percentages of it. Without it, no zones are recorded. */
  maxHr: number | null;
  disciplines: {
    id: Discipline;
    label: string;
    /** Empty for a discipline without rounds. */
    presets: (RoundFormat & { name: string })[];
  }[];
}

function buildIntegerSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

const limits = LIMITS.TrainingSession;

// Swift omits a nil value, so each optional field may be absent.
const watchSessionSchema = z.object({
  version: z.literal(1),
  id: z.uuid().toLowerCase(),
  accountId: z.string(),
  discipline: z.enum(ALL_DISCIPLINES),
  startAt: z.iso.datetime(),
  utcOffsetMin: buildIntegerSchema(limits.utcOffsetMin),
  durationMin: buildIntegerSchema(limits.durationMin),
  intensity: buildIntegerSchema(limits.intensity),
  avgHr: buildIntegerSchema(limits.avgHr).nullable().default(null),
  hrZoneSec: z
    .array(buildIntegerSchema({ min: 0, max: limits.durationMin.max * 60 }))
    .length(limits.hrZoneSec.maxItems)
    .nullable()
    .default(null),
  rounds: z
    .array(
      z.object({
        workSec: buildIntegerSchema(LIMITS.Round.workSec),
        restSec: buildIntegerSchema(LIMITS.Round.restSec),
        avgHr: buildIntegerSchema(LIMITS.Round.avgHr).nullable().default(null),
      }),
    )
    .max(limits.rounds.maxItems),
});

export type WatchSession = z.output<typeof watchSessionSchema>;

/** null when `json` is not a session of a known version within the server's limits. */
export function parseWatchSession(json: string): WatchSession | null {
  try {
    return watchSessionSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** The session keeps the watch's id, so a repeated delivery names the same record. */
export function convertWatchSession(watchSession: WatchSession): TrainingSession {
  const { id, discipline, durationMin, intensity, avgHr, hrZoneSec, rounds } = watchSession;
  return buildSession({
    ...buildSessionStart(new Date(watchSession.startAt), watchSession.utcOffsetMin),
    id,
    source: 'watch',
    externalId: id,
    discipline,
    durationMin,
    intensity,
    avgHr,
    hrZoneSec,
    rounds,
  });
}
