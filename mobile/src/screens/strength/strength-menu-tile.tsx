import type { ReactElement } from 'react';

export function StrengthMenuTile(): ReactElement | null {
  return null;
}
