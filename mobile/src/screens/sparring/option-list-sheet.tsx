import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { SearchField } from '@/components/controls/search-field';
import { EmptyState } from '@/components/feedback/empty-state';
import { Notice } from '@/components/feedback/notice';
import { Card, CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { createSearchMatcher, normalizeText } from '@/domain/text/search';

const MAX_UNSEARCHED_COUNT = 7;

export interface ListOption {
  value: string;
  label: string;
  /** Also matched by the search. */
  keywords?: string[];
}

interface OptionListSheetProps {
  title: string;
  notice?: { title: string; message: string };
  options: ListOption[];
  onSelect: (value: string) => void;
  /** Also called before `onSelect`. */
  onDismiss: () => void;
}

/** Picks one option. A long list gets a search field. */
export function OptionListSheet({
  title,
  notice,
  options,
  onSelect,
  onDismiss,
}: OptionListSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const isLong = options.length > MAX_UNSEARCHED_COUNT;
  const matchesQuery = createSearchMatcher(query);
  const matches = options.filter(({ label, keywords = [] }) =>
    matchesQuery(normalizeText([label, ...keywords].join(' '))),
  );

  function renderRow({ value, label }: ListOption): ReactElement {
    const selectOption = (): void => {
      onDismiss();
      onSelect(value);
    };
    return <Row key={value} title={label} hasChevron={false} onPress={selectOption} />;
  }

  return (
    <ModalSheet title={title} layout={isLong ? 'fill' : 'fit'} onDismiss={onDismiss}>
      {notice ? <Notice tone="info" {...notice} /> : null}
      {isLong ? <SearchField label="Search" value={query} onChangeText={setQuery} /> : null}
      {matches.length === 0 ? <EmptyState icon={SearchX} title="Nothing to choose from" /> : null}
      {isLong && matches.length > 0 ? (
        <SheetList
          key={query}
          data={matches}
          keyExtractor={({ value }) => value}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
              {renderRow(item)}
            </CardSegment>
          )}
        />
      ) : null}
      {isLong ? null : <Card>{matches.map(renderRow)}</Card>}
    </ModalSheet>
  );
}
