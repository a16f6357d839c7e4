import type { MenuAction } from '@/components/sheet/action-menu';
import type { TrainingSession } from '@/types/records';

export function useRouteActions(_session: TrainingSession): MenuAction[] {
  return [];
}
