import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionMenu } from '@/components/sheet/action-menu';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import { findExercise } from '@/domain/exercises/catalog';
import { buildCustomExercise } from '@/domain/exercises/custom-exercise';
import { buildDeletion } from '@/domain/records/changes';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectExerciseHistories } from '@/store/personal-records';

import { CustomExerciseSheet } from './custom-exercise-sheet';
import { ExerciseDetail } from './exercise-detail';

export function ExerciseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const writer = useRecordWriter();
  const [isEditing, setIsEditing] = useState(false);
  const customExercise = useRecord('exercise', id);
  const history = useAppSelector(selectExerciseHistories).get(id);
  // A deleted custom exercise lives on in the sessions that hold it.
  const loggedExercise = history && {
    ...buildCustomExercise(history.name, { kind: history.kind }),
    id,
  };
  const exercise = findExercise(id) ?? customExercise ?? loggedExercise;
  if (!exercise) return <MissingRecordSheet name="Exercise" />;

  async function deleteExercise(): Promise<void> {
    const message = history ? 'Exercise deleted. Its sets stay in your log.' : 'Exercise deleted';
    if (await writer.saveWithUndo([buildDeletion('exercise', id)], message)) closeSheet();
  }

  const actions = [
    { label: 'Edit', icon: Pencil, onPress: () => setIsEditing(true) },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteExercise },
  ];
  return (
    <Sheet
      title="Exercise"
      layout="fill"
      action={customExercise && <ActionMenu title={exercise.name} actions={actions} />}
    >
      <ExerciseDetail
        exercise={exercise}
        onOpenSession={(sessionId) => router.push(`/sessions/${sessionId}`)}
      />
      {isEditing ? (
        <CustomExerciseSheet
          exercise={exercise}
          onSaved={() => setIsEditing(false)}
          onDismiss={() => setIsEditing(false)}
        />
      ) : null}
    </Sheet>
  );
}
