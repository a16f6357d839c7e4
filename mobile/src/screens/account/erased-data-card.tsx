import { type ReactElement, useMemo } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { summarizeData } from '@/domain/account/data-summary';
import { formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';

export function ErasedDataCard(): ReactElement {
  const records = useAppSelector((state) => state.records);
  const unsyncedCount = useAppSelector((state) => state.queue.length);
  const groups = useMemo(() => summarizeData(records), [records]);
  return (
    <Card>
      {groups.map(({ label, count }) => (
        <Row key={label} title={label} value={formatNumber(count)} />
      ))}
      {unsyncedCount > 0 ? (
        <Row
          title="Changes not yet synced"
          titleColor="amber"
          value={formatNumber(unsyncedCount)}
        />
      ) : null}
      <Row title="Gym, watch and health links" value="All" />
    </Card>
  );
}
