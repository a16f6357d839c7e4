import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { SectionHeader } from '@/components/layout/section';
import { ActionMenu } from '@/components/sheet/action-menu';
import { Sheet } from '@/components/sheet/sheet';
import { formatCount } from '@/domain/text/numbers';
import { feedCache } from '@/store/gym-cache';
import { leaveGym } from '@/store/gym-commands';
import { useAppSelector } from '@/store/hooks';
import type { Gym } from '@/types/gym';

import { ChallengeSummary } from './challenge-summary';
import { ConnectionNotice } from './connection-notice';
import { FeedList } from './feed-list';
import { RenameGymSheet } from './gym-form-sheets';
import { GymGate, type GymScreenProps } from './gym-gate';
import { useCommandDialog } from './use-command-dialog';

function openMembers(): void {
  router.push('/gym/members');
}

function describeLeaving({ members, membership }: Gym): string {
  const successor = members.find(({ membershipId }) => membershipId !== membership.id);
  if (!successor) return "You're the only member, so the gym will be deleted. Your log stays.";
  const message = 'Your shared sessions and reactions leave the feed. Your log stays.';
  return membership.isCreator ? `${message} ${successor.displayName} takes over the gym.` : message;
}

function GymSheet({ gym, status }: GymScreenProps): ReactElement {
  const hasFeed = useAppSelector(feedCache.select).length > 0;
  const [isRenaming, setIsRenaming] = useState(false);
  const { dialog, confirmCommand } = useCommandDialog();

  function confirmLeave(): void {
    confirmCommand({
      title: `Leave ${gym.name}?`,
      message: describeLeaving(gym),
      confirmLabel: 'Leave',
      isDestructive: true,
      command: leaveGym(),
    });
  }

  const actions = compact([
    { label: 'Members and code', icon: Users, onPress: openMembers },
    { label: 'Weekly challenge', icon: Trophy, onPress: () => router.push('/gym/challenge') },
    gym.membership.isCreator && {
      label: 'Rename gym',
      icon: Pencil,
      onPress: () => setIsRenaming(true),
    },
    { label: 'Leave gym', icon: LogOut, isDestructive: true, onPress: confirmLeave },
  ]);
  return (
    <Sheet title={gym.name} layout="fill" action={<ActionMenu title="Gym" actions={actions} />}>
      {hasFeed ? <ConnectionNotice status={status} /> : null}
      <FeedList
        status={status}
        header={
          <>
            {gym.members.length === 1 ? (
              <Card>
                <Row
                  title="Invite training partners"
                  subtitle={`Your code is ${gym.joinCode}`}
                  icon={UserPlus}
                  iconColor="blue"
                  onPress={openMembers}
                />
              </Card>
            ) : null}
            <ChallengeSummary gym={gym} />
            <SectionHeader
              title="Feed"
              detail={formatCount(gym.members.length, 'member')}
              onPressDetail={openMembers}
            />
          </>
        }
      />
      {isRenaming ? <RenameGymSheet name={gym.name} onClose={() => setIsRenaming(false)} /> : null}
      {dialog}
    </Sheet>
  );
}

export function GymScreen(): ReactElement {
  return <GymGate screen={GymSheet} />;
}
