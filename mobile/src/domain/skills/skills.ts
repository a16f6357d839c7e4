import { sortBy } from 'es-toolkit';

import type { LocalDate } from '@/domain/dates/local-date';
import { deriveId } from '@/domain/records/ids';
import {
  getTechniqueKey,
  type Technique,
  type TechniqueIndex,
} from '@/domain/techniques/technique-index';
import { LIMITS } from '@/types/limits.generated';
import type { Skill } from '@/types/records';

/** Levels 1 to 5. */
export const SKILL_LEVELS = [
  { name: 'Learning', description: 'You know the steps.' },
  { name: 'Drilling', description: 'It works without resistance.' },
  { name: 'Applying', description: 'It works in sparring at times.' },
  { name: 'Reliable', description: 'It works on people at your level.' },
  { name: 'Signature', description: 'It works when they know it is coming.' },
];

export const MAX_SKILL_LEVEL = SKILL_LEVELS.length;

/** null until the athlete sets a level. */
export function getSkillLevel(skill: Skill | undefined): number | null {
  return skill?.levelHistory.at(-1)?.level ?? null;
}

export function getLevelName(level: number | null): string {
  return level === null ? 'Not rated' : SKILL_LEVELS[level - 1].name;
}

/** The technique's skill record, or a blank one whose id is the same on every phone. */
export function getOrBuildSkill(art: string, { name, category, skill }: Technique): Skill {
  return (
    skill ?? {
      id: deriveId('skill', art, getTechniqueKey(name)),
      art,
      name,
      formerNames: [],
      category,
      levelHistory: [],
      notes: '',
      videoUrl: null,
      isFocus: false,
    }
  );
}

export function removeLevelChange(skill: Skill, date: LocalDate): Skill {
  return { ...skill, levelHistory: skill.levelHistory.filter((change) => change.date !== date) };
}

/** Replaces the change on `date`, if there is one, with `change`. */
export function moveLevelChange(
  skill: Skill,
  date: LocalDate,
  change: Skill['levelHistory'][number],
): Skill {
  const changes = [...removeLevelChange(skill, date).levelHistory, change];
  const levelHistory = sortBy(changes, ['date']).slice(-LIMITS.Skill.levelHistory.maxItems);
  return { ...skill, levelHistory };
}

/** A date holds one level, so correcting a wrong tap leaves no trace in the history. */
export function setSkillLevel(skill: Skill, level: number, date: LocalDate): Skill {
  const previousLevel = skill.levelHistory.findLast((change) => change.date < date)?.level;
  return level === previousLevel
    ? removeLevelChange(skill, date)
    : moveLevelChange(skill, date, { date, level });
}

/** The old name becomes an alias, so sessions and matches that hold it still count. */
export function renameSkill(skill: Skill, name: string): Skill {
  const formerNames = [...skill.formerNames, skill.name]
    .filter((formerName) => getTechniqueKey(formerName) !== getTechniqueKey(name))
    .slice(-LIMITS.Skill.formerNames.maxItems);
  return { ...skill, name, formerNames };
}

/** The other technique that already answers to `name`, if any. */
export function findNameConflict(
  index: TechniqueIndex,
  skillId: string,
  name: string,
): Technique | undefined {
  const technique = index.findTechnique(name);
  return technique?.skill?.id === skillId ? undefined : technique;
}
