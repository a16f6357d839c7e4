import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { formatDay } from '@/domain/dates/format';
import { getEffectiveIntensity } from '@/domain/load/session-load';
import { formatChange, formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

const MEASURES: {
  label: string;
  unit?: string;
  digitCount?: number;
  getValue: (session: TrainingSession) => number;
}[] = [
  { label: 'Load', getValue: (session) => session.load },
  { label: 'Duration', unit: ' min', getValue: (session) => session.durationMin },
  { label: 'Intensity', digitCount: 1, getValue: getEffectiveIntensity },
  { label: 'Rounds', getValue: (session) => session.rounds.length },
];

interface ComparisonSectionProps {
  session: TrainingSession;
  previous: TrainingSession;
}

export function ComparisonSection({ session, previous }: ComparisonSectionProps): ReactElement {
  const today = useAppSelector(selectToday);
  const measures = MEASURES.filter(({ getValue }) => getValue(session) + getValue(previous) > 0);
  return (
    <Section
      title="Against last time"
      detail={formatDay(previous.localDate, today)}
      onPressDetail={() => router.push(`/sessions/${previous.id}`)}
    >
      <Card>
        {measures.map(({ label, unit = '', digitCount, getValue }) => (
          <Row
            key={label}
            title={label}
            detail={`Was ${formatNumber(getValue(previous), digitCount)}${unit}`}
            value={formatChange(getValue(session) - getValue(previous), digitCount) ?? 'Same'}
          />
        ))}
      </Card>
    </Section>
  );
}
