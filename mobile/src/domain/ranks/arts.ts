import { uniq } from 'es-toolkit';

import { DISCIPLINES, listDisciplines } from '@/domain/sessions/disciplines';
import { normalizeText } from '@/domain/text/search';
import type { Discipline, TrainingSession } from '@/types/records';

import { listRankSystems } from './ranks';

// An art is a combat discipline, a key of `EXTRA_ART_LABELS`, or the name of a custom art.
const EXTRA_ART_LABELS = new Map([
  ['judo', 'Judo'],
  ['karate', 'Karate'],
  ['taekwondo', 'Taekwondo'],
]);
const COMBAT_DISCIPLINES: string[] = listDisciplines('combat');

export const PRESET_ARTS = [...COMBAT_DISCIPLINES, ...EXTRA_ART_LABELS.keys()];

/** Whether the combat logger and the technique catalogue cover `art`. */
export function isCombatDiscipline(art: string): art is Discipline {
  return COMBAT_DISCIPLINES.includes(art);
}

export function getArtLabel(art: string): string {
  return isCombatDiscipline(art) ? DISCIPLINES[art].label : (EXTRA_ART_LABELS.get(art) ?? art);
}

/** Maps a typed name such as "judo " to the existing art of that name, if there is one. */
export function resolveArt(name: string, knownArts: readonly string[]): string {
  const normalizedName = normalizeText(name);
  const arts = [...PRESET_ARTS, ...knownArts];
  return arts.find((art) => normalizeText(getArtLabel(art)) === normalizedName) ?? name;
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
    ...[...disciplines, ...uniq(sessions.map(({ discipline }) => discipline))].filter(
      isCombatDiscipline,
    ),
    ...artRecords.map(({ art }) => art),
  ]);
  return uniq([...PRESET_ARTS.filter((art) => arts.has(art)), ...arts]);
}

/** "Mat hours" suits grappling; strikers do not train on mats. */
export function getHoursLabel(art: string): string {
  return ['bjj', 'wrestling', 'judo'].includes(art) ? 'Mat hours' : 'Hours trained';
}

/** What the art calls a rank. */
export function getRankNoun(art: string): 'belt' | 'armband' | 'rank' {
  return listRankSystems(art).at(0)?.ranks[0].shape ?? 'rank';
}
