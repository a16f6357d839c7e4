import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Chip } from '@/components/controls/chip';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { formatTimeOfDay } from '@/domain/dates/format';
import { buildSessionStart, getStartMinuteOfDay } from '@/domain/sessions/start-time';
import { DurationField, StartField } from '@/screens/logger/timing-fields';
import { useServices } from '@/services/services-context';

import { resolveTiming, type WorkoutValues } from './workout-form';

/** The running clock, or the start and duration of a workout that is entered afterwards. */
export function WorkoutTiming(): ReactElement {
  const form = useFormContext<WorkoutValues>();
  const workoutClock = useWatch<WorkoutValues, 'clock'>({ name: 'clock' });
  const { clock } = useServices();

  function stopClock(): void {
    const { start, durationMin } = resolveTiming(form.getValues(), clock.now().getTime());
    form.setValue('start', start);
    form.setValue('durationMin', durationMin);
    form.setValue('canStartClock', false);
    form.setValue('clock', null);
  }

  if (!workoutClock) {
    return (
      <Card>
        <StartField />
        <DurationField />
      </Card>
    );
  }
  const startMinute = getStartMinuteOfDay(buildSessionStart(new Date(workoutClock.startMs)));
  return (
    <Card>
      <Row
        icon={Timer}
        title={`Started ${formatTimeOfDay(startMinute)}`}
        subtitle="Timed from your first set"
        trailing={<Chip label="Set time" onPress={stopClock} />}
      />
    </Card>
  );
}
