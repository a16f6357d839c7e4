import type { CueKind, TimerNotification } from '@/domain/timer/cues';

/** The timers' sound, vibration, notifications and screen lock. */
export interface TimerAlerts {
  /** Sounds and vibrates over any music. Does nothing in the background. */
  playCue(kind: CueKind): Promise<void>;
  setScreenAwake(isAwake: boolean): Promise<void>;
  /** Asks if the athlete has not decided yet. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces the round timer's notifications. They ring only outside the foreground. */
  scheduleNotifications(notifications: TimerNotification[]): Promise<void>;
  /** Replaces the notification for the end of a rest between strength sets. null cancels it. */
  setRestNotification(timestampMs: number | null): Promise<void>;
  /** Removes the scheduled and delivered notifications of both timers. */
  cancelAll(): Promise<void>;
}
