import type { ReactElement } from 'react';

import { Button } from '@/components/controls/button';
import { joinChallenges } from '@/store/gym-commands';

import { useCommandDialog } from './use-command-dialog';

export function JoinChallengeButton(): ReactElement {
  const { dialog, confirmCommand } = useCommandDialog();

  function confirmJoin(): void {
    confirmCommand({
      title: 'Join the weekly challenges?',
      message:
        'Your total counts every session in the week, shared or not. The gym sees only that total. You take part every week until you leave.',
      confirmLabel: 'Join',
      command: joinChallenges(),
    });
  }

  return (
    <>
      <Button label="Join the challenge" onPress={confirmJoin} />
      {dialog}
    </>
  );
}
