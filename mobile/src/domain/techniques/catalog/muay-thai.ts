import type { ArtCatalog } from './art-catalog';

export const MUAY_THAI_CATALOG: ArtCatalog = {
  landedLabel: 'Landed',
  concededLabel: 'Hit by',
  hasStriking: true,
  commonTechniques: ['Teep', 'Low kick', 'Body kick', 'Jab', 'Straight knee', 'Clinch sweep'],
  positions: [
    'Clinch',
    'On the ropes',
    'Kicking range',
    'Punching range',
    'Against a southpaw',
    'Under pressure',
  ],
  categories: [
    {
      key: 'punches',
      label: 'Punches',
      techniques: [
        ['Jab', 'mat na'],
        ['Cross', 'straight', 'mat trong'],
        ['Hook', 'lead hook', 'mat wiang san'],
        ['Uppercut', 'mat soi dao'],
        ['Overhand'],
        ['Body shot'],
        ['Superman punch', 'kradot chok'],
      ],
    },
    {
      key: 'kicks',
      label: 'Kicks',
      techniques: [
        ['Teep', 'push kick', 'front kick', 'thip'],
        ['Side teep'],
        ['Low kick', 'leg kick', 'te kha'],
        ['Inside low kick'],
        ['Body kick', 'roundhouse', 'te tat'],
        ['Switch kick'],
        ['Head kick', 'high kick'],
        ['Question mark kick'],
        ['Spinning heel kick', 'chorakhe fat hang'],
        ['Axe kick'],
      ],
    },
    {
      key: 'knees',
      label: 'Knees',
      techniques: [
        ['Straight knee', 'khao trong', 'knee'],
        ['Diagonal knee', 'khao chiang'],
        ['Curving knee', 'khao khong'],
        ['Flying knee', 'khao loi'],
        ['Switch knee'],
      ],
    },
    {
      key: 'elbows',
      label: 'Elbows',
      techniques: [
        ['Horizontal elbow', 'sok tat', 'elbow'],
        ['Uppercut elbow', 'sok ngat'],
        ['Slashing elbow', 'sok ti'],
        ['Spear elbow', 'sok phung'],
        ['Spinning elbow', 'sok klap'],
      ],
    },
    {
      key: 'clinch',
      label: 'Clinch',
      techniques: [
        ['Double collar tie', 'plum', 'Thai clinch'],
        ['Inside control', 'pummelling'],
        ['Clinch turn'],
        ['Clinch sweep', 'dump'],
        ['Body lock'],
        ['Clinch escape'],
      ],
    },
    {
      key: 'defence',
      label: 'Defence',
      techniques: [
        ['Kick check', 'check', 'shin block'],
        ['Kick catch'],
        ['Catch and sweep'],
        ['Lean back'],
        ['Long guard'],
        ['Teep parry'],
      ],
    },
  ],
};
