import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/icon-button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Card, CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { SheetList } from '@/components/sheet/sheet-list';
import { describeExercise } from '@/domain/exercises/attributes';
import { spacing } from '@/theme';
import type { Exercise } from '@/types/records';

import { SplitRow } from '../split-row';

interface ExerciseListProps {
  exercises: Exercise[];
  query: string;
  onSelect: (exercise: Exercise) => void;
  /** Gives each row an info button. */
  onShowInfo?: (exercise: Exercise) => void;
  /** Ends the list with a row that creates an exercise. */
  onCreate?: () => void;
}

export function ExerciseList({
  exercises,
  query,
  onSelect,
  onShowInfo,
  onCreate,
}: ExerciseListProps): ReactElement {
  function renderRow(exercise: Exercise): ReactElement {
    const row = (
      <Row
        title={exercise.name}
        subtitle={describeExercise(exercise)}
        hasChevron={!onShowInfo}
        onPress={() => onSelect(exercise)}
      />
    );
    if (!onShowInfo) return row;
    const infoButton = (
      <IconButton
        icon={Info}
        label={`About ${exercise.name}`}
        color="muted"
        background="transparent"
        onPress={() => onShowInfo(exercise)}
      />
    );
    return <SplitRow button={infoButton}>{row}</SplitRow>;
  }

  const name = query.trim();
  const createRow = onCreate && (
    <View style={exercises.length > 0 && styles.create}>
      <Card>
        <Row
          title={name ? `Create “${name}”` : 'Create an exercise'}
          subtitle={exercises.length === 0 ? 'No exercise matches' : null}
          icon={Plus}
          iconColor="accent"
          onPress={onCreate}
        />
      </Card>
    </View>
  );
  return (
    <SheetList
      // Remounting scrolls to the best match, and FlashList 2.0 throws if data shrinks mid-layout.
      key={query}
      data={exercises}
      keyExtractor={(exercise) => exercise.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === exercises.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListEmptyComponent={
        onCreate ? null : <EmptyState icon={Search} title="No exercise matches" />
      }
      ListFooterComponent={createRow}
    />
  );
}

const styles = StyleSheet.create({ create: { marginTop: spacing.md } });
