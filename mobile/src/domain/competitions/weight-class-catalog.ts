import { convertToKg, type WeightUnit } from '@/domain/units/weight';
import type { Schemas } from '@/types/records';

export interface WeightClass {
  name: string;
  /** null for an unlimited class. */
  limitKg: number | null;
}

export interface WeightTable {
  /** Such as "Women" or "College". null when the table applies to everyone. */
  group: string | null;
  attire?: Schemas['Attire'];
  classes: WeightClass[];
}

function buildNamedClasses(limits: Record<string, number | null>, unit: WeightUnit): WeightClass[] {
  return Object.entries(limits).map(([name, limit]) => ({
    name,
    limitKg: limit === null ? null : convertToKg(limit, unit),
  }));
}

/** Classes named by their limit. */
function buildNumberedClasses(limits: number[], unit: WeightUnit): WeightClass[] {
  return limits.map((limit) => ({ name: `${limit} ${unit}`, limitKg: convertToKg(limit, unit) }));
}

/** Adds an unlimited class above the last. */
function buildKilogramClasses(limitsKg: number[]): WeightClass[] {
  return [
    ...buildNumberedClasses(limitsKg, 'kg'),
    { name: `Over ${limitsKg.at(-1)} kg`, limitKg: null },
  ];
}

const IBJJF_CLASS_NAMES = [
  'Rooster',
  'Light feather',
  'Feather',
  'Light',
  'Middle',
  'Medium heavy',
  'Heavy',
  'Super heavy',
  'Ultra heavy',
];

function buildIbjjfClasses(limitsKg: number[]): WeightClass[] {
  return [
    ...[...limitsKg, null].map((limitKg, index) => ({ name: IBJJF_CLASS_NAMES[index], limitKg })),
    { name: 'Open class', limitKg: null },
  ];
}

/** Adult and master limits, uniform included. */
export const IBJJF_WEIGHTS: WeightTable[] = [
  {
    group: 'Men',
    attire: 'gi',
    classes: buildIbjjfClasses([57.5, 64, 70, 76, 82.3, 88.3, 94.3, 100.5]),
  },
  {
    group: 'Men',
    attire: 'no_gi',
    classes: buildIbjjfClasses([55.5, 61.5, 67.5, 73.5, 79.5, 85.5, 91.5, 97.5]),
  },
  {
    group: 'Women',
    attire: 'gi',
    classes: buildIbjjfClasses([48.5, 53.5, 58.5, 64, 69, 74, 79.3]),
  },
  {
    group: 'Women',
    attire: 'no_gi',
    classes: buildIbjjfClasses([46.5, 51.5, 56.5, 61.5, 66.5, 71.5, 76.5]),
  },
];

const ABSOLUTE = { name: 'Absolute', limitKg: null };

export const ADCC_WEIGHTS: WeightTable[] = [
  { group: 'Men', classes: [...buildKilogramClasses([66, 77, 88, 99]), ABSOLUTE] },
  { group: 'Women', classes: [...buildKilogramClasses([55, 65]), ABSOLUTE] },
];

const MMA_LIMITS_LB = {
  Atomweight: 105,
  Strawweight: 115,
  Flyweight: 125,
  Bantamweight: 135,
  Featherweight: 145,
  Lightweight: 155,
  'Super lightweight': 165,
  Welterweight: 170,
  'Super welterweight': 175,
  Middleweight: 185,
  'Super middleweight': 195,
  'Light heavyweight': 205,
  Cruiserweight: 225,
  Heavyweight: 265,
  'Super heavyweight': null,
};

export const MMA_WEIGHTS: WeightTable[] = [
  { group: null, classes: buildNamedClasses(MMA_LIMITS_LB, 'lb') },
];

const BOXING_LIMITS_LB = {
  Minimumweight: 105,
  'Light flyweight': 108,
  Flyweight: 112,
  'Super flyweight': 115,
  Bantamweight: 118,
  'Super bantamweight': 122,
  Featherweight: 126,
  'Super featherweight': 130,
  Lightweight: 135,
  'Super lightweight': 140,
  Welterweight: 147,
  'Super welterweight': 154,
  Middleweight: 160,
  'Super middleweight': 168,
  'Light heavyweight': 175,
  Cruiserweight: 200,
  Heavyweight: null,
};

export const BOXING_WEIGHTS: WeightTable[] = [
  { group: null, classes: buildNamedClasses(BOXING_LIMITS_LB, 'lb') },
];

const IFMA_SHARED_LIMITS_KG = [48, 51, 54, 57, 60, 63.5, 67, 71, 75];

export const IFMA_WEIGHTS: WeightTable[] = [
  { group: 'Men', classes: buildKilogramClasses([...IFMA_SHARED_LIMITS_KG, 81, 86, 91]) },
  { group: 'Women', classes: buildKilogramClasses([45, ...IFMA_SHARED_LIMITS_KG]) },
];

export const FREESTYLE_WEIGHTS: WeightTable[] = [
  { group: 'Men', classes: buildNumberedClasses([57, 61, 65, 70, 74, 79, 86, 92, 97, 125], 'kg') },
  { group: 'Women', classes: buildNumberedClasses([50, 53, 55, 57, 59, 62, 65, 68, 72, 76], 'kg') },
];

export const GRECO_ROMAN_WEIGHTS: WeightTable[] = [
  { group: null, classes: buildNumberedClasses([55, 60, 63, 67, 72, 77, 82, 87, 97, 130], 'kg') },
];

const SCHOOL_LIMITS_LB = [106, 113, 120, 126, 132, 138, 144, 150, 157, 165, 175, 190, 215, 285];
const COLLEGE_LIMITS_LB = [125, 133, 141, 149, 157, 165, 174, 184, 197, 285];

export const FOLKSTYLE_WEIGHTS: WeightTable[] = [
  { group: 'School', classes: buildNumberedClasses(SCHOOL_LIMITS_LB, 'lb') },
  { group: 'College', classes: buildNumberedClasses(COLLEGE_LIMITS_LB, 'lb') },
];

export const JUDO_WEIGHTS: WeightTable[] = [
  { group: 'Men', classes: buildKilogramClasses([60, 66, 73, 81, 90, 100]) },
  { group: 'Women', classes: buildKilogramClasses([48, 52, 57, 63, 70, 78]) },
];
