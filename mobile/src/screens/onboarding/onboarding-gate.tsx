import type { ReactNode } from 'react';

import { healthAccess } from '@/store/health-access';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/selectors';

import { FirstPullStep } from './first-pull-step';
import { HealthStep } from './health-step';
import { ProfileSetup } from './profile-setup';

/** A returning athlete's profile arrives with the first pull, which leaves only the health step. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const hasCompletedPull = useAppSelector((state) => state.sync.hasCompletedPull);
  const hasProfile = useAppSelector((state) => selectProfile(state) !== undefined);
  const access = useAppSelector(healthAccess.select);
  if (!hasCompletedPull) return <FirstPullStep />;
  if (!hasProfile) return <ProfileSetup />;
  if (access === 'unasked') return <HealthStep title="Welcome back" />;
  return children;
}
