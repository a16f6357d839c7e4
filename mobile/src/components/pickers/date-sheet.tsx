import type { ReactElement } from 'react';

import { ModalSheet } from '../sheet/modal-sheet';
import { MonthCalendar, type MonthCalendarProps } from './month-calendar';

interface DateSheetProps extends MonthCalendarProps {
  title: string;
  onDismiss: () => void;
}

/** A calendar that closes when a day is chosen. */
export function DateSheet({ title, onDismiss, onSelect, ...props }: DateSheetProps): ReactElement {
  return (
    <ModalSheet title={title} onDismiss={onDismiss}>
      <MonthCalendar
        {...props}
        onSelect={(date) => {
          onDismiss();
          onSelect(date);
        }}
      />
    </ModalSheet>
  );
}
