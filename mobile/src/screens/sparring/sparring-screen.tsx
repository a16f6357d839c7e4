import { router, useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { IconButton } from '@/components/controls/icon-button';
import { SearchField } from '@/components/controls/search-field';
import { EmptyState } from '@/components/feedback/empty-state';
import { Sheet } from '@/components/sheet/sheet';
import { getSessionArt } from '@/domain/ranks/arts';
import { EMPTY_NOTE_FILTER, filterNotes, type NoteFilter } from '@/domain/sparring/note-filter';
import type { NoteEntry } from '@/domain/sparring/notes';
import { countPeriodDays, getRecentPeriod, summarizeNotes } from '@/domain/sparring/summary';
import { formatCount } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { selectNoteEntries } from '@/store/sparring';
import { selectTechniqueIndexGetter } from '@/store/techniques';

import { NoteFilterBar } from './note-filter-bar';
import { NoteList } from './note-list';
import { SummaryPanel } from './summary-panel';

const DEFAULT_SUMMARY_DAY_COUNT = 30;

/** The summary follows the art, partner and date filters. `entries` must not be empty. */
function FilteredSummary({
  entries,
  filter: { art, partnerId, period: chosenPeriod },
}: {
  entries: NoteEntry[];
  filter: NoteFilter;
}): ReactElement {
  const today = useAppSelector(selectToday);
  const getIndex = useAppSelector(selectTechniqueIndexGetter);
  const period = useMemo(
    () => chosenPeriod ?? getRecentPeriod(today, DEFAULT_SUMMARY_DAY_COUNT),
    [chosenPeriod, today],
  );
  const summary = useMemo(() => {
    const matches = filterNotes(entries, { ...EMPTY_NOTE_FILTER, art, partnerId }, getIndex);
    return summarizeNotes(matches, period, getIndex);
  }, [entries, art, partnerId, period, getIndex]);
  const periodLabel = formatCount(countPeriodDays(period), 'day');
  // Notes from several arts take the vocabulary of the latest one.
  const vocabularyArt = art ?? getSessionArt(entries[0].session);
  return <SummaryPanel summary={summary} art={vocabularyArt} periodLabel={periodLabel} />;
}

function FilteredNotes({ entries }: { entries: NoteEntry[] }): ReactElement {
  const { art = null } = useLocalSearchParams<{ art?: string }>();
  const getIndex = useAppSelector(selectTechniqueIndexGetter);
  const [filter, setFilter] = useState<NoteFilter>({ ...EMPTY_NOTE_FILTER, art });
  const appliedFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => filterNotes(entries, appliedFilter, getIndex),
    [entries, appliedFilter, getIndex],
  );
  const isSearching = appliedFilter.query.trim() !== '' || appliedFilter.technique !== null;
  const clearAction = { label: 'Clear filters', onPress: () => setFilter(EMPTY_NOTE_FILTER) };
  return (
    <>
      <SearchField
        label="Search notes"
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
      />
      <NoteFilterBar entries={entries} filter={filter} onChange={setFilter} />
      <NoteList
        // A new list starts at the top, where the first matches are.
        key={JSON.stringify(appliedFilter)}
        entries={matches}
        heading="both"
        emptyState={<EmptyState icon={SearchX} title="No notes match" action={clearAction} />}
      >
        {isSearching ? null : <FilteredSummary entries={entries} filter={appliedFilter} />}
      </NoteList>
    </>
  );
}

export function SparringScreen(): ReactElement {
  const entries = useAppSelector(selectNoteEntries);
  return (
    <Sheet
      title="Sparring notes"
      layout="fill"
      action={<IconButton icon={Users} label="Partners" onPress={() => router.push('/partners')} />}
    >
      {entries.length > 0 ? (
        <FilteredNotes entries={entries} />
      ) : (
        <EmptyState
          icon={NotebookPen}
          title="No sparring notes yet"
          message="Add a partner when you log, and see what you land and what catches you."
          action={{ label: 'Log a session', onPress: () => router.push('/log/combat') }}
        />
      )}
    </Sheet>
  );
}
