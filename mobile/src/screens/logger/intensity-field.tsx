import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ScalePicker } from '@/components/controls/scale-picker';
import { Section } from '@/components/layout/section';
import { computeSessionLoad } from '@/domain/load/session-load';
import { LIMITS } from '@/types/limits.generated';
import type { TrainingSession } from '@/types/records';

import type { SessionFormValues } from './session-form';

/** The props feed the load estimate that is shown while no intensity is chosen. */
export function IntensityField({
  exercises = [],
  hrZoneSec = null,
}: Partial<Pick<TrainingSession, 'exercises' | 'hrZoneSec'>>): ReactElement {
  const { field } = useController<SessionFormValues, 'intensity'>({ name: 'intensity' });
  const [discipline, durationMin] = useWatch<SessionFormValues, ['discipline', 'durationMin']>({
    name: ['discipline', 'durationMin'],
  });
  const intensity = field.value;
  const load = computeSessionLoad({ discipline, durationMin, intensity, exercises, hrZoneSec });
  return (
    <Section
      title="Intensity"
      detail={`${intensity === null ? 'Estimated load' : 'Load'} ${Math.round(load)}`}
    >
      <ScalePicker
        label="Intensity"
        {...LIMITS.TrainingSession.intensity}
        value={intensity}
        onChange={(level) => field.onChange(level === intensity ? null : level)}
      />
    </Section>
  );
}
