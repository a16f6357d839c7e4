import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';

import { IconButton } from '@/components/controls/icon-button';
import { Notice } from '@/components/feedback/notice';
import { Sheet } from '@/components/sheet/sheet';
import type { LocalDate } from '@/domain/dates/local-date';
import { listReadinessDays } from '@/domain/readiness/readiness';
import { ActiveInjuriesSection } from '@/screens/injuries/active-injuries-section';
import { useAppSelector } from '@/store/hooks';
import { selectReadinessSources, selectToday } from '@/store/selectors';

import { ComponentRows } from './component-rows';
import { DisciplineLoadSection, WeeklyLoadSection } from './load-sections';
import { CAUTION_LABELS } from './readiness-labels';
import { ScorePanel } from './score-panel';

export function ReadinessScreen(): ReactElement {
  const sources = useAppSelector(selectReadinessSources);
  const today = useAppSelector(selectToday);
  const days = useMemo(() => listReadinessDays(sources, today), [sources, today]);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const day = days.find(({ date }) => date === selectedDate) ?? days[days.length - 1];
  const entryAction = {
    label: 'Enter readings',
    onPress: () => router.push(`/readiness/entry?date=${day.date}`),
  };

  return (
    <Sheet title="Readiness" action={<IconButton icon={Plus} {...entryAction} />}>
      <ScorePanel days={days} selectedDay={day} today={today} onSelectDate={setSelectedDate} />
      {day.cautions.length > 0 ? (
        <Notice
          title={
            day.cautions.includes('headInjury')
              ? 'Do not train until a doctor has assessed you'
              : 'Keep training light'
          }
          message={`${day.cautions.map((caution) => CAUTION_LABELS[caution]).join('. ')}.`}
        />
      ) : null}
      {day.score === null ? (
        <Notice
          tone="info"
          title="A score needs two inputs"
          message={
            day.load.ratio === null
              ? 'Log a session, connect health data in Settings, or enter readings by hand.'
              : 'Training load is the only one for this day. Enter your sleep to get a score.'
          }
          action={entryAction}
        />
      ) : null}
      {day.isLoadOnly ? (
        <Notice
          tone="info"
          title="Scored from training load alone"
          message="Add your sleep, or connect health data in Settings, for a fuller score."
          action={entryAction}
        />
      ) : null}
      <ComponentRows day={day} />
      <ActiveInjuriesSection date={day.date} />
      <WeeklyLoadSection />
      <DisciplineLoadSection day={day} />
    </Sheet>
  );
}
