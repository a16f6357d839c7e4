import { meanBy, orderBy, union } from 'es-toolkit';

import { countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { getArtCatalog, listCategories, OTHER_CATEGORY } from '@/domain/techniques/catalog';
import type { Technique, TechniqueIndex } from '@/domain/techniques/technique-index';

import { getSkillLevel } from './skills';
import { createEmptyStats, type TechniqueStats } from './technique-stats';

export const LAPSE_DAY_COUNT = 28;

export interface SkillItem {
  technique: Technique;
  level: number | null;
  stats: TechniqueStats;
}

export interface SkillGroup {
  label: string;
  items: SkillItem[];
}

/** The techniques that have a skill record or appear in the log: focus first, then most drilled. */
export function listSkillItems(
  index: TechniqueIndex,
  statsByTechnique: ReadonlyMap<Technique, TechniqueStats>,
): SkillItem[] {
  const tracked = index.techniques.filter(({ skill }) => skill !== undefined);
  const items = union(tracked, [...statsByTechnique.keys()]).map((technique) => ({
    technique,
    level: getSkillLevel(technique.skill),
    stats: statsByTechnique.get(technique) ?? createEmptyStats(),
  }));
  return orderBy(
    items,
    [
      ({ technique }) => Number(technique.skill?.isFocus ?? false),
      ({ stats }) => stats.drilledCount,
      ({ technique }) => technique.name,
    ],
    ['desc', 'desc', 'asc'],
  );
}

/** True for a skill that was never drilled, or not in the last `LAPSE_DAY_COUNT` days. */
export function isLapsed({ lastDrilledDate }: TechniqueStats, today: LocalDate): boolean {
  return lastDrilledDate === null || countDaysBetween(lastDrilledDate, today) >= LAPSE_DAY_COUNT;
}

/** In the catalogue's order, without empty categories. An unknown category counts as Other. */
export function groupByCategory(art: string, items: readonly SkillItem[]): SkillGroup[] {
  const categories = listCategories(art);
  const getCategoryKey = ({ technique }: SkillItem): string =>
    (categories.find(({ key }) => key === technique.category) ?? OTHER_CATEGORY).key;
  return categories
    .map(({ key, label }) => ({
      label,
      items: items.filter((item) => getCategoryKey(item) === key),
    }))
    .filter((group) => group.items.length > 0);
}

/** The mean level of each category's rated skills, and 0 where none is rated. */
export function computeCategoryLevels(
  art: string,
  items: readonly SkillItem[],
): { label: string; value: number }[] {
  return getArtCatalog(art).categories.map(({ key, label }) => {
    const rated = items.filter(({ technique, level }) => technique.category === key && level);
    return { label, value: rated.length > 0 ? meanBy(rated, ({ level }) => level ?? 0) : 0 };
  });
}
