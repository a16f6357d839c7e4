import { type ReactElement, useState } from 'react';

import { formatRelativeDay } from '@/domain/dates/format';
import { getLocalDate, type LocalDate } from '@/domain/dates/local-date';
import { useServices } from '@/services/services-context';

import { Row } from '../layout/row';
import { DateSheet } from './date-sheet';

export interface DateRowProps {
  label: string;
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  error?: string;
}

/** A card row that opens a calendar. */
export function DateRow({ label, value, onChange, error, ...bounds }: DateRowProps): ReactElement {
  const today = getLocalDate(useServices().clock.now());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={label}
        subtitle={error}
        subtitleColor="amber"
        value={value ? formatRelativeDay(value, today) : 'Choose'}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <DateSheet
          title={label}
          onDismiss={() => setIsOpen(false)}
          {...bounds}
          startDate={value}
          onSelect={onChange}
        />
      ) : null}
    </>
  );
}
