import { millisecondsInMinute } from 'date-fns/constants';
import { pick } from 'es-toolkit';

import { buildSessionStart } from '@/domain/sessions/start-time';
import type { Schemas, SparringNote, TrainingSession } from '@/types/records';

import { matchPartner } from './draft-fields';

/** Each timed partner keeps their round count, and gains what was said about them. */
function mergeSparringNotes(
  spokenNotes: SparringNote[],
  timedNotes: SparringNote[],
): SparringNote[] {
  const unmatched = new Set(timedNotes.map((note) => ({ name: note.partnerName, note })));
  const mergedNotes = spokenNotes.map((spokenNote) => {
    const match = matchPartner(spokenNote.partnerName, [...unmatched]);
    if (!match) return spokenNote;
    unmatched.delete(match);
    return { ...spokenNote, ...pick(match.note, ['partnerId', 'partnerName', 'roundCount']) };
  });
  return [...mergedNotes, ...[...unmatched].map(({ note }) => note)];
}

/**
 * The fields of `draft` that the round timer's session `timed` replaces. A longer spoken duration
 * is a class that ended with those rounds.
 */
export function buildTimedFields(
  spoken: Schemas['SpokenSession'],
  draft: TrainingSession,
  timed: TrainingSession,
): Partial<TrainingSession> {
  const durationMin = Math.max(spoken.durationMin ?? 0, timed.durationMin);
  const untimedMs = (durationMin - timed.durationMin) * millisecondsInMinute;
  return {
    ...(spoken.startTime ? {} : buildSessionStart(new Date(Date.parse(timed.startAt) - untimedMs))),
    durationMin,
    sessionType: draft.sessionType ?? timed.sessionType,
    attire: draft.attire ?? timed.attire,
    rounds: timed.rounds,
    sparringNotes: mergeSparringNotes(draft.sparringNotes, timed.sparringNotes),
  };
}
