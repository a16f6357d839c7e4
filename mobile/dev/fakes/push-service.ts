import { describeNotification } from '@/domain/gym/socket-messages';
import { createInAppPushService, type PushService } from '@/services/push-service';

import type { Fake } from './fake';

const SCRIPTED_NOTIFICATIONS = [
  ['Push: shared session', { kind: 'session_shared', actorName: 'Marcus', emoji: null }],
  ['Push: reaction', { kind: 'reaction_added', actorName: 'Priya', emoji: '🔥' }],
  ['Push: new challenge', { kind: 'challenge_set', actorName: 'Marcus', emoji: null }],
] as const;

export function createFakePushService(): Fake<PushService> {
  const service = createInAppPushService();
  return {
    ...service,
    panelActions: SCRIPTED_NOTIFICATIONS.map(([label, notification]) => ({
      label,
      run: () =>
        service.deliver({ title: 'Northside Grappling', ...describeNotification(notification) }),
    })),
  };
}
