import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ButtonRow } from '@/components/controls/button-row';
import { FormTextField } from '@/components/form/form-fields';
import { PresetField } from '@/components/form/preset-field';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import type { Ruleset } from '@/domain/competitions/ruleset-catalog';
import { canHaveTechnique, listMethods } from '@/domain/competitions/rulesets';
import { TechniquePickerSheet } from '@/screens/skills/technique-picker-sheet';
import { LIMITS } from '@/types/limits.generated';

import type { MatchValues } from './match-form';

function TechniqueField({ art }: { art: string }): ReactElement {
  const { field } = useController<MatchValues, 'technique'>({ name: 'technique' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Card>
        <Row
          title="Technique"
          value={field.value ?? 'Choose'}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen ? (
        <TechniquePickerSheet
          art={art}
          title="Finishing technique"
          selectedNames={field.value ? [field.value] : []}
          // Choosing the ticked technique clears it.
          onSelect={(name) => field.onChange(name === field.value ? null : name)}
          onDismiss={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

/** How a contested match ended: method, technique, score and time. */
export function ContestFields({ art, ruleset }: { art: string; ruleset: Ruleset }): ReactElement {
  const [outcome, method] = useWatch<MatchValues, ['outcome', 'method']>({
    name: ['outcome', 'method'],
  });
  // The number pad has no minus sign.
  const scoreKeyboard = ruleset.hasNegativeScores ? 'numbers-and-punctuation' : 'number-pad';
  return (
    <>
      <PresetField
        name="method"
        label={outcome === 'no_contest' ? 'Reason' : 'Method'}
        presets={listMethods(ruleset, outcome)}
        {...LIMITS.CompetitionMatch.method}
      />
      {canHaveTechnique(ruleset, outcome, method) ? <TechniqueField art={art} /> : null}
      <Section title="Score">
        <ButtonRow>
          <FormTextField name="ownScore" label="Your score" keyboardType={scoreKeyboard} />
          <FormTextField name="opponentScore" label="Their score" keyboardType={scoreKeyboard} />
        </ButtonRow>
      </Section>
      <Section title="Ended at">
        <ButtonRow>
          {ruleset.roundLabel ? (
            <FormTextField name="endRound" label={ruleset.roundLabel} inputMode="numeric" />
          ) : null}
          <FormTextField name="minutes" label="Minutes" inputMode="numeric" />
          <FormTextField name="seconds" label="Seconds" inputMode="numeric" />
        </ButtonRow>
      </Section>
    </>
  );
}
