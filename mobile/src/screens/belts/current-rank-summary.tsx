import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeltGraphic } from '@/components/belt/belt-graphic';
import { SegmentMeter } from '@/components/charts/segment-meter';
import { PaddedCard } from '@/components/layout/card';
import { StatGroup } from '@/components/layout/stat-group';
import { Text } from '@/components/text/text';
import { formatElapsed } from '@/domain/dates/elapsed';
import { formatDate } from '@/domain/dates/format';
import { computeMinimumTime, type MinimumTime } from '@/domain/ranks/minimum-time';
import type { RankPeriod } from '@/domain/ranks/rank-history';
import { describeRank, formatRankInline } from '@/domain/ranks/ranks';
import { formatHours } from '@/domain/ranks/training-totals';
import { formatNumber } from '@/domain/text/numbers';
import { spacing } from '@/theme';

const SEGMENT_HEIGHT = 12;

function CaptionLine({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Text variant="label">{title}</Text>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </View>
  );
}

function MinimumTimeMeter({ label, unit, elapsedCount, requiredCount }: MinimumTime): ReactElement {
  const isMet = elapsedCount >= requiredCount;
  const progress = isMet
    ? `${elapsedCount} ${unit}s`
    : `${elapsedCount} of ${requiredCount} ${unit}s`;
  const detail = isMet ? `IBJJF minimum of ${requiredCount} met` : label;
  return (
    <View style={styles.meter}>
      <CaptionLine title={progress} detail={detail} />
      <SegmentMeter
        label={`${detail}: ${progress}`}
        litCount={elapsedCount}
        segmentCount={requiredCount}
        segmentHeight={SEGMENT_HEIGHT}
        color={isMet ? 'green' : 'text'}
      />
    </View>
  );
}

function TrainingCard({ period }: { period: RankPeriod }): ReactElement {
  const { rank, stripes, training, trainingSinceLatest, lateLogStartDate } = period;
  const stats = compact([
    { label: `Hours at ${formatRankInline(rank)}`, value: formatHours(training) },
    { label: 'Sessions', value: formatNumber(training.sessionCount) },
    stripes.length > 0 && {
      label: `Hours since ${rank.stripeKind}`,
      value: formatHours(trainingSinceLatest),
    },
  ]);
  return (
    <PaddedCard>
      <StatGroup stats={stats} />
      {lateLogStartDate ? (
        <Text variant="caption" color="muted">
          {`Since your log began on ${formatDate(lateLogStartDate)}`}
        </Text>
      ) : null}
    </PaddedCard>
  );
}

export function CurrentRankSummary({ period }: { period: RankPeriod }): ReactElement {
  const { rank, firstBelt, latestBelt, endDate, training } = period;
  const minimumTime = computeMinimumTime(period);
  return (
    <>
      <PaddedCard>
        <BeltGraphic rank={rank} stripeCount={latestBelt.stripeCount} />
        {minimumTime ? (
          <MinimumTimeMeter {...minimumTime} />
        ) : (
          <CaptionLine
            title={describeRank(rank, latestBelt.stripeCount)}
            detail={formatElapsed(firstBelt.awardedAt, endDate)}
          />
        )}
      </PaddedCard>
      {training.sessionCount > 0 ? <TrainingCard period={period} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
