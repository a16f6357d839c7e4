import { type ReactElement, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormStepper } from '@/components/form/form-fields';
import { Row } from '@/components/layout/row';
import { DateTimeSheet } from '@/components/pickers/date-time-sheet';
import { formatRelativeDay, formatTimeOfDay } from '@/domain/dates/format';
import { getStartMinuteOfDay, moveStart } from '@/domain/sessions/start-time';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { spacing } from '@/theme';
import { LIMITS } from '@/types/limits.generated';

import type { SessionFormValues } from './session-form';

/** A card row. `trailing` holds a control that shares it, such as gi or no-gi. */
export function StartField({ trailing }: { trailing?: ReactNode }): ReactElement {
  const { field } = useController<SessionFormValues, 'start'>({ name: 'start' });
  const today = useAppSelector(selectToday);
  const [isOpen, setIsOpen] = useState(false);
  const start = field.value;
  const minuteOfDay = getStartMinuteOfDay(start);
  const text = `${formatRelativeDay(start.localDate, today)}, ${formatTimeOfDay(minuteOfDay)}`;
  return (
    <View style={styles.row}>
      <View style={styles.start}>
        <Row
          {...(trailing ? { title: text } : { title: 'Start', value: text })}
          hasChevron={!trailing}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {isOpen ? (
        <DateTimeSheet
          title="Start"
          date={start.localDate}
          minuteOfDay={minuteOfDay}
          maxDate={today}
          onChange={(date, minute) => field.onChange(moveStart(start, date, minute))}
          onDismiss={() => setIsOpen(false)}
        />
      ) : null}
    </View>
  );
}

/** A card row. */
export function DurationField(): ReactElement {
  return (
    <FormStepper
      name="durationMin"
      label="Duration"
      unit="min"
      step={5}
      {...LIMITS.TrainingSession.durationMin}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  start: { flex: 1 },
  trailing: { paddingRight: spacing.lg },
});
