import type { ReactElement } from 'react';

export function BeltBanner(): ReactElement | null {
  return null;
}
