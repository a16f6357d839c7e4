import { type ReactElement, useState } from 'react';

import { type ChipOption, ChipSelect } from '@/components/controls/chip-select';
import { Stepper } from '@/components/controls/stepper';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { formatClock } from '@/domain/dates/format';
import {
  buildDistanceStep,
  buildTimeStep,
  getStepUnit,
  type IntervalStep,
} from '@/domain/endurance/intervals';
import { convertFromMetres, convertToMetres } from '@/domain/units/distance';
import { UNIT_LABELS } from '@/domain/units/labels';
import { LIMITS } from '@/types/limits.generated';
import type { DistanceUnit } from '@/types/records';

type Measure = DistanceUnit | 'time' | 'none';

const DEFAULT_DURATION_SEC = 60;
const MIN_DURATION_SEC = 5;
const DISTANCE_STEPPERS = {
  m: { defaultValue: 400, step: 50, min: 1, max: 99_999 },
  yd: { defaultValue: 100, step: 25, min: 1, max: 99_999 },
  km: { defaultValue: 1, step: 0.25, min: 0.25, max: 500 },
  mi: { defaultValue: 1, step: 0.25, min: 0.25, max: 500 },
};

interface IntervalStepFieldsProps {
  label: string;
  step: IntervalStep | null;
  units: DistanceUnit[];
  onChange: (step: IntervalStep) => void;
  /** Makes the step optional. */
  onClear?: () => void;
}

function getMeasure(step: IntervalStep | null, units: DistanceUnit[]): Measure {
  if (step === null) return 'none';
  return step.distanceM === null ? 'time' : getStepUnit(step.distanceM, units);
}

function getTimeIncrementSec(durationSec: number): number {
  if (durationSec < 60) return 5;
  return durationSec < 300 ? 15 : 60;
}

export function IntervalStepFields({
  label,
  step,
  units,
  onChange,
  onClear,
}: IntervalStepFieldsProps): ReactElement {
  const [measure, setMeasure] = useState(() => getMeasure(step, units));
  const options: ChipOption<Measure>[] = [
    { value: 'time', label: 'Time' },
    ...units.map((value) => ({ value, label: UNIT_LABELS[value] })),
    ...(onClear ? [{ value: 'none' as const, label: 'None' }] : []),
  ];

  function changeDistance(distance: number, unit: DistanceUnit): void {
    onChange(buildDistanceStep(convertToMetres(distance, unit)));
  }

  function changeMeasure(nextMeasure: Measure): void {
    setMeasure(nextMeasure);
    if (nextMeasure === 'none') onClear?.();
    else if (nextMeasure === 'time') onChange(buildTimeStep(DEFAULT_DURATION_SEC));
    else changeDistance(DISTANCE_STEPPERS[nextMeasure].defaultValue, nextMeasure);
  }

  return (
    <Section title={label}>
      <ChipSelect
        label={`${label} measured in`}
        options={options}
        value={measure}
        onChange={changeMeasure}
      />
      {step?.durationSec && measure === 'time' ? (
        <Card>
          <Stepper
            label={label}
            min={MIN_DURATION_SEC}
            max={LIMITS.IntervalStep.durationSec.max}
            step={getTimeIncrementSec(step.durationSec)}
            value={step.durationSec}
            formatValue={formatClock}
            onChange={(durationSec) => onChange(buildTimeStep(durationSec))}
          />
        </Card>
      ) : null}
      {step?.distanceM && measure !== 'time' && measure !== 'none' ? (
        <Card>
          <Stepper
            {...DISTANCE_STEPPERS[measure]}
            label={label}
            unit={measure}
            value={convertFromMetres(step.distanceM, measure)}
            // Typing takes whole numbers only, so fractional units use the buttons.
            formatValue={
              DISTANCE_STEPPERS[measure].step < 1 ? (value) => `${value} ${measure}` : undefined
            }
            onChange={(distance) => changeDistance(distance, measure)}
          />
        </Card>
      ) : null}
    </Section>
  );
}
