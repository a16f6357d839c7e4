import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { Row } from '@/components/layout/row';
import { Text } from '@/components/text/text';
import type { QueueEntry } from '@/storage/queue-table';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { retryWrite } from '@/store/records';
import { selectToday } from '@/store/selectors';
import { spacing } from '@/theme';

import { describeWrite } from './describe-write';

export function QueuedWrite({ entry }: { entry: QueueEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const records = useAppSelector((state) => state.records);
  const { editHref, ...text } = describeWrite(entry, records, useAppSelector(selectToday));
  if (entry.error === null) return <Row icon={CloudUpload} {...text} />;
  return (
    <>
      <Row icon={TriangleAlert} iconColor="amber" {...text} />
      <View style={styles.failure}>
        <Text variant="captionBold" color="amber">
          {entry.error}
        </Text>
        <ChipList>
          {editHref ? <Chip label="Edit" onPress={() => router.push(editHref)} /> : null}
          <Chip label="Retry" onPress={() => dispatch(retryWrite(entry))} />
        </ChipList>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
