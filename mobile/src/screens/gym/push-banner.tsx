import type { ReactElement } from 'react';

export function PushBanner(): ReactElement | null {
  return null;
}
