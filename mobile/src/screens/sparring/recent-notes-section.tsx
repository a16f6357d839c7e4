import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { formatNumber } from '@/domain/text/numbers';
import { getArtHref } from '@/screens/martial-arts/use-art';
import { useAppSelector } from '@/store/hooks';
import { selectRecentNotes } from '@/store/martial-arts';

import { NoteRow } from './note-row';

export function RecentNotesSection({ art }: { art: string }): ReactElement {
  const { entries, totalCount } = useAppSelector((state) => selectRecentNotes(state, art));
  const openNotes = (): void => router.push(getArtHref('/sparring', art));
  return (
    <Section
      title="Sparring notes"
      detail={totalCount > 0 ? `All ${formatNumber(totalCount)}` : undefined}
      onPressDetail={openNotes}
    >
      <Card>
        {entries.map((entry) => (
          <NoteRow
            key={entry.session.id + entry.note.id}
            entry={entry}
            heading="both"
            textLineCount={2}
            onPress={() => router.push(`/sessions/${entry.session.id}`)}
          />
        ))}
        {entries.length === 0 ? (
          <Row
            icon={NotebookPen}
            title="No sparring notes yet"
            subtitle="Add a partner when you log"
            onPress={() => router.push(getArtHref('/log/combat', art))}
          />
        ) : null}
      </Card>
    </Section>
  );
}
