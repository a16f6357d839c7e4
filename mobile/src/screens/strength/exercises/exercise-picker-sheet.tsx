import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { buildOptions, ChipSelect } from '@/components/controls/chip-select';
import { IconButton } from '@/components/controls/icon-button';
import { SearchField } from '@/components/controls/search-field';
import { EmptyState } from '@/components/feedback/empty-state';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { searchExercises } from '@/domain/exercises/search-exercises';
import { sortByRecency } from '@/domain/strength/exercise-history';
import { useAppSelector } from '@/store/hooks';
import { selectExerciseHistories } from '@/store/personal-records';
import { selectExerciseSearchIndex } from '@/store/strength';
import type { Exercise, Template } from '@/types/records';

import { TemplateResults } from '../templates/template-results';
import { CustomExerciseFields } from './custom-exercise-sheet';
import { ExerciseDetail } from './exercise-detail';
import { ExerciseList } from './exercise-list';
import { useCustomExerciseForm } from './use-custom-exercise-form';

const TAB_LABELS = { all: 'All', recent: 'Recent', templates: 'Templates' };

type Tab = keyof typeof TAB_LABELS;

interface ExercisePickerSheetProps {
  /** What choosing an exercise does. */
  actionLabel?: string;
  initialTab?: Tab;
  onSelectExercise: (exercise: Exercise) => void;
  /** Without it there is no Templates tab. */
  onSelectTemplate?: (template: Template) => void;
  onDismiss: () => void;
}

export function ExercisePickerSheet({
  actionLabel = 'Add exercise',
  initialTab = 'all',
  onSelectExercise,
  onSelectTemplate,
  onDismiss,
}: ExercisePickerSheetProps): ReactElement {
  const [tab, setTab] = useState(initialTab);
  const [query, setQuery] = useState('');
  const [infoExercise, setInfoExercise] = useState<Exercise | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const matches = searchExercises(useAppSelector(selectExerciseSearchIndex), query);
  const histories = useAppSelector(selectExerciseHistories);
  const tabs = buildOptions(TAB_LABELS).filter(
    ({ value }) => value !== 'templates' || onSelectTemplate,
  );

  const { form, submit } = useCustomExerciseForm({ onSaved: selectExercise });

  function startCreating(): void {
    if (query.trim()) form.setValue('name', query.trim());
    setIsCreating(true);
  }

  function listRecentMatches(): Exercise[] {
    const matchesById = new Map(matches.map((exercise) => [exercise.id, exercise]));
    return sortByRecency(histories).flatMap(({ exerciseId }) => matchesById.get(exerciseId) ?? []);
  }

  function selectExercise(exercise: Exercise): void {
    onDismiss();
    onSelectExercise(exercise);
  }

  function selectTemplate(template: Template): void {
    onDismiss();
    onSelectTemplate?.(template);
  }

  function renderResults(): ReactElement {
    if (tab === 'templates') return <TemplateResults query={query} onSelect={selectTemplate} />;
    if (tab === 'recent' && histories.size === 0) {
      return (
        <EmptyState
          icon={Clock}
          title="No exercises logged yet"
          action={{ label: 'Show all exercises', onPress: () => setTab('all') }}
        />
      );
    }
    return (
      <ExerciseList
        key={tab}
        exercises={tab === 'recent' ? listRecentMatches() : matches}
        query={query}
        onSelect={selectExercise}
        onShowInfo={setInfoExercise}
        onCreate={startCreating}
      />
    );
  }

  // Every step returns the same ModalSheet: iOS cannot dismiss two stacked modals at once.
  if (infoExercise) {
    return (
      <ModalSheet
        title="Exercise"
        layout="fill"
        dismissIcon="back"
        footer={<Button label={actionLabel} onPress={() => selectExercise(infoExercise)} />}
        onDismiss={() => setInfoExercise(null)}
      >
        <ExerciseDetail exercise={infoExercise} />
      </ModalSheet>
    );
  }
  if (isCreating) {
    return (
      <ModalSheet
        title="New exercise"
        layout="scroll"
        dismissIcon="back"
        footer={<Button label="Save exercise" onPress={submit} />}
        onDismiss={() => setIsCreating(false)}
      >
        <FormProvider {...form}>
          <CustomExerciseFields />
        </FormProvider>
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      title={actionLabel}
      layout="fill"
      action={<IconButton icon={Plus} label="New exercise" onPress={startCreating} />}
      onDismiss={onDismiss}
    >
      <SearchField
        label="Search exercises"
        placeholder={tab === 'templates' ? 'Template name' : 'Name, muscle or equipment'}
        value={query}
        onChangeText={setQuery}
      />
      <ChipSelect label="Show" options={tabs} value={tab} onChange={setTab} />
      {renderResults()}
    </ModalSheet>
  );
}
