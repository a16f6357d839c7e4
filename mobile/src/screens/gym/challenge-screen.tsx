import { compact } from 'es-toolkit';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { Avatar } from '@/components/layout/avatar';
import { Row } from '@/components/layout/row';
import { ActionMenu } from '@/components/sheet/action-menu';
import { GroupedList } from '@/components/sheet/grouped-list';
import { Sheet } from '@/components/sheet/sheet';
import { getStandingName, METRIC_LABELS } from '@/domain/gym/challenge';
import { formatNumber } from '@/domain/text/numbers';
import { formatOrdinal } from '@/domain/text/ordinal';
import { selectChallengeWeeks } from '@/store/gym-cache';
import { leaveChallenges } from '@/store/gym-commands';
import { useAppSelector } from '@/store/hooks';
import { colors } from '@/theme';
import type { Leaderboard, Standing } from '@/types/gym';

import { ChallengeFormSheet } from './challenge-form-sheet';
import { ChallengePanel } from './challenge-panel';
import { ConnectionNotice } from './connection-notice';
import { GymGate, type GymScreenProps } from './gym-gate';
import { JoinChallengeButton } from './join-challenge-button';
import { UnloadedState } from './unloaded-state';
import { useCommandDialog } from './use-command-dialog';

interface StandingItem {
  leaderboard: Leaderboard;
  standing: Standing;
}

/** The title names the metric, which can differ between the weeks. */
function buildGroup(
  week: string,
  leaderboard: Leaderboard,
): { title: string; items: StandingItem[] } {
  return {
    title: `${METRIC_LABELS[leaderboard.metric]} ${week}`,
    items: leaderboard.standings.map((standing) => ({ leaderboard, standing })),
  };
}

function StandingRow({
  leaderboard: { target, standings },
  standing,
  membershipId,
}: StandingItem & { membershipId: string }): ReactElement {
  const isTied = standings.some((other) => other !== standing && other.rank === standing.rank);
  const rank = `${isTied ? 'Joint ' : ''}${formatOrdinal(standing.rank)}`;
  const hasReachedTarget = standing.total >= target;
  const isOwn = standing.membershipId === membershipId;
  return (
    <Row
      leading={<Avatar name={standing.displayName} ringColor={isOwn ? colors.accent : undefined} />}
      title={getStandingName(standing, membershipId)}
      subtitle={hasReachedTarget ? `${rank}, target reached` : rank}
      subtitleColor={hasReachedTarget ? 'green' : 'muted'}
      value={formatNumber(standing.total)}
    />
  );
}

function ChallengeSheet({ gym: { membership }, status }: GymScreenProps): ReactElement {
  const weeks = useAppSelector(selectChallengeWeeks);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { dialog, confirmCommand } = useCommandDialog();
  const hasJoined = membership.firstChallengeWeek !== null;
  const openForm = (): void => setIsFormOpen(true);

  function confirmLeave(): void {
    confirmCommand({
      title: 'Leave the challenges?',
      message: "Your totals come off this week's and last week's leaderboards.",
      confirmLabel: 'Leave',
      isDestructive: true,
      command: leaveChallenges(),
    });
  }

  function renderFooter(): ReactElement | null {
    if (!weeks) return null;
    if (weeks.current) return hasJoined ? null : <JoinChallengeButton />;
    return membership.isCreator ? <Button label="Set a challenge" onPress={openForm} /> : null;
  }

  const actions = compact([
    membership.isCreator && { label: 'Change challenge', icon: Pencil, onPress: openForm },
    hasJoined && {
      label: 'Leave the challenges',
      icon: LogOut,
      isDestructive: true,
      onPress: confirmLeave,
    },
  ]);
  const hasMenu = weeks?.current && actions.length > 0;
  return (
    <Sheet
      title="Weekly challenge"
      layout="fill"
      action={hasMenu ? <ActionMenu title="Weekly challenge" actions={actions} /> : undefined}
      footer={renderFooter()}
    >
      {weeks ? (
        <ConnectionNotice status={status} />
      ) : (
        <UnloadedState subject="the leaderboard" status={status} />
      )}
      {weeks && !weeks.current ? (
        <EmptyState
          icon={Trophy}
          title="No challenge yet"
          message={`${membership.isCreator ? 'Set' : "The gym's creator sets"} a weekly target of sessions, minutes or load.`}
        />
      ) : null}
      {weeks?.current ? (
        <GroupedList
          header={<ChallengePanel leaderboard={weeks.current} membershipId={membership.id} />}
          groups={compact([
            buildGroup('this week', weeks.current),
            weeks.previous && buildGroup('last week', weeks.previous),
          ])}
          getKey={({ leaderboard, standing }) => leaderboard.weekStart + standing.membershipId}
          renderRow={(item) => <StandingRow {...item} membershipId={membership.id} />}
        />
      ) : null}
      {isFormOpen ? <ChallengeFormSheet onClose={() => setIsFormOpen(false)} /> : null}
      {dialog}
    </Sheet>
  );
}

export function ChallengeScreen(): ReactElement {
  return <GymGate screen={ChallengeSheet} />;
}
