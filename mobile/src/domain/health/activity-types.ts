import { capitalize, countBy, lowerCase, maxBy } from 'es-toolkit';

import {
  buildArtFields,
  getSessionArt,
  isCombatDiscipline,
  isCombatSession,
} from '@/domain/ranks/arts';
import type { Discipline, TrainingSession } from '@/types/records';

const RECENT_SESSION_COUNT = 100;
const MARTIAL_ARTS = 'martial arts';

/** The activity type names of HealthKit and Health Connect, in lower case words. */
const ACTIVITY_TYPES: Partial<Record<Discipline, string[]>> = {
  boxing: ['boxing'],
  muay_thai: ['kickboxing'],
  wrestling: ['wrestling'],
  running: ['running', 'running treadmill'],
  cycling: ['cycling', 'hand cycling', 'biking', 'biking stationary'],
  swimming: ['swimming', 'swimming pool', 'swimming open water'],
  strength: [
    'calisthenics',
    'core training',
    'functional strength training',
    'strength training',
    'traditional strength training',
    'weightlifting',
  ],
  mobility: [
    'cooldown',
    'flexibility',
    'pilates',
    'preparation and recovery',
    'stretching',
    'tai chi',
    'yoga',
  ],
  team_sport: [
    'american football',
    'australian football',
    'baseball',
    'basketball',
    'cricket',
    'football american',
    'football australian',
    'handball',
    'hockey',
    'ice hockey',
    'lacrosse',
    'roller hockey',
    'rugby',
    'soccer',
    'softball',
    'volleyball',
    'water polo',
  ],
};

/** The art trained most of late, or else the first one in the profile. */
export function getMainArt(
  sessions: readonly TrainingSession[],
  profileDisciplines: readonly Discipline[],
): string {
  // The art of a health session may itself be this guess.
  const arts = sessions
    .filter((session) => session.source !== 'health' && isCombatSession(session))
    .slice(-RECENT_SESSION_COUNT)
    .map(getSessionArt);
  const counts = countBy(arts, (art) => art);
  return maxBy(arts, (art) => counts[art]) ?? profileDisciplines.find(isCombatDiscipline) ?? 'mma';
}

/** `activityType` is the platform's constant name, such as `martialArts` or `MARTIAL_ARTS`. */
export function classifyActivity(
  activityType: string,
  mainArt: string,
): Pick<TrainingSession, 'discipline' | 'activityName'> {
  const name = lowerCase(activityType);
  if (name === MARTIAL_ARTS) return buildArtFields(mainArt);
  const discipline =
    (Object.keys(ACTIVITY_TYPES) as Discipline[]).find((key) =>
      ACTIVITY_TYPES[key]?.includes(name),
    ) ?? 'other';
  const hasActivityName = discipline === 'team_sport' || discipline === 'other';
  return { discipline, activityName: hasActivityName ? capitalize(name) : null };
}
