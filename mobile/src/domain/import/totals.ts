import type { TrainingSession } from '@/types/records';

interface ImportTotals {
  setCount: number;
  warmupSetCount: number;
  totalDistanceM: number;
  /** Weight times reps over the working sets, as the file states them. */
  totalVolumeKg: number;
}

export function sumImportTotals(sessions: readonly TrainingSession[]): ImportTotals {
  const totals = { setCount: 0, warmupSetCount: 0, totalDistanceM: 0, totalVolumeKg: 0 };
  for (const session of sessions) {
    totals.totalDistanceM += session.distanceM ?? 0;
    for (const set of session.exercises.flatMap(({ sets }) => sets)) {
      totals.setCount++;
      totals.totalDistanceM += set.distanceM ?? 0;
      if (set.isWarmup) totals.warmupSetCount++;
      else totals.totalVolumeKg += set.weightKg * (set.reps ?? 0);
    }
  }
  return totals;
}
