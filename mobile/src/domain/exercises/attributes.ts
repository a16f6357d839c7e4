import type { Exercise } from '@/types/records';

export const MUSCLE_GROUP_LABELS = {
  legs: 'Legs',
  hips: 'Hips and glutes',
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  arms: 'Arms',
  grip: 'Grip',
  neck: 'Neck',
  core: 'Core',
  fullBody: 'Full body',
  other: 'Other',
};

export const EQUIPMENT_LABELS = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  machine: 'Machine',
  cable: 'Cable',
  band: 'Band',
  none: 'Bodyweight',
  other: 'Other',
};

export type ExerciseKind = Exercise['kind'];
export type MuscleGroup = keyof typeof MUSCLE_GROUP_LABELS;

export const EXERCISE_KIND_LABELS: Record<ExerciseKind, string> = {
  weighted: 'Weight and reps',
  bodyweight: 'Bodyweight reps',
  assisted: 'Assisted reps',
  timed: 'Time',
  distance: 'Distance',
};

export type CatalogEntry = [
  name: string,
  equipment: keyof typeof EQUIPMENT_LABELS,
  kind: ExerciseKind,
  aliases: string[],
  instructions: string,
];

function findLabel(labels: Record<string, string>, key: string): string | undefined {
  return key === 'other' ? undefined : labels[key];
}

/** "Legs, barbell". Leaves out "other" and keys that this version does not know. */
export function describeExercise({ muscleGroup, equipment, kind }: Exercise): string {
  const muscleLabel = findLabel(MUSCLE_GROUP_LABELS, muscleGroup) ?? EXERCISE_KIND_LABELS[kind];
  const equipmentLabel = findLabel(EQUIPMENT_LABELS, equipment);
  return equipmentLabel ? `${muscleLabel}, ${equipmentLabel.toLowerCase()}` : muscleLabel;
}
