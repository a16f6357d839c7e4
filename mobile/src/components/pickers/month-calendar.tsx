import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { formatDate } from '@/domain/dates/format';
import { getLocalDate, type LocalDate } from '@/domain/dates/local-date';
import { useServices } from '@/services/services-context';
import { colors, radii, sizes, spacing } from '@/theme';

import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { Text } from '../text/text';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CALENDAR_THEME = { calendarBackground: colors.card, weekVerticalMargin: 0 };

interface MonthHeaderProps {
  month: { toString(pattern: string): string };
  addMonth: (monthCount: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={ChevronsLeft}
          label="Previous year"
          background="transparent"
          color="muted"
          onPress={() => addMonth(-12)}
        />
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => addMonth(-1)} />
        <Text variant="label" align="center" aria-live="polite" style={styles.cell}>
          {month.toString('MMM yyyy')}
        </Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => addMonth(1)} />
        <IconButton
          icon={ChevronsRight}
          label="Next year"
          background="transparent"
          color="muted"
          onPress={() => addMonth(12)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="small" color="muted" align="center" style={styles.cell}>
            {name}
          </Text>
        ))}
      </View>
    </>
  );
}

export interface MonthCalendarProps {
  /** The selected date, or the start of the selected range. */
  startDate: LocalDate | null;
  endDate?: LocalDate | null;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Draws a dot under the day. */
  isMarked?: (date: LocalDate) => boolean;
  onSelect: (date: LocalDate) => void;
}

export function MonthCalendar({
  startDate,
  endDate,
  minDate,
  maxDate,
  isMarked,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const today = getLocalDate(useServices().clock.now());

  function renderDay({ date: dateData, state }: { date?: DateData; state?: string }): ReactElement {
    const { dateString: date, day } = dateData!;
    const isEndpoint = date === startDate || date === endDate;
    const isInRange = Boolean(startDate && endDate && startDate < date && date < endDate);
    // The library marks the days of the neighbouring months as disabled.
    const textColor = state === 'disabled' && !isInRange ? 'muted' : 'text';
    return (
      <Touchable
        role="checkbox"
        aria-label={formatDate(date, 'EEEE d MMMM yyyy')}
        aria-checked={isEndpoint || isInRange}
        disabled={date < (minDate ?? date) || date > (maxDate ?? date)}
        haptic="selection"
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          date === today && styles.today,
          isInRange && styles.inRange,
          isEndpoint && styles.endpoint,
        ]}
      >
        <Text variant="chip" color={isEndpoint ? 'onAccent' : textColor}>
          {day}
        </Text>
        {isMarked?.(date) ? <View style={styles.dot} /> : null}
      </Touchable>
    );
  }

  return (
    <Calendar
      current={startDate ?? today}
      firstDay={1}
      // A fixed height keeps the buttons in place between months.
      showSixWeeks
      customHeader={MonthHeader}
      dayComponent={renderDay}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingVertical: spacing.sm, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: spacing.sm },
  cell: { flex: 1 },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    bottom: spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.blue,
  },
  today: { backgroundColor: colors.inactive },
  inRange: { backgroundColor: colors.accentDim },
  endpoint: { backgroundColor: colors.accent },
});
