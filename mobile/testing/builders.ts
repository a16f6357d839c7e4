import { PROFILE_ID } from '@/domain/records/ids';
import { buildSession } from '@/domain/sessions/session';
import { buildLocalStart } from '@/domain/sessions/start-time';

/** A Friday. */
export const TODAY = '2027-01-08';
export const NOW = new Date(`${TODAY}T20:00:00Z`);
export const CREDENTIALS = {
  token: 'token',
  userId: '00000000-0000-4000-8000-000000000001',
  email: 'ana@example.com',
};

export function buildProfile(overrides = {}) {
  return {
    id: PROFILE_ID,
    displayName: 'Ana',
    birthYear: null,
    maxHr: null,
    restingHr: null,
    unitSystem: 'metric',
    disciplines: ['bjj', 'strength', 'running'],
    importSources: [],
    createdAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/** A 60-minute BJJ session at 18:00 on `date`. */
export function buildTestSession(date = TODAY, overrides = {}) {
  return buildSession({
    ...buildLocalStart(date, 18 * 60),
    discipline: 'bjj',
    durationMin: 60,
    ...overrides,
  });
}

export function buildSet(overrides = {}) {
  return {
    reps: 5,
    weightKg: 100,
    rpe: null,
    isWarmup: false,
    durationSec: null,
    distanceM: null,
    ...overrides,
  };
}

export function buildSessionExercise(sets, overrides = {}) {
  return {
    exerciseId: 'back-squat',
    name: 'Back squat',
    kind: 'weighted',
    notes: '',
    sets,
    ...overrides,
  };
}
