import { type ReactElement, useState } from 'react';

import type { AccountIdentity } from '@/account/local-accounts';

import { DeletedCopySheet } from './deleted-copy-sheet';

/** Opens the sheet once for each `identity`. */
export function DeletedCopyPrompt({
  identity,
}: {
  identity: AccountIdentity | undefined;
}): ReactElement | null {
  const [dismissedUserId, setDismissedUserId] = useState<string>();
  if (!identity || identity.userId === dismissedUserId) return null;
  return (
    <DeletedCopySheet identity={identity} onClose={() => setDismissedUserId(identity.userId)} />
  );
}
