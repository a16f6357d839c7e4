import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Pause from 'lucide-react-native/icons/pause';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Row } from '@/components/layout/row';
import { GroupedList } from '@/components/sheet/grouped-list';
import { Sheet } from '@/components/sheet/sheet';
import { ABSENCE_REASON_LABELS, countRangeDays, findConflict } from '@/domain/absences/absence';
import { formatDateRange } from '@/domain/dates/format';
import { formatCount } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Absence } from '@/types/records';

import { AbsenceYearPanel } from './absence-year-panel';

const REASON_ICONS = { vacation: TreePalm, planned: Pause, other: CalendarOff };

export function TimeAwayScreen(): ReactElement {
  const today = useAppSelector(selectToday);
  const absences = useAppSelector((state) => state.records.absence);

  function renderAbsence(absence: Absence): ReactElement {
    const summary = `${ABSENCE_REASON_LABELS[absence.reason]}, ${formatCount(countRangeDays(absence), 'day')}`;
    const hasConflict = findConflict(absences, absence) !== undefined;
    return (
      <Row
        icon={REASON_ICONS[absence.reason]}
        iconColor={absence.endDate < today ? 'muted' : 'blue'}
        title={formatDateRange(absence.startDate, absence.endDate, today)}
        subtitle={hasConflict ? `${summary}. Overlapping days count once.` : summary}
        onPress={() => router.push(`/time-away/edit?id=${absence.id}`)}
      />
    );
  }

  const current = absences.filter(
    ({ startDate, endDate }) => startDate <= today && today <= endDate,
  );
  return (
    <Sheet
      title="Time away"
      layout="fill"
      footer={<Button label="Add time away" onPress={() => router.push('/time-away/edit')} />}
    >
      {absences.length === 0 ? (
        <EmptyState
          icon={TreePalm}
          title="No time away"
          message="Mark a vacation or a break, and your training load skips those days."
        />
      ) : (
        <GroupedList
          header={<AbsenceYearPanel absences={absences} today={today} />}
          groups={[
            { title: 'Away now', items: current },
            { title: 'Upcoming', items: absences.filter(({ startDate }) => startDate > today) },
            { title: 'Past', items: absences.filter(({ endDate }) => endDate < today).reverse() },
          ]}
          getKey={({ id }) => id}
          renderRow={renderAbsence}
        />
      )}
    </Sheet>
  );
}
