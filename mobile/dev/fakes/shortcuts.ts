import type { Shortcuts } from '@/services/shortcuts';

import type { Fake } from './fake';

export function createFakeShortcuts(): Fake<Shortcuts> {
  return { panelActions: [] };
}
