import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { MenuAction } from '@/components/sheet/action-menu';

/** "Move up" and "Move down", where the item at `index` has room to move. */
export function buildMoveActions(
  index: number,
  itemCount: number,
  onMove: (toIndex: number) => void,
): MenuAction[] {
  return [
    { label: 'Move up', icon: ArrowUp, toIndex: index - 1 },
    { label: 'Move down', icon: ArrowDown, toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < itemCount)
    .map(({ label, icon, toIndex }) => ({ label, icon, onPress: () => onMove(toIndex) }));
}
