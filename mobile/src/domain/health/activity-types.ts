import { capitalize, countBy, lowerCase, maxBy } from 'es-toolkit';

import { getCategory } from '@/domain/sessions/disciplines';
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

function isCombat(discipline: Discipline): boolean {
  return getCategory(discipline) === 'combat';
}

/** The combat discipline trained most of late, or else the first one in the profile. */
export function getMainCombatDiscipline(
  sessions: readonly TrainingSession[],
  profileDisciplines: readonly Discipline[],
): Discipline {
  // The discipline of a health session may itself be this guess.
  const disciplines = sessions
    .filter(({ source, discipline }) => source !== 'health' && isCombat(discipline))
    .slice(-RECENT_SESSION_COUNT)
    .map(({ discipline }) => discipline);
  const counts = countBy(disciplines, (discipline) => discipline);
  return maxBy(disciplines, (item) => counts[item]) ?? profileDisciplines.find(isCombat) ?? 'mma';
}

/** `activityType` is the platform's constant name, such as `martialArts` or `MARTIAL_ARTS`. */
export function classifyActivity(
  activityType: string,
  mainCombatDiscipline: Discipline,
): Pick<TrainingSession, 'discipline' | 'activityName'> {
  const name = lowerCase(activityType);
  if (name === MARTIAL_ARTS) return { discipline: mainCombatDiscipline, activityName: null };
  const discipline =
    (Object.keys(ACTIVITY_TYPES) as Discipline[]).find((key) =>
      ACTIVITY_TYPES[key]?.includes(name),
    ) ?? 'other';
  const hasActivityName = discipline === 'team_sport' || discipline === 'other';
  return { discipline, activityName: hasActivityName ? capitalize(name) : null };
}
