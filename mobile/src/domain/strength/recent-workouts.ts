import { normalizeText } from '@/domain/text/search';
import type { Template, TrainingSession } from '@/types/records';

/**
 * The latest workout of each routine name that has no template, newest first. Imports bring
 * routines only in this form. `sessions` must be in date order.
 */
export function listRecentWorkouts(
  sessions: readonly TrainingSession[],
  templates: readonly Template[],
  maxCount: number,
): TrainingSession[] {
  const knownNames = new Set(templates.map(({ name }) => normalizeText(name)));
  const workouts: TrainingSession[] = [];
  for (let index = sessions.length - 1; index >= 0 && workouts.length < maxCount; index--) {
    const session = sessions[index];
    if (session.discipline !== 'strength' || session.exercises.length === 0) continue;
    const name = normalizeText(session.routineName ?? '');
    if (!knownNames.has(name)) workouts.push(session);
    knownNames.add(name);
  }
  return workouts;
}
