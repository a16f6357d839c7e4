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
import { getMatchNoun } from '@/domain/competitions/labels';
import { resolveRuleset } from '@/domain/competitions/rulesets';
import { buildDeletion } from '@/domain/records/changes';
import { CompetitionCampRow } from '@/screens/camps/competition-camp-row';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { LIMITS } from '@/types/limits.generated';

import { CompetitionHeader } from './competition-header';
import { getEntryHref, getMatchHref } from './competition-links';
import { CompetitionSessionRow } from './competition-session-row';
import { EntrySection } from './entry-section';

export function CompetitionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const competition = useRecord('competition', id);
  const today = useAppSelector(selectToday);
  const writer = useRecordWriter();
  if (!competition) return <MissingRecordSheet name="Competition" />;

  const { name, date, art, notes, entries } = competition;
  const hasStarted = date <= today;
  const canAddEntry = entries.length < LIMITS.Competition.entries.maxItems;
  // A fight card has one division, so its footer offers only the first.
  const hasEntryButton =
    canAddEntry && (resolveRuleset(competition).hasBracket || entries.length === 0);
  const addEntry = (): void => router.push(getEntryHref(id));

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
    ...(canAddEntry ? [{ label: 'Add division', icon: Plus, onPress: addEntry }] : []),
    { label: 'Delete competition', icon: Trash, onPress: deleteCompetition, isDestructive: true },
  ];
  const footer = (hasStarted || hasEntryButton) && (
    <ButtonRow>
      {hasStarted ? (
        <Button label={`Add ${getMatchNoun(art)}`} onPress={() => router.push(getMatchHref(id))} />
      ) : null}
      {hasEntryButton ? (
        <Button
          label="Add division"
          variant={hasStarted ? 'secondary' : 'primary'}
          onPress={addEntry}
        />
      ) : null}
    </ButtonRow>
  );
  return (
    <Sheet
      title="Competition"
      action={<ActionMenu title={name} actions={actions} />}
      footer={footer}
    >
      <CompetitionHeader competition={competition} />
      {entries.map((entry) => (
        <EntrySection key={entry.id} competition={competition} entry={entry} />
      ))}
      {hasStarted ? (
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
