import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/feedback/dialog';
import type { AppThunk } from '@/store/state';

import { useGymCommand } from './use-gym-command';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  command: AppThunk;
}

interface CommandDialog {
  dialog: ReactElement | null;
  confirmCommand: (confirmation: Confirmation) => void;
}

/** Asks before running a gym command, since none can be undone. The caller renders `dialog`. */
export function useCommandDialog(): CommandDialog {
  const runCommand = useGymCommand();
  // Kept after closing, so the text stays while the dialog fades out.
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  return {
    confirmCommand(nextConfirmation) {
      setConfirmation(nextConfirmation);
      setIsVisible(true);
    },
    dialog: confirmation && (
      <Dialog
        {...confirmation}
        isVisible={isVisible}
        onCancel={() => setIsVisible(false)}
        onConfirm={() => {
          // A second tap can arrive while the dialog fades out.
          if (!isVisible) return;
          setIsVisible(false);
          void runCommand(confirmation.command);
        }}
      />
    ),
  };
}
