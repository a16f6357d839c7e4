import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { SegmentMeter } from '@/components/charts/segment-meter';
import { DisplayText } from '@/components/text/display-text';
import { Text } from '@/components/text/text';
import { formatCampLength, getCampPhase, getWeighInDate } from '@/domain/camps/camp';
import { getWeekIndex } from '@/domain/camps/camp-weeks';
import {
  computeWeightProgress,
  formatBodyWeight,
  formatWeightGap,
} from '@/domain/camps/weight-progress';
import { formatCountdown } from '@/domain/competitions/labels';
import { formatDate, formatDay } from '@/domain/dates/format';
import { countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { MAX_DISPLAY_FONT_SCALE, spacing } from '@/theme';
import type { Camp } from '@/types/records';

import { useCampWeighIns, useLastCountedWeighIn, useWeightUnit } from './camp-hooks';
import { WeightChart } from './weight-chart';

const PROGRESS_SEGMENT_COUNT = 28;

function describePhase(camp: Camp, today: LocalDate): string {
  switch (getCampPhase(camp, today)) {
    case 'upcoming':
      return `Starts ${formatDate(camp.startDate, 'd MMM')}`;
    case 'training':
      return `Camp week ${getWeekIndex(camp, today) + 1}`;
    case 'fightWeek':
      if (today === camp.eventDate) return 'Event day';
      return today === getWeighInDate(camp) ? 'Weigh-in day' : 'Fight week';
    case 'finished':
      return 'Finished';
  }
}

function LatestWeight({ camp, today }: { camp: Camp; today: LocalDate }): ReactElement | null {
  const unit = useWeightUnit();
  const latest = useLastCountedWeighIn(camp);
  const progress = computeWeightProgress(camp, latest, today);
  const weightKg = latest?.weightKg ?? camp.targetWeightKg;
  if (weightKg === null) return null;

  function describeWeight(): string {
    if (!latest) return 'Target';
    if (!progress) return formatDay(latest.date, today);
    if (progress.remainingKg === 0) return 'On weight';
    const gap = formatWeightGap(progress.remainingKg, unit);
    if (latest.date === getWeighInDate(camp)) return `${gap} over`;
    // An earlier weigh-in does not show that the weight was missed.
    return today > getWeighInDate(camp) ? formatDay(latest.date, today) : `${gap} to go`;
  }

  return (
    <View style={styles.weight}>
      <Text variant="stat" align="right">
        {formatBodyWeight(weightKg, unit)}
      </Text>
      <Text
        variant="caption"
        align="right"
        color={progress?.remainingKg === 0 ? 'green' : 'muted'}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {describeWeight()}
      </Text>
    </View>
  );
}

/** The countdown, over the weigh-in chart or, without weigh-ins, the share of the camp done. */
export function CampPanel({ camp }: { camp: Camp }): ReactElement {
  const today = useAppSelector(selectToday);
  const weighIns = useCampWeighIns(camp);
  const isFinished = getCampPhase(camp, today) === 'finished';
  const countdownDate = today === getWeighInDate(camp) ? today : camp.eventDate;
  const headline = isFinished ? formatCampLength(camp) : formatCountdown(countdownDate, today);
  const elapsedFraction =
    countDaysBetween(camp.startDate, today) / countDaysBetween(camp.startDate, camp.eventDate);
  return (
    <ChartPanel>
      <View style={styles.header}>
        <View style={styles.countdown}>
          <DisplayText size="label" color={isFinished ? 'green' : 'amber'}>
            {describePhase(camp, today)}
          </DisplayText>
          <DisplayText size={headline.length > 7 ? 'value' : 'large'} allowFontScaling={false}>
            {headline}
          </DisplayText>
        </View>
        <LatestWeight camp={camp} today={today} />
      </View>
      {weighIns.length > 0 ? (
        <WeightChart camp={camp} weighIns={weighIns} />
      ) : (
        <>
          <SegmentMeter
            label={`Camp progress: ${describePhase(camp, today)}`}
            litCount={Math.floor(elapsedFraction * PROGRESS_SEGMENT_COUNT)}
            segmentCount={PROGRESS_SEGMENT_COUNT}
            segmentHeight={spacing.xl}
            color={isFinished ? 'green' : 'amber'}
          />
          <PanelCaption
            title={formatDate(camp.startDate, 'd MMM')}
            detail={formatDate(camp.eventDate, 'd MMM')}
          />
        </>
      )}
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  countdown: { gap: spacing.xxs },
  weight: { flexGrow: 1 },
});
