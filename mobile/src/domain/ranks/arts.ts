import { memoize, uniq } from 'es-toolkit';

import {
  type Category,
  DISCIPLINES,
  getCategory,
  listDisciplines,
} from '@/domain/sessions/disciplines';
import { sanitizeText } from '@/domain/text/sanitize';
import { normalizeText } from '@/domain/text/search';
import { LIMITS } from '@/types/limits.generated';
import type { Belt, Discipline, TrainingSession } from '@/types/records';

import { listRankSystems } from './ranks';

// An art is a combat discipline, a key of `EXTRA_ART_LABELS`, or the name of a custom art.
const EXTRA_ART_LABELS = new Map([
  ['judo', 'Judo'],
  ['karate', 'Karate'],
  ['taekwondo', 'Taekwondo'],
]);
const COMBAT_DISCIPLINES: string[] = listDisciplines('combat');
const RECENT_SESSION_COUNT = 100;

export const PRESET_ARTS = [...COMBAT_DISCIPLINES, ...EXTRA_ART_LABELS.keys()];

export function isCombatDiscipline(art: string): art is Discipline {
  return COMBAT_DISCIPLINES.includes(art);
}

export function getArtLabel(art: string): string {
  return isCombatDiscipline(art) ? DISCIPLINES[art].label : (EXTRA_ART_LABELS.get(art) ?? art);
}

/** A route parameter, limited to what a record can store. Empty when it is absent. */
export function sanitizeArt(parameter: unknown = ''): string {
  return sanitizeText(String(parameter).slice(0, LIMITS.Belt.art.maxLength));
}

/** Maps a typed name such as "judo " to the existing art of that name, if there is one. */
export function resolveArt(name: string, knownArts: readonly string[]): string {
  const normalizedName = normalizeText(name);
  const arts = [...PRESET_ARTS, ...knownArts];
  return arts.find((art) => normalizeText(getArtLabel(art)) === normalizedName) ?? name;
}

type ArtFields = Pick<TrainingSession, 'discipline' | 'activityName'>;

/** An art without a discipline is stored as an `other` session with the art's name. */
export function buildArtFields(art: string): ArtFields {
  return isCombatDiscipline(art)
    ? { discipline: art, activityName: null }
    : { discipline: 'other', activityName: getArtLabel(art) };
}

const resolveActivityName = memoize((name: string): string => {
  const art = resolveArt(name, []);
  return EXTRA_ART_LABELS.has(art) ? art : name;
});

/** The inverse of `buildArtFields`. For a session outside the martial arts it is not an art. */
export function getSessionArt({ discipline, activityName }: ArtFields): string {
  return discipline === 'other' && activityName ? resolveActivityName(activityName) : discipline;
}

/**
 * Like `getCategory`, but the arts without a discipline count as combat. Only the combat logger
 * sets `sessionType`, which tells a custom art from an activity such as rowing.
 */
export function getSessionCategory(
  session: ArtFields & Pick<TrainingSession, 'sessionType'>,
): Category {
  const isOtherArt =
    session.discipline === 'other' &&
    (session.sessionType !== null || EXTRA_ART_LABELS.has(getSessionArt(session)));
  return isOtherArt ? 'combat' : getCategory(session.discipline);
}

export function isCombatSession(session: TrainingSession): boolean {
  return getSessionCategory(session) === 'combat';
}

/** An art without a discipline matches the sessions whose activity or routine has its name. */
export function filterArtSessions(
  sessions: readonly TrainingSession[],
  art: string,
): TrainingSession[] {
  if (isCombatDiscipline(art)) return sessions.filter(({ discipline }) => discipline === art);
  const artName = normalizeText(getArtLabel(art));
  const matchingNames = new Set(
    uniq(sessions.flatMap(({ activityName, routineName }) => [activityName, routineName])).filter(
      (name) => name !== null && normalizeText(name) === artName,
    ),
  );
  return sessions.filter(
    ({ activityName, routineName }) =>
      matchingNames.has(activityName) || matchingNames.has(routineName),
  );
}

/** The arts that the athlete chose at setup, trained, holds a rank in or competed in. */
export function listTrainedArts(
  disciplines: readonly Discipline[],
  sessions: readonly TrainingSession[],
  artRecords: readonly { art: string }[],
): string[] {
  const arts = new Set<string>([
    ...disciplines.filter(isCombatDiscipline),
    ...sessions.filter(isCombatSession).map(getSessionArt),
    ...artRecords.map(({ art }) => art),
  ]);
  return uniq([...PRESET_ARTS.filter((art) => arts.has(art)), ...arts]);
}

/**
 * The art trained most of late, with preference for one that has a rank. Without recent combat
 * sessions it is the art of the latest promotion. `belts` and `sessions` must be in date order.
 */
export function findPrimaryArt(
  belts: readonly Belt[],
  sessions: readonly TrainingSession[],
): string | undefined {
  const sessionArts = sessions
    .slice(-RECENT_SESSION_COUNT)
    .filter(isCombatSession)
    .map(getSessionArt);
  const countSessions = (art: string): number => sessionArts.filter((item) => item === art).length;
  const recentArts = uniq(sessionArts).sort(
    (first, second) => countSessions(second) - countSessions(first),
  );
  const rankedArt = recentArts.find((art) => belts.some((belt) => belt.art === art));
  return rankedArt ?? recentArts.at(0) ?? belts.at(-1)?.art;
}

/** "Mat hours" suits grappling; strikers do not train on mats. */
export function getHoursLabel(art: string): string {
  return ['bjj', 'wrestling', 'judo'].includes(art) ? 'Mat hours' : 'Hours trained';
}

/** What the art calls a rank. */
export function getRankNoun(art: string): 'belt' | 'armband' | 'rank' {
  return listRankSystems(art).at(0)?.ranks[0].shape ?? 'rank';
}
