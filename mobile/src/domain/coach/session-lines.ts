import { uniq } from 'es-toolkit';

import { formatDay } from '@/domain/dates/format';
import { getArtLabel, getSessionArt } from '@/domain/ranks/arts';
import {
  formatSessionAmount,
  getSessionTitle,
  SESSION_TYPE_LABELS,
} from '@/domain/sessions/labels';
import { describeNoteDetails, listNoteEntries } from '@/domain/sparring/notes';
import { getRankTitle } from '@/domain/sparring/partners';
import { formatRounds } from '@/domain/sparring/rounds';
import { summarizeSets } from '@/domain/strength/format';
import { resolveNames } from '@/domain/techniques/technique-index';
import type { TrainingSession } from '@/types/records';

import type { ContextSources } from './context';
import { formatNote, joinFacts } from './section';

function describeSession(
  session: TrainingSession,
  { today, unitSystem, getTechniqueIndex }: ContextSources,
): string {
  const { discipline, activityName, attire, sessionType, intensity, rounds, techniques } = session;
  return joinFacts([
    formatDay(session.localDate, today),
    getSessionTitle({ discipline, activityName, attire }),
    session.routineName,
    sessionType && SESSION_TYPE_LABELS[sessionType],
    `${session.durationMin} min`,
    intensity !== null && `Intensity ${intensity}`,
    `Load ${Math.round(session.load)}`,
    session.distanceM !== null && formatSessionAmount(session, unitSystem),
    rounds.length > 0 && `Rounds ${formatRounds(rounds)}`,
    formatNote(session.notes),
    techniques.length > 0 &&
      `Drilled ${resolveNames(getTechniqueIndex(getSessionArt(session)), techniques).join(', ')}`,
    ...session.exercises.map(
      (exercise) => `${exercise.name}: ${summarizeSets(exercise.sets, exercise.kind, unitSystem)}`,
    ),
  ]);
}

/** Newest first. */
export function listSessionLines(sessions: TrainingSession[], sources: ContextSources): string[] {
  return sessions.map((session) => describeSession(session, sources)).reverse();
}

/** Newest first. Partners are numbered, so the coach can tell them apart without their names. */
export function listSparringLines(
  sessions: TrainingSession[],
  { today, partnerIndex, getTechniqueIndex }: ContextSources,
): string[] {
  const entries = listNoteEntries(sessions, partnerIndex);
  const partners = uniq(entries.flatMap(({ partner }) => partner ?? []));
  return entries.map(({ note, session, partner }) =>
    joinFacts([
      formatDay(session.localDate, today),
      getArtLabel(getSessionArt(session)),
      partner && `Partner ${partners.indexOf(partner) + 1}`,
      partner && getRankTitle(partner),
      describeNoteDetails(note, getTechniqueIndex(getSessionArt(session))),
      formatNote(note.text),
    ]),
  );
}
