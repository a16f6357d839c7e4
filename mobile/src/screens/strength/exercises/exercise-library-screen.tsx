import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/controls/icon-button';
import { SearchField } from '@/components/controls/search-field';
import { Sheet } from '@/components/sheet/sheet';
import { searchExercises } from '@/domain/exercises/search-exercises';
import { useAppSelector } from '@/store/hooks';
import { selectExerciseSearchIndex } from '@/store/strength';
import type { Exercise } from '@/types/records';

import { CustomExerciseSheet } from './custom-exercise-sheet';
import { ExerciseList } from './exercise-list';

export function ExerciseLibraryScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const exercises = searchExercises(useAppSelector(selectExerciseSearchIndex), query);

  function openExercise({ id }: Exercise): void {
    setIsCreating(false);
    router.push(`/exercises/${id}`);
  }

  return (
    <Sheet
      title="Exercises"
      layout="fill"
      action={<IconButton icon={Plus} label="New exercise" onPress={() => setIsCreating(true)} />}
    >
      <SearchField
        label="Search exercises"
        placeholder="Name, muscle or equipment"
        value={query}
        onChangeText={setQuery}
      />
      <ExerciseList
        exercises={exercises}
        query={query}
        onSelect={openExercise}
        onCreate={() => setIsCreating(true)}
      />
      {isCreating ? (
        <CustomExerciseSheet
          initialName={query}
          onSaved={openExercise}
          onDismiss={() => setIsCreating(false)}
        />
      ) : null}
    </Sheet>
  );
}
