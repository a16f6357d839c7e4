import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Text } from '@/components/text/text';
import { findPreviousEntry } from '@/domain/strength/exercise-history';
import { describeSetChange, formatSet, formatSetNumber } from '@/domain/strength/format';
import type { PersonalRecord } from '@/domain/strength/personal-records';
import { findPreviousSet } from '@/domain/strength/sets';
import { describeRecord } from '@/domain/strength/trend';
import { useAppSelector } from '@/store/hooks';
import { selectExerciseHistories } from '@/store/personal-records';
import { selectUnitSystem } from '@/store/selectors';
import { spacing } from '@/theme';
import type { SessionExercise, TrainingSession } from '@/types/records';

interface SessionExerciseCardProps {
  session: TrainingSession;
  exercise: SessionExercise;
  /** The records of the whole session. */
  records: PersonalRecord[];
}

/** A logged exercise, with each set's change against last time. */
export function SessionExerciseCard({
  session,
  exercise,
  records,
}: SessionExerciseCardProps): ReactElement {
  const { exerciseId, kind, notes, sets } = exercise;
  const unitSystem = useAppSelector(selectUnitSystem);
  const history = useAppSelector(selectExerciseHistories).get(exerciseId);
  const previousSets = findPreviousEntry(history, session)?.sets ?? [];
  const recordText = records
    .filter(({ set }) => sets.includes(set))
    .map((record) => describeRecord(record, unitSystem))
    .join(', ');
  return (
    <Card>
      <Row
        title={history?.name ?? exercise.name}
        subtitle={recordText && `★ ${recordText}`}
        subtitleColor="gold"
        onPress={() => router.push(`/exercises/${exerciseId}`)}
      />
      {sets.length > 0 || notes ? (
        <View style={styles.sets}>
          {sets.map((set, index) => {
            const previous = findPreviousSet(previousSets, sets, index);
            const change = previous && describeSetChange(set, previous, kind, unitSystem);
            return (
              <View key={index} accessible style={styles.set}>
                <Text
                  variant="monoLarge"
                  color={set.isWarmup ? 'amber' : 'muted'}
                  style={styles.number}
                >
                  {formatSetNumber(sets, index)}
                </Text>
                <Text variant="monoLarge" style={styles.amount}>
                  {formatSet(set, kind, unitSystem)}
                  {set.rpe === null ? null : (
                    <Text variant="caption" color="muted">{`  RPE\u00a0${set.rpe}`}</Text>
                  )}
                </Text>
                {change ? (
                  <Text variant="captionBold" color={change.isImprovement ? 'green' : 'muted'}>
                    {change.text}
                  </Text>
                ) : null}
              </View>
            );
          })}
          {notes ? <Text color="muted">{notes}</Text> : null}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  sets: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  set: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  number: { minWidth: spacing.xl },
  amount: { flex: 1 },
});
