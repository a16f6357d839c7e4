import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Section } from '@/components/layout/section';
import { LIMITS } from '@/types/limits.generated';

import type { CombatFormValues } from './combat-form';
import { TechniqueChips } from './technique-chips';
import { useFormArt } from './use-form-art';

export function TechniquesField(): ReactElement {
  const { field } = useController<CombatFormValues, 'techniques'>({ name: 'techniques' });
  const art = useFormArt();
  return (
    <Section title="Techniques">
      <TechniqueChips
        art={art}
        use="drilled"
        values={field.value}
        maxCount={LIMITS.TrainingSession.techniques.maxItems}
        onChange={field.onChange}
      />
    </Section>
  );
}
