import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { buildCompetition, isUpcoming } from '@/domain/competitions/competition';
import { buildUpsert } from '@/domain/records/changes';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import type { Camp, Competition } from '@/types/records';

interface RecordResultButtonProps {
  camp: Camp;
  competition?: Competition;
}

function hasResult(competition: Competition): boolean {
  // On its own date, a competition is upcoming exactly until it has a result.
  return !isUpcoming(competition, competition.date);
}

/** Opens the camp's competition, first creating and linking one when it has none. */
export function RecordResultButton({ camp, competition }: RecordResultButtonProps): ReactElement {
  const writer = useRecordWriter();
  const [isSaving, setIsSaving] = useState(false);

  async function createCompetition(): Promise<void> {
    const created = buildCompetition({ name: camp.name, date: camp.eventDate, art: camp.art });
    setIsSaving(true);
    const isSaved = await writer.save([
      buildUpsert('competition', created),
      buildUpsert('camp', { ...camp, competitionId: created.id }),
    ]);
    setIsSaving(false);
    if (isSaved) router.push(`/competitions/${created.id}`);
  }

  return (
    <Button
      label={competition && hasResult(competition) ? 'View result' : 'Record result'}
      isBusy={isSaving}
      onPress={
        competition ? () => router.push(`/competitions/${competition.id}`) : createCompetition
      }
    />
  );
}
