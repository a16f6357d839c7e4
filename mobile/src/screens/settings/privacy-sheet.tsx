import type { ReactElement } from 'react';

import { ModalSheet } from '@/components/sheet/modal-sheet';

import { PrivacyStatement } from './privacy-statement';

/** The statement outside the navigator, which needs an account. */
export function PrivacySheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <ModalSheet title="Privacy" layout="scroll" onDismiss={onDismiss}>
      <PrivacyStatement />
    </ModalSheet>
  );
}
