import type { BeltColorName } from '@/domain/ranks/rank-catalog';
import { findRank } from '@/domain/ranks/ranks';

import type { ColorName } from './colors';

/** `label` is the text colour that keeps a contrast of 4.5 on `fill`. */
export const BELT_COLORS: Record<BeltColorName, { fill: string; label: ColorName }> = {
  white: { fill: '#F1EEE6', label: 'onLight' },
  grey: { fill: '#9A9CA1', label: 'onLight' },
  yellow: { fill: '#F2C629', label: 'onLight' },
  orange: { fill: '#F0862B', label: 'onLight' },
  green: { fill: '#17753C', label: 'white' },
  blue: { fill: '#1F55C8', label: 'white' },
  purple: { fill: '#6F35B8', label: 'white' },
  brown: { fill: '#6B4024', label: 'white' },
  red: { fill: '#C81E17', label: 'white' },
  black: { fill: '#161617', label: 'white' },
};

export const BELT_SHADING = {
  highlight: 'rgba(255, 255, 255, 0.16)',
  shadow: 'rgba(0, 0, 0, 0.24)',
  clear: 'rgba(128, 128, 128, 0)',
  darkStitch: 'rgba(0, 0, 0, 0.24)',
  lightStitch: 'rgba(255, 255, 255, 0.14)',
  outline: 'rgba(255, 255, 255, 0.14)',
  /** The empty channel on the dashboard. */
  channel: 'rgba(80, 70, 50, 0.07)',
} as const;

/** Gradients for first, second and third place. */
export const MEDAL_COLORS = {
  gold: ['#FFE9A0', '#E5AE1F'],
  silver: ['#F4F5F7', '#A9ADB5'],
  bronze: ['#F0B98A', '#BF7A40'],
} as const;

/** The colour of a preset rank, for `Avatar`'s ring. */
export function getRankColor(rankSystem: string | null, rank: string | null): string | undefined {
  const color = findRank(rankSystem, rank)?.color;
  return color && BELT_COLORS[color].fill;
}
