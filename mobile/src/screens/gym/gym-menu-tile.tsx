import type { ReactElement } from 'react';

export function GymMenuTile(): ReactElement | null {
  return null;
}
