import type { ReactElement } from 'react';

export function MartialArtsMenuCard(): ReactElement | null {
  return null;
}
