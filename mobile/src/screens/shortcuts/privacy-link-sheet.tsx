import { type ReactElement, useEffect, useState } from 'react';

import { PrivacySheet } from '@/screens/settings/privacy-sheet';

import { privacyLinks } from './system-links';

/** Shows the policy for Health Connect's link. It is no route, because it needs no account. */
export function PrivacyLinkSheet(): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => privacyLinks.subscribe(() => setIsOpen(true)), []);
  if (!isOpen) return null;
  return <PrivacySheet onDismiss={() => setIsOpen(false)} />;
}
