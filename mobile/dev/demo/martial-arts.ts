import {
  buildCompetition,
  buildEntry,
  buildMatch,
  type CompetitionEntry,
  type CompetitionMatch,
} from '@/domain/competitions/competition';
import { proposeCompetitionSession } from '@/domain/competitions/competition-session';
import { addDays, type LocalDate, toCalendarDate } from '@/domain/dates/local-date';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { deriveId } from '@/domain/records/ids';
import type { Belt, Competition } from '@/types/records';

import type { DemoContext } from './demo-context';

const PROMOTIONS: [daysAgo: number, rank: string, stripeCount: number, note?: string][] = [
  [1_130, 'white', 0],
  [985, 'white', 1],
  [830, 'white', 2],
  [660, 'white', 3],
  [515, 'white', 4],
  [430, 'blue', 0, 'After an hour of back-to-back rounds.'],
  [300, 'blue', 1],
  [185, 'blue', 2],
  [76, 'blue', 3, 'For the Autumn Open.'],
];

const MIDDLE: Partial<CompetitionEntry> = {
  attire: 'gi',
  ageGroup: 'Adult',
  rank: 'Blue',
  weightClass: 'Middle',
  weightLimitKg: 82.3,
};

function buildBelts(today: LocalDate): Belt[] {
  return PROMOTIONS.map(([daysAgo, rank, stripeCount, note = '']) => ({
    id: deriveId('demo', 'belt', String(daysAgo)),
    art: 'bjj',
    rankSystem: 'bjj_adult',
    rank,
    customColor: null,
    stripeCount,
    awardedAt: addDays(today, -daysAgo),
    instructor: 'Carla Mendes',
    academy: 'Northside Grappling',
    note,
  }));
}

function buildSubmission(
  opponent: string,
  stage: string,
  technique: string,
  endTimeSec: number,
  fields: Partial<CompetitionMatch> = {},
): CompetitionMatch {
  return buildMatch({ opponent, stage, method: 'Submission', technique, endTimeSec, ...fields });
}

function buildDecision(
  opponent: string,
  stage: string,
  ownScore: number,
  opponentScore: number,
): CompetitionMatch {
  const outcome = ownScore > opponentScore ? 'win' : 'loss';
  const method = ownScore === opponentScore ? 'Advantages' : 'Points';
  return buildMatch({ opponent, stage, outcome, method, ownScore, opponentScore });
}

function buildCompetitions(today: LocalDate): Competition[] {
  const buildEvent = (name: string, daysAgo: number, fields: Partial<Competition>): Competition =>
    buildCompetition({
      id: deriveId('demo', 'competition', name),
      name,
      date: addDays(today, -daysAgo),
      art: 'bjj',
      ...fields,
    });
  return [
    buildEvent('City Championship', 468, {
      location: 'Leeds',
      entries: [
        buildEntry({
          ...MIDDLE,
          rank: 'White',
          weighInKg: 80.9,
          placement: 2,
          matches: [
            buildMatch({ outcome: 'bye', stage: 'Round of 16' }),
            buildSubmission('P. Whelan', 'Quarter-final', 'Armbar', 201),
            buildDecision('M. Ferreira', 'Semi-final', 5, 2),
            buildSubmission('J. Okafor', 'Final', 'Triangle', 244, { outcome: 'loss' }),
          ],
        }),
      ],
    }),
    buildEvent('Spring No-Gi Cup', 265, {
      location: 'Birmingham',
      entries: [
        buildEntry({
          ...MIDDLE,
          attire: 'no_gi',
          weightLimitKg: 79.5,
          weighInKg: 79.2,
          matches: [
            buildSubmission('A. Brandt', 'Round of 16', 'Rear naked choke', 275),
            buildDecision('D. Novak', 'Quarter-final', 0, 3),
          ],
        }),
      ],
    }),
    buildEvent('Riverside Fight Night', 195, {
      art: 'muay_thai',
      location: 'Sheffield',
      entries: [
        buildEntry({
          rank: 'Novice',
          weightClass: '80 kg',
          weightLimitKg: 80,
          weighInKg: 79.6,
          matches: [
            buildMatch({ opponent: 'L. Byrne', method: 'Points', ownScore: 29, opponentScore: 28 }),
          ],
        }),
      ],
    }),
    buildEvent('Autumn Open', 83, {
      location: 'Manchester',
      notes: 'Grips were gone by the open class. Eat between divisions next time.',
      entries: [
        buildEntry({
          ...MIDDLE,
          weighInKg: 81.6,
          placement: 1,
          matches: [
            buildSubmission('R. Silva', 'Quarter-final', 'Armbar', 168),
            buildDecision('T. Lindqvist', 'Semi-final', 7, 2),
            buildSubmission('J. Okafor', 'Final', 'Bow and arrow choke', 252, {
              notes: 'Kept my posture this time. Knee cut, then the back when he turned.',
            }),
          ],
        }),
        buildEntry({
          ...MIDDLE,
          weightClass: 'Open class',
          weightLimitKg: null,
          placement: 3,
          matches: [
            buildDecision('K. Haddad', 'Quarter-final', 4, 0),
            buildDecision('D. Novak', 'Semi-final', 2, 2),
          ],
        }),
      ],
    }),
    buildEvent('Winter Open', -23, { location: 'London', entries: [buildEntry(MIDDLE)] }),
  ];
}

export function buildMartialArtsDemo({ today }: DemoContext): RecordChange[] {
  const competitions = buildCompetitions(today);
  const sessions = competitions
    .filter(({ date }) => date < today)
    .map((competition) => proposeCompetitionSession(competition, toCalendarDate(today)));
  return [
    ...buildBelts(today).map((belt) => buildUpsert('belt', belt)),
    ...competitions.map((competition) => buildUpsert('competition', competition)),
    ...sessions.map((session) => buildUpsert('session', session)),
  ];
}
