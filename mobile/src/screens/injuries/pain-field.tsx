import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ScalePicker } from '@/components/controls/scale-picker';
import { Section } from '@/components/layout/section';
import { INJURY_PENALTY, PENALTY_PAIN_THRESHOLD } from '@/domain/readiness/score';
import { LIMITS } from '@/types/limits.generated';

export function PainField(): ReactElement {
  const { field } = useController<{ pain: number }>({ name: 'pain' });
  const hasPenalty = field.value >= PENALTY_PAIN_THRESHOLD;
  return (
    <Section
      title="Pain"
      detail={hasPenalty ? `Readiness -${INJURY_PENALTY}` : `${field.value} of 10`}
      detailColor={hasPenalty ? 'amber' : 'displayDim'}
    >
      <ScalePicker
        label="Pain"
        {...LIMITS.PainEntry.pain}
        value={field.value}
        onChange={field.onChange}
      />
    </Section>
  );
}
