import type { Account, AccountTask } from './account';
import { startDateRollover } from './tasks/date-rollover';
import { startDuplicateMatching } from './tasks/duplicate-matching';
import { startGymUpdates } from './tasks/gym-updates';
import { startHealthSync } from './tasks/health-sync';
import { startSyncTriggers } from './tasks/sync-triggers';
import { startTimeZoneReload } from './tasks/time-zone-reload';
import { startTimerCues } from './tasks/timer-cues';
import { startVoiceNoteCleanup } from './tasks/voice-note-cleanup';
import { startWatchSync } from './tasks/watch-sync';

const ACCOUNT_TASKS: AccountTask[] = [
  startTimeZoneReload,
  startDateRollover,
  startSyncTriggers,
  startDuplicateMatching,
  startHealthSync,
  startWatchSync,
  startTimerCues,
  startGymUpdates,
  startVoiceNoteCleanup,
];

/** Returns the function that stops them all. */
export function startAccountTasks(account: Account): () => void {
  const stopFunctions = ACCOUNT_TASKS.map((startTask) => startTask(account));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
