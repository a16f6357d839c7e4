import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Line, Rect } from 'react-native-svg';

import type { Rank } from '@/domain/ranks/rank-catalog';
import { BELT_COLORS, BELT_SHADING } from '@/theme/belt-colors';

const STITCH_PITCH = 7;
const BLOCK_PERCENT = 15;
const BLOCK_OFFSETS = [15, 45, 75];
const TWIST_COUNT = 24;

interface BeltFabricProps {
  rank: Rank;
  height: number;
}

/** The cloth with its pattern, as SVG elements: stitched for a belt, twisted for an armband. */
export function BeltFabric({ rank, height }: BeltFabricProps): ReactElement {
  const { color, pattern, shape } = rank;
  const stroke = color === 'black' ? BELT_SHADING.lightStitch : BELT_SHADING.darkStitch;
  const rowCount = Math.round(height / STITCH_PITCH);
  const twistPercent = 100 / TWIST_COUNT;
  return (
    <>
      <Rect width="100%" height="100%" fill={BELT_COLORS[color].fill} />
      {pattern?.kind === 'line' ? (
        <Rect y="36%" width="100%" height="28%" fill={BELT_COLORS[pattern.color].fill} />
      ) : null}
      {pattern?.kind === 'blocks'
        ? BLOCK_OFFSETS.map((x) => (
            <Rect
              key={x}
              x={`${x}%`}
              width={`${BLOCK_PERCENT}%`}
              height="100%"
              fill={BELT_COLORS[pattern.color].fill}
            />
          ))
        : null}
      {shape === 'armband'
        ? range(TWIST_COUNT).map((index) => (
            <Line
              key={index}
              x1={`${index * twistPercent}%`}
              x2={`${(index + 1.5) * twistPercent}%`}
              y1={height}
              y2={0}
              stroke={stroke}
              strokeWidth={height / 14}
            />
          ))
        : range(1, rowCount).map((index) => (
            <Line
              key={index}
              x2="100%"
              y1={(index * height) / rowCount}
              y2={(index * height) / rowCount}
              stroke={stroke}
              strokeDasharray={[4, 2]}
            />
          ))}
    </>
  );
}
