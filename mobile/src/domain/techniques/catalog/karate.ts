import type { ArtCatalog } from './art-catalog';

export const KARATE_CATALOG: ArtCatalog = {
  landedLabel: 'Scored',
  concededLabel: 'Hit by',
  concededCountLabel: 'Taken',
  hasStriking: true,
  hasGroundwork: false,
  roundSec: 180,
  commonTechniques: [
    'Gyaku zuki',
    'Kizami zuki',
    'Mae geri',
    'Mawashi geri',
    'Ura mawashi geri',
    'Ashi barai',
  ],
  positions: [
    'Long range',
    'Close range',
    'Edge of the mat',
    'Against a counter fighter',
    'Under pressure',
  ],
  categories: [
    {
      key: 'punches',
      label: 'Punches',
      techniques: [
        ['Gyaku zuki', 'reverse punch'],
        ['Kizami zuki', 'jab'],
        ['Oi zuki', 'lunge punch'],
        ['Kagi zuki', 'hook punch'],
        ['Ura zuki', 'close punch'],
      ],
    },
    {
      key: 'strikes',
      label: 'Strikes',
      techniques: [
        ['Uraken uchi', 'backfist'],
        ['Shuto uchi', 'knife hand strike'],
        ['Haito uchi', 'ridge hand'],
        ['Empi uchi', 'elbow'],
        ['Tettsui uchi', 'hammer fist'],
      ],
    },
    {
      key: 'kicks',
      label: 'Kicks',
      techniques: [
        ['Mae geri', 'front kick'],
        ['Mawashi geri', 'roundhouse kick'],
        ['Ura mawashi geri', 'hook kick'],
        ['Yoko geri', 'side kick'],
        ['Ushiro geri', 'back kick'],
        ['Hiza geri', 'knee'],
        ['Kakato geri', 'axe kick'],
        ['Ashi barai', 'foot sweep'],
      ],
    },
    {
      key: 'defence',
      label: 'Defence',
      techniques: [
        ['Age uke', 'rising block'],
        ['Soto uke', 'outside block'],
        ['Uchi uke', 'inside block'],
        ['Gedan barai', 'down block'],
        ['Shuto uke', 'knife hand block'],
        ['Tai sabaki', 'evasion'],
      ],
    },
    {
      key: 'kata',
      label: 'Kata',
      techniques: [
        ['Taikyoku'],
        ['Heian', 'Pinan'],
        ['Tekki', 'Naihanchi'],
        ['Bassai dai', 'Passai'],
        ['Kanku dai', 'Kushanku'],
        ['Sanchin'],
        ['Jion'],
      ],
    },
  ],
};
