import { deriveId } from '@/domain/records/ids';
import { sanitizeText } from '@/domain/text/sanitize';
import { normalizeText } from '@/domain/text/search';
import { LIMITS } from '@/types/limits.generated';
import type { Exercise } from '@/types/records';

function sanitizeName(name: string): string {
  return sanitizeText(name.trim().slice(0, LIMITS.Exercise.name.maxLength));
}

/** Two phones that create the same name get one record. */
export function deriveExerciseId(name: string): string {
  return deriveId('exercise', normalizeText(sanitizeName(name)));
}

export function buildCustomExercise(
  name: string,
  fields: Partial<Omit<Exercise, 'id' | 'name'>> = {},
): Exercise {
  return {
    muscleGroup: 'other',
    equipment: 'other',
    kind: 'weighted',
    instructions: '',
    ...fields,
    id: deriveExerciseId(name),
    name: sanitizeName(name),
  };
}
