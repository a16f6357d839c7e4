import { type ReactElement, useMemo } from 'react';

import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { findLastNote } from '@/domain/sparring/notes';
import { NoteRow } from '@/screens/sparring/note-row';
import { useAppSelector } from '@/store/hooks';
import { selectNoteEntries } from '@/store/sparring';
import type { Partner, TrainingSession } from '@/types/records';

interface LastNoteCardProps {
  partner: Partner;
  session: Pick<TrainingSession, 'id' | 'localDate'>;
}

export function LastNoteCard({
  partner,
  session: { id, localDate },
}: LastNoteCardProps): ReactElement | null {
  const entries = useAppSelector(selectNoteEntries);
  const entry = useMemo(
    () => findLastNote(entries, partner, { id, localDate }),
    [entries, partner, id, localDate],
  );
  if (!entry) return null;
  return (
    <Section title="Last time">
      <Card>
        <NoteRow entry={entry} heading="date" textLineCount={4} />
      </Card>
    </Section>
  );
}
