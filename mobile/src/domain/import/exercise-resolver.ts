import { findExercise } from '@/domain/exercises/catalog';
import { buildCustomExercise } from '@/domain/exercises/custom-exercise';
import { matchExercise } from '@/domain/exercises/match-exercise';
import { hasReps } from '@/domain/strength/templates';
import { sanitizeText } from '@/domain/text/sanitize';
import type { Exercise, SessionExercise, StrengthSet } from '@/types/records';

import type { ExerciseMatches } from './answers';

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
  private readonly unknownById = new Map<string, { exercise: Exercise; useCount: number }>();

  constructor(
    private readonly customExercises: readonly Exercise[],
    private readonly matches: ExerciseMatches,
  ) {}

  /** The most used first. */
  listUnknownExercises(): Exercise[] {
    return [...this.unknownById.values()]
      .sort((first, second) => second.useCount - first.useCount)
      .map(({ exercise }) => exercise);
  }

  listCreatedExercises(): Exercise[] {
    return this.listUnknownExercises().filter(({ id }) => !this.findMatch(id));
  }

  buildSessionExercise(name: string, notes: string, sets: StrengthSet[]): SessionExercise {
    const named = this.exercisesByName.get(name) ?? this.resolveName(name, sets);
    const unknown = this.unknownById.get(named.id);
    if (unknown) unknown.useCount++;
    const exercise = (unknown && this.findMatch(named.id)) ?? named;
    // The kind decides which values are shown, and a lift can also be held for time.
    const fitsKind = hasReps(exercise.kind) === sets.some((set) => set.reps !== null);
    const kind = fitsKind ? exercise.kind : inferKind(name, sets);
    return { exerciseId: exercise.id, name: exercise.name, kind, notes, sets };
  }

  private findMatch(unknownId: string): Exercise | undefined {
    return unknownId in this.matches
      ? findExercise(this.matches[unknownId], this.customExercises)
      : undefined;
  }

  private resolveName(writtenName: string, sets: StrengthSet[]): Exercise {
    const name = sanitizeText(writtenName).replace(/\s+/g, ' ') || FALLBACK_NAME;
    const exercise = matchExercise(name, this.customExercises) ?? this.addUnknownName(name, sets);
    this.exercisesByName.set(writtenName, exercise);
    return exercise;
  }

  private addUnknownName(name: string, sets: StrengthSet[]): Exercise {
    const exercise = buildCustomExercise(name, { kind: inferKind(name, sets) });
    const unknown = this.unknownById.get(exercise.id) ?? { exercise, useCount: 0 };
    this.unknownById.set(exercise.id, unknown);
    return unknown.exercise;
  }
}
