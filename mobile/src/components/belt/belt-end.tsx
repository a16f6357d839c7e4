import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { Rank } from '@/domain/ranks/rank-catalog';
import { BELT_COLORS } from '@/theme/belt-colors';

// Percentages of the belt's length.
const BAR_START = 62;
const BAR_LENGTH = 27;
const BAR_PADDING = 3.2;
const BORDER_WIDTH = 2.2;
const MAX_STRIPE_PITCH = 4.3;
const STRIPE_FILL_RATIO = 0.58;

interface BeltEndProps {
  rank: Rank;
  stripeCount: number;
}

function Band({ x, width, fill }: { x: number; width: number; fill: string }): ReactElement {
  return <Rect x={`${x}%`} width={`${width}%`} height="100%" fill={fill} />;
}

/** The rank bar and its stripes, as SVG elements. */
export function BeltEnd({ rank, stripeCount }: BeltEndProps): ReactElement {
  const { barColor, hasBarBorders, stripeColor } = rank;
  const pitch = Math.min(MAX_STRIPE_PITCH, (BAR_LENGTH - BAR_PADDING * 1.5) / stripeCount);
  const borderOffsets = hasBarBorders ? [BAR_START - BORDER_WIDTH, BAR_START + BAR_LENGTH] : [];
  return (
    <>
      {barColor ? (
        <Band x={BAR_START} width={BAR_LENGTH} fill={BELT_COLORS[barColor].fill} />
      ) : null}
      {borderOffsets.map((x) => (
        <Band key={x} x={x} width={BORDER_WIDTH} fill={BELT_COLORS.white.fill} />
      ))}
      {stripeColor
        ? range(stripeCount).map((index) => (
            <Band
              key={index}
              x={BAR_START + BAR_PADDING + index * pitch}
              width={pitch * STRIPE_FILL_RATIO}
              fill={BELT_COLORS[stripeColor].fill}
            />
          ))
        : null}
    </>
  );
}
