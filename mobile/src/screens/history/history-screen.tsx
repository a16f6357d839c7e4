import { isEqual } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { IconButton } from '@/components/controls/icon-button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Sheet } from '@/components/sheet/sheet';
import {
  EMPTY_FILTER,
  filterAbsences,
  filterSessions,
  type HistoryFilter,
} from '@/domain/history/filter';
import { buildHistoryItems, type HistoryItem } from '@/domain/history/items';
import { useAppSelector } from '@/store/hooks';
import { selectRecordSessionIds } from '@/store/personal-records';
import { selectSessions, selectToday } from '@/store/selectors';

import { HistoryFilters } from './history-filters';
import { HistoryList } from './history-list';

function useHistoryItems(filter: HistoryFilter): HistoryItem[] {
  const sessions = useAppSelector(selectSessions);
  const absences = useAppSelector((state) => state.records.absence);
  const recordSessionIds = useAppSelector(selectRecordSessionIds);
  const today = useAppSelector(selectToday);
  return useMemo(() => {
    const shownAbsences = filterAbsences(absences, filter, today);
    return buildHistoryItems(filterSessions(sessions, filter), shownAbsences, recordSessionIds);
  }, [sessions, absences, recordSessionIds, today, filter]);
}

export function HistoryScreen(): ReactElement {
  const { tag = null } = useLocalSearchParams<{ tag?: string }>();
  const [filter, setFilter] = useState<HistoryFilter>({ ...EMPTY_FILTER, tag });
  const [isSearchOpen, setIsSearchOpen] = useState(tag !== null);
  const deferredFilter = useDeferredValue(filter);
  const items = useHistoryItems(deferredFilter);

  function toggleSearch(): void {
    if (isSearchOpen) setFilter({ ...filter, query: '', tag: null, lastDate: null });
    setIsSearchOpen(!isSearchOpen);
  }

  if (items.length === 0 && isEqual(deferredFilter, EMPTY_FILTER)) {
    return (
      <Sheet title="History">
        <EmptyState
          icon={History}
          title="No sessions yet"
          action={{ label: 'Log a session', onPress: () => router.replace('/log') }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="History"
      layout="fill"
      action={
        <IconButton
          icon={isSearchOpen ? SearchX : Search}
          label={isSearchOpen ? 'Close search' : 'Search and tags'}
          onPress={toggleSearch}
        />
      }
    >
      <HistoryFilters
        filter={filter}
        isSearchOpen={isSearchOpen}
        onChange={(changes) => setFilter({ ...filter, ...changes })}
      />
      {items.length > 0 ? (
        // A new filter starts at the top of its list.
        <HistoryList key={JSON.stringify(deferredFilter)} items={items} />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No sessions match"
          action={{ label: 'Clear filters', onPress: () => setFilter(EMPTY_FILTER) }}
        />
      )}
    </Sheet>
  );
}
