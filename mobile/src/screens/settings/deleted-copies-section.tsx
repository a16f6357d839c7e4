import { type ReactElement, useEffect, useState } from 'react';

import { useAccountManager } from '@/account/account-manager-context';
import type { AccountIdentity } from '@/account/local-accounts';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { DeletedCopySheet } from '@/screens/account/deleted-copy-sheet';

/** The copies that were kept when their account was deleted on another phone. */
export function DeletedCopiesSection(): ReactElement | null {
  const manager = useAccountManager();
  const [copies, setCopies] = useState<AccountIdentity[]>([]);
  const [openCopy, setOpenCopy] = useState<AccountIdentity | null>(null);
  useEffect(() => {
    // Read again when the sheet closes, since it may have erased its copy.
    if (!openCopy) void manager.listDeletedCopies().then(setCopies);
  }, [manager, openCopy]);

  if (copies.length === 0) return null;
  return (
    <Section title="Left on this phone">
      <Card>
        {copies.map((copy) => (
          <Row
            key={copy.userId}
            title="Copy of a deleted account"
            subtitle={copy.email}
            onPress={() => setOpenCopy(copy)}
          />
        ))}
      </Card>
      {openCopy ? <DeletedCopySheet identity={openCopy} onClose={() => setOpenCopy(null)} /> : null}
    </Section>
  );
}
