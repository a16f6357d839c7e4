import type { TimerAlerts } from '@/services/timer-alerts';

export const timerAlerts: TimerAlerts = {};
