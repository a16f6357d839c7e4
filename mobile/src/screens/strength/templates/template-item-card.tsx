import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Stepper } from '@/components/controls/stepper';
import { CATEGORY_ICONS } from '@/components/icons/discipline-icons';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ActionMenu, type MenuAction } from '@/components/sheet/action-menu';
import { findExercise } from '@/domain/exercises/catalog';
import { hasReps, type TemplateItem } from '@/domain/strength/templates';
import { useAppSelector } from '@/store/hooks';
import { selectCustomExercises, selectExerciseHistories } from '@/store/personal-records';
import { LIMITS } from '@/types/limits.generated';

import { SplitRow } from '../split-row';

interface TemplateItemCardProps {
  item: TemplateItem;
  moveActions: MenuAction[];
  onChange: (item: TemplateItem) => void;
  onRemove: () => void;
}

export function TemplateItemCard({
  item,
  moveActions,
  onChange,
  onRemove,
}: TemplateItemCardProps): ReactElement {
  const exercise = useAppSelector(
    (state) =>
      findExercise(item.exerciseId, selectCustomExercises(state)) ??
      selectExerciseHistories(state).get(item.exerciseId),
  );
  const name = exercise?.name ?? 'Deleted exercise';
  const removeAction = {
    label: 'Remove exercise',
    icon: Trash,
    isDestructive: true,
    onPress: onRemove,
  };
  return (
    <Card>
      <SplitRow
        button={
          <ActionMenu
            title={name}
            label={`Actions for ${name}`}
            actions={[...moveActions, removeAction]}
          />
        }
      >
        <Row title={name} icon={CATEGORY_ICONS.strength} />
      </SplitRow>
      <Stepper
        label="Sets"
        {...LIMITS.TemplateItem.sets}
        value={item.sets}
        onChange={(sets) => onChange({ ...item, sets })}
      />
      {exercise && hasReps(exercise.kind) ? (
        <Stepper
          label="Reps"
          min={0}
          max={LIMITS.TemplateItem.reps.max}
          value={item.reps ?? 0}
          formatValue={(reps) => (reps === 0 ? 'Any' : String(reps))}
          onChange={(reps) => onChange({ ...item, reps: reps || null })}
        />
      ) : null}
    </Card>
  );
}
