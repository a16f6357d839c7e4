import { secondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { buildNullableNumberSchema, buildTextSchema } from '@/components/form/field-schemas';
import { buildLinkSchema } from '@/components/form/link-schema';
import {
  type CompetitionMatch,
  findTargetEntry,
  isContested,
  type MatchOutcome,
} from '@/domain/competitions/competition';
import type { Ruleset } from '@/domain/competitions/ruleset-catalog';
import { canHaveTechnique } from '@/domain/competitions/rulesets';
import { LIMITS } from '@/types/limits.generated';
import type { Competition } from '@/types/records';

const MATCH_LIMITS = LIMITS.CompetitionMatch;
const MAX_MINUTES = MATCH_LIMITS.endTimeSec.max / secondsInMinute - 1;

const matchSchema = z.object({
  entryId: z.string().nullable(),
  outcome: z.custom<MatchOutcome>(),
  opponent: buildTextSchema(MATCH_LIMITS.opponent),
  stage: buildTextSchema(MATCH_LIMITS.stage),
  method: buildTextSchema(MATCH_LIMITS.method),
  technique: z.string().nullable(),
  ownScore: buildNullableNumberSchema({ ...MATCH_LIMITS.ownScore, isInteger: true }),
  opponentScore: buildNullableNumberSchema({ ...MATCH_LIMITS.opponentScore, isInteger: true }),
  endRound: buildNullableNumberSchema({ ...MATCH_LIMITS.endRound, isInteger: true }),
  minutes: buildNullableNumberSchema({ min: 0, max: MAX_MINUTES, isInteger: true }),
  seconds: buildNullableNumberSchema({ min: 0, max: secondsInMinute - 1, isInteger: true }),
  notes: buildTextSchema(MATCH_LIMITS.notes),
  videoUrl: buildLinkSchema(MATCH_LIMITS.videoUrl),
});

export type MatchValues = z.input<typeof matchSchema>;

/** Also refuses a match that its division has no room for. */
export function buildMatchSchema(competition: Competition, matchId: string): typeof matchSchema {
  const { maxItems } = LIMITS.CompetitionEntry.matches;
  return matchSchema.refine(
    ({ entryId }) => {
      const matches = findTargetEntry(competition, entryId)?.matches ?? [];
      return matches.filter(({ id }) => id !== matchId).length < maxItems;
    },
    {
      path: ['entryId'],
      error: `A division holds at most ${maxItems} results. Add another division.`,
    },
  );
}

/** Cleared when the outcome becomes an uncontested one, which hides these fields. */
export const CONTEST_FIELDS = [
  'ownScore',
  'opponentScore',
  'endRound',
  'minutes',
  'seconds',
] as const;

export function buildMatchValues(match: CompetitionMatch, entryId: string | null): MatchValues {
  const { outcome, opponent, stage, technique, endTimeSec, notes, videoUrl } = match;
  return {
    entryId,
    outcome,
    opponent,
    stage,
    method: match.method ?? '',
    technique,
    ownScore: String(match.ownScore ?? ''),
    opponentScore: String(match.opponentScore ?? ''),
    endRound: String(match.endRound ?? ''),
    minutes: endTimeSec ? String(Math.floor(endTimeSec / secondsInMinute)) : '',
    seconds: endTimeSec ? String(endTimeSec % secondsInMinute) : '',
    notes,
    videoUrl,
  };
}

export function buildMatchFromValues(
  id: string,
  values: Omit<z.output<typeof matchSchema>, 'entryId'>,
  ruleset: Ruleset,
): CompetitionMatch {
  const { method, technique, minutes, seconds, ...fields } = values;
  return {
    ...fields,
    id,
    method: (isContested(fields.outcome) && method) || null,
    technique: canHaveTechnique(ruleset, fields.outcome, method) ? technique : null,
    endTimeSec: (minutes ?? 0) * secondsInMinute + (seconds ?? 0) || null,
  };
}
