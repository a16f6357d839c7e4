import type { Href } from 'expo-router';

export type SkillParams = { art: string; name: string };

/** A technique is addressed by name, since it has a page before it has a skill record. */
export function getSkillHref(art: string, name: string): Href {
  return { pathname: '/skills/detail', params: { art, name } };
}

export function getSkillEditorHref(art: string, name: string): Href {
  return { pathname: '/skills/edit', params: { art, name } };
}
