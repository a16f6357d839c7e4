import type { PushService } from '@/services/push-service';

import type { Fake } from './fake';

export function createFakePushService(): Fake<PushService> {
  return { panelActions: [] };
}
