import type { ReactElement } from 'react';

export function CampsMenuTile(): ReactElement | null {
  return null;
}
