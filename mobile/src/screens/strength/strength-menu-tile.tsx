import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';

import { Tile } from '@/components/layout/tile';
import { listNewRecordExerciseIds } from '@/domain/strength/progress';
import { formatCount } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectPersonalRecords } from '@/store/personal-records';
import { selectToday } from '@/store/selectors';
import { CATEGORY_COLORS } from '@/theme';

export function StrengthMenuTile(): ReactElement {
  const records = useAppSelector(selectPersonalRecords);
  const newRecordCount = listNewRecordExerciseIds(records, useAppSelector(selectToday)).size;
  return (
    <Tile
      title="Strength"
      subtitle={
        newRecordCount > 0 ? formatCount(newRecordCount, 'new record') : 'Records, templates'
      }
      icon={Dumbbell}
      iconColor={CATEGORY_COLORS.strength}
      onPress={() => router.push('/strength')}
    />
  );
}
