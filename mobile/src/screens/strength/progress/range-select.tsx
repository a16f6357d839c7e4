import type { ReactElement } from 'react';

import { ChipSelect } from '@/components/controls/chip-select';
import { TREND_RANGES, type TrendRange } from '@/domain/strength/trend';

const OPTIONS = (Object.keys(TREND_RANGES) as TrendRange[]).map((value) => ({
  value,
  label: TREND_RANGES[value].label,
}));

export function RangeSelect(props: {
  value: TrendRange;
  onChange: (range: TrendRange) => void;
}): ReactElement {
  return <ChipSelect label="Period" options={OPTIONS} {...props} />;
}
