import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { PaddedCard } from '@/components/layout/card';
import { type Stat, StatGroup } from '@/components/layout/stat-group';
import { formatClock } from '@/domain/dates/format';
import { countWorkingSets, sumVolumeKg } from '@/domain/strength/sets';
import { getElapsedMs, type WorkoutClock } from '@/domain/strength/workout-clock';
import { formatNumber } from '@/domain/text/numbers';
import { convertFromKg, getWeightUnit } from '@/domain/units/weight';
import type { SessionExercise, UnitSystem } from '@/types/records';

import { useNowMs } from './use-now-ms';
import type { WorkoutValues } from './workout-form';

function LiveStats({ clock, stats }: { clock: WorkoutClock; stats: Stat[] }): ReactElement {
  const elapsedSec = Math.floor(getElapsedMs(clock, useNowMs()) / 1000);
  return <StatGroup stats={[{ label: 'Elapsed', value: formatClock(elapsedSec) }, ...stats]} />;
}

export function WorkoutStats({
  exercises,
  unitSystem,
}: {
  exercises: SessionExercise[];
  unitSystem: UnitSystem;
}): ReactElement {
  const [clock, durationMin] = useWatch<WorkoutValues, ['clock', 'durationMin']>({
    name: ['clock', 'durationMin'],
  });
  const unit = getWeightUnit(unitSystem);
  const stats = [
    { label: `Volume, ${unit}`, value: formatNumber(convertFromKg(sumVolumeKg(exercises), unit)) },
    { label: 'Working sets', value: formatNumber(countWorkingSets(exercises)) },
  ];
  return (
    <PaddedCard>
      {clock ? (
        <LiveStats clock={clock} stats={stats} />
      ) : (
        <StatGroup stats={[{ label: 'Minutes', value: formatNumber(durationMin) }, ...stats]} />
      )}
    </PaddedCard>
  );
}
