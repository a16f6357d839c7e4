import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { Card, PaddedCard } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ActionMenu, type MenuAction } from '@/components/sheet/action-menu';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import { Text } from '@/components/text/text';
import { buildDeletion } from '@/domain/records/changes';
import { CompetitionCampRow } from '@/screens/camps/competition-camp-row';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { listAddActions } from './add-actions';
import { CompetitionHeader } from './competition-header';
import { CompetitionSessionRow } from './competition-session-row';
import { EntrySection } from './entry-section';
import { SparringRestNotice } from './sparring-rest-notice';

export function CompetitionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const competition = useRecord('competition', id);
  const today = useAppSelector(selectToday);
  const writer = useRecordWriter();
  if (!competition) return <MissingRecordSheet name="Competition" />;

  const { name, date, notes, entries } = competition;
  const addActions = listAddActions(competition, today);
  const suggestedActions = addActions.filter(({ isSuggested }) => isSuggested);

  async function deleteCompetition(): Promise<void> {
    closeSheet();
    await writer.saveWithUndo([buildDeletion('competition', id)], 'Competition deleted');
  }

  const actions: MenuAction[] = [
    {
      label: 'Edit competition',
      icon: Pencil,
      onPress: () => router.push(`/competitions/edit?id=${id}`),
    },
    ...addActions.map(({ label, href }) => ({
      label,
      icon: Plus,
      onPress: () => router.push(href),
    })),
    { label: 'Delete competition', icon: Trash, onPress: deleteCompetition, isDestructive: true },
  ];
  const footer = suggestedActions.length > 0 && (
    <ButtonRow>
      {suggestedActions.map(({ label, href }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => router.push(href)}
        />
      ))}
    </ButtonRow>
  );
  return (
    <Sheet
      title="Competition"
      action={<ActionMenu title={name} actions={actions} />}
      footer={footer}
    >
      <CompetitionHeader competition={competition} />
      <SparringRestNotice competitions={[competition]} />
      {entries.map((entry) => (
        <EntrySection key={entry.id} competition={competition} entry={entry} />
      ))}
      {date <= today ? (
        <Card>
          <CompetitionSessionRow competition={competition} />
        </Card>
      ) : null}
      <CompetitionCampRow competition={competition} />
      {notes ? (
        <Section title="Notes">
          <PaddedCard>
            <Text>{notes}</Text>
          </PaddedCard>
        </Section>
      ) : null}
    </Sheet>
  );
}
