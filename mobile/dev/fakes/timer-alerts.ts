import type { TimerAlerts } from '@/services/timer-alerts';

import type { Fake } from './fake';

export function createFakeTimerAlerts(): Fake<TimerAlerts> {
  return { panelActions: [] };
}
