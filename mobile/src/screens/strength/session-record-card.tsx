import type { ReactElement } from 'react';

import type { TrainingSession } from '@/types/records';
export function SessionRecordCard(_props: {
  session: TrainingSession;
  onPress?: () => void;
}): ReactElement | null {
  return null;
}
