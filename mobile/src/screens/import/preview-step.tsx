import { minutesInHour } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';

import { Notice } from '@/components/feedback/notice';
import { DISCIPLINE_ICONS } from '@/components/icons/discipline-icons';
import { Card, PaddedCard } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { type Stat, StatGroup } from '@/components/layout/stat-group';
import { formatDay, formatTimeOfDay } from '@/domain/dates/format';
import { sumImportTotals } from '@/domain/import/totals';
import { IMPORT_SOURCE_LABELS } from '@/domain/profile/import-sources';
import { formatSessionAmount, getSessionTitle } from '@/domain/sessions/labels';
import { getStartMinuteOfDay } from '@/domain/sessions/start-time';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import { convertFromMetres, getDefaultDistanceUnit } from '@/domain/units/distance';
import { UNIT_LABELS } from '@/domain/units/labels';
import { useAppSelector } from '@/store/hooks';
import type { ImportPreview } from '@/store/import';
import { selectToday, selectUnitSystem } from '@/store/selectors';
import type { TrainingSession, UnitSystem } from '@/types/records';

import { ActivityTypesSection } from './activity-types-section';
import { ContentsSection, type PreviewProps } from './contents-section';
import { QuestionsSection } from './questions-section';
import { TimelinePanel } from './timeline-panel';

const SAMPLE_SESSION_COUNT = 3;

function formatTotal(total: number): string {
  return formatNumber(total, total < 100 ? 1 : 0);
}

function buildStats({ sessions, plan }: ImportPreview, unitSystem: UnitSystem): Stat[] {
  const { setCount, warmupSetCount, totalDistanceM } = sumImportTotals(sessions);
  const duplicateCount = plan.merged.length + plan.alreadyPresent.length;
  const duplicates = { label: 'Duplicates', value: formatNumber(duplicateCount) };
  if (setCount > 0) {
    return [
      { label: 'Sets', value: formatNumber(setCount) },
      { label: 'Warmups', value: formatNumber(warmupSetCount) },
      duplicates,
    ];
  }
  const unit = getDefaultDistanceUnit('running', unitSystem);
  const distance = convertFromMetres(totalDistanceM, unit);
  const hourCount = sumBy(sessions, (session) => session.durationMin) / minutesInHour;
  return [
    { label: UNIT_LABELS[unit], value: formatTotal(distance) },
    { label: 'Hours', value: formatTotal(hourCount) },
    duplicates,
  ];
}

function listFirstNewSessions({ sessions, plan }: ImportPreview): TrainingSession[] {
  const addedIds = new Set(plan.added.map(({ id }) => id));
  return sessions.filter(({ id }) => addedIds.has(id)).slice(0, SAMPLE_SESSION_COUNT);
}

function SampleRow({ session }: { session: TrainingSession }): ReactElement {
  const today = useAppSelector(selectToday);
  const unitSystem = useAppSelector(selectUnitSystem);
  const start = `${formatDay(session.localDate, today)}, ${formatTimeOfDay(getStartMinuteOfDay(session))}`;
  return (
    <Row
      icon={DISCIPLINE_ICONS[session.discipline]}
      title={getSessionTitle(session)}
      subtitle={start}
      value={formatSessionAmount(session, unitSystem)}
    />
  );
}

export function PreviewStep(props: PreviewProps): ReactElement {
  const { draft, preview, onChangeAnswers } = props;
  const { file, answers } = draft;
  const { sessions, plan } = preview;
  const unitSystem = useAppSelector(selectUnitSystem);
  const stats = useMemo(() => buildStats(preview, unitSystem), [preview, unitSystem]);
  const firstSessions = useMemo(() => listFirstNewSessions(preview), [preview]);
  const isAllPresent = sessions.length > 0 && plan.alreadyPresent.length === sessions.length;
  const questionProps = { facts: file.facts, answers, onChange: onChangeAnswers };
  return (
    <>
      <TimelinePanel
        title={IMPORT_SOURCE_LABELS[file.source]}
        detail={formatCount(file.rowCount, 'row')}
        sessions={sessions}
      />
      <PaddedCard>
        <StatGroup stats={stats} />
      </PaddedCard>
      {isAllPresent ? (
        <Notice tone="success" title="Nothing new" message="These sessions are all in your log." />
      ) : (
        <>
          <QuestionsSection
            source={file.source}
            unknownExercises={preview.unknownExercises}
            {...questionProps}
          />
          <ActivityTypesSection {...questionProps} />
        </>
      )}
      <ContentsSection {...props} />
      {firstSessions.length > 0 ? (
        <Section title="First sessions">
          <Card>
            {firstSessions.map((session) => (
              <SampleRow key={session.id} session={session} />
            ))}
          </Card>
        </Section>
      ) : null}
    </>
  );
}
