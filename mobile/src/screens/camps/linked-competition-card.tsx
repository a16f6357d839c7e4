import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { MAX_CAMP_DAY_COUNT } from '@/domain/camps/camp';
import { formatDay } from '@/domain/dates/format';
import { countDaysBetween } from '@/domain/dates/local-date';
import { buildUpsert } from '@/domain/records/changes';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Camp, Competition } from '@/types/records';

interface LinkedCompetitionCardProps {
  camp: Camp;
  competition: Competition;
}

export function LinkedCompetitionCard({
  camp,
  competition: { id, name, date },
}: LinkedCompetitionCardProps): ReactElement {
  const today = useAppSelector(selectToday);
  const writer = useRecordWriter();
  const dayCount = countDaysBetween(camp.startDate, date);
  const moveAction = {
    label: `End the camp on ${formatDay(date, today)}`,
    onPress: () =>
      writer.saveWithUndo([buildUpsert('camp', { ...camp, eventDate: date })], 'Event date moved'),
  };
  return (
    <>
      <Card>
        <Row
          icon={Trophy}
          iconColor="gold"
          title={name}
          subtitle={`Competition, ${formatDay(date, today)}`}
          onPress={() => router.push(`/competitions/${id}`)}
        />
      </Card>
      {date === camp.eventDate ? null : (
        <Notice
          tone="info"
          title="The dates differ"
          message={`This camp counts down to ${formatDay(camp.eventDate, today)}.`}
          action={dayCount > 0 && dayCount <= MAX_CAMP_DAY_COUNT ? moveAction : undefined}
        />
      )}
    </>
  );
}
