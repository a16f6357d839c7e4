import type { ArtCatalog } from './art-catalog';

export const BOXING_CATALOG: ArtCatalog = {
  landedLabel: 'Landed',
  concededLabel: 'Hit by',
  hasStriking: true,
  commonTechniques: ['Jab', 'Cross', 'Lead hook', 'Rear uppercut', 'One-two', 'Liver shot'],
  positions: [
    'On the ropes',
    'In the corner',
    'Inside',
    'Long range',
    'Against a southpaw',
    'Under pressure',
  ],
  categories: [
    {
      key: 'punches',
      label: 'Punches',
      techniques: [
        ['Jab'],
        ['Cross', 'straight right', 'straight left'],
        ['Lead hook', 'hook', 'left hook'],
        ['Rear hook', 'right hook'],
        ['Lead uppercut'],
        ['Rear uppercut', 'uppercut'],
        ['Overhand'],
        ['Body jab'],
        ['Body cross'],
        ['Liver shot', 'body hook', 'shovel hook'],
      ],
    },
    {
      key: 'combos',
      label: 'Combos',
      techniques: [
        ['One-two', '1-2', 'jab cross'],
        ['Double jab', '1-1'],
        ['Jab, cross, hook', '1-2-3'],
        ['Double jab, cross', '1-1-2'],
        ['Hook, cross', '3-2'],
        ['Uppercut, hook', '6-3'],
        ['Body to head'],
      ],
    },
    {
      key: 'counters',
      label: 'Counters',
      techniques: [
        ['Check hook'],
        ['Pull counter'],
        ['Slip and cross'],
        ['Catch and shoot'],
        ['Counter jab'],
        ['Roll and hook'],
      ],
    },
    {
      key: 'defence',
      label: 'Defence',
      techniques: [
        ['Slip'],
        ['Roll', 'bob and weave'],
        ['Parry'],
        ['High guard', 'block'],
        ['Shoulder roll', 'Philly shell'],
        ['Pull back'],
      ],
    },
    {
      key: 'footwork',
      label: 'Footwork',
      techniques: [
        ['Pivot'],
        ['Step and drag'],
        ['L step'],
        ['Pendulum step'],
        ['Cutting off the ring'],
        ['Shift', 'stance switch'],
      ],
    },
    {
      key: 'ringcraft',
      label: 'Ringcraft',
      techniques: [
        ['Feint'],
        ['Clinch', 'tie-up'],
        ['Framing'],
        ['Infighting', 'inside fighting'],
        ['Rope escape'],
      ],
    },
  ],
};
