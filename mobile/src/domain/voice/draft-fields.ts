// Matches the names in a spoken session to the catalogues and to the athlete's own records.
import { sumBy, uniq } from 'es-toolkit';

import type { ExerciseKind } from '@/domain/exercises/attributes';
import { buildCustomExercise } from '@/domain/exercises/custom-exercise';
import { matchExercise } from '@/domain/exercises/match-exercise';
import { buildSparringNote } from '@/domain/sparring/notes';
import { applyRoundPlan, type RoundPlan } from '@/domain/sparring/rounds';
import { buildStrengthSet } from '@/domain/strength/sets';
import type { TechniqueIndex } from '@/domain/techniques/technique-index';
import { normalizeText } from '@/domain/text/search';
import { convertToKg } from '@/domain/units/weight';
import { LIMITS } from '@/types/limits.generated';
import type { Exercise, Partner, Schemas, SessionExercise, TrainingSession } from '@/types/records';

function capitalizeFirst(name: string): string {
  return name.replace(/^./u, (character) => character.toUpperCase());
}

/** The partner with this name, or the only one with this first name. */
export function matchPartner<Item extends { name: string }>(
  name: string,
  partners: readonly Item[],
): Item | undefined {
  const key = normalizeText(name);
  const namesakes = partners.filter((partner) => normalizeText(partner.name).split(' ')[0] === key);
  return (
    partners.find((partner) => normalizeText(partner.name) === key) ??
    (namesakes.length === 1 ? namesakes[0] : undefined)
  );
}

/** Also matches a plural, as in "two armbars". An unknown name is kept. */
function matchTechnique(name: string, index: TechniqueIndex): string {
  const technique = [name, name.replace(/s$/, ''), name.replace(/es$/, '')]
    .map(index.findTechnique)
    .find(Boolean);
  return technique?.name ?? capitalizeFirst(name);
}

/** "Three with Al and two with Bo" is five rounds. */
function countRounds({ roundCount, sparringNotes }: Schemas['SpokenSession']): number {
  const partnerRoundCount = sumBy(sparringNotes ?? [], (note) => note.roundCount ?? 0);
  return roundCount ?? Math.min(partnerRoundCount, LIMITS.TrainingSession.rounds.maxItems);
}

/** `previousPlan` supplies the lengths that were not said. */
export function buildCombatFields(
  spoken: Schemas['SpokenSession'],
  index: TechniqueIndex,
  partners: readonly Partner[],
  previousPlan: RoundPlan,
): Partial<TrainingSession> {
  const matchTechniques = (names?: string[] | null): string[] =>
    (names ?? []).map((name) => matchTechnique(name, index));
  return {
    attire: spoken.attire ?? null,
    rounds: applyRoundPlan([], {
      roundCount: countRounds(spoken),
      workSec: spoken.roundSec ?? previousPlan.workSec,
      restSec: spoken.restSec ?? previousPlan.restSec,
    }),
    techniques: uniq(matchTechniques(spoken.techniques)),
    sparringNotes: (spoken.sparringNotes ?? []).map((note) => {
      const name = note.partnerName ?? '';
      const partner = matchPartner(name, partners);
      return buildSparringNote({
        partnerId: partner?.id ?? null,
        partnerName: partner?.name ?? capitalizeFirst(name),
        roundCount: note.roundCount ?? 1,
        text: note.text ?? '',
        landed: matchTechniques(note.landed),
        conceded: matchTechniques(note.conceded),
      });
    }),
  };
}

function inferKind(sets: Schemas['DraftSet'][]): ExerciseKind {
  if (sets.some(({ reps }) => reps)) return 'weighted';
  if (sets.some(({ distanceM }) => distanceM)) return 'distance';
  return sets.some(({ durationSec }) => durationSec) ? 'timed' : 'weighted';
}

/** An unknown name becomes a custom exercise, which the logger stores with the session. */
export function buildSpokenExercise(
  { name, weightUnit, sets }: Schemas['DraftExercise'],
  customExercises: readonly Exercise[],
): SessionExercise {
  const exercise =
    matchExercise(name, customExercises) ??
    buildCustomExercise(capitalizeFirst(name), { kind: inferKind(sets) });
  return {
    exerciseId: exercise.id,
    name: exercise.name,
    kind: exercise.kind,
    notes: '',
    sets: sets.map((set) =>
      buildStrengthSet({
        reps: set.reps ?? null,
        weightKg: convertToKg(set.weight ?? 0, weightUnit),
        rpe: set.rpe ?? null,
        isWarmup: set.isWarmup ?? false,
        durationSec: set.durationSec ?? null,
        distanceM: set.distanceM ?? null,
      }),
    ),
  };
}
