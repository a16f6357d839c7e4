import Flag from 'lucide-react-native/icons/flag';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { Icon, type IconComponent } from '@/components/icons/icon';
import { Text } from '@/components/text/text';
import { getFightWeekStart, getWeighInDate } from '@/domain/camps/camp';
import { formatBodyWeight } from '@/domain/camps/weight-progress';
import { formatDate, formatDay } from '@/domain/dates/format';
import { listDates, type LocalDate } from '@/domain/dates/local-date';
import { convertFromKg } from '@/domain/units/weight';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { colors, MAX_DISPLAY_FONT_SCALE, radii, sizes, spacing } from '@/theme';
import type { Camp } from '@/types/records';

import { useCampWeighIns, useWeightUnit } from './camp-hooks';

interface FightWeekStripProps {
  camp: Camp;
  onSelect: (date: LocalDate) => void;
}

function getMilestone(camp: Camp, date: LocalDate): { name: string; icon: IconComponent } | null {
  if (date === camp.eventDate) return { name: 'event', icon: Flag };
  return date === getWeighInDate(camp) ? { name: 'official weigh-in', icon: Scale } : null;
}

/** The weigh-in of each day of fight week. */
export function FightWeekStrip({ camp, onSelect }: FightWeekStripProps): ReactElement {
  const today = useAppSelector(selectToday);
  const weighIns = useCampWeighIns(camp);
  const unit = useWeightUnit();

  function renderDay(date: LocalDate): ReactElement {
    const weightKg = weighIns.find((weighIn) => weighIn.date === date)?.weightKg;
    const milestone = getMilestone(camp, date);
    const weightText = weightKg ? convertFromKg(weightKg, unit).toFixed(1) : '–';
    const weightLabel = weightKg ? formatBodyWeight(weightKg, unit) : 'no weigh-in';
    const label = `${formatDay(date, today)}${milestone ? `, ${milestone.name}` : ''}: ${weightLabel}`;
    const style = [styles.day, date === today && styles.today];
    const content = (
      <>
        <Text
          variant="caption"
          color={milestone && weightKg ? 'amber' : 'muted'}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {formatDate(date, 'EEE')}
        </Text>
        {milestone && !weightKg ? (
          <Icon icon={milestone.icon} color="amber" />
        ) : (
          // A seventh of a small phone's width holds "187.8" only at this size.
          <Text
            variant={weightText.length > 4 ? 'captionBold' : 'chip'}
            color={weightKg ? 'text' : 'muted'}
            allowFontScaling={false}
          >
            {weightText}
          </Text>
        )}
      </>
    );
    return date > today ? (
      <View key={date} accessible role="group" aria-label={label} style={style}>
        {content}
      </View>
    ) : (
      <Touchable key={date} aria-label={label} onPress={() => onSelect(date)} style={style}>
        {content}
      </Touchable>
    );
  }

  return (
    <View style={styles.strip}>
      {listDates(getFightWeekStart(camp), camp.eventDate).map(renderDay)}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    minHeight: sizes.row + spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderColor: colors.accent },
});
