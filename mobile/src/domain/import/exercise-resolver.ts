import { buildCustomExercise } from '@/domain/exercises/custom-exercise';
import { matchExercise } from '@/domain/exercises/match-exercise';
import { hasReps } from '@/domain/strength/templates';
import { sanitizeText } from '@/domain/text/sanitize';
import type { Exercise, SessionExercise, StrengthSet } from '@/types/records';

const ASSISTED_NAME = /ass?ist|unterstützt/i;
const FALLBACK_NAME = 'Unnamed exercise';

type ExerciseKind = SessionExercise['kind'];

function inferKind(name: string, sets: StrengthSet[]): ExerciseKind {
  if (sets.every((set) => set.reps === null)) {
    return sets.some((set) => set.distanceM !== null) ? 'distance' : 'timed';
  }
  if (ASSISTED_NAME.test(name)) return 'assisted';
  return sets.some((set) => set.weightKg > 0) ? 'weighted' : 'bodyweight';
}

/** Matches one file's exercise names, and collects a custom exercise for each unknown one. */
export class ExerciseResolver {
  private readonly exercisesByName = new Map<string, Exercise>();
  private readonly createdById = new Map<string, Exercise>();

  constructor(private readonly customExercises: readonly Exercise[]) {}

  listCreatedExercises(): Exercise[] {
    return [...this.createdById.values()];
  }

  buildSessionExercise(name: string, notes: string, sets: StrengthSet[]): SessionExercise {
    const exercise = this.exercisesByName.get(name) ?? this.resolveName(name, sets);
    // The kind decides which values are shown, and a lift can also be held for time.
    const fitsKind = hasReps(exercise.kind) === sets.some((set) => set.reps !== null);
    const kind = fitsKind ? exercise.kind : inferKind(name, sets);
    return { exerciseId: exercise.id, name: exercise.name, kind, notes, sets };
  }

  private resolveName(writtenName: string, sets: StrengthSet[]): Exercise {
    const name = sanitizeText(writtenName).replace(/\s+/g, ' ') || FALLBACK_NAME;
    const exercise = matchExercise(name, this.customExercises) ?? this.createExercise(name, sets);
    this.exercisesByName.set(writtenName, exercise);
    return exercise;
  }

  private createExercise(name: string, sets: StrengthSet[]): Exercise {
    const candidate = buildCustomExercise(name, { kind: inferKind(name, sets) });
    const exercise = this.createdById.get(candidate.id) ?? candidate;
    this.createdById.set(exercise.id, exercise);
    return exercise;
  }
}
