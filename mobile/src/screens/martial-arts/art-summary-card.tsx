import { capitalize } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeltGraphic } from '@/components/belt/belt-graphic';
import { ChartPanel } from '@/components/charts/chart-panel';
import { Touchable } from '@/components/controls/touchable';
import { Card, PaddedCard } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { StatGroup } from '@/components/layout/stat-group';
import { DisplayText } from '@/components/text/display-text';
import { Text } from '@/components/text/text';
import { formatRecord, getFinishNouns, joinLabels } from '@/domain/competitions/labels';
import { hasRecord } from '@/domain/competitions/match-stats';
import { formatElapsed } from '@/domain/dates/elapsed';
import { getArtLabel, getHoursLabel, getRankNoun } from '@/domain/ranks/arts';
import { formatStripeCount } from '@/domain/ranks/ranks';
import { formatHours } from '@/domain/ranks/training-totals';
import { formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectArtMatchStats, selectArtTraining, selectRankHistory } from '@/store/martial-arts';
import { spacing } from '@/theme';

import { getArtHref } from './use-art';

function UnrankedSummary({ art }: { art: string }): ReactElement {
  const training = useAppSelector((state) => selectArtTraining(state, art));
  const stats = useAppSelector((state) => selectArtMatchStats(state, art));
  return (
    <>
      {getRankNoun(art) === 'belt' ? (
        <Card>
          <Row
            leading={<BeltGraphic rank={null} size="small" />}
            title="Add your belt"
            onPress={() => router.push(getArtHref('/belts/edit', art))}
          />
        </Card>
      ) : null}
      <Touchable onPress={() => router.push(getArtHref('/competitions', art))}>
        <ChartPanel title={`${getArtLabel(art)} record`} detail={stats.draw > 0 ? 'W–L–D' : 'W–L'}>
          <DisplayText size="score" color={hasRecord(stats) ? 'displayText' : 'displayDim'}>
            {formatRecord(stats)}
          </DisplayText>
          <StatGroup
            stats={[
              { label: getHoursLabel(art), value: formatHours(training) },
              { label: 'Sessions', value: formatNumber(training.sessionCount) },
              { label: capitalize(getFinishNouns(art)[1]), value: formatNumber(stats.finishCount) },
            ]}
          />
        </ChartPanel>
      </Touchable>
    </>
  );
}

/** The current rank, or the record and hours for an art without one. */
export function ArtSummaryCard({ art }: { art: string }): ReactElement {
  const period = useAppSelector((state) => selectRankHistory(state, art)).at(-1);
  const training = useAppSelector((state) => selectArtTraining(state, art));
  if (!period) return <UnrankedSummary art={art} />;

  const { rank, firstBelt, latestBelt, endDate } = period;
  return (
    <Touchable onPress={() => router.push(getArtHref('/belts', art))}>
      <PaddedCard>
        <BeltGraphic rank={rank} stripeCount={latestBelt.stripeCount} />
        <View style={styles.figures}>
          <View style={styles.rank}>
            <Text variant="title" numberOfLines={2}>
              {rank.title}
            </Text>
            <Text variant="caption" color="muted">
              {joinLabels([
                formatStripeCount(rank, latestBelt.stripeCount),
                formatElapsed(firstBelt.awardedAt, endDate),
              ])}
            </Text>
          </View>
          <View>
            <Text variant="title" align="right">
              {formatHours(training)}
            </Text>
            <Text variant="caption" color="muted" align="right">
              {getHoursLabel(art)}
            </Text>
          </View>
        </View>
      </PaddedCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  rank: { flex: 1 },
});
