import type { MenuAction } from '@/components/sheet/action-menu';
import type { TrainingSession } from '@/types/records';

export function useStrengthActions(_session: TrainingSession): MenuAction[] {
  return [];
}
