import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/layout/card';
import { SectionHeader } from '@/components/layout/section';
import { SheetList } from '@/components/sheet/sheet-list';
import type { NoteEntry } from '@/domain/sparring/notes';
import { formatNumber } from '@/domain/text/numbers';
import { spacing } from '@/theme';

import { NoteRow } from './note-row';

interface NoteListProps {
  entries: NoteEntry[];
  heading: 'date' | 'both';
  /** Scrolls with the list, above the notes. */
  children: ReactNode;
  emptyState: ReactElement;
}

/** Notes that open their session, for a sheet with `layout="fill"`. */
export function NoteList({ entries, heading, children, emptyState }: NoteListProps): ReactElement {
  return (
    <SheetList
      data={entries}
      keyExtractor={({ note, session }) => session.id + note.id}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {entries.length > 0 ? (
            <SectionHeader title="Notes" detail={formatNumber(entries.length)} />
          ) : null}
        </View>
      }
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <NoteRow
            entry={item}
            heading={heading}
            textLineCount={6}
            onPress={() => router.push(`/sessions/${item.session.id}`)}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.sm } });
