import type { CueKind, TimerNotification } from '@/domain/timer/cues';

/** The round timer's sound, vibration, notifications and screen lock. */
export interface TimerAlerts {
  /** Sounds and vibrates over any music. Does nothing in the background. */
  playCue(kind: CueKind): Promise<void>;
  setScreenAwake(isAwake: boolean): Promise<void>;
  /** Asks if the athlete has not decided yet. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces the timer's scheduled notifications. They ring only outside the foreground. */
  scheduleNotifications(notifications: TimerNotification[]): Promise<void>;
  /** Removes the timer's scheduled and delivered notifications. */
  cancelAll(): Promise<void>;
}
