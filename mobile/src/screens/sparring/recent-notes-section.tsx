import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { formatRelativeDay } from '@/domain/dates/format';
import { describeNoteDetails, getPartnerName } from '@/domain/sparring/notes';
import { formatNumber } from '@/domain/text/numbers';
import { getArtHref } from '@/screens/martial-arts/use-art';
import { useTechniqueIndex } from '@/screens/skills/use-technique-index';
import { useAppSelector } from '@/store/hooks';
import { selectRecentNotes } from '@/store/martial-arts';
import { selectToday } from '@/store/selectors';

import { PartnerAvatar } from './partner-avatar';

export function RecentNotesSection({ art }: { art: string }): ReactElement {
  const today = useAppSelector(selectToday);
  const index = useTechniqueIndex(art);
  const { entries, totalCount } = useAppSelector((state) => selectRecentNotes(state, art));
  const openNotes = (): void => router.push(getArtHref('/sparring', art));
  return (
    <Section
      title="Sparring notes"
      detail={totalCount > 0 ? `All ${formatNumber(totalCount)}` : undefined}
      onPressDetail={openNotes}
    >
      <Card>
        {entries.map(({ note, session, partner }) => (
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
            onPress={() => router.push(getArtHref('/log/combat', art))}
          />
        ) : null}
      </Card>
    </Section>
  );
}
