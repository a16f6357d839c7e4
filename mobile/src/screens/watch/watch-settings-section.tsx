import type { ReactElement } from 'react';

export function WatchSettingsSection(): ReactElement | null {
  return null;
}
