import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Card, CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { SectionHeader } from '@/components/layout/section';
import { Sheet } from '@/components/sheet/sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { chooseDefaultRange } from '@/domain/strength/trend';
import { formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import {
  selectExerciseSearchIndex,
  selectHasWorkoutDraft,
  selectProgressList,
  selectTemplates,
} from '@/store/strength';
import { spacing } from '@/theme';

import { ProgressRow } from './progress-row';
import { RangeSelect } from './range-select';

export function ProgressScreen(): ReactElement {
  const progressList = useAppSelector(selectProgressList);
  const templateCount = useAppSelector(selectTemplates).length;
  const exerciseCount = useAppSelector(selectExerciseSearchIndex).length;
  const hasDraft = useAppSelector(selectHasWorkoutDraft);
  const today = useAppSelector(selectToday);
  const [range, setRange] = useState(() =>
    chooseDefaultRange(
      progressList.map(({ points }) => points),
      today,
    ),
  );
  const header = (
    <View style={styles.header}>
      <Card>
        <Row
          title="Templates"
          icon={ClipboardList}
          detail={templateCount > 0 ? formatNumber(templateCount) : undefined}
          onPress={() => router.push('/templates')}
        />
        <Row
          title="Exercises"
          icon={BookOpen}
          detail={formatNumber(exerciseCount)}
          onPress={() => router.push('/exercises')}
        />
      </Card>
      {progressList.length > 0 ? (
        <>
          <RangeSelect value={range} onChange={setRange} />
          <SectionHeader title="Records" detail="Est. 1RM" />
        </>
      ) : null}
    </View>
  );
  return (
    <Sheet
      title="Strength"
      layout="fill"
      footer={
        <Button
          label={hasDraft ? 'Resume workout' : 'Start workout'}
          onPress={() => router.push('/log/strength')}
        />
      }
    >
      <SheetList
        data={progressList}
        extraData={range}
        keyExtractor={({ history }) => history.exerciseId}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon={Trophy}
            title="No records yet"
            message="Log a working set to get your first."
          />
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === progressList.length - 1}>
            <ProgressRow progress={item} range={range} />
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.sm } });
