import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChartPanel } from '@/components/charts/chart-panel';
import { AchievementCard } from '@/components/layout/achievement-card';
import { DisplayText } from '@/components/text/display-text';
import { PageTitle } from '@/components/text/page-title';
import { Text } from '@/components/text/text';
import { findSoleMatch, isUpcoming, listMatches } from '@/domain/competitions/competition';
import { formatCountdown, formatRecord, joinLabels } from '@/domain/competitions/labels';
import { computeMatchStats, hasRecord } from '@/domain/competitions/match-stats';
import { getTicket } from '@/domain/competitions/ticket';
import { formatDate } from '@/domain/dates/format';
import { getArtLabel } from '@/domain/ranks/arts';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { spacing } from '@/theme';
import type { Competition } from '@/types/records';

/** A ticket for a medal or a fight won. Otherwise the name, with the record or the countdown. */
export function CompetitionHeader({ competition }: { competition: Competition }): ReactElement {
  const today = useAppSelector(selectToday);
  const { name, date, location, art, ruleset } = competition;
  const ticket = getTicket(competition);
  const dateLabel = formatDate(date, 'EEE d MMM yyyy');
  const details = joinLabels([getArtLabel(art), ruleset, location]);

  if (ticket) {
    return (
      <>
        <AchievementCard title={name} subtitle={dateLabel} {...ticket} />
        <Text variant="caption" color="muted" style={styles.details}>
          {details}
        </Text>
      </>
    );
  }
  const stats = computeMatchStats(listMatches(competition));
  const isRecordShown = hasRecord(stats) && !findSoleMatch(competition);
  return (
    <>
      <PageTitle
        title={name}
        subtitle={`${dateLabel}\n${details}`}
        trailing={isRecordShown && <DisplayText size="large">{formatRecord(stats)}</DisplayText>}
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
