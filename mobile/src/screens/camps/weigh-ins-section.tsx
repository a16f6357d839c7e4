import { type ReactElement, useState } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { formatBodyWeight } from '@/domain/camps/weight-progress';
import { formatDate, formatRelativeDay } from '@/domain/dates/format';
import type { LocalDate } from '@/domain/dates/local-date';
import { formatChange } from '@/domain/text/numbers';
import { convertFromKg } from '@/domain/units/weight';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Camp } from '@/types/records';

import { useCampWeighIns, useLastCountedWeighIn, useWeightUnit } from './camp-hooks';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

interface WeighInsSectionProps {
  camp: Camp;
  onAdd: () => void;
  onSelect: (date: LocalDate) => void;
}

export function WeighInsSection({
  camp,
  onAdd,
  onSelect,
}: WeighInsSectionProps): ReactElement | null {
  const today = useAppSelector(selectToday);
  const unit = useWeightUnit();
  const weighIns = [...useCampWeighIns(camp)].reverse();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const lastCounted = useLastCountedWeighIn(camp);
  const first = weighIns.at(-1);
  if (!first) return null;

  const totalChangeKg = (lastCounted ?? first).weightKg - first.weightKg;
  const totalChange = formatChange(convertFromKg(totalChangeKg, unit), 1);
  return (
    <Section title="Weigh-ins" detail="Add" onPressDetail={onAdd}>
      <Card>
        {totalChange ? (
          <Row
            title={`Since ${formatDate(first.date, 'd MMM')}`}
            titleColor="muted"
            value={`${totalChange} ${unit}`}
          />
        ) : null}
        {weighIns.slice(0, rowCount).map(({ id, date, weightKg }, index) => {
          const differenceKg = weightKg - (weighIns.at(index + 1)?.weightKg ?? weightKg);
          return (
            <Row
              key={id}
              title={formatRelativeDay(date, today)}
              detail={formatChange(convertFromKg(differenceKg, unit), 1) ?? undefined}
              value={formatBodyWeight(weightKg, unit)}
              onPress={() => onSelect(date)}
            />
          );
        })}
        {weighIns.length > rowCount ? (
          <Row
            title="Show earlier weigh-ins"
            titleColor="accent"
            hasChevron={false}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        ) : null}
      </Card>
    </Section>
  );
}
