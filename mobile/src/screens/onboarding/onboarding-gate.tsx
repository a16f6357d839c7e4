import type { ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';

export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  return useAppSelector((state) => state.sync.hasCompletedPull) ? children : null;
}
