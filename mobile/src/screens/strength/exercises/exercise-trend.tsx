import { maxBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { ChipSelect } from '@/components/controls/chip-select';
import { DisplayText } from '@/components/text/display-text';
import { Text } from '@/components/text/text';
import { formatDate } from '@/domain/dates/format';
import type { ExerciseHistory } from '@/domain/strength/exercise-history';
import {
  buildTrend,
  chooseDefaultRange,
  formatTrendChange,
  listMetrics,
  type Metric,
  METRICS,
  sliceTrend,
  type TrendRange,
} from '@/domain/strength/trend';
import { useAppSelector } from '@/store/hooks';
import { selectToday, selectUnitSystem } from '@/store/selectors';

import { RangeSelect } from '../progress/range-select';
import { TrendChart } from '../progress/trend-chart';

const MAX_METRIC_COUNT = 3;

export function ExerciseTrend({ history }: { history: ExerciseHistory }): ReactElement | null {
  const today = useAppSelector(selectToday);
  const unitSystem = useAppSelector(selectUnitSystem);
  const [selectedMetric, setSelectedMetric] = useState<Metric | null>(null);
  const [selectedRange, setSelectedRange] = useState<TrendRange | null>(null);
  const metrics = listMetrics(history).slice(0, MAX_METRIC_COUNT);
  const metric = metrics.find((item) => item === selectedMetric) ?? metrics.at(0);
  if (!metric) return null;

  const { label, format } = METRICS[metric];
  const allPoints = buildTrend(history, metric);
  const range = selectedRange ?? chooseDefaultRange([allPoints], today);
  const points = sliceTrend(allPoints, range, today);
  const [first, latest] = [points.at(0), points.at(-1)];
  const best = maxBy(points, (point) => point.value);
  return (
    <>
      {metrics.length > 1 ? (
        <ChipSelect
          label="Measure"
          options={metrics.map((value) => ({ value, label: METRICS[value].label }))}
          value={metric}
          onChange={setSelectedMetric}
        />
      ) : null}
      <ChartPanel title={label} detail={formatTrendChange(points, metric, unitSystem) ?? undefined}>
        {first && latest && best ? (
          <>
            <DisplayText size="large">{format(latest.value, unitSystem)}</DisplayText>
            <TrendChart
              points={points}
              metric={metric}
              reference={{
                y: best.value,
                label: `Best ${format(best.value, unitSystem)}`,
                color: 'gold',
              }}
            />
            <PanelCaption
              title={formatDate(first.date)}
              detail={first === latest ? '' : formatDate(latest.date)}
            />
          </>
        ) : (
          <Text color="muted">No sets in this period. Choose a longer one.</Text>
        )}
      </ChartPanel>
      <RangeSelect value={range} onChange={setSelectedRange} />
    </>
  );
}
