import type { ReactElement } from 'react';

export function HealthSettingsSection(): ReactElement | null {
  return null;
}
