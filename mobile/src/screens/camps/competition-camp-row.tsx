import { router } from 'expo-router';
import Tent from 'lucide-react-native/icons/tent';
import { type ReactElement, useRef } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { buildCompetitionCamp, getDefaultStartDate } from '@/domain/camps/camp';
import { formatDateRange } from '@/domain/dates/format';
import { buildUpsert } from '@/domain/records/changes';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Competition } from '@/types/records';

import { CampRow } from './camp-row';

/** A card that opens the competition's camp, or creates it. */
export function CompetitionCampRow({ competition }: { competition: Competition }): ReactElement {
  const today = useAppSelector(selectToday);
  const camps = useAppSelector((state) => state.records.camp);
  const writer = useRecordWriter();
  const isSaving = useRef(false);
  const camp = camps.find(({ competitionId }) => competitionId === competition.id);

  async function createCamp(): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    const newCamp = buildCompetitionCamp(competition, camps, today);
    if (await writer.save([buildUpsert('camp', newCamp)])) router.push(`/camps/${newCamp.id}`);
    isSaving.current = false;
  }

  const startDate = getDefaultStartDate(competition.date, today);
  return (
    <Card>
      {camp ? (
        <CampRow camp={camp} title={camp.name === competition.name ? 'Camp' : camp.name} />
      ) : (
        <Row
          icon={Tent}
          title="Create camp"
          subtitle={formatDateRange(startDate, competition.date, today)}
          onPress={createCamp}
        />
      )}
    </Card>
  );
}
