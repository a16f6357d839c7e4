import type { ReactElement } from 'react';

export function InjuryNotice(): ReactElement | null {
  return null;
}
