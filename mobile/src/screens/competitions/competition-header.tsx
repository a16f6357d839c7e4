import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChartPanel } from '@/components/charts/chart-panel';
import { AchievementCard } from '@/components/layout/achievement-card';
import { DisplayText } from '@/components/text/display-text';
import { PageTitle } from '@/components/text/page-title';
import { Text } from '@/components/text/text';
import { isUpcoming, listMatches } from '@/domain/competitions/competition';
import {
  formatCountdown,
  formatRecord,
  getFinishNouns,
  joinLabels,
} from '@/domain/competitions/labels';
import {
  computeMatchStats,
  findBestPlacement,
  getMedal,
  hasRecord,
} from '@/domain/competitions/match-stats';
import { formatDate } from '@/domain/dates/format';
import { getArtLabel } from '@/domain/ranks/arts';
import { formatCount } from '@/domain/text/numbers';
import { formatOrdinal } from '@/domain/text/ordinal';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { spacing } from '@/theme';
import type { Competition } from '@/types/records';

/** A ticket for a medal. Otherwise the name, with the record or the countdown. */
export function CompetitionHeader({ competition }: { competition: Competition }): ReactElement {
  const today = useAppSelector(selectToday);
  const { name, date, location, art, ruleset, entries } = competition;
  const stats = computeMatchStats(listMatches(competition));
  const placement = findBestPlacement(entries);
  const medal = getMedal(placement);
  const dateLabel = formatDate(date, 'EEE d MMM yyyy');
  const details = joinLabels([getArtLabel(art), ruleset, location]);

  if (placement && medal) {
    const finishes =
      stats.finishCount > 0 && formatCount(stats.finishCount, ...getFinishNouns(art));
    return (
      <>
        <AchievementCard
          heading={capitalize(medal)}
          title={name}
          subtitle={dateLabel}
          value={hasRecord(stats) ? formatRecord(stats) : formatOrdinal(placement)}
          valueLabel={finishes || (hasRecord(stats) ? 'Record' : 'Place')}
        />
        <Text variant="caption" color="muted" style={styles.details}>
          {details}
        </Text>
      </>
    );
  }
  return (
    <>
      <PageTitle
        title={name}
        subtitle={`${dateLabel}\n${details}`}
        trailing={hasRecord(stats) && <DisplayText size="large">{formatRecord(stats)}</DisplayText>}
      />
      {isUpcoming(competition, today) ? (
        <ChartPanel title="Countdown">
          <DisplayText size="large" color="amber">
            {formatCountdown(date, today)}
          </DisplayText>
        </ChartPanel>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ details: { paddingHorizontal: spacing.sm } });
