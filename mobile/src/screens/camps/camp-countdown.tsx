import type { ReactElement } from 'react';

export function CampCountdown(): ReactElement | null {
  return null;
}
