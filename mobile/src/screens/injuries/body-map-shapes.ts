import type { BodyRegion } from '@/domain/injuries/body-regions';

export const BODY_MAP_WIDTH = 240;
export const BODY_MAP_HEIGHT = 418;
/** Points for each map unit, which makes a target of 40 units 44 points. */
export const BODY_MAP_SCALE = 1.1;

/** Coordinates are in map units, with x = 0 on the body's centre line. */
export interface BodyShape {
  front: BodyRegion;
  /** Defaults to `front`. */
  back?: BodyRegion;
  path: string;
  /** The touch target as [x, y, width, height]. A shape right of the centre is also mirrored. */
  bounds: [number, number, number, number];
}

export const BODY_SHAPES: BodyShape[] = [
  {
    front: 'head',
    path: 'M0 4C11 4 16 12 16 23C16 35 9 45 0 45C-9 45 -16 35 -16 23C-16 12 -11 4 0 4Z',
    bounds: [-34, 0, 68, 44],
  },
  { front: 'neck', path: 'M-8 53H8Q9 64 25 70H-25Q-9 64 -8 53Z', bounds: [-34, 44, 68, 40] },
  {
    front: 'chest',
    back: 'upper_back',
    path: 'M-28 77H28L35 104L32 117H-32L-35 104Z',
    bounds: [-34, 84, 68, 40],
  },
  {
    front: 'ribs',
    back: 'lower_back',
    path: 'M-31 124H31Q25 146 27 163H-27Q-25 146 -31 124Z',
    bounds: [-34, 124, 68, 42],
  },
  { front: 'shoulder', path: 'M35 74C49 72 58 82 58 98L42 101Z', bounds: [34, 54, 86, 40] },
  {
    front: 'upper_arm',
    path: 'M43 108L59 105Q65 118 66 133L53 137Q46 124 43 108Z',
    bounds: [34, 94, 86, 40],
  },
  { front: 'elbow', path: 'M55 144L68 140L77 164L63 169Z', bounds: [44, 134, 76, 40] },
  { front: 'wrist', path: 'M66 175L79 171L85 197L78 199Z', bounds: [52, 174, 68, 40] },
  {
    front: 'hand',
    path: 'M80 206L88 204L100 213L95 216L96 233Q88 238 83 232Q78 219 80 206Z',
    bounds: [52, 214, 68, 44],
  },
  { front: 'hip', back: 'glute', path: 'M3.5 170H28L34 194L3.5 208Z', bounds: [0, 166, 44, 42] },
  {
    front: 'thigh',
    back: 'hamstring',
    path: 'M5 215L35 201C38 225 34 247 30 266H12Z',
    bounds: [0, 208, 52, 50],
  },
  { front: 'knee', path: 'M13 273H29L29 293H14Z', bounds: [0, 258, 90, 40] },
  {
    front: 'shin',
    back: 'calf',
    path: 'M14 300H30C35 315 30 333 27 348H18C14 332 11 315 14 300Z',
    bounds: [0, 298, 90, 40],
  },
  { front: 'ankle', path: 'M19 355H26L26 372H19Z', bounds: [0, 338, 90, 40] },
  { front: 'foot', path: 'M18 379H27Q31 388 40 394H17Z', bounds: [0, 378, 90, 40] },
];
