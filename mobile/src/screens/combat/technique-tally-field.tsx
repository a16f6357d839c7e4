import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Stepper } from '@/components/controls/stepper';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { getSideLabel, type NoteSide } from '@/domain/sparring/notes';
import { resolveNames } from '@/domain/techniques/technique-index';
import { useTechniqueIndex } from '@/screens/skills/use-technique-index';
import { LIMITS } from '@/types/limits.generated';

import { TechniqueChips } from './technique-chips';

interface TechniqueTallyFieldProps {
  art: string;
  side: NoteSide;
  /** One item for each occurrence. */
  values: string[];
  onChange: (names: string[]) => void;
}

/** A chip records a technique once, and its stepper records repeats. */
export function TechniqueTallyField({
  art,
  side,
  values,
  onChange,
}: TechniqueTallyFieldProps): ReactElement {
  const names = resolveNames(useTechniqueIndex(art), values);
  const label = getSideLabel(art, side);
  const { maxItems } = LIMITS.SparringNote[side];
  const countName = (name: string): number => names.filter((item) => item === name).length;

  function setCount(name: string, count: number): void {
    onChange(
      uniq(names).flatMap((item) =>
        Array<string>(item === name ? count : countName(item)).fill(item),
      ),
    );
  }

  return (
    <Section title={label}>
      <TechniqueChips
        art={art}
        use={side}
        labelPrefix={label}
        values={names}
        maxCount={maxItems}
        onChange={onChange}
      />
      {names.length > 0 ? (
        <Card>
          {uniq(names).map((name) => (
            <Stepper
              key={name}
              label={name}
              min={0}
              max={countName(name) + maxItems - names.length}
              value={countName(name)}
              formatValue={(count) => `×${count}`}
              onChange={(count) => setCount(name, count)}
            />
          ))}
        </Card>
      ) : null}
    </Section>
  );
}
