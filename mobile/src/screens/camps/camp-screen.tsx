import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { ActionMenu } from '@/components/sheet/action-menu';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import { getCampPhase, getLastElapsedDate } from '@/domain/camps/camp';
import type { LocalDate } from '@/domain/dates/local-date';
import { buildDeletion } from '@/domain/records/changes';
import { ActiveInjuriesSection } from '@/screens/injuries/active-injuries-section';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { FocusSkillsSection } from '@/screens/skills/focus-skills-section';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Camp } from '@/types/records';

import { CampAbsencesSection } from './camp-absences-section';
import { CampPanel } from './camp-panel';
import { ChecklistSection } from './checklist-section';
import { FightWeekStrip } from './fight-week-strip';
import { LinkedCompetitionCard } from './linked-competition-card';
import { RecordResultButton } from './record-result-button';
import { TrainingSection } from './training-section';
import { WeighInSheet } from './weigh-in-sheet';
import { WeighInsSection } from './weigh-ins-section';
import { WeightRateNotice } from './weight-rate-notice';

function CampDetail({ camp }: { camp: Camp }): ReactElement {
  const today = useAppSelector(selectToday);
  const allWeighIns = useAppSelector((state) => state.records.weighIn);
  const competition = useRecord('competition', camp.competitionId);
  const writer = useRecordWriter();
  const [weighInSheet, setWeighInSheet] = useState<{
    initialDate: LocalDate;
    isEditing: boolean;
  } | null>(null);
  const phase = getCampPhase(camp, today);
  const addWeighIn = (): void =>
    setWeighInSheet({ initialDate: getLastElapsedDate(camp, today), isEditing: false });
  const editWeighIn = (initialDate: LocalDate): void =>
    setWeighInSheet({ initialDate, isEditing: true });

  function deleteCamp(): void {
    const weighInDeletions = allWeighIns
      .filter(({ campId }) => campId === camp.id)
      .map(({ id }) => buildDeletion('weighIn', id));
    closeSheet();
    writer.saveWithUndo([buildDeletion('camp', camp.id), ...weighInDeletions], 'Camp deleted');
  }

  const actions = [
    { label: 'Edit camp', icon: Pencil, onPress: () => router.push(`/camps/edit?id=${camp.id}`) },
    { label: 'Delete camp', icon: Trash, onPress: deleteCamp, isDestructive: true },
  ];
  const hasEventStarted = today >= camp.eventDate;
  return (
    <Sheet
      title={camp.name}
      action={<ActionMenu title={camp.name} actions={actions} />}
      footer={
        <ButtonRow>
          {phase === 'finished' ? null : (
            <Button
              label={hasEventStarted ? 'Weigh in' : 'Add weigh-in'}
              variant={hasEventStarted ? 'secondary' : 'primary'}
              onPress={addWeighIn}
            />
          )}
          {hasEventStarted ? <RecordResultButton camp={camp} competition={competition} /> : null}
        </ButtonRow>
      }
    >
      <CampPanel camp={camp} />
      {phase === 'fightWeek' ? <FightWeekStrip camp={camp} onSelect={editWeighIn} /> : null}
      <WeightRateNotice camp={camp} />
      {phase === 'finished' ? null : <ActiveInjuriesSection date={today} />}
      {phase === 'fightWeek' ? <ChecklistSection camp={camp} title="Checklist" /> : null}
      {phase === 'upcoming' ? null : <TrainingSection camp={camp} />}
      <CampAbsencesSection camp={camp} />
      {phase === 'finished' ? null : <FocusSkillsSection art={camp.art} />}
      <WeighInsSection camp={camp} onAdd={addWeighIn} onSelect={editWeighIn} />
      {phase === 'upcoming' || phase === 'training' ? (
        <ChecklistSection camp={camp} title="For fight week" />
      ) : null}
      {competition ? <LinkedCompetitionCard camp={camp} competition={competition} /> : null}
      {weighInSheet ? (
        <WeighInSheet camp={camp} {...weighInSheet} onDismiss={() => setWeighInSheet(null)} />
      ) : null}
    </Sheet>
  );
}

export function CampScreen(): ReactElement {
  const camp = useRecord('camp', useLocalSearchParams<{ id: string }>().id);
  return camp ? <CampDetail camp={camp} /> : <MissingRecordSheet name="Camp" />;
}
