import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Section } from '@/components/layout/section';
import { LIMITS } from '@/types/limits.generated';

import type { CombatFormValues } from './combat-form';
import { TechniqueChips } from './technique-chips';

export function TechniquesField(): ReactElement {
  const { field } = useController<CombatFormValues, 'techniques'>({ name: 'techniques' });
  const discipline = useWatch<CombatFormValues, 'discipline'>({ name: 'discipline' });
  return (
    <Section title="Techniques">
      <TechniqueChips
        art={discipline}
        use="drilled"
        values={field.value}
        maxCount={LIMITS.TrainingSession.techniques.maxItems}
        onChange={field.onChange}
      />
    </Section>
  );
}
