import { compact } from 'es-toolkit';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShareIcon from 'lucide-react-native/icons/share';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { Share, StyleSheet } from 'react-native';

import { ChartPanel } from '@/components/charts/chart-panel';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { useShowToast } from '@/components/feedback/toast-context';
import { Avatar } from '@/components/layout/avatar';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { GroupedList } from '@/components/sheet/grouped-list';
import { Sheet } from '@/components/sheet/sheet';
import { Text } from '@/components/text/text';
import { formatInvitation } from '@/domain/gym/join-code';
import { formatCount } from '@/domain/text/numbers';
import { removeMember, replaceJoinCode } from '@/store/gym-commands';
import { fonts, spacing } from '@/theme';
import type { GymMember } from '@/types/gym';

import { ConnectionNotice } from './connection-notice';
import { GymGate, type GymScreenProps } from './gym-gate';
import { useCommandDialog } from './use-command-dialog';

function MembersSheet({ gym, status }: GymScreenProps): ReactElement {
  const showToast = useShowToast();
  const { dialog, confirmCommand } = useCommandDialog();

  function shareCode(): void {
    Share.share({ message: formatInvitation(gym.name, gym.joinCode) }).catch(() =>
      showToast({ message: `Couldn't share. The code is ${gym.joinCode}.`, isError: true }),
    );
  }

  function confirmReplaceCode(): void {
    confirmCommand({
      title: 'Replace the code?',
      message: `${gym.joinCode} will stop working. Everyone who has joined stays.`,
      confirmLabel: 'Replace',
      command: replaceJoinCode(),
    });
  }

  function confirmRemove({ displayName, membershipId }: GymMember): void {
    confirmCommand({
      title: `Remove ${displayName}?`,
      message:
        "Their shared sessions and reactions leave the feed. The gym gets a new code, so they can't rejoin with the old one.",
      confirmLabel: 'Remove',
      isDestructive: true,
      command: removeMember(membershipId),
    });
  }

  function renderMember(member: GymMember): ReactElement {
    const isOwn = member.membershipId === gym.membership.id;
    return (
      <Row
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={compact([isOwn && 'You', member.isCreator && 'Creator']).join(' · ')}
        trailing={
          gym.membership.isCreator && !isOwn ? (
            <IconButton
              icon={UserMinus}
              label={`Remove ${member.displayName}`}
              color="muted"
              onPress={() => confirmRemove(member)}
            />
          ) : undefined
        }
      />
    );
  }

  return (
    <Sheet
      title="Members"
      layout="fill"
      footer={<Button label="Share code" icon={ShareIcon} onPress={shareCode} />}
    >
      <ConnectionNotice status={status} />
      <GroupedList
        header={
          <>
            <ChartPanel title="Gym code">
              {/* Not dot-matrix text, in which M and H, or 8 and B, look alike. */}
              <Text variant="title" align="center" selectable style={styles.code}>
                {gym.joinCode}
              </Text>
              <Text variant="caption" color="muted" align="center">
                Anyone with this code can join {gym.name} and see its feed.
              </Text>
            </ChartPanel>
            {gym.membership.isCreator ? (
              <Card>
                <Row title="Replace code" icon={RefreshCw} onPress={confirmReplaceCode} />
              </Card>
            ) : null}
          </>
        }
        groups={[{ title: formatCount(gym.members.length, 'member'), items: gym.members }]}
        getKey={({ membershipId }) => membershipId}
        renderRow={renderMember}
      />
      {dialog}
    </Sheet>
  );
}

export function MembersScreen(): ReactElement {
  return <GymGate screen={MembersSheet} />;
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.monoBold, letterSpacing: spacing.sm },
});
