import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeltGraphic } from '@/components/belt/belt-graphic';
import { Touchable } from '@/components/controls/touchable';
import { PaddedCard } from '@/components/layout/card';
import { Text } from '@/components/text/text';
import { joinLabels } from '@/domain/competitions/labels';
import { formatElapsed } from '@/domain/dates/elapsed';
import { getHoursLabel } from '@/domain/ranks/arts';
import type { RankPeriod } from '@/domain/ranks/rank-history';
import { formatStripeCount } from '@/domain/ranks/ranks';
import { formatHours, type TrainingTotals } from '@/domain/ranks/training-totals';
import { useAppSelector } from '@/store/hooks';
import { selectArtTraining, selectRankHistory } from '@/store/martial-arts';
import { spacing } from '@/theme';

import { LogSessionRow } from './log-session-row';
import { UnrankedSummary } from './unranked-summary';
import { getArtHref } from './use-art';

interface RankCardProps {
  period: RankPeriod;
  training: TrainingTotals;
}

function RankCard({ period, training }: RankCardProps): ReactElement {
  const { rank, firstBelt, latestBelt, endDate } = period;
  const { art, stripeCount } = latestBelt;
  return (
    <Touchable onPress={() => router.push(getArtHref('/belts', art))}>
      <PaddedCard>
        <BeltGraphic rank={rank} stripeCount={stripeCount} />
        <View style={styles.figures}>
          <View style={styles.rank}>
            <Text variant="title" numberOfLines={3}>
              {rank.title}
            </Text>
            <Text variant="caption" color="muted">
              {joinLabels([
                formatStripeCount(rank, stripeCount),
                formatElapsed(firstBelt.awardedAt, endDate),
              ])}
            </Text>
          </View>
          {training.sessionCount > 0 ? (
            <View>
              <Text variant="title" align="right">
                {formatHours(training)}
              </Text>
              <Text variant="caption" color="muted" align="right">
                {getHoursLabel(art)}
              </Text>
            </View>
          ) : null}
        </View>
      </PaddedCard>
    </Touchable>
  );
}

/** The current rank, or the record and hours for an art without one. */
export function ArtSummaryCard({ art }: { art: string }): ReactElement {
  const period = useAppSelector((state) => selectRankHistory(state, art)).at(-1);
  const training = useAppSelector((state) => selectArtTraining(state, art));
  return (
    <>
      {period ? <RankCard period={period} training={training} /> : <UnrankedSummary art={art} />}
      {training.sessionCount === 0 ? <LogSessionRow art={art} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  rank: { flex: 1 },
});
