import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { CATEGORY_ICONS } from '@/components/icons/discipline-icons';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Sheet } from '@/components/sheet/sheet';
import { formatRelativeDay } from '@/domain/dates/format';
import { getSessionCategory } from '@/domain/ranks/arts';
import { CATEGORIES, CATEGORY_LABELS } from '@/domain/sessions/disciplines';
import { getSessionTitle } from '@/domain/sessions/labels';
import { listRepeatCandidates } from '@/domain/sessions/prefill';
import { formatCount } from '@/domain/text/numbers';
import { getLoggerHref, getRepeatHref } from '@/screens/logger/logger-links';
import { RoundTimerRow } from '@/screens/timer/round-timer-row';
import { useAppSelector } from '@/store/hooks';
import { selectSessions, selectToday } from '@/store/selectors';
import { selectSessionDrafts } from '@/store/session-drafts';
import type { TrainingSession } from '@/types/records';

function describePlan({ durationMin, rounds, exercises, intensity }: TrainingSession): string {
  return [
    `${durationMin} min`,
    rounds.length > 0 && formatCount(rounds.length, 'round'),
    exercises.length > 0 && formatCount(exercises.length, 'exercise'),
    intensity !== null && `intensity ${intensity}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function LogPickerScreen(): ReactElement {
  const today = useAppSelector(selectToday);
  const repeatCandidates = listRepeatCandidates(useAppSelector(selectSessions), today);
  const drafts = Object.values(useAppSelector(selectSessionDrafts)).filter(
    (draft) => !draft.isEdit,
  );
  return (
    <Sheet title="Log" layout="fit" dismissIcon="close">
      <Card>
        {drafts.map(({ session }) => (
          <Row
            key={session.id}
            icon={PencilLine}
            iconColor="amber"
            title={`Continue ${CATEGORY_LABELS[getSessionCategory(session)].toLowerCase()} draft`}
            subtitle={`${formatRelativeDay(session.localDate, today)}, not saved yet`}
            onPress={() => router.replace(getLoggerHref(session))}
          />
        ))}
        {repeatCandidates.map((session) => (
          <Row
            key={session.id}
            icon={Repeat}
            iconColor="accent"
            title={`Repeat ${getSessionTitle(session)}`}
            subtitle={describePlan(session)}
            onPress={() => router.replace(getRepeatHref(session))}
          />
        ))}
        <RoundTimerRow />
      </Card>
      <Card>
        {CATEGORIES.map((category) => (
          <Row
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={CATEGORY_LABELS[category]}
            onPress={() => router.replace(`/log/${category}`)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
