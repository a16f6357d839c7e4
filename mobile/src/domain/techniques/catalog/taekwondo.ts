import type { ArtCatalog } from './art-catalog';

export const TAEKWONDO_CATALOG: ArtCatalog = {
  landedLabel: 'Scored',
  concededLabel: 'Hit by',
  concededCountLabel: 'Taken',
  hasStriking: true,
  hasGroundwork: false,
  roundSec: 120,
  commonTechniques: ['Roundhouse kick', 'Cut kick', 'Side kick', 'Axe kick', 'Back kick', 'Punch'],
  positions: [
    'Open stance',
    'Closed stance',
    'Clinch',
    'Edge of the mat',
    'Against a front leg',
    'Under pressure',
  ],
  categories: [
    {
      key: 'kicks',
      label: 'Kicks',
      techniques: [
        ['Front kick', 'ap chagi'],
        ['Roundhouse kick', 'dollyo chagi', 'turning kick'],
        ['Side kick', 'yeop chagi'],
        ['Axe kick', 'naeryeo chagi'],
        ['Push kick', 'mireo chagi'],
        ['Cut kick'],
        ['Hook kick', 'huryeo chagi'],
        ['Crescent kick'],
        ['Double kick', 'narae chagi'],
      ],
    },
    {
      key: 'spins',
      label: 'Spins',
      techniques: [
        ['Back kick', 'dwit chagi'],
        ['Spinning hook kick', 'dwi huryeo chagi'],
        ['Tornado kick', '360 roundhouse'],
        ['Jumping back kick'],
        ['Spinning crescent kick'],
      ],
    },
    {
      key: 'hands',
      label: 'Hands',
      techniques: [
        ['Punch', 'jireugi'],
        ['Backfist', 'deung jumeok'],
        ['Knife hand strike', 'sonnal chigi'],
        ['Elbow strike', 'palgup chigi'],
      ],
    },
    {
      key: 'defence',
      label: 'Defence',
      techniques: [
        ['Low block', 'arae makgi'],
        ['Middle block', 'momtong makgi'],
        ['High block', 'eolgul makgi'],
        ['Cancel', 'leg check'],
        ['Slide back'],
        ['Side step'],
      ],
    },
    {
      key: 'patterns',
      label: 'Patterns',
      techniques: [
        ['Taegeuk'],
        ['Koryo'],
        ['Keumgang'],
        ['Taebaek'],
        ['Chon-Ji'],
        ['Dan-Gun'],
        ['Do-San'],
      ],
    },
  ],
};
