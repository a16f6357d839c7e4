import type { ReactElement } from 'react';

import { type Bar, BarList } from '@/components/charts/bar-list';
import { ChartPanel } from '@/components/charts/chart-panel';
import { formatPace, getPaceConvention } from '@/domain/endurance/pace';
import { computeSplits, type MeasuredPoint } from '@/domain/routes/measure';
import { formatNumber } from '@/domain/text/numbers';
import {
  convertFromMetres,
  convertToMetres,
  getDefaultDistanceUnit,
} from '@/domain/units/distance';
import { useAppSelector } from '@/store/hooks';
import { selectUnitSystem } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

const MAX_SPLIT_COUNT = 22;
const SPLIT_MULTIPLES = [1, 2, 5, 10, 20, 50, 100];
const SWIM_SPLIT_LENGTH = 100;
/** Bars start at this share of the slowest speed, so that small differences show. */
const BASELINE_RATIO = 0.8;

interface SplitsChartProps {
  session: TrainingSession;
  points: MeasuredPoint[];
}

export function SplitsChart({ session, points }: SplitsChartProps): ReactElement | null {
  const unitSystem = useAppSelector(selectUnitSystem);
  const unit = getDefaultDistanceUnit(session.discipline, unitSystem);
  const convention = getPaceConvention(session, unitSystem);
  const isSwim = session.discipline === 'swimming';
  const totalM = points[points.length - 1].distanceM;
  const splitLengthM =
    SPLIT_MULTIPLES.map((multiple) =>
      convertToMetres(multiple * (isSwim ? SWIM_SPLIT_LENGTH : 1), unit),
    ).find((lengthM) => totalM / lengthM <= MAX_SPLIT_COUNT) ?? totalM;
  const splits = computeSplits(points, splitLengthM);
  if (splits.length < 2) return null;

  const speedsMps = splits.map(({ distanceM, durationSec }) => distanceM / durationSec);
  const fastestIndex = speedsMps.indexOf(Math.max(...speedsMps));
  const baselineMps = Math.min(...speedsMps) * BASELINE_RATIO;
  const bars = splits.map(({ distanceM }, index): Bar => {
    const endDistance = convertFromMetres(index * splitLengthM + distanceM, unit);
    return {
      label: formatNumber(endDistance, isSwim ? 0 : 1),
      value: speedsMps[index] - baselineMps,
      valueLabel: formatPace(speedsMps[index], convention),
      color: index === fastestIndex ? 'green' : 'blue',
    };
  });
  return (
    <ChartPanel title={`Splits, ${unit}`} detail={convention.unit}>
      <BarList bars={bars} />
    </ChartPanel>
  );
}
