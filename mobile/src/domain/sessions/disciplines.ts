import type { Discipline } from '@/types/records';

/** Each category has its own logger. */
export type Category = 'combat' | 'strength' | 'endurance' | 'mobility' | 'team';

export const CATEGORY_LABELS: Record<Category, string> = {
  combat: 'Combat',
  strength: 'Strength',
  endurance: 'Endurance',
  mobility: 'Mobility',
  team: 'Team sport',
};

export const CATEGORIES = Object.keys(CATEGORY_LABELS) as Category[];

export const DISCIPLINES: Record<Discipline, { label: string; category: Category }> = {
  bjj: { label: 'BJJ', category: 'combat' },
  mma: { label: 'MMA', category: 'combat' },
  muay_thai: { label: 'Muay Thai', category: 'combat' },
  boxing: { label: 'Boxing', category: 'combat' },
  wrestling: { label: 'Wrestling', category: 'combat' },
  strength: { label: 'Strength', category: 'strength' },
  running: { label: 'Running', category: 'endurance' },
  cycling: { label: 'Cycling', category: 'endurance' },
  swimming: { label: 'Swimming', category: 'endurance' },
  mobility: { label: 'Mobility', category: 'mobility' },
  team_sport: { label: 'Team sport', category: 'team' },
  other: { label: 'Other', category: 'endurance' },
};

export const ALL_DISCIPLINES = Object.keys(DISCIPLINES) as Discipline[];

export function getCategory(discipline: Discipline): Category {
  return DISCIPLINES[discipline].category;
}

export function listDisciplines(category: Category): Discipline[] {
  return ALL_DISCIPLINES.filter((discipline) => getCategory(discipline) === category);
}
