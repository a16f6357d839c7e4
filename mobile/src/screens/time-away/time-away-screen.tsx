import { router } from 'expo-router';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { GroupedList } from '@/components/sheet/grouped-list';
import { Sheet } from '@/components/sheet/sheet';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { AbsenceRow } from './absence-row';
import { AbsenceYearPanel } from './absence-year-panel';

export function TimeAwayScreen(): ReactElement {
  const today = useAppSelector(selectToday);
  const absences = useAppSelector((state) => state.records.absence);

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
          header={
            absences[0].startDate <= today ? (
              <AbsenceYearPanel absences={absences} today={today} />
            ) : undefined
          }
          groups={[
            { title: 'Away now', items: current },
            { title: 'Upcoming', items: absences.filter(({ startDate }) => startDate > today) },
            { title: 'Past', items: absences.filter(({ endDate }) => endDate < today).reverse() },
          ]}
          getKey={({ id }) => id}
          renderRow={(absence) => <AbsenceRow absence={absence} />}
        />
      )}
    </Sheet>
  );
}
