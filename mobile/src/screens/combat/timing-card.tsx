import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { buildOptions } from '@/components/controls/chip-select';
import { Notice } from '@/components/feedback/notice';
import { FormChipSelect, FormStepper } from '@/components/form/form-fields';
import { Card } from '@/components/layout/card';
import { formatClock } from '@/domain/dates/format';
import { ATTIRE_LABELS } from '@/domain/sessions/labels';
import { applyRoundPlan, hasUnequalLengths, type Round } from '@/domain/sparring/rounds';
import { DurationField, StartField } from '@/screens/logger/timing-fields';
import { LIMITS } from '@/types/limits.generated';

import { type CombatFormValues, hasAttire } from './combat-form';
import { useFormArt } from './use-form-art';

const MIN_WORK_SEC = 10;
const WORK_STEP_SEC = 30;
const REST_STEP_SEC = 15;

/** Start, duration and rounds. `recordedRounds` are the rounds that the logger opened with. */
export function TimingCard({ recordedRounds }: { recordedRounds: Round[] }): ReactElement {
  const art = useFormArt();
  const roundPlan = useWatch<CombatFormValues, 'roundPlan'>({ name: 'roundPlan' });
  const rounds = applyRoundPlan(recordedRounds, roundPlan);
  const attireField = (
    <FormChipSelect name="attire" label="Attire" options={buildOptions(ATTIRE_LABELS)} isOptional />
  );
  return (
    <>
      <Card>
        <StartField trailing={hasAttire(art) ? attireField : undefined} />
        <DurationField />
        <FormStepper
          name="roundPlan.roundCount"
          label="Rounds"
          min={0}
          max={LIMITS.TrainingSession.rounds.maxItems}
        />
        {rounds.length > 0 ? (
          <FormStepper
            name="roundPlan.workSec"
            label="Round length"
            min={MIN_WORK_SEC}
            max={LIMITS.Round.workSec.max}
            step={WORK_STEP_SEC}
            formatValue={formatClock}
          />
        ) : null}
        {rounds.length > 0 ? (
          <FormStepper
            name="roundPlan.restSec"
            label="Rest"
            {...LIMITS.Round.restSec}
            step={REST_STEP_SEC}
            formatValue={formatClock}
          />
        ) : null}
      </Card>
      {hasUnequalLengths(rounds) ? (
        <Notice
          tone="info"
          title="Rounds kept as recorded"
          message={`${rounds.map(({ workSec }) => formatClock(workSec)).join(', ')}. Changing the round length makes them equal.`}
        />
      ) : null}
    </>
  );
}
