import { capitalize } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { buildOptions, ChipSelect } from '@/components/controls/chip-select';
import { FormChipSelect, FormTextField } from '@/components/form/form-fields';
import { PresetField } from '@/components/form/preset-field';
import { Section } from '@/components/layout/section';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet } from '@/components/sheet/sheet';
import {
  buildMatch,
  type CompetitionMatch,
  isContested,
  listMatches,
  type MatchOutcome,
  removeMatch,
  upsertMatch,
} from '@/domain/competitions/competition';
import { formatDivision, getMatchNoun, OUTCOME_LABELS } from '@/domain/competitions/labels';
import { listMethods, listStages, resolveRuleset } from '@/domain/competitions/rulesets';
import { buildUpsert } from '@/domain/records/changes';
import { FormSheet } from '@/screens/shared/form-sheet';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { VideoLinkField } from '@/screens/shared/video-link-field';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { LIMITS } from '@/types/limits.generated';
import type { Competition } from '@/types/records';

import { ContestFields } from './contest-fields';
import {
  buildMatchFromValues,
  buildMatchSchema,
  buildMatchValues,
  CONTEST_FIELDS,
} from './match-form';
import { OpponentField } from './opponent-field';

interface MatchFormProps {
  competition: Competition;
  /** undefined adds a match. */
  storedMatch: CompetitionMatch | undefined;
}

function MatchForm({ competition, storedMatch }: MatchFormProps): ReactElement {
  const { id, art, date, entries } = competition;
  const writer = useRecordWriter();
  const ruleset = resolveRuleset(competition);
  const noun = getMatchNoun(art);
  const today = useAppSelector(selectToday);
  const isAhead = date > today;
  const [match] = useState(
    () => storedMatch ?? buildMatch({ outcome: isAhead ? 'scheduled' : 'win' }),
  );
  const initialEntry =
    entries.find(({ matches }) => matches.some((item) => item.id === match.id)) ?? entries.at(-1);
  const { form, submit } = useDraftForm(`match:${storedMatch?.id ?? id}`, {
    schema: buildMatchSchema(competition, match.id),
    initialValues: buildMatchValues(match, initialEntry?.id ?? null),
    onSubmit: async ({ entryId, ...values }) => {
      const updated = upsertMatch(
        competition,
        entryId,
        buildMatchFromValues(match.id, values, ruleset),
      );
      const isSaved = await writer.save([buildUpsert('competition', updated)]);
      if (isSaved) closeSheet();
      return isSaved;
    },
  });
  const outcome = useWatch({ control: form.control, name: 'outcome' });
  const entryOptions = entries.map((entry, index) => ({
    value: entry.id,
    label: formatDivision(entry) || `Division ${index + 1}`,
  }));

  const hiddenOutcomes = [!ruleset.hasBracket && 'bye', date < today && 'scheduled'];
  const outcomeOptions = buildOptions(OUTCOME_LABELS).filter(
    ({ value }) => value === outcome || !hiddenOutcomes.includes(value),
  );

  function selectOutcome(nextOutcome: MatchOutcome): void {
    const hasSameMethods = listMethods(ruleset, nextOutcome) === listMethods(ruleset, outcome);
    if (!hasSameMethods) form.setValue('method', '');
    if (!isContested(nextOutcome)) CONTEST_FIELDS.forEach((name) => form.setValue(name, ''));
    form.setValue('outcome', nextOutcome);
  }

  async function deleteMatch(): Promise<void> {
    closeSheet();
    const change = buildUpsert('competition', removeMatch(competition, match.id));
    await writer.saveWithUndo([change], `${capitalize(noun)} deleted`);
  }

  return (
    <FormSheet
      title={`${storedMatch ? 'Edit' : 'New'} ${noun}`}
      form={form}
      submit={submit}
      deleteAction={storedMatch && { label: `Delete ${noun}`, onPress: deleteMatch }}
    >
      {entryOptions.length > 1 ? (
        <Section title="Division">
          <FormChipSelect name="entryId" label="Division" options={entryOptions} />
        </Section>
      ) : null}
      <OpponentField art={art} />
      {isAhead && outcome === 'scheduled' ? null : (
        <Section title="Outcome">
          <ChipSelect
            label="Outcome"
            options={outcomeOptions}
            value={outcome}
            onChange={selectOutcome}
          />
        </Section>
      )}
      {isContested(outcome) ? <ContestFields art={art} ruleset={ruleset} /> : null}
      <PresetField
        name="stage"
        label="Stage"
        presets={listStages(ruleset)}
        {...LIMITS.CompetitionMatch.stage}
      />
      <FormTextField
        name="notes"
        label="Notes"
        multiline
        placeholder={outcome === 'scheduled' ? 'Their stance, habits and your plan' : undefined}
        {...LIMITS.CompetitionMatch.notes}
      />
      <VideoLinkField />
    </FormSheet>
  );
}

export function MatchFormScreen(): ReactElement {
  const { id, matchId } = useLocalSearchParams<{ id: string; matchId?: string }>();
  const competition = useRecord('competition', id);
  const storedMatch = competition && listMatches(competition).find((match) => match.id === matchId);
  if (!competition || (matchId && !storedMatch)) return <MissingRecordSheet name="Match" />;
  return <MatchForm competition={competition} storedMatch={storedMatch} />;
}
