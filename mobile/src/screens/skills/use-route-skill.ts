import { useLocalSearchParams } from 'expo-router';

import { getOrBuildSkill } from '@/domain/skills/skills';
import type { Technique, TechniqueIndex } from '@/domain/techniques/technique-index';
import { sanitizeText } from '@/domain/text/sanitize';
import { LIMITS } from '@/types/limits.generated';
import type { Skill } from '@/types/records';

import type { SkillParams } from './skill-links';
import { useTechniqueIndex } from './use-technique-index';

export interface RouteSkill {
  index: TechniqueIndex;
  technique: Technique;
  /** The stored record, or a blank one to save changes into. */
  skill: Skill;
}

function isStorable(text: string, { maxLength }: { maxLength: number }): boolean {
  return text !== '' && text.length <= maxLength;
}

/** The skill that the route's `art` and `name` address. null when a link holds invalid ones. */
export function useRouteSkill(): RouteSkill | null {
  const params = useLocalSearchParams<Partial<SkillParams>>();
  const art = sanitizeText(String(params.art ?? ''));
  const name = sanitizeText(String(params.name ?? ''));
  const index = useTechniqueIndex(art);
  if (!isStorable(art, LIMITS.Skill.art) || !isStorable(name, LIMITS.Skill.name)) return null;
  const technique = index.resolveTechnique(name);
  return { index, technique, skill: getOrBuildSkill(art, technique) };
}
