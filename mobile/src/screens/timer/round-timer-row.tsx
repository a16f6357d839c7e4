import type { ReactElement } from 'react';

export function RoundTimerRow(): ReactElement | null {
  return null;
}
