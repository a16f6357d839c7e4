import { createLinkBuffer, type LinkBuffer } from '@/services/link-buffer';

import type { Fake } from './fake';

/** `publish` stands for an App Intent, whose link waits until the app consumes it. */
export function createFakeShortcuts(): Fake<LinkBuffer> {
  const buffer = createLinkBuffer();
  return {
    ...buffer,
    panelActions: [
      { label: 'Siri: start combat workout', run: () => buffer.publish('roundbook://log/combat') },
      { label: 'Siri: start round timer', run: () => buffer.publish('roundbook://timer') },
    ],
  };
}
