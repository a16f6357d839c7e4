import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { Housing } from '@/components/hardware/housing';

export function DashboardScreen(): ReactElement {
  return <Housing isDimmed={!useIsFocused()} />;
}
