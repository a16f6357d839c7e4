import { compact } from 'es-toolkit';

import type { Schemas } from '@/types/records';

import type { ArtCatalog, TechniqueCategory } from './art-catalog';
import { BJJ_CATALOG } from './bjj';
import { BOXING_CATALOG } from './boxing';
import { JUDO_CATALOG } from './judo';
import { KARATE_CATALOG } from './karate';
import { MMA_CATALOG } from './mma';
import { MUAY_THAI_CATALOG } from './muay-thai';
import { TAEKWONDO_CATALOG } from './taekwondo';
import { WRESTLING_CATALOG } from './wrestling';

/** Holds custom techniques until the athlete gives them a category. */
export const OTHER_CATEGORY: TechniqueCategory = { key: 'other', label: 'Other', techniques: [] };

const CATALOGS = new Map([
  ['bjj', BJJ_CATALOG],
  ['mma', MMA_CATALOG],
  ['muay_thai', MUAY_THAI_CATALOG],
  ['boxing', BOXING_CATALOG],
  ['wrestling', WRESTLING_CATALOG],
  ['judo', JUDO_CATALOG],
  ['karate', KARATE_CATALOG],
  ['taekwondo', TAEKWONDO_CATALOG],
]);

const FALLBACK_CATALOG: ArtCatalog = {
  landedLabel: 'Landed',
  concededLabel: 'Caught by',
  concededCountLabel: 'Caught',
  hasStriking: true,
  hasGroundwork: true,
  roundSec: 180,
  commonTechniques: [],
  positions: [],
  categories: ['Strikes', 'Throws', 'Ground', 'Defence', 'Forms'].map((label) => ({
    key: label.toLowerCase(),
    label,
    techniques: [],
  })),
};

/** A custom art has general categories and only custom techniques. */
export function getArtCatalog(art: string): ArtCatalog {
  return CATALOGS.get(art) ?? FALLBACK_CATALOG;
}

/** The categories of `art`, followed by `OTHER_CATEGORY`. */
export function listCategories(art: string): TechniqueCategory[] {
  return [...getArtCatalog(art).categories, OTHER_CATEGORY];
}

export function getCategoryLabel(art: string, categoryKey: string): string {
  return (listCategories(art).find(({ key }) => key === categoryKey) ?? OTHER_CATEGORY).label;
}

export function listSessionTypes(art: string): Schemas['SessionType'][] {
  const { hasStriking, hasGroundwork } = getArtCatalog(art);
  return compact([
    'class',
    'drilling',
    'sparring',
    hasStriking && 'pads',
    hasStriking && 'bag',
    hasGroundwork && 'open_mat',
    'competition',
  ] as const);
}
