import type { ReactElement } from 'react';

import type { TrainingSession } from '@/types/records';
export function ShareSection(_props: { session: TrainingSession }): ReactElement | null {
  return null;
}
