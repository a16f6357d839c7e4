import { type ReactElement, useMemo } from 'react';

import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { LineChart } from '@/components/charts/line-chart';
import { computeElevationProfile } from '@/domain/routes/elevation';
import type { MeasuredPoint } from '@/domain/routes/measure';
import { formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectUnitSystem } from '@/store/selectors';
import type { UnitSystem } from '@/types/records';

const METRES_PER_FOOT = 0.3048;
const CHART_HEIGHT = 84;
/** The axis spans at least this, so a flat route looks flat. */
const MIN_SPAN_M = 40;

function formatElevation(elevationM: number, unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? `${formatNumber(elevationM)} m`
    : `${formatNumber(elevationM / METRES_PER_FOOT)} ft`;
}

export function ElevationChart({ points }: { points: MeasuredPoint[] }): ReactElement | null {
  const unitSystem = useAppSelector(selectUnitSystem);
  const profile = useMemo(() => computeElevationProfile(points), [points]);
  if (!profile) return null;

  const { gainM, lowestM, highestM, samples } = profile;
  const [gain, lowest, highest] = [gainM, lowestM, highestM].map((elevationM) =>
    formatElevation(elevationM, unitSystem),
  );
  return (
    <ChartPanel title="Elevation" detail={`${gain} climb`}>
      <LineChart
        summary={`Elevation from ${lowest} to ${highest}, ${gain} climbed`}
        points={samples.map(({ distanceM, elevationM }) => ({ x: distanceM, y: elevationM }))}
        yDomain={[lowestM, Math.max(highestM, lowestM + MIN_SPAN_M)]}
        color="blue"
        height={CHART_HEIGHT}
      />
      <PanelCaption title={`Low ${lowest}`} detail={`High ${highest}`} />
    </ChartPanel>
  );
}
