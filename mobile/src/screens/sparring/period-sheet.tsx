import { isEqual } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { ChipSelect } from '@/components/controls/chip-select';
import { Card } from '@/components/layout/card';
import { DateRow } from '@/components/pickers/date-row';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import type { Period } from '@/domain/sparring/note-filter';
import { getRecentPeriod } from '@/domain/sparring/summary';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

const DEFAULT_DAY_COUNT = 30;
const PRESETS = [
  { value: 7, label: '7 days' },
  { value: DEFAULT_DAY_COUNT, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
];

interface PeriodSheetProps {
  onSelect: (period: Period) => void;
  /** Also called after `onSelect`. */
  onDismiss: () => void;
}

export function PeriodSheet({ onSelect, onDismiss }: PeriodSheetProps): ReactElement {
  const today = useAppSelector(selectToday);
  const [period, setPeriod] = useState(() => getRecentPeriod(today, DEFAULT_DAY_COUNT));
  const preset = PRESETS.find(({ value }) => isEqual(getRecentPeriod(today, value), period));

  function applyPeriod(): void {
    onSelect(period);
    onDismiss();
  }

  return (
    <ModalSheet
      title="Date"
      footer={<Button label="Show notes" onPress={applyPeriod} />}
      onDismiss={onDismiss}
    >
      <ChipSelect
        label="Period"
        options={PRESETS}
        value={preset?.value ?? null}
        onChange={(dayCount) => setPeriod(getRecentPeriod(today, dayCount))}
      />
      <Card>
        <DateRow
          label="From"
          value={period.startDate}
          maxDate={period.endDate}
          onChange={(startDate) => setPeriod({ ...period, startDate })}
        />
        <DateRow
          label="To"
          value={period.endDate}
          minDate={period.startDate}
          maxDate={today}
          onChange={(endDate) => setPeriod({ ...period, endDate })}
        />
      </Card>
    </ModalSheet>
  );
}
