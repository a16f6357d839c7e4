import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';

import type { MenuAction } from '@/components/sheet/action-menu';
import type { TrainingSession } from '@/types/records';

import { useProposeTemplate } from './templates/use-propose-template';

export function useStrengthActions({ routineName, exercises }: TrainingSession): MenuAction[] {
  const proposeTemplate = useProposeTemplate();
  if (exercises.length === 0) return [];
  const onPress = (): void => proposeTemplate(routineName, exercises);
  return [{ label: 'Save as template', icon: BookmarkPlus, onPress }];
}
