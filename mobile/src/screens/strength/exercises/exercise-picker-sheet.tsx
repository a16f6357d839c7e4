import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { buildOptions, ChipSelect } from '@/components/controls/chip-select';
import { IconButton } from '@/components/controls/icon-button';
import { SearchField } from '@/components/controls/search-field';
import { EmptyState } from '@/components/feedback/empty-state';
import { CardSegment } from '@/components/layout/card';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { searchExercises } from '@/domain/exercises/search-exercises';
import { sortByRecency } from '@/domain/strength/exercise-history';
import { createSearchMatcher, normalizeText } from '@/domain/text/search';
import { useAppSelector } from '@/store/hooks';
import { selectExerciseHistories } from '@/store/personal-records';
import { selectExerciseSearchIndex, selectTemplates } from '@/store/strength';
import type { Exercise, Template } from '@/types/records';

import { TemplateRow } from '../templates/template-row';
import { CustomExerciseSheet } from './custom-exercise-sheet';
import { ExerciseDetail } from './exercise-detail';
import { ExerciseList } from './exercise-list';

const TAB_LABELS = { all: 'All', recent: 'Recent', templates: 'Templates' };

type Tab = keyof typeof TAB_LABELS;

interface ExercisePickerSheetProps {
  initialTab?: Tab;
  onSelectExercise: (exercise: Exercise) => void;
  /** Without it there is no Templates tab. */
  onSelectTemplate?: (template: Template) => void;
  onDismiss: () => void;
}

function TemplateResults({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (template: Template) => void;
}): ReactElement {
  const isMatch = createSearchMatcher(query);
  const templates = useAppSelector(selectTemplates).filter(({ name }) =>
    isMatch(normalizeText(name)),
  );
  if (templates.length === 0) {
    return (
      <EmptyState
        icon={ClipboardList}
        title={query ? 'No template matches' : 'No templates yet'}
        message="Choose Save as template in a workout's menu to make one."
      />
    );
  }
  return (
    <SheetList
      data={templates}
      keyExtractor={(template) => template.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === templates.length - 1}>
          <TemplateRow template={item} onPress={onSelect} />
        </CardSegment>
      )}
    />
  );
}

export function ExercisePickerSheet({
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
        onCreate={() => setIsCreating(true)}
      />
    );
  }

  return (
    <ModalSheet
      title="Add exercise"
      layout="fill"
      action={<IconButton icon={Plus} label="New exercise" onPress={() => setIsCreating(true)} />}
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
      {infoExercise ? (
        <ModalSheet
          title="Exercise"
          layout="fill"
          dismissIcon="back"
          footer={<Button label="Add exercise" onPress={() => selectExercise(infoExercise)} />}
          onDismiss={() => setInfoExercise(null)}
        >
          <ExerciseDetail exercise={infoExercise} />
        </ModalSheet>
      ) : null}
      {isCreating ? (
        <CustomExerciseSheet
          initialName={query}
          onSaved={selectExercise}
          onDismiss={() => setIsCreating(false)}
        />
      ) : null}
    </ModalSheet>
  );
}
