import { union } from 'es-toolkit';

import { buildSession } from '@/domain/sessions/session';
import { sanitizeText } from '@/domain/text/sanitize';
import { LIMITS } from '@/types/limits.generated';
import type { TrainingSession } from '@/types/records';

const limits = LIMITS.TrainingSession;

function isEmptyValue(value: unknown): boolean {
  return value === null || (Array.isArray(value) && value.length === 0);
}

function mergeNotes(keptNotes: string, otherNotes: string): string {
  if (keptNotes.includes(otherNotes)) return keptNotes;
  if (otherNotes.includes(keptNotes)) return otherNotes;
  return sanitizeText(`${keptNotes}\n\n${otherNotes}`.slice(0, limits.notes.maxLength));
}

function mergeRounds(kept: TrainingSession, other: TrainingSession): TrainingSession['rounds'] {
  if (kept.rounds.length === 0) return other.rounds;
  if (kept.rounds.length !== other.rounds.length) return kept.rounds;
  return kept.rounds.map((round, index) => ({
    ...round,
    avgHr: round.avgHr ?? other.rounds[index].avgHr,
  }));
}

/** `kept` with its empty fields filled from `other`, and the notes, tags and techniques of both. */
export function mergeSessions(kept: TrainingSession, other: TrainingSession): TrainingSession {
  const filledFields = Object.entries(other).filter(([field]) =>
    isEmptyValue(kept[field as keyof TrainingSession]),
  );
  return buildSession({
    ...kept,
    ...Object.fromEntries(filledFields),
    externalId: kept.externalId,
    mergedIds: union(kept.mergedIds, [other.id, ...other.mergedIds]).slice(
      0,
      limits.mergedIds.maxItems,
    ),
    notes: mergeNotes(kept.notes, other.notes),
    tags: union(kept.tags, other.tags).slice(0, limits.tags.maxItems),
    techniques: union(kept.techniques, other.techniques).slice(0, limits.techniques.maxItems),
    rounds: mergeRounds(kept, other),
  });
}

/** Maps each session's id, and the id of each duplicate merged into it, to that session. */
export function indexByKnownIds(
  sessions: readonly TrainingSession[],
): Map<string, TrainingSession> {
  const sessionsById = new Map<string, TrainingSession>();
  for (const session of sessions) {
    for (const id of session.mergedIds) sessionsById.set(id, session);
  }
  for (const session of sessions) sessionsById.set(session.id, session);
  return sessionsById;
}
