import { router } from 'expo-router';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { SectionHeader } from '@/components/layout/section';
import { SheetList } from '@/components/sheet/sheet-list';
import { formatDateRange } from '@/domain/dates/format';
import { addDays, getWeekStart, type LocalDate } from '@/domain/dates/local-date';
import type { HistoryItem } from '@/domain/history/items';
import { SessionRow } from '@/screens/shared/session-row';
import { SessionRecordCard } from '@/screens/strength/session-record-card';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { spacing } from '@/theme';

function formatWeek(weekStart: LocalDate, today: LocalDate): string {
  return weekStart === getWeekStart(today)
    ? 'This week'
    : formatDateRange(weekStart, addDays(weekStart, 6), today);
}

function getItemKey(item: HistoryItem): string {
  if (item.kind === 'week') return item.weekStart;
  return item.kind === 'absence' ? item.absence.id : item.session.id;
}

function isCardRow(item: HistoryItem | undefined): boolean {
  return item?.kind === 'session' || item?.kind === 'absence';
}

export function HistoryList({ items }: { items: HistoryItem[] }): ReactElement {
  const today = useAppSelector(selectToday);

  function renderContent(item: HistoryItem): ReactElement {
    switch (item.kind) {
      case 'week':
        return (
          <SectionHeader
            title={formatWeek(item.weekStart, today)}
            detail={`Load ${Math.round(item.load)}`}
          />
        );
      case 'record':
        return (
          <SessionRecordCard
            session={item.session}
            onPress={() => router.push(`/sessions/${item.session.id}`)}
          />
        );
      case 'session':
        return <SessionRow session={item.session} />;
      case 'absence':
        return (
          <Row
            icon={TreePalm}
            iconColor="blue"
            title="Time away"
            subtitle={formatDateRange(item.absence.startDate, item.absence.endDate, today)}
            onPress={() => router.push('/time-away')}
          />
        );
    }
  }

  function renderItem({ item, index }: { item: HistoryItem; index: number }): ReactElement {
    if (!isCardRow(item)) return <View style={styles.spaced}>{renderContent(item)}</View>;
    const isLast = !isCardRow(items[index + 1]);
    return (
      <View style={isLast && styles.spaced}>
        <CardSegment isFirst={!isCardRow(items[index - 1])} isLast={isLast}>
          {renderContent(item)}
        </CardSegment>
      </View>
    );
  }

  return (
    <SheetList
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.sm } });
