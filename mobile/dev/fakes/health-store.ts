import type { HealthStore } from '@/services/health-store';

import type { Fake } from './fake';

export function createFakeHealthStore(): Fake<HealthStore> {
  return { disconnect: async () => undefined, panelActions: [] };
}
