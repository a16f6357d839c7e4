import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/icon-button';
import { Text } from '@/components/text/text';
import { estimateOneRepMax } from '@/domain/strength/sets';
import { formatNumber } from '@/domain/text/numbers';
import { convertFromKg, getWeightUnit } from '@/domain/units/weight';
import { sizes, spacing } from '@/theme';
import type { SessionExercise, UnitSystem } from '@/types/records';

interface ExerciseCardHeaderProps {
  /** Holds the sets done so far. */
  exercise: SessionExercise;
  unitSystem: UnitSystem;
  previousNotes?: string;
}

export function ExerciseCardHeader({
  exercise: { exerciseId, name, kind, sets },
  unitSystem,
  previousNotes,
}: ExerciseCardHeaderProps): ReactElement {
  const estimateKg = kind === 'weighted' ? Math.max(0, ...sets.map(estimateOneRepMax)) : 0;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.title}>
          <Text variant="heading" role="heading" numberOfLines={3} style={styles.name}>
            {name}
          </Text>
          {estimateKg > 0 ? (
            <Text variant="captionBold" color="gold">
              Est. 1RM {formatNumber(convertFromKg(estimateKg, getWeightUnit(unitSystem)), 1)}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={Info}
          label={`About ${name}`}
          color="muted"
          background="transparent"
          onPress={() => router.push(`/exercises/${exerciseId}`)}
        />
      </View>
      {previousNotes ? (
        <Text variant="caption" color="muted" numberOfLines={3} style={styles.notes}>
          Last time: {previousNotes}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingTop: spacing.xs },
  row: { minHeight: sizes.row - spacing.xs, flexDirection: 'row', alignItems: 'center' },
  // The estimate moves below a name that needs the width.
  title: {
    flex: 1,
    marginVertical: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  notes: { marginBottom: spacing.sm },
});
