import type { ReactElement } from 'react';

export function ShortcutListener(): ReactElement | null {
  return null;
}
