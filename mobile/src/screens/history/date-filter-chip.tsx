import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/controls/chip';
import { DateSheet } from '@/components/pickers/date-sheet';
import { formatDate } from '@/domain/dates/format';
import type { LocalDate } from '@/domain/dates/local-date';
import { sliceSessions } from '@/domain/sessions/session';
import { useAppSelector } from '@/store/hooks';
import { selectSessions, selectToday } from '@/store/selectors';

interface DateFilterChipProps {
  lastDate: LocalDate | null;
  onChange: (lastDate: LocalDate | null) => void;
}

/** Starts the history at an earlier day, chosen from a calendar of the days trained. */
export function DateFilterChip({ lastDate, onChange }: DateFilterChipProps): ReactElement {
  const today = useAppSelector(selectToday);
  const sessions = useAppSelector(selectSessions);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={lastDate ? `Up to ${formatDate(lastDate)}` : 'Go to date'}
        icon={CalendarDays}
        isSelected={lastDate !== null}
        onPress={() => (lastDate ? onChange(null) : setIsOpen(true))}
      />
      {isOpen ? (
        <DateSheet
          title="Go to date"
          onDismiss={() => setIsOpen(false)}
          startDate={null}
          minDate={sessions.at(0)?.localDate}
          maxDate={today}
          isMarked={(date) => sliceSessions(sessions, date, date).length > 0}
          onSelect={onChange}
        />
      ) : null}
    </>
  );
}
