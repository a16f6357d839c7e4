import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { CardSegment } from '../layout/card';
import { SectionHeader } from '../layout/section';
import { SheetList } from './sheet-list';

interface GroupedListProps<Item> {
  /** A group without items is left out. */
  groups: { title: string; items: readonly Item[] }[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
}

/** A virtualized list of titled cards, for a sheet with `layout="fill"`. */
export function GroupedList<Item>({
  groups,
  getKey,
  renderRow,
  header,
}: GroupedListProps<Item>): ReactElement {
  const rows = groups.flatMap(({ title, items }) =>
    items.map((item, index) => ({
      item,
      title,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  );
  return (
    <SheetList
      data={rows}
      keyExtractor={({ item }) => getKey(item)}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      renderItem={({ item: { item, title, isFirst, isLast } }) => (
        <View style={[styles.row, isLast && styles.lastRow]}>
          {isFirst ? <SectionHeader title={title} /> : null}
          <CardSegment isFirst={isFirst} isLast={isLast}>
            {renderRow(item)}
          </CardSegment>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { gap: spacing.sm },
  lastRow: { paddingBottom: spacing.md },
});
