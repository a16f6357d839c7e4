import type { ReactElement } from 'react';

import { AchievementCard } from '@/components/layout/achievement-card';
import { formatDay } from '@/domain/dates/format';
import { getSessionTitle } from '@/domain/sessions/labels';
import { formatTicketSet } from '@/domain/strength/format';
import { listTicketRecords } from '@/domain/strength/progress';
import { useAppSelector } from '@/store/hooks';
import { selectRecordsBySessionId } from '@/store/personal-records';
import { selectToday, selectUnitSystem } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

interface SessionRecordCardProps {
  session: TrainingSession;
  onPress?: () => void;
}

/** The ticket that stands for a session with a record in history. */
export function SessionRecordCard({
  session,
  onPress,
}: SessionRecordCardProps): ReactElement | null {
  const today = useAppSelector(selectToday);
  const unitSystem = useAppSelector(selectUnitSystem);
  const records = listTicketRecords(useAppSelector(selectRecordsBySessionId)[session.id] ?? []);
  if (records.length === 0) return null;
  return (
    <AchievementCard
      heading={records.length > 1 ? `${records.length} records` : 'Record'}
      title={getSessionTitle(session)}
      subtitle={formatDay(session.localDate, today)}
      value={formatTicketSet(records[0].set, unitSystem)}
      valueLabel={records[0].exerciseName}
      onPress={onPress}
    />
  );
}
