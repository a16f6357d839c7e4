import { monthsInYear } from 'date-fns/constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BeltGraphic } from '@/components/belt/belt-graphic';
import { AchievementCard } from '@/components/layout/achievement-card';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Text } from '@/components/text/text';
import { joinLabels } from '@/domain/competitions/labels';
import { countMonthsBetween } from '@/domain/dates/elapsed';
import { formatDate } from '@/domain/dates/format';
import { formatAward } from '@/domain/ranks/promotions';
import type { RankPeriod } from '@/domain/ranks/rank-history';
import { describeRank, formatRankInline } from '@/domain/ranks/ranks';
import { formatHours } from '@/domain/ranks/training-totals';
import { spacing } from '@/theme';
import type { Belt } from '@/types/records';

const MIN_TICKET_MONTH_COUNT = 2;
const MAX_TICKET_MONTH_COUNT = 35;

function editPromotion({ id }: Belt): void {
  router.push(`/belts/edit?id=${id}`);
}

function formatDetails({ instructor, academy, note }: Belt): string {
  return [joinLabels([instructor, academy]), note].filter(Boolean).join('\n');
}

/** Omits the instructor and academy where they repeat those under the rank's ticket. */
function formatStripeDetails(belt: Belt, firstBelt: Belt): string {
  const isRepeated = belt.instructor === firstBelt.instructor && belt.academy === firstBelt.academy;
  const details = isRepeated ? belt.note : formatDetails(belt);
  return [formatDate(belt.awardedAt), details].filter(Boolean).join('\n');
}

/** What the promotion took: the hours at the rank before, or the time where the log has only part. */
function getTicketFigure(
  belt: Belt,
  previousPeriod: RankPeriod | undefined,
): { value: string; valueLabel: string } {
  const yearFigure = { value: formatDate(belt.awardedAt, 'yyyy'), valueLabel: 'Year' };
  if (!previousPeriod) return yearFigure;
  const { rank, firstBelt, endDate, training, lateLogStartDate } = previousPeriod;
  const rankLabel = `at ${formatRankInline(rank)}`;
  if (training.sessionCount > 0 && !lateLogStartDate)
    return { value: formatHours(training), valueLabel: `Hours ${rankLabel}` };

  const monthCount = countMonthsBetween(firstBelt.awardedAt, endDate);
  if (monthCount < MIN_TICKET_MONTH_COUNT) return yearFigure;
  return monthCount > MAX_TICKET_MONTH_COUNT
    ? { value: String(Math.floor(monthCount / monthsInYear)), valueLabel: `Years ${rankLabel}` }
    : { value: String(monthCount), valueLabel: `Months ${rankLabel}` };
}

interface RankAwardsProps {
  period: RankPeriod;
  previousPeriod: RankPeriod | undefined;
}

/** The stripes of one rank, newest first, above the ticket for the rank itself. */
function RankAwards({ period, previousPeriod }: RankAwardsProps): ReactElement {
  const { rank, firstBelt, stripes } = period;
  const details = formatDetails(firstBelt);
  return (
    <>
      {stripes.length > 0 ? (
        <Card>
          {[...stripes].reverse().map(({ belt, training }) => (
            <Row
              key={belt.id}
              leading={<BeltGraphic rank={rank} stripeCount={belt.stripeCount} size="small" />}
              title={formatAward(belt)}
              subtitle={formatStripeDetails(belt, firstBelt)}
              subtitleLineCount={4}
              value={training.sessionCount > 0 ? `${formatHours(training)} h` : undefined}
              onPress={() => editPromotion(belt)}
            />
          ))}
        </Card>
      ) : null}
      <AchievementCard
        heading={previousPeriod || rank.key !== 'white' ? 'Promoted' : 'Started'}
        title={describeRank(rank, firstBelt.stripeCount)}
        subtitle={formatDate(firstBelt.awardedAt)}
        {...getTicketFigure(firstBelt, previousPeriod)}
        onPress={() => editPromotion(firstBelt)}
      />
      {details ? (
        <Text variant="caption" color="muted" numberOfLines={4} style={styles.details}>
          {details}
        </Text>
      ) : null}
    </>
  );
}

export function PromotionTimeline({ periods }: { periods: RankPeriod[] }): ReactElement[] {
  return periods
    .map((period, index) => (
      <RankAwards key={period.firstBelt.id} period={period} previousPeriod={periods[index - 1]} />
    ))
    .reverse();
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
