import { groupBy, orderBy, uniq } from 'es-toolkit';

import { findActiveCamp, getWeighInDate } from '@/domain/camps/camp';
import {
  computeWeightProgress,
  formatBodyWeight,
  listCampWeighIns,
} from '@/domain/camps/weight-progress';
import { formatDay } from '@/domain/dates/format';
import { countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { getArtLabel } from '@/domain/ranks/arts';
import { listPromotions } from '@/domain/ranks/promotions';
import { describeRank, resolveRank } from '@/domain/ranks/ranks';
import { describeLastDrilled, describeUsage } from '@/domain/skills/labels';
import type { SkillItem } from '@/domain/skills/skill-list';
import { getLevelName } from '@/domain/skills/skills';
import { listCurrentRecords } from '@/domain/strength/personal-records';
import { describeRecord } from '@/domain/strength/trend';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import { getWeightUnit } from '@/domain/units/weight';

import type { ContextSources } from './context';
import { formatFullDay, joinFacts } from './section';

export function listCampLines(sources: ContextSources): string[] {
  const { today } = sources;
  const camp = findActiveCamp(sources.camps, today);
  if (!camp) return [];
  const unit = getWeightUnit(sources.unitSystem);
  const weighIns = listCampWeighIns(sources.weighIns, camp).reverse();
  const weeklyRate = computeWeightProgress(camp, weighIns.at(0), today)?.weeklyRate;
  const overview = joinFacts([
    camp.name,
    getArtLabel(camp.art),
    `Event ${formatFullDay(camp.eventDate)}`,
    `${formatCount(countDaysBetween(today, camp.eventDate), 'day')} left`,
    camp.targetWeightKg !== null && `Target ${formatBodyWeight(camp.targetWeightKg, unit)}`,
    weeklyRate && `Needs ${formatNumber(weeklyRate.percent, 1)}% of body weight a week`,
    `Official weigh-in ${formatDay(getWeighInDate(camp), today)}`,
  ]);
  return [
    overview,
    ...weighIns.map(
      ({ date, weightKg }) =>
        `Weigh-in ${formatDay(date, today)}: ${formatBodyWeight(weightKg, unit)}`,
    ),
  ];
}

function describeLevel({ technique }: SkillItem, today: LocalDate): string | null {
  const [current, previous] = (technique.skill?.levelHistory ?? []).slice(-2).reverse();
  if (!current) return null;
  const change = previous ? `, was ${getLevelName(previous.level)}` : '';
  return `${getLevelName(current.level)} since ${formatDay(current.date, today)}${change}`;
}

/** Focus skills first, then those with a level, then the most recently drilled. */
export function listSkillLines({ skillsByArt, today }: ContextSources): string[] {
  return orderBy(
    [...skillsByArt].flatMap(([art, items]) => items.map((item) => ({ ...item, art }))),
    [
      ({ technique }) => Number(technique.skill?.isFocus ?? false),
      ({ level }) => Number(level !== null),
      ({ stats }) => stats.lastDrilledDate ?? '',
    ],
    ['desc', 'desc', 'desc'],
  ).map((item) =>
    joinFacts([
      `${item.technique.name} (${getArtLabel(item.art)})`,
      item.technique.skill?.isFocus && 'Focus',
      describeLevel(item, today),
      describeUsage(item.art, item.stats),
      describeLastDrilled(item.stats, today),
    ]),
  );
}

export function listRankLines({ belts, today }: ContextSources): string[] {
  return uniq(belts.map(({ art }) => art))
    .flatMap((art) => listPromotions(belts, art).slice(-1))
    .map((belt) =>
      joinFacts([
        getArtLabel(belt.art),
        describeRank(resolveRank(belt), belt.stripeCount),
        `Awarded ${formatDay(belt.awardedAt, today)}`,
      ]),
    );
}

/** One line for each exercise, the most recent record first. */
export function listRecordLines({ personalRecords, unitSystem, today }: ContextSources): string[] {
  const records = orderBy(listCurrentRecords(personalRecords), ['achievedAt'], ['desc']);
  return Object.values(groupBy(records, ({ exerciseId }) => exerciseId)).map((group) =>
    joinFacts([
      group[0].exerciseName,
      ...group.map(
        (record) =>
          `${describeRecord(record, unitSystem)} on ${formatDay(record.localDate, today)}`,
      ),
    ]),
  );
}
