import type { ReactElement } from 'react';

export function FocusSkillsSection(_props: { art: string }): ReactElement | null {
  return null;
}
