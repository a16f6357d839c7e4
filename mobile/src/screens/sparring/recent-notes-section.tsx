import type { ReactElement } from 'react';

export function RecentNotesSection(_props: { art: string }): ReactElement | null {
  return null;
}
