import { range, uniq } from 'es-toolkit';

import { addDays, countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import { deriveId } from '@/domain/records/ids';
import { buildSession } from '@/domain/sessions/session';
import { buildLocalStart } from '@/domain/sessions/start-time';
import { getOrBuildSkill } from '@/domain/skills/skills';
import { buildSparringNote } from '@/domain/sparring/notes';
import { buildPartner } from '@/domain/sparring/partners';
import { getArtCatalog } from '@/domain/techniques/catalog';
import { buildTechniqueIndex } from '@/domain/techniques/technique-index';
import type { Skill, SparringNote, TrainingSession } from '@/types/records';

import {
  DEMO_ARTS,
  DEMO_FOCUS_NOTES,
  DEMO_PARTNERS,
  DEMO_SKILL_LEVELS,
  type DemoPartner,
} from './combat-catalog';
import type { DemoContext } from './demo-context';

type ClassPlan = Pick<TrainingSession, 'attire' | 'sessionType' | 'durationMin'> & {
  discipline: DemoPartner['art'];
  minuteOfDay: number;
  workSec: number;
};

const BJJ_CLASS: ClassPlan = {
  discipline: 'bjj',
  attire: 'gi',
  sessionType: 'class',
  durationMin: 90,
  minuteOfDay: 18 * 60 + 30,
  workSec: 300,
};
const NO_GI_CLASS: ClassPlan = { ...BJJ_CLASS, attire: 'no_gi' };
const OPEN_MAT: ClassPlan = {
  ...NO_GI_CLASS,
  sessionType: 'open_mat',
  durationMin: 75,
  minuteOfDay: 11 * 60,
  workSec: 360,
};
const MUAY_THAI_CLASS: ClassPlan = {
  ...BJJ_CLASS,
  discipline: 'muay_thai',
  attire: null,
  durationMin: 60,
  workSec: 180,
};
const WRESTLING_CLASS: ClassPlan = { ...MUAY_THAI_CLASS, discipline: 'wrestling' };

const ATTENDANCE_RATE = 6 / 7;
const COMPETITION_DAYS_AGO = 83;
const LAPSED_TECHNIQUE = { name: 'Elbow escape', minDaysAgo: 63 };

function getPartnerId(name: string): string {
  return deriveId('demo', 'partner', name);
}

function buildNote(
  { random, today, firstDate }: DemoContext,
  partner: DemoPartner,
  date: LocalDate,
): SparringNote {
  const { landed, conceded, texts } = DEMO_ARTS[partner.art];
  const { positions, hasStriking } = getArtCatalog(partner.art);
  // The athlete improves over the 18 months.
  const progress = countDaysBetween(firstDate, date) / countDaysBetween(firstDate, today);
  const difficulty = partner.difficulty + 0.15 - progress * 0.25;
  const pickNames = (names: string[], probability: number): string[] =>
    range(2).flatMap(() => (random.getBoolean(probability) ? random.pickItem(names) : []));
  return buildSparringNote({
    partnerId: getPartnerId(partner.name),
    partnerName: partner.name,
    roundCount: random.pickItem([1, 1, 2]),
    text: random.getBoolean(0.55) ? random.pickItem(texts) : '',
    landed: pickNames(landed, (1 - difficulty) * 0.7),
    conceded: pickNames(conceded, difficulty * 0.6),
    troublePositions: random.getBoolean(0.3) ? [random.pickItem(positions.slice(0, 4))] : [],
    contactLevel: hasStriking ? random.pickItem(['light', 'light', 'medium'] as const) : null,
  });
}

function buildClass(
  context: DemoContext,
  date: LocalDate,
  { minuteOfDay, workSec, ...plan }: ClassPlan,
): TrainingSession {
  const { random, today } = context;
  const daysAgo = countDaysBetween(date, today);
  const artPartners = DEMO_PARTNERS.filter(({ art }) => art === plan.discipline);
  const partners = uniq(range(random.getInteger(1, 3)).map(() => random.pickItem(artPartners)));
  const hasLapsedTechnique = plan.discipline === 'bjj' && daysAgo >= LAPSED_TECHNIQUE.minDaysAgo;
  const drilled = [
    ...DEMO_ARTS[plan.discipline].drilled,
    ...(hasLapsedTechnique ? [LAPSED_TECHNIQUE.name] : []),
  ];
  const drillCount = plan.sessionType === 'open_mat' ? 1 : 3;
  const roundCount = random.getInteger(5, 6);
  const isFromWatch = daysAgo < 120 && plan.attire === 'no_gi';
  return buildSession({
    ...buildLocalStart(date, minuteOfDay),
    ...plan,
    intensity: random.getInteger(5, 8),
    rounds: range(roundCount).map(() => ({
      workSec,
      restSec: 60,
      avgHr: isFromWatch ? random.getInteger(148, 174) : null,
    })),
    techniques: uniq(range(drillCount).map(() => random.pickItem(drilled))),
    sparringNotes: partners.map((partner) => buildNote(context, partner, date)),
    tags: daysAgo < 35 && random.getBoolean(0.4) ? ['Comp prep'] : [],
    ...(isFromWatch && {
      source: 'watch',
      avgHr: random.getInteger(132, 146),
      hrZoneSec: [0.13, 0.25, 0.32, 0.21, 0.06].map((share) =>
        Math.round(share * plan.durationMin * random.getInteger(52, 60)),
      ),
    }),
  });
}

function buildSessions(context: DemoContext): TrainingSession[] {
  const { listTrainingDates, random, today } = context;
  const schedule = [
    ['Mon', [BJJ_CLASS]],
    ['Wed', [MUAY_THAI_CLASS, MUAY_THAI_CLASS, MUAY_THAI_CLASS, WRESTLING_CLASS]],
    ['Thu', [NO_GI_CLASS]],
    ['Sat', [OPEN_MAT]],
  ] as const;
  const competitionDate = addDays(today, -COMPETITION_DAYS_AGO);
  return schedule.flatMap(([weekday, plans]) =>
    listTrainingDates(weekday)
      .filter((date) => date !== competitionDate)
      .filter((date) => date >= addDays(today, -7) || random.getBoolean(ATTENDANCE_RATE))
      .map((date) => buildClass(context, date, random.pickItem(plans))),
  );
}

function buildSkills({ random, today }: DemoContext): Skill[] {
  return Object.entries(DEMO_SKILL_LEVELS).flatMap(([art, levels]) => {
    const index = buildTechniqueIndex(art, []);
    return Object.entries(levels).map(([name, currentLevel]) => ({
      ...getOrBuildSkill(art, index.resolveTechnique(name)),
      levelHistory: range(1, currentLevel + 1).map((level) => ({
        level,
        date: addDays(today, (level - currentLevel) * 110 - random.getInteger(10, 90)),
      })),
      notes: DEMO_FOCUS_NOTES[name] ?? '',
      isFocus: name in DEMO_FOCUS_NOTES,
    }));
  });
}

export function buildCombatDemo(context: DemoContext): RecordChange[] {
  const partners = DEMO_PARTNERS.map(({ name, rank = null, note = '' }) =>
    buildPartner({ id: getPartnerId(name), name, rankSystem: rank && 'bjj_adult', rank, note }),
  );
  return [
    ...partners.map((partner) => buildUpsert('partner', partner)),
    ...buildSkills(context).map((skill) => buildUpsert('skill', skill)),
    ...buildSessions(context).map((session) => buildUpsert('session', session)),
  ];
}
