import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipSelect } from '@/components/controls/chip-select';
import { SearchField } from '@/components/controls/search-field';
import { EmptyState } from '@/components/feedback/empty-state';
import { Icon } from '@/components/icons/icon';
import { Card, CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { getCategoryLabel, listCategories } from '@/domain/techniques/catalog';
import { searchTechniques } from '@/domain/techniques/search';
import { getTechniqueKey, type Technique } from '@/domain/techniques/technique-index';
import { sanitizeText } from '@/domain/text/sanitize';
import { useAppSelector } from '@/store/hooks';
import { selectKnownTechniques } from '@/store/techniques';
import { spacing } from '@/theme';
import { LIMITS } from '@/types/limits.generated';

interface TechniquePickerSheetProps {
  art: string;
  title?: string;
  /** Marked with a tick. */
  selectedNames?: readonly string[];
  onSelect: (name: string) => void;
  /** Also called after `onSelect`. */
  onDismiss: () => void;
}

function describeTechnique(art: string, { category, aliases }: Technique): string {
  const label = getCategoryLabel(art, category);
  return aliases.length > 0 ? `${label} · ${aliases.join(', ')}` : label;
}

/** Searches the techniques of one art by name or alias, and accepts a new name. */
export function TechniquePickerSheet({
  art,
  title = 'Techniques',
  selectedNames = [],
  onSelect,
  onDismiss,
}: TechniquePickerSheetProps): ReactElement {
  const techniques = useAppSelector((state) => selectKnownTechniques(state, art));
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const typedName = sanitizeText(query);
  const results = typedName
    ? searchTechniques(techniques, typedName)
    : techniques.filter((technique) => category === null || technique.category === category);
  const exactMatch = results.find(({ name, aliases }) =>
    [name, ...aliases].map(getTechniqueKey).includes(getTechniqueKey(typedName)),
  );
  const categoryOptions = listCategories(art)
    .filter(({ key }) => techniques.some((technique) => technique.category === key))
    .map(({ key, label }) => ({ value: key, label }));
  const isNewName = typedName !== '' && !exactMatch;

  function selectName(name: string): void {
    onSelect(name);
    onDismiss();
  }

  function submitQuery(): void {
    if (exactMatch) selectName(exactMatch.name);
    else if (isNewName && results.length === 0) selectName(typedName);
  }

  return (
    <ModalSheet title={title} layout="fill" onDismiss={onDismiss}>
      <SearchField
        label="Search techniques"
        maxLength={LIMITS.Skill.name.maxLength}
        autoCapitalize="sentences"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={submitQuery}
      />
      {typedName === '' && categoryOptions.length > 1 ? (
        <ChipSelect
          label="Category"
          options={categoryOptions}
          value={category}
          onChange={setCategory}
          onClear={() => setCategory(null)}
          isScrollable
        />
      ) : null}
      <SheetList
        // A new list starts at the top, where the best matches are.
        key={`${category}:${typedName}`}
        data={results}
        keyExtractor={({ name, skill }) => skill?.id ?? name}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === results.length - 1}>
            <Row
              title={item.name}
              subtitle={describeTechnique(art, item)}
              subtitleLineCount={1}
              trailing={selectedNames.includes(item.name) && <Icon icon={Check} color="accent" />}
              onPress={() => selectName(item.name)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          isNewName ? null : (
            <EmptyState title="No techniques yet" message="Type a name to add your own." />
          )
        }
        ListFooterComponent={
          isNewName ? (
            <View style={results.length > 0 && styles.footer}>
              <Card>
                <Row
                  icon={Plus}
                  title={`Add “${typedName}”`}
                  subtitle="Your own technique"
                  hasChevron={false}
                  onPress={() => selectName(typedName)}
                />
              </Card>
            </View>
          ) : null
        }
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.md } });
