import { capitalize } from 'es-toolkit';

export const BELT_COLOR_NAMES = [
  'white',
  'grey',
  'yellow',
  'orange',
  'green',
  'blue',
  'purple',
  'brown',
  'red',
  'black',
] as const;

export type BeltColorName = (typeof BELT_COLOR_NAMES)[number];

export interface Rank {
  key: string;
  /** "Blue". */
  name: string;
  /** "Blue belt". */
  title: string;
  shape: 'belt' | 'armband';
  color: BeltColorName;
  /** A second colour: a line along the belt, or alternating blocks. */
  pattern?: { kind: 'line' | 'blocks'; color: BeltColorName };
  /** The sleeve that carries the stripes. */
  barColor?: BeltColorName;
  /** White bands at both ends of the bar, as on a BJJ black belt. */
  hasBarBorders?: boolean;
  /** null when the grade is not shown on the belt. */
  stripeColor: BeltColorName | null;
  stripeKind: 'stripe' | 'degree' | 'dan';
  minStripeCount: number;
  /** The customary maximum. Forms accept more. */
  maxStripeCount: number;
}

export interface RankSystem {
  key: string;
  label: string;
  art: string;
  /** Lowest first. */
  ranks: Rank[];
}

export function buildRank(color: BeltColorName, overrides: Partial<Rank> = {}): Rank {
  const name = overrides.name ?? capitalize(color);
  return {
    key: color,
    name,
    title: `${name} ${overrides.shape ?? 'belt'}`,
    shape: 'belt',
    color,
    stripeColor: ['white', 'yellow'].includes(color) && !overrides.barColor ? 'black' : 'white',
    stripeKind: 'stripe',
    minStripeCount: 0,
    maxStripeCount: 0,
    ...overrides,
  };
}

function buildBjjRank(color: BeltColorName, overrides: Partial<Rank> = {}): Rank {
  return buildRank(color, { barColor: 'black', maxStripeCount: 4, ...overrides });
}

function buildPatternFields(
  color: BeltColorName,
  pattern: NonNullable<Rank['pattern']>,
): Partial<Rank> {
  return {
    key: `${color}_${pattern.color}`,
    name: `${capitalize(color)} and ${pattern.color}`,
    pattern,
  };
}

function buildDegreeFields(minStripeCount: number, maxStripeCount: number): Partial<Rank> {
  return {
    barColor: 'red',
    hasBarBorders: true,
    stripeKind: 'degree',
    minStripeCount,
    maxStripeCount,
  };
}

function buildDanFields(minStripeCount: number, maxStripeCount: number): Partial<Rank> {
  return { stripeKind: 'dan', stripeColor: null, minStripeCount, maxStripeCount };
}

const RED_AND_BLACK = buildPatternFields('red', { kind: 'blocks', color: 'black' });
const RED_AND_WHITE = buildPatternFields('red', { kind: 'blocks', color: 'white' });

export const RANK_SYSTEMS: RankSystem[] = [
  {
    key: 'bjj_adult',
    label: 'BJJ adult',
    art: 'bjj',
    ranks: [
      ...(['white', 'blue', 'purple', 'brown'] as const).map((color) => buildBjjRank(color)),
      buildRank('black', buildDegreeFields(0, 6)),
      buildRank('red', { ...RED_AND_BLACK, ...buildDegreeFields(7, 7) }),
      buildRank('red', { ...RED_AND_WHITE, ...buildDegreeFields(8, 8) }),
      buildRank('red', buildDegreeFields(9, 10)),
    ],
  },
  {
    key: 'bjj_youth',
    label: 'BJJ youth',
    art: 'bjj',
    ranks: [
      buildBjjRank('white'),
      ...(['grey', 'yellow', 'orange', 'green'] as const).flatMap((color) => [
        buildBjjRank(color, buildPatternFields(color, { kind: 'line', color: 'white' })),
        buildBjjRank(color),
        buildBjjRank(color, buildPatternFields(color, { kind: 'line', color: 'black' })),
      ]),
    ],
  },
  {
    key: 'judo',
    label: 'Judo',
    art: 'judo',
    ranks: [
      ...(['white', 'yellow', 'orange', 'green', 'blue', 'brown'] as const).map((color) =>
        buildRank(color),
      ),
      buildRank('black', buildDanFields(1, 5)),
      buildRank('red', { ...RED_AND_WHITE, ...buildDanFields(6, 8) }),
      buildRank('red', buildDanFields(9, 10)),
    ],
  },
  {
    key: 'karate',
    label: 'Karate',
    art: 'karate',
    ranks: [
      ...(['white', 'yellow', 'orange', 'green', 'blue', 'purple', 'brown'] as const).map((color) =>
        buildRank(color, { maxStripeCount: 2 }),
      ),
      buildRank('black', { ...buildDanFields(1, 10), stripeColor: 'yellow' }),
    ],
  },
  {
    key: 'taekwondo',
    label: 'Taekwondo',
    art: 'taekwondo',
    // Ten grades: each colour, then that colour with a stripe of the next.
    ranks: [
      buildRank('white', { maxStripeCount: 1, stripeColor: 'yellow' }),
      buildRank('yellow', { maxStripeCount: 1, stripeColor: 'green' }),
      buildRank('green', { maxStripeCount: 1, stripeColor: 'blue' }),
      buildRank('blue', { maxStripeCount: 1, stripeColor: 'red' }),
      buildRank('red', { maxStripeCount: 1, stripeColor: 'black' }),
      buildRank('black', { ...buildDanFields(1, 9), stripeColor: 'yellow' }),
    ],
  },
  {
    key: 'muay_thai',
    label: 'Armbands',
    art: 'muay_thai',
    ranks: (['white', 'yellow', 'orange', 'green', 'blue', 'brown', 'red', 'black'] as const).map(
      (color) => buildRank(color, { shape: 'armband' }),
    ),
  },
];
