import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout/row';
import { proposeCompetitionSession } from '@/domain/competitions/competition-session';
import { formatNumber } from '@/domain/text/numbers';
import { useProposeSession } from '@/screens/logger/logger-links';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectSessions } from '@/store/selectors';
import type { Competition } from '@/types/records';

/** Opens the session of the competition day, or the logger with that session filled in. */
export function CompetitionSessionRow({ competition }: { competition: Competition }): ReactElement {
  const { clock } = useServices();
  const proposeSession = useProposeSession();
  const session = useAppSelector(selectSessions).findLast(
    ({ competitionId }) => competitionId === competition.id,
  );

  async function logSession(): Promise<void> {
    router.push(await proposeSession(proposeCompetitionSession(competition, clock.now())));
  }

  return session ? (
    <Row
      icon={CircleCheck}
      iconColor="green"
      title="Logged as a session"
      subtitle={`${session.durationMin} min, load ${formatNumber(session.load)}`}
      onPress={() => router.push(`/sessions/${session.id}`)}
    />
  ) : (
    <Row
      icon={Activity}
      title="Log as a session"
      subtitle="Counts the day toward your load"
      onPress={logSession}
    />
  );
}
