import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaddedCard } from '@/components/layout/card';
import { StatGroup } from '@/components/layout/stat-group';
import { Text } from '@/components/text/text';
import { formatUncounted, getMatchNoun } from '@/domain/competitions/labels';
import {
  computeFinishRate,
  countMedals,
  hasRecord,
  MEDALS,
} from '@/domain/competitions/match-stats';
import { formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectArtCompetitions, selectArtMatchStats } from '@/store/martial-arts';
import { spacing } from '@/theme';

import { MedalDot } from './badges';

/** Wins, losses, draws, finish rate and medals in one art. */
export function RecordSummary({ art }: { art: string }): ReactElement {
  const stats = useAppSelector((state) => selectArtMatchStats(state, art));
  const competitions = useAppSelector((state) => selectArtCompetitions(state, art));
  const medalCounts = countMedals(competitions.flatMap(({ entries }) => entries));
  const medals = MEDALS.filter((medal) => medalCounts[medal] > 0);
  const finishRate = computeFinishRate(stats);
  const uncounted = formatUncounted(stats);
  return (
    <PaddedCard>
      {hasRecord(stats) ? (
        <StatGroup
          stats={[
            { label: 'Wins', value: formatNumber(stats.win), color: 'green' },
            { label: 'Losses', value: formatNumber(stats.loss) },
            { label: 'Draws', value: formatNumber(stats.draw) },
            {
              label: 'Finish rate',
              value: finishRate === null ? '–' : `${formatNumber(finishRate * 100)}%`,
            },
          ]}
        />
      ) : null}
      {medals.length > 0 ? (
        <View style={styles.medals}>
          {medals.map((medal) => (
            <View key={medal} style={styles.medal}>
              <MedalDot medal={medal} />
              <Text variant="captionBold">{`${medalCounts[medal]} ${medal}`}</Text>
            </View>
          ))}
        </View>
      ) : null}
      {uncounted ? (
        <Text variant="caption" color="muted">{`Not in the record: ${uncounted}`}</Text>
      ) : null}
      {hasRecord(stats) ? null : (
        <Text variant="caption" color="muted">
          {`Open a competition and add each ${getMatchNoun(art)} to build your record.`}
        </Text>
      )}
    </PaddedCard>
  );
}

const styles = StyleSheet.create({
  medals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  medal: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
});
