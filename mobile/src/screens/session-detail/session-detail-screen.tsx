import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo } from 'react';

import { Chip } from '@/components/controls/chip';
import { ChipList } from '@/components/controls/chip-list';
import { PaddedCard } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ActionMenu } from '@/components/sheet/action-menu';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import { Text } from '@/components/text/text';
import { formatDay } from '@/domain/dates/format';
import { buildDeletion } from '@/domain/records/changes';
import { findPreviousSession } from '@/domain/sessions/comparison';
import { CombatSessionSections } from '@/screens/combat/combat-session-sections';
import { EnduranceSessionSections } from '@/screens/endurance/endurance-session-sections';
import { useRouteActions } from '@/screens/endurance/use-route-actions';
import { ShareSection } from '@/screens/gym/share-section';
import { getLoggerHref, getRepeatHref } from '@/screens/logger/logger-links';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { StrengthSessionSections } from '@/screens/strength/strength-session-sections';
import { useStrengthActions } from '@/screens/strength/use-strength-actions';
import { useAppSelector } from '@/store/hooks';
import { selectSessions, selectToday } from '@/store/selectors';
import type { TrainingSession } from '@/types/records';

import { ComparisonSection } from './comparison-section';
import { SessionSummary } from './session-summary';
import { SessionSyncNotice } from './session-sync-notice';

function SessionActions({ session }: { session: TrainingSession }): ReactElement {
  const writer = useRecordWriter();
  const strengthActions = useStrengthActions(session);
  const routeActions = useRouteActions(session);

  function deleteSession(): void {
    closeSheet();
    void writer.saveWithUndo([buildDeletion('session', session.id)], 'Session deleted');
  }

  return (
    <ActionMenu
      title="Session"
      actions={[
        { label: 'Edit', icon: Pencil, onPress: () => router.push(getLoggerHref(session)) },
        { label: 'Repeat today', icon: Repeat, onPress: () => router.push(getRepeatHref(session)) },
        ...strengthActions,
        ...routeActions,
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteSession },
      ]}
    />
  );
}

export function SessionDetailScreen(): ReactElement {
  const session = useRecord('session', useLocalSearchParams<{ id: string }>().id);
  const sessions = useAppSelector(selectSessions);
  const today = useAppSelector(selectToday);
  const previous = useMemo(
    () => session && findPreviousSession(sessions, session),
    [sessions, session],
  );
  if (!session) return <MissingRecordSheet name="Session" />;

  return (
    <Sheet
      title={formatDay(session.localDate, today)}
      action={<SessionActions session={session} />}
    >
      <SessionSummary session={session} previous={previous} />
      <SessionSyncNotice sessionId={session.id} />
      <EnduranceSessionSections session={session} />
      <StrengthSessionSections session={session} />
      <CombatSessionSections session={session} />
      {session.notes ? (
        <Section title="Notes">
          <PaddedCard>
            <Text selectable>{session.notes}</Text>
          </PaddedCard>
        </Section>
      ) : null}
      {session.tags.length > 0 ? (
        <Section title="Tags">
          <ChipList>
            {session.tags.map((tag) => (
              <Chip
                key={tag}
                label={tag}
                onPress={() => router.push({ pathname: '/history', params: { tag } })}
              />
            ))}
          </ChipList>
        </Section>
      ) : null}
      {previous ? <ComparisonSection session={session} previous={previous} /> : null}
      <ShareSection session={session} />
    </Sheet>
  );
}
