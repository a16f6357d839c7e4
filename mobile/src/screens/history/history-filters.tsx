import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useMemo } from 'react';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { buildOptions, ChipSelect } from '@/components/controls/chip-select';
import { SearchField } from '@/components/controls/search-field';
import { type HistoryFilter, listTags } from '@/domain/history/filter';
import { CATEGORY_LABELS, DISCIPLINES, listDisciplines } from '@/domain/sessions/disciplines';
import { useAppSelector } from '@/store/hooks';
import { selectSessions } from '@/store/selectors';

import { DateFilterChip } from './date-filter-chip';

const CATEGORY_OPTIONS = [{ value: null, label: 'All' }, ...buildOptions(CATEGORY_LABELS)];

interface HistoryFiltersProps {
  filter: HistoryFilter;
  isSearchOpen: boolean;
  onChange: (changes: Partial<HistoryFilter>) => void;
}

export function HistoryFilters({
  filter,
  isSearchOpen,
  onChange,
}: HistoryFiltersProps): ReactElement {
  const sessions = useAppSelector(selectSessions);
  const tags = useMemo(() => (isSearchOpen ? listTags(sessions) : []), [isSearchOpen, sessions]);
  const disciplines = filter.category ? listDisciplines(filter.category) : [];
  return (
    <>
      {isSearchOpen ? (
        <SearchField
          label="Search sessions"
          autoFocus={filter.tag === null}
          value={filter.query}
          onChangeText={(query) => onChange({ query })}
        />
      ) : null}
      <ChipSelect
        label="Category"
        isScrollable
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onChange={(category) => onChange({ category, discipline: null })}
      />
      {disciplines.length > 1 ? (
        <ChipSelect
          label="Discipline"
          isScrollable
          options={disciplines.map((value) => ({ value, label: DISCIPLINES[value].label }))}
          value={filter.discipline}
          onChange={(discipline) => onChange({ discipline })}
          onClear={() => onChange({ discipline: null })}
        />
      ) : null}
      {isSearchOpen ? (
        <ChipList isScrollable>
          <DateFilterChip
            lastDate={filter.lastDate}
            onChange={(lastDate) => onChange({ lastDate })}
          />
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              icon={Tag}
              isSelected={tag === filter.tag}
              onPress={() => onChange({ tag: tag === filter.tag ? null : tag })}
            />
          ))}
        </ChipList>
      ) : null}
    </>
  );
}
