import type { LoadSummary } from '@/domain/load/load-summary';
import type { Readiness } from '@/domain/readiness/readiness';
import { BAND_LABELS, type Caution } from '@/domain/readiness/score';
import { BAND_COLORS, type ColorName } from '@/theme';

export const INSUFFICIENT_DATA = 'Insufficient data';

export const CAUTION_LABELS: Record<Caution, string> = {
  headInjury: 'Head injury',
  painfulInjury: 'Injury with pain 6 or more',
  shortSleep: 'Under 5 hours of sleep',
  elevatedRestingHr: 'Resting heart rate well above usual',
};

export function getBandColor({ band }: Readiness): ColorName {
  return band ? BAND_COLORS[band] : 'displayDim';
}

/** "82, Ready", "50, Go easy, load only" or "Insufficient data". */
export function describeReadiness({ score, band, isLoadOnly }: Readiness): string {
  return band
    ? `${score}, ${BAND_LABELS[band]}${isLoadOnly ? ', load only' : ''}`
    : INSUFFICIENT_DATA;
}

export function formatRatio({ ratio, isCalibrating }: LoadSummary): string {
  if (ratio === null) return 'None';
  return isCalibrating ? 'Calibrating' : ratio.toFixed(2);
}
