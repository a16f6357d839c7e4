export type TimerAlerts = object;
