import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates/local-date';

import { Button } from '../controls/button';
import { Stepper } from '../controls/stepper';
import { Card } from '../layout/card';
import { ModalSheet } from '../sheet/modal-sheet';
import { MonthCalendar } from './month-calendar';

interface DateTimeSheetProps {
  title: string;
  date: LocalDate;
  minuteOfDay: number;
  maxDate?: LocalDate;
  onChange: (date: LocalDate, minuteOfDay: number) => void;
  onDismiss: () => void;
}

export function DateTimeSheet({
  title,
  date,
  minuteOfDay,
  maxDate,
  onChange,
  onDismiss,
}: DateTimeSheetProps): ReactElement {
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  return (
    <ModalSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={onDismiss} />}
    >
      <Card>
        <Stepper
          label="Hour"
          min={0}
          max={23}
          value={hour}
          onChange={(next) => onChange(date, next * 60 + minute)}
        />
        <Stepper
          label="Minute"
          min={0}
          max={59}
          step={5}
          value={minute}
          onChange={(next) => onChange(date, hour * 60 + next)}
        />
      </Card>
      <MonthCalendar
        startDate={date}
        maxDate={maxDate}
        onSelect={(next) => onChange(next, minuteOfDay)}
      />
    </ModalSheet>
  );
}
