import {
  ADCC_WEIGHTS,
  BOXING_WEIGHTS,
  FOLKSTYLE_WEIGHTS,
  FREESTYLE_WEIGHTS,
  GRECO_ROMAN_WEIGHTS,
  IBJJF_WEIGHTS,
  IFMA_WEIGHTS,
  JUDO_WEIGHTS,
  MMA_WEIGHTS,
  type WeightTable,
} from './weight-class-catalog';

export interface Ruleset {
  /** Stored in `Competition.ruleset`. */
  name: string;
  /** How a match is won or lost. */
  methods: string[];
  drawMethods: string[];
  ageGroups: string[];
  weightTables: WeightTable[];
  /** null when a match is one continuous period. */
  roundLabel: 'Round' | 'Period' | null;
  /** false for a fight card, where an athlete has one bout. */
  hasBracket: boolean;
  hasNegativeScores?: boolean;
  /** Offered after `BRACKET_STAGES`. */
  extraStages?: string[];
}

/** Methods that end a match early by the winner's action. */
export const FINISH_METHODS = [
  'Submission',
  'Technical submission',
  'KO',
  'TKO',
  'Retirement',
  'Fall',
  'Technical fall',
  'Technical superiority',
  'Ippon',
];

export const BRACKET_STAGES = [
  'First round',
  'Round of 16',
  'Quarter-final',
  'Semi-final',
  'Bronze match',
  'Final',
];
export const CARD_STAGES = ['Prelims', 'Main card', 'Main event', 'Title fight'];

const JUDGES_DECISIONS = ['Unanimous decision', 'Split decision', 'Majority decision'];
const JUDGES_DRAWS = ['Unanimous draw', 'Split draw', 'Majority draw', 'Technical draw'];
const GENERAL_AGE_GROUPS = ['Youth', 'Junior', 'Senior', 'Masters'];
const MASTER_GROUPS = [1, 2, 3, 4, 5, 6, 7].map((level) => `Master ${level}`);

const TOURNAMENT = {
  drawMethods: [],
  ageGroups: GENERAL_AGE_GROUPS,
  weightTables: [],
  roundLabel: null,
  hasBracket: true,
};
const FIGHT_CARD = {
  drawMethods: JUDGES_DRAWS,
  ageGroups: [],
  roundLabel: 'Round' as const,
  hasBracket: false,
};
const AMATEUR_STRIKING = {
  ...TOURNAMENT,
  methods: ['KO', 'TKO', 'Points', 'Retirement', 'Disqualification'],
  roundLabel: 'Round' as const,
};
const OLYMPIC_WRESTLING = {
  ...TOURNAMENT,
  methods: ['Fall', 'Technical superiority', 'Points', 'Injury', 'Disqualification'],
  roundLabel: 'Period' as const,
  extraStages: ['Pool', 'Repechage'],
};
const MMA_CARD = {
  ...FIGHT_CARD,
  methods: [
    'KO',
    'TKO',
    'Submission',
    'Technical submission',
    ...JUDGES_DECISIONS,
    'Technical decision',
    'Disqualification',
  ],
  weightTables: MMA_WEIGHTS,
};
const THAI_CARD = {
  ...FIGHT_CARD,
  methods: ['KO', 'TKO', 'Points', 'Disqualification'],
  drawMethods: ['Points'],
  weightTables: BOXING_WEIGHTS,
};

export const OPEN_RULESET: Ruleset = {
  ...TOURNAMENT,
  name: 'Open rules',
  methods: ['Points', 'Decision', 'Submission', 'KO', 'TKO', 'Disqualification'],
  roundLabel: 'Round',
};

/** The first ruleset of each art is its default. */
export const RULESETS_BY_ART = new Map<string, Ruleset[]>([
  [
    'bjj',
    [
      {
        ...TOURNAMENT,
        name: 'IBJJF',
        methods: [
          'Submission',
          'Points',
          'Advantages',
          'Penalties',
          'Referee decision',
          'Stoppage',
          'Disqualification',
        ],
        ageGroups: ['Youth', 'Juvenile', 'Adult', ...MASTER_GROUPS],
        weightTables: IBJJF_WEIGHTS,
      },
      {
        ...TOURNAMENT,
        name: 'ADCC',
        hasNegativeScores: true,
        methods: ['Submission', 'Points', 'Referee decision', 'Disqualification'],
        ageGroups: ['Youth', 'Adult', 'Masters'],
        weightTables: ADCC_WEIGHTS,
      },
      {
        ...TOURNAMENT,
        name: 'Submission only',
        methods: ['Submission', 'Overtime', 'Referee decision', 'Disqualification'],
        drawMethods: ['Time limit'],
        ageGroups: ['Youth', 'Adult', 'Masters'],
      },
    ],
  ],
  [
    'mma',
    [
      { ...MMA_CARD, name: 'Amateur' },
      { ...MMA_CARD, name: 'Unified rules' },
      { ...MMA_CARD, name: 'Amateur tournament', hasBracket: true },
    ],
  ],
  [
    'muay_thai',
    [
      { ...THAI_CARD, name: 'Full Thai rules' },
      { ...THAI_CARD, name: 'Amateur' },
      { ...THAI_CARD, name: 'K-1' },
      { ...AMATEUR_STRIKING, name: 'IFMA', weightTables: IFMA_WEIGHTS },
    ],
  ],
  [
    'boxing',
    [
      {
        ...FIGHT_CARD,
        name: 'Professional',
        methods: [
          'KO',
          'TKO',
          'Retirement',
          'Points',
          ...JUDGES_DECISIONS,
          'Technical decision',
          'Disqualification',
        ],
        weightTables: BOXING_WEIGHTS,
      },
      {
        ...AMATEUR_STRIKING,
        name: 'Amateur',
        methods: ['KO', 'TKO', 'Retirement', ...JUDGES_DECISIONS, 'Disqualification'],
      },
    ],
  ],
  [
    'wrestling',
    [
      { ...OLYMPIC_WRESTLING, name: 'Freestyle', weightTables: FREESTYLE_WEIGHTS },
      { ...OLYMPIC_WRESTLING, name: 'Greco-Roman', weightTables: GRECO_ROMAN_WEIGHTS },
      {
        ...OLYMPIC_WRESTLING,
        name: 'Folkstyle',
        weightTables: FOLKSTYLE_WEIGHTS,
        extraStages: ['Consolation', 'Dual meet'],
        methods: [
          'Fall',
          'Technical fall',
          'Major decision',
          'Decision',
          'Injury',
          'Disqualification',
        ],
      },
    ],
  ],
  [
    'judo',
    [
      {
        ...TOURNAMENT,
        name: 'IJF',
        weightTables: JUDO_WEIGHTS,
        extraStages: ['Pool', 'Repechage'],
        methods: ['Ippon', 'Waza-ari', 'Golden score', 'Hansoku-make'],
      },
    ],
  ],
  [
    'karate',
    [
      { ...TOURNAMENT, name: 'Kumite', methods: ['Points', 'Decision', 'Disqualification'] },
      { ...TOURNAMENT, name: 'Kata', methods: ['Points', 'Decision'] },
    ],
  ],
  [
    'taekwondo',
    [
      { ...AMATEUR_STRIKING, name: 'Sparring' },
      { ...TOURNAMENT, name: 'Patterns', methods: ['Points', 'Decision'] },
    ],
  ],
]);
