import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pause from 'lucide-react-native/icons/pause';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout/row';
import { ABSENCE_REASON_LABELS, countRangeDays, findConflict } from '@/domain/absences/absence';
import { formatDateRange } from '@/domain/dates/format';
import { formatCount } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Absence } from '@/types/records';

const REASON_ICONS = { vacation: TreePalm, planned: Pause, other: CalendarOff };

export function AbsenceRow({ absence }: { absence: Absence }): ReactElement {
  const today = useAppSelector(selectToday);
  const conflict = useAppSelector((state) => findConflict(state.records.absence, absence));
  const summary = `${ABSENCE_REASON_LABELS[absence.reason]}, ${formatCount(countRangeDays(absence), 'day')}`;
  return (
    <Row
      icon={REASON_ICONS[absence.reason]}
      iconColor={absence.endDate < today ? 'muted' : 'blue'}
      title={formatDateRange(absence.startDate, absence.endDate, today)}
      subtitle={conflict ? `${summary}. Overlapping days count once.` : summary}
      subtitleLineCount={0}
      onPress={() => router.push(`/time-away/edit?id=${absence.id}`)}
    />
  );
}
