import type { ReactElement } from 'react';

import { Sheet } from '@/components/sheet/sheet';

import { PrivacyStatement } from './privacy-statement';

export function PrivacyScreen(): ReactElement {
  return (
    <Sheet title="Privacy">
      <PrivacyStatement />
    </Sheet>
  );
}
