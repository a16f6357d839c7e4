import { createInAppPushService, type PushService } from '@/services/push-service';

export const pushService: PushService = createInAppPushService();
