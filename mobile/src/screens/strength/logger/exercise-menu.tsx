import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flame from 'lucide-react-native/icons/flame';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionMenu } from '@/components/sheet/action-menu';

import { buildMoveActions } from '../build-move-actions';
import { ExercisePickerSheet } from '../exercises/exercise-picker-sheet';
import { RestSettingsSheet } from './rest-settings-sheet';
import type { WorkoutActions } from './use-workout-actions';

interface ExerciseMenuProps {
  exerciseId: string;
  name: string;
  index: number;
  exerciseCount: number;
  canAddSet: boolean;
  /** Defined while the card has no note field. */
  onAddNote?: () => void;
  actions: WorkoutActions;
}

export function ExerciseMenu({
  exerciseId,
  name,
  index,
  exerciseCount,
  canAddSet,
  onAddNote,
  actions,
}: ExerciseMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'rest' | 'replace' | null>(null);
  const addWarmup = (): void => actions.addWarmup(index);
  const menuActions = [
    ...(canAddSet ? [{ label: 'Add warmup', icon: Flame, onPress: addWarmup }] : []),
    ...(onAddNote ? [{ label: 'Add note', icon: StickyNote, onPress: onAddNote }] : []),
    { label: 'Rest timer', icon: Timer, onPress: () => setOpenSheet('rest') },
    { label: 'Replace exercise', icon: ArrowLeftRight, onPress: () => setOpenSheet('replace') },
    ...buildMoveActions(index, exerciseCount, (toIndex) => actions.moveExercise(index, toIndex)),
    {
      label: 'Remove exercise',
      icon: Trash,
      isDestructive: true,
      onPress: () => actions.removeExercise(index),
    },
  ];
  return (
    <>
      <ActionMenu title={name} label={`Actions for ${name}`} actions={menuActions} />
      {openSheet === 'rest' ? (
        <RestSettingsSheet
          exercise={{ id: exerciseId, name }}
          onDismiss={() => setOpenSheet(null)}
        />
      ) : null}
      {openSheet === 'replace' ? (
        <ExercisePickerSheet
          actionLabel="Replace exercise"
          onSelectExercise={(exercise) => actions.replaceExercise(index, exercise)}
          onDismiss={() => setOpenSheet(null)}
        />
      ) : null}
    </>
  );
}
