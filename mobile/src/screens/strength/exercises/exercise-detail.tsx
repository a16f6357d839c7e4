import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/notice';
import { Icon } from '@/components/icons/icon';
import { Card, CardSegment, PaddedCard } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section, SectionHeader } from '@/components/layout/section';
import { SheetList } from '@/components/sheet/sheet-list';
import { PageTitle } from '@/components/text/page-title';
import { Text } from '@/components/text/text';
import { formatDay } from '@/domain/dates/format';
import { describeExercise } from '@/domain/exercises/attributes';
import type { HistoryEntry } from '@/domain/strength/exercise-history';
import { formatSet, summarizeSets } from '@/domain/strength/format';
import { listCurrentRecords } from '@/domain/strength/personal-records';
import { formatRecordValue, METRICS } from '@/domain/strength/trend';
import { formatCount } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectExerciseHistories, selectPersonalRecords } from '@/store/personal-records';
import { selectToday, selectUnitSystem } from '@/store/selectors';
import { sizes, spacing } from '@/theme';
import type { Exercise } from '@/types/records';

import { ExerciseTrend } from './exercise-trend';

interface ExerciseDetailProps {
  exercise: Exercise;
  /** Without it the rows are not links. */
  onOpenSession?: (sessionId: string) => void;
}

/** Trend, records, instructions and history, for a sheet with `layout="fill"`. */
export function ExerciseDetail({ exercise, onOpenSession }: ExerciseDetailProps): ReactElement {
  const today = useAppSelector(selectToday);
  const unitSystem = useAppSelector(selectUnitSystem);
  const history = useAppSelector(selectExerciseHistories).get(exercise.id);
  const records = useAppSelector(selectPersonalRecords).filter(
    ({ exerciseId }) => exerciseId === exercise.id,
  );
  const entries = [...(history?.entries ?? [])].reverse();

  function renderEntry({ session, sets, kind, notes }: HistoryEntry): ReactElement {
    const hasRecord = records.some(({ sessionId }) => sessionId === session.id);
    const recordMark = (
      <View accessible role="img" aria-label="Record">
        <Icon icon={Star} color="gold" size={sizes.iconSmall} />
      </View>
    );
    return (
      <Row
        title={formatDay(session.localDate, today)}
        subtitle={[summarizeSets(sets, kind, unitSystem), notes].filter(Boolean).join('\n')}
        subtitleLineCount={4}
        trailing={hasRecord ? recordMark : undefined}
        hasChevron={onOpenSession !== undefined}
        onPress={onOpenSession && (() => onOpenSession(session.id))}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <PageTitle title={exercise.name} subtitle={describeExercise(exercise)} />
      {history ? <ExerciseTrend history={history} /> : null}
      {records.length > 0 ? (
        <Section title="Records">
          <Card>
            {listCurrentRecords(records).map((record) => (
              <Row
                key={record.kind}
                icon={Trophy}
                iconColor="gold"
                title={METRICS[record.kind].label}
                subtitle={`${formatSet(record.set, exercise.kind, unitSystem)}\n${formatDay(record.localDate, today)}`}
                value={formatRecordValue(record, unitSystem)}
                onPress={onOpenSession && (() => onOpenSession(record.sessionId))}
              />
            ))}
          </Card>
        </Section>
      ) : null}
      {exercise.instructions ? (
        <Section title="How to do it">
          <PaddedCard>
            <Text>{exercise.instructions}</Text>
          </PaddedCard>
        </Section>
      ) : null}
      {history ? (
        <SectionHeader title="History" detail={formatCount(entries.length, 'session')} />
      ) : (
        <Notice
          tone="info"
          title="Not logged yet"
          message="Log a set to see records and a trend."
        />
      )}
    </View>
  );
  return (
    <SheetList
      tabIndex={0}
      data={entries}
      keyExtractor={(entry) => entry.session.id}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          {renderEntry(item)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.sm } });
