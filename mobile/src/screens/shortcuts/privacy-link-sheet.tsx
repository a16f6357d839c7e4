import { type ReactElement, useEffect, useState } from 'react';

import { ModalSheet } from '@/components/sheet/modal-sheet';
import { PrivacyStatement } from '@/screens/settings/privacy-statement';

import { privacyLinks } from './system-links';

/** Shows the policy for Health Connect's link. It is no route, because it needs no account. */
export function PrivacyLinkSheet(): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => privacyLinks.subscribe(() => setIsOpen(true)), []);
  if (!isOpen) return null;
  return (
    <ModalSheet title="Privacy" layout="scroll" onDismiss={() => setIsOpen(false)}>
      <PrivacyStatement />
    </ModalSheet>
  );
}
