import type { ComponentProps, ReactElement } from 'react';

import { LineChart } from '@/components/charts/line-chart';
import { type Metric, METRICS, type TrendPoint } from '@/domain/strength/trend';
import { useAppSelector } from '@/store/hooks';
import { selectUnitSystem } from '@/store/selectors';

interface TrendChartProps extends Pick<
  ComponentProps<typeof LineChart>,
  'color' | 'height' | 'reference'
> {
  /** At least one. */
  points: TrendPoint[];
  metric: Metric;
}

export function TrendChart({ points, metric, ...props }: TrendChartProps): ReactElement {
  const unitSystem = useAppSelector(selectUnitSystem);
  const { label, format } = METRICS[metric];
  const [first, last] = [points[0], points[points.length - 1]].map(({ value }) =>
    format(value, unitSystem),
  );
  return (
    <LineChart
      summary={`${label} from ${first} to ${last}`}
      points={points.map(({ date, value }) => ({ x: Date.parse(date), y: value }))}
      {...props}
    />
  );
}
