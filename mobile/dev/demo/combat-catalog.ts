// What the demo athlete drills, lands and concedes. Repeats make an item more frequent.

export interface DemoArt {
  drilled: string[];
  landed: string[];
  conceded: string[];
  texts: string[];
}

export interface DemoPartner {
  name: string;
  art: keyof typeof DEMO_ARTS;
  rank?: string;
  note?: string;
  /** From 0 to 1: how often this partner gets the better of a round. */
  difficulty: number;
}

export const DEMO_ARTS = {
  bjj: {
    drilled: [
      'Knee cut',
      'Knee cut',
      'Arm drag',
      'Body lock',
      'Toreando',
      'Back escape',
      'Triangle',
      'Armbar',
      'Kimura',
      'Rear naked choke',
      'Single leg',
      'Butterfly sweep',
      'Knee shield',
      'Guard retention',
      'Mount',
      'Back take',
      'Side control escape',
      'Guillotine',
    ],
    landed: [
      'Armbar',
      'Armbar',
      'Rear naked choke',
      'Rear naked choke',
      'Kimura',
      'Arm triangle',
      'Guillotine',
      'Knee cut',
      'Knee cut',
      'Body lock',
      'Arm drag',
      'Toreando',
    ],
    conceded: [
      'Triangle',
      'Triangle',
      'Triangle',
      'Kimura',
      'Kimura',
      'Rear naked choke',
      'Armbar',
      'Guillotine',
      'Straight ankle lock',
    ],
    texts: [
      'Elbow drifted out on the pass. Keep it inside the knee.',
      'Lost the underhook in half guard both times.',
      'The pass works once the far shoulder is pinned.',
      'Win the grips first. Everything was easier after that.',
      'Stayed flat too long under side control. Frame early.',
      'Good pace, but held my breath in the scrambles.',
      'Stood up to open the guard and kept my posture.',
      'Turned the wrong way escaping the back.',
    ],
  },
  muay_thai: {
    drilled: [
      'Teep',
      'Low kick',
      'Body kick',
      'Switch kick',
      'Kick check',
      'Straight knee',
      'Clinch sweep',
      'Jab',
      'Horizontal elbow',
      'Catch and sweep',
    ],
    landed: ['Teep', 'Teep', 'Low kick', 'Low kick', 'Body kick', 'Jab', 'Straight knee'],
    conceded: ['Body kick', 'Body kick', 'Cross', 'Low kick', 'Clinch sweep'],
    texts: [
      'Right hand drops after the kick.',
      'Kept the range well for two rounds, then got walked down.',
      'Checked late. Keep less weight on the lead leg.',
      'Lost inside control in the clinch every time.',
    ],
  },
  wrestling: {
    drilled: ['Single leg', 'Double leg', 'Snap down', 'Sprawl', 'Stand-up', 'Russian tie'],
    landed: ['Single leg', 'Snap down', 'Go-behind'],
    conceded: ['Double leg', 'High crotch', 'Ankle pick'],
    texts: ['Shot from too far out. Set it up with the hands.', 'Head stayed up on the finish.'],
  },
} satisfies Record<string, DemoArt>;

export const DEMO_PARTNERS: DemoPartner[] = [
  {
    name: 'Marcus',
    art: 'bjj',
    rank: 'purple',
    difficulty: 0.65,
    note: 'Long legs, plays collar sleeve. Pass to his left.',
  },
  { name: 'Ana', art: 'bjj', rank: 'blue', difficulty: 0.4 },
  { name: 'Dev', art: 'bjj', rank: 'white', difficulty: 0.2, note: 'Sore right shoulder.' },
  { name: 'Priya', art: 'bjj', rank: 'brown', difficulty: 0.8 },
  { name: 'Tom', art: 'bjj', rank: 'blue', difficulty: 0.5 },
  { name: 'João', art: 'bjj', rank: 'black', difficulty: 0.95 },
  { name: 'Kat', art: 'bjj', rank: 'white', difficulty: 0.25 },
  { name: 'Niran', art: 'muay_thai', difficulty: 0.7, note: 'Southpaw.' },
  { name: 'Ellie', art: 'muay_thai', difficulty: 0.45 },
  { name: 'Callum', art: 'muay_thai', difficulty: 0.35 },
  { name: 'Ruslan', art: 'wrestling', difficulty: 0.75 },
  { name: 'Ben', art: 'wrestling', difficulty: 0.45 },
];

/** The current level of each rated skill. */
export const DEMO_SKILL_LEVELS: Record<keyof typeof DEMO_ARTS, Record<string, number>> = {
  bjj: {
    'Knee cut': 3,
    'Body lock': 4,
    Toreando: 5,
    'Knee shield': 4,
    'Butterfly sweep': 3,
    'Guard retention': 3,
    Mount: 3,
    'Back take': 3,
    'Single leg': 2,
    'Arm drag': 3,
    'Back escape': 2,
    'Elbow escape': 3,
    Armbar: 4,
    Triangle: 2,
    'Rear naked choke': 4,
    Kimura: 3,
  },
  muay_thai: {
    Teep: 4,
    'Low kick': 3,
    Jab: 3,
    'Kick check': 2,
    'Straight knee': 2,
    'Clinch sweep': 1,
    'Horizontal elbow': 1,
  },
  wrestling: { 'Single leg': 2, 'Snap down': 3, Sprawl: 3, 'Stand-up': 2 },
};

export const DEMO_FOCUS_NOTES: Record<string, string> = {
  'Knee cut': 'Underhook first, head low on the far side, then slide.',
  'Back escape': 'Two hands on the choking arm. Get the head to the mat before the hips.',
  'Kick check': 'Turn the shin out and return a kick straight away.',
};
