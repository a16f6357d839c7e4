import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { DateRow } from '@/components/pickers/date-row';
import type { LocalDate } from '@/domain/dates/local-date';
import { getMinResolutionDate, resolveInjury } from '@/domain/injuries/injury';
import { buildUpsert } from '@/domain/records/changes';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import type { Injury } from '@/types/records';

interface ResolutionDateCardProps {
  injury: Injury;
  today: LocalDate;
}

/** Backdates a resolution, which ends the readiness penalty of the days since. */
export function ResolutionDateCard({ injury, today }: ResolutionDateCardProps): ReactElement {
  const writer = useRecordWriter();
  return (
    <Card>
      <DateRow
        label="Ended"
        value={injury.resolvedAt}
        minDate={getMinResolutionDate(injury)}
        maxDate={today}
        onChange={(date) => writer.save([buildUpsert('injury', resolveInjury(injury, date))])}
      />
    </Card>
  );
}
