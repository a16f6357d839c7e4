import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';

import { buildOptions, type ChipOption } from '@/components/controls/chip-select';
import { Stepper } from '@/components/controls/stepper';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import type { FileFacts } from '@/domain/import/file-facts';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import { UNIT_LABELS } from '@/domain/units/labels';
import type { WeightUnit } from '@/domain/units/weight';
import { LIMITS } from '@/types/limits.generated';
import type { Exercise, ImportSource } from '@/types/records';

import { ExerciseMatchesRow } from './exercise-matches-row';
import { type AnswerProps, Question } from './question';
import { TimeZoneRow } from './time-zone-row';

const MAX_TAG_QUESTION_COUNT = 5;
const DURATION_STEP_MIN = 5;
const NO_UNIT_REASON = "The file doesn't state the unit.";
const DURATION_OPTIONS = buildOptions({
  estimate: 'Estimate',
  fixed: 'Set a time',
  recorded: 'Keep',
});
const TAG_OPTIONS = [
  { value: true, label: 'Warmups' },
  { value: false, label: 'Working sets' },
];

function buildUnitOptions<Unit extends keyof typeof UNIT_LABELS>(
  ...units: Unit[]
): ChipOption<Unit>[] {
  return units.map((value) => ({ value, label: UNIT_LABELS[value] }));
}

function describeDurationProblems({
  missing,
  implausible,
}: FileFacts['durationProblemCounts']): string {
  return [
    missing > 0 && `${formatCount(missing, 'session has', 'sessions have')} no duration.`,
    implausible > 0 &&
      `${formatCount(implausible, 'session has', 'sessions have')} an unlikely duration, such as a timer left running.`,
    'Estimates come from moving time or the sets.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** A lift that the athlete remembers shows a wrong unit at once. */
function describeUnitlessWeights({ latestUnitlessLift }: FileFacts, unit: WeightUnit): string {
  if (!latestUnitlessLift) return NO_UNIT_REASON;
  const { name, weight } = latestUnitlessLift;
  return `${NO_UNIT_REASON} Your last top set: ${name}, ${formatNumber(weight, 2)}\u00a0${unit}.`;
}

function renderUnitQuestions(
  { facts, answers, onChange }: AnswerProps,
  source: ImportSource,
): (ReactElement | false)[] {
  return [
    facts.weightUnits.has(null) && (
      <Question
        key="weight"
        label="Weights are in"
        reason={describeUnitlessWeights(facts, answers.weightUnit)}
        options={buildUnitOptions('kg', 'lb')}
        value={answers.weightUnit}
        onChange={(weightUnit) => onChange({ weightUnit })}
      />
    ),
    facts.distanceUnits.has(null) && (
      <Question
        key="distance"
        label="Distances are in"
        reason={NO_UNIT_REASON}
        options={
          source === 'strava' ? buildUnitOptions('km', 'mi', 'm') : buildUnitOptions('km', 'mi')
        }
        value={answers.distanceUnit}
        onChange={(distanceUnit) => onChange({ distanceUnit })}
      />
    ),
    facts.distanceUnits.has('pool') && (
      <Question
        key="pool"
        label="Swims are in"
        reason={NO_UNIT_REASON}
        options={buildUnitOptions('m', 'yd')}
        value={answers.poolUnit}
        onChange={(poolUnit) => onChange({ poolUnit })}
      />
    ),
  ];
}

function renderTagQuestions({ facts, answers, onChange }: AnswerProps): ReactElement[] {
  return [...facts.unknownTags]
    .slice(0, MAX_TAG_QUESTION_COUNT)
    .map(([tag, { count }]) => (
      <Question
        key={`tag ${tag}`}
        label={`Sets marked “${tag}” are`}
        reason={`${formatCount(count, 'set has', 'sets have')} this mark.`}
        options={TAG_OPTIONS}
        value={answers.warmupTags.includes(tag)}
        onChange={() => onChange({ warmupTags: xor(answers.warmupTags, [tag]) })}
      />
    ));
}

function renderDurationQuestions({
  facts,
  answers,
  onChange,
}: AnswerProps): (ReactElement | false)[] {
  const { missing, implausible } = facts.durationProblemCounts;
  const isFixed = answers.durationMethod === 'fixed';
  return [
    missing + implausible > 0 && (
      <Question
        key="duration"
        label="Durations"
        reason={describeDurationProblems(facts.durationProblemCounts)}
        options={DURATION_OPTIONS.filter(
          ({ value }) => value !== 'recorded' || facts.canKeepDuration,
        )}
        value={answers.durationMethod}
        onChange={(durationMethod) => onChange({ durationMethod })}
      />
    ),
    (isFixed || facts.needsFixedDuration) && (
      <Stepper
        key="fixedDuration"
        label={isFixed ? 'Each session' : 'With no estimate'}
        unit="min"
        step={DURATION_STEP_MIN}
        value={answers.fixedDurationMin}
        onChange={(fixedDurationMin) => onChange({ fixedDurationMin })}
        {...LIMITS.TrainingSession.durationMin}
      />
    ),
  ];
}

/** Asks for what the file does not state. Every answer is preselected. */
export function QuestionsSection({
  source,
  unknownExercises,
  ...props
}: AnswerProps & { source: ImportSource; unknownExercises: Exercise[] }): ReactElement {
  const { answers, onChange } = props;
  return (
    <Section title="Check these">
      <Card>
        {renderUnitQuestions(props, source)}
        {renderTagQuestions(props)}
        {renderDurationQuestions(props)}
        {unknownExercises.length > 0 ? (
          <ExerciseMatchesRow
            unknownExercises={unknownExercises}
            matches={answers.exerciseMatches}
            onChange={(exerciseMatches) => onChange({ exerciseMatches })}
          />
        ) : null}
        <TimeZoneRow timeZone={answers.timeZone} onChange={(timeZone) => onChange({ timeZone })} />
      </Card>
    </Section>
  );
}
