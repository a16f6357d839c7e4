import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PanelCaption } from '@/components/charts/chart-panel';
import { LineChart } from '@/components/charts/line-chart';
import { DisplayText } from '@/components/text/display-text';
import { countRangeDays, mergeAbsences } from '@/domain/absences/absence';
import { getLastElapsedDate } from '@/domain/camps/camp';
import { formatBodyWeight } from '@/domain/camps/weight-progress';
import { formatDate, formatDateRange } from '@/domain/dates/format';
import { countDaysBetween } from '@/domain/dates/local-date';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { colors, radii, spacing } from '@/theme';
import type { Camp, WeighIn } from '@/types/records';

import { useWeightUnit } from './camp-hooks';

const HEIGHT = 112;
const MIN_LABELLED_FRACTION = 0.15;

/** `weighIns` must not be empty. Days away are shaded. */
export function WeightChart({ camp, weighIns }: { camp: Camp; weighIns: WeighIn[] }): ReactElement {
  const today = useAppSelector(selectToday);
  const absences = useAppSelector((state) => state.records.absence);
  const unit = useWeightUnit();
  const [first, latest] = [weighIns[0], weighIns[weighIns.length - 1]];
  const startDate = first.date < camp.startDate ? first.date : camp.startDate;
  // A single weigh-in has no line to draw, so it is shown against the whole camp.
  const endDate = weighIns.length === 1 ? camp.eventDate : getLastElapsedDate(camp, today);
  const dayCount = countRangeDays({ startDate, endDate });
  const absenceRanges = mergeAbsences(absences, { startDate, endDate });
  const reference =
    camp.targetWeightKg === null
      ? undefined
      : {
          y: camp.targetWeightKg,
          label: `Target ${formatBodyWeight(camp.targetWeightKg, unit)}`,
          color: 'green' as const,
        };
  const summary = [
    `Weight from ${formatBodyWeight(first.weightKg, unit)} to ${formatBodyWeight(latest.weightKg, unit)}`,
    ...(reference ? [reference.label] : []),
    ...absenceRanges.map(
      (range) => `Away ${formatDateRange(range.startDate, range.endDate, today)}`,
    ),
  ].join('. ');

  return (
    <>
      <View>
        {absenceRanges.map((range) => {
          const offset = countDaysBetween(startDate, range.startDate) / dayCount;
          const fraction = countRangeDays(range) / dayCount;
          return (
            <View
              key={range.startDate}
              aria-hidden
              style={[styles.absence, { left: `${offset * 100}%`, width: `${fraction * 100}%` }]}
            >
              {fraction >= MIN_LABELLED_FRACTION ? (
                <DisplayText size="label" color="displayDim" align="center" numberOfLines={1}>
                  Away
                </DisplayText>
              ) : null}
            </View>
          );
        })}
        <LineChart
          summary={summary}
          height={HEIGHT}
          points={weighIns.map(({ date, weightKg }) => ({
            x: countDaysBetween(startDate, date),
            y: weightKg,
          }))}
          xDomain={[0, dayCount - 1]}
          reference={reference}
        />
      </View>
      <PanelCaption
        title={formatDate(startDate, 'd MMM')}
        detail={endDate === today ? 'Today' : formatDate(endDate, 'd MMM')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  absence: {
    position: 'absolute',
    height: HEIGHT,
    paddingTop: spacing.xxs,
    borderRadius: radii.ticket,
    backgroundColor: colors.card,
  },
});
