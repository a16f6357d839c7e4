import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useMemo } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { formatRelativeDay } from '@/domain/dates/format';
import { describeNoteDetails, getPartnerName } from '@/domain/sparring/notes';
import { formatNumber } from '@/domain/text/numbers';
import { useTechniqueIndex } from '@/screens/skills/use-technique-index';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { selectNoteEntries } from '@/store/sparring';

import { PartnerAvatar } from './partner-avatar';

const ROW_COUNT = 3;

export function RecentNotesSection({ art }: { art: string }): ReactElement {
  const today = useAppSelector(selectToday);
  const index = useTechniqueIndex(art);
  const allEntries = useAppSelector(selectNoteEntries);
  const entries = useMemo(
    () => allEntries.filter(({ session }) => session.discipline === art),
    [allEntries, art],
  );
  const openNotes = (): void => router.push({ pathname: '/sparring', params: { art } });
  return (
    <Section
      title="Sparring notes"
      detail={entries.length > 0 ? `All ${formatNumber(entries.length)}` : undefined}
      onPressDetail={openNotes}
    >
      <Card>
        {entries.slice(0, ROW_COUNT).map(({ note, session, partner }) => (
          <Row
            key={session.id + note.id}
            leading={<PartnerAvatar name={note.partnerName} partner={partner} />}
            title={getPartnerName({ note, partner })}
            subtitle={note.text || describeNoteDetails(note, index)}
            subtitleLineCount={1}
            detail={formatRelativeDay(session.localDate, today)}
            hasChevron={false}
            onPress={() => router.push(`/sessions/${session.id}`)}
          />
        ))}
        {entries.length === 0 ? (
          <Row
            icon={NotebookPen}
            title="No sparring notes yet"
            subtitle="Add a partner when you log"
            onPress={openNotes}
          />
        ) : null}
      </Card>
    </Section>
  );
}
