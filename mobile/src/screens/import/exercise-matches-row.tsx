import { omit } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { SearchField } from '@/components/controls/search-field';
import { CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { Text } from '@/components/text/text';
import { findExercise } from '@/domain/exercises/catalog';
import { searchExercises } from '@/domain/exercises/search-exercises';
import type { ExerciseMatches } from '@/domain/import/answers';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import { ExerciseList } from '@/screens/strength/exercises/exercise-list';
import { useAppSelector } from '@/store/hooks';
import { selectCustomExercises } from '@/store/personal-records';
import { selectExerciseSearchIndex } from '@/store/strength';
import type { Exercise } from '@/types/records';

interface ExerciseMatchesProps {
  unknownExercises: Exercise[];
  matches: ExerciseMatches;
  onChange: (matches: ExerciseMatches) => void;
}

function ExerciseSearch({ onSelect }: { onSelect: (exercise: Exercise) => void }): ReactElement {
  const [query, setQuery] = useState('');
  const exercises = searchExercises(useAppSelector(selectExerciseSearchIndex), query);
  return (
    <>
      <SearchField
        label="Search exercises"
        placeholder="Find the same lift"
        value={query}
        onChangeText={setQuery}
      />
      <ExerciseList exercises={exercises} query={query} onSelect={onSelect} />
    </>
  );
}

function ExerciseMatchesSheet({
  unknownExercises,
  matches,
  onChange,
  onDismiss,
}: ExerciseMatchesProps & { onDismiss: () => void }): ReactElement {
  const customExercises = useAppSelector(selectCustomExercises);
  const [editedExercise, setEditedExercise] = useState<Exercise | null>(null);
  // The list unmounts during a search, and returns with the edited row in view.
  const [scrollIndex, setScrollIndex] = useState<number>();

  function changeMatches(changedMatches: ExerciseMatches): void {
    onChange(changedMatches);
    setEditedExercise(null);
  }

  function renderRow(exercise: Exercise, index: number): ReactElement {
    const match = findExercise(matches[exercise.id], customExercises);
    return (
      <CardSegment isFirst={index === 0} isLast={index === unknownExercises.length - 1}>
        <Row
          title={exercise.name}
          subtitle={match ? `Same as ${match.name}` : 'Becomes a custom exercise'}
          subtitleColor={match ? 'green' : 'muted'}
          onPress={() => {
            setScrollIndex(index);
            setEditedExercise(exercise);
          }}
        />
      </CardSegment>
    );
  }

  // Both steps return the same ModalSheet: iOS cannot dismiss two stacked modals at once.
  if (editedExercise) {
    const { id, name } = editedExercise;
    const keepCustom = (): void => changeMatches(omit(matches, [id]));
    return (
      <ModalSheet
        title={name}
        layout="fill"
        dismissIcon="back"
        footer={<Button label="Keep as custom" variant="secondary" onPress={keepCustom} />}
        onDismiss={() => setEditedExercise(null)}
      >
        <ExerciseSearch onSelect={(match) => changeMatches({ ...matches, [id]: match.id })} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      title="Match exercises"
      layout="fill"
      footer={<Button label="Done" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Text color="muted">Match a name to share its history and records with a listed lift.</Text>
      <SheetList
        data={unknownExercises}
        extraData={matches}
        initialScrollIndex={scrollIndex}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderRow(item, index)}
      />
    </ModalSheet>
  );
}

/** A card row for the file's exercise names that the app does not know. */
export function ExerciseMatchesRow(props: ExerciseMatchesProps): ReactElement {
  const { unknownExercises, matches } = props;
  const [isOpen, setIsOpen] = useState(false);
  const matchedCount = unknownExercises.filter(({ id }) => id in matches).length;
  return (
    <>
      <Row
        title="Match exercises"
        subtitle={formatCount(unknownExercises.length, 'unknown name')}
        detail={matchedCount > 0 ? `${formatNumber(matchedCount)} matched` : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <ExerciseMatchesSheet {...props} onDismiss={() => setIsOpen(false)} /> : null}
    </>
  );
}
