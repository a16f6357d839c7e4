import { pick, uniq } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ChipSelect } from '@/components/controls/chip-select';
import { buildRequiredTextSchema, buildTextSchema } from '@/components/form/field-schemas';
import { FormDateRow, FormTextField } from '@/components/form/form-fields';
import { PresetField } from '@/components/form/preset-field';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet } from '@/components/sheet/sheet';
import { buildCompetition, buildEntry } from '@/domain/competitions/competition';
import { listRulesets, proposeRuleset, resolveRuleset } from '@/domain/competitions/rulesets';
import { getArtLabel } from '@/domain/ranks/arts';
import { buildUpsert } from '@/domain/records/changes';
import { useArt } from '@/screens/martial-arts/use-art';
import { FormSheet } from '@/screens/shared/form-sheet';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectCompetitions, selectTrainedArts } from '@/store/martial-arts';
import { selectToday } from '@/store/selectors';
import { LIMITS } from '@/types/limits.generated';
import type { Competition } from '@/types/records';

import { RESULT_SHAPE, ResultFields } from './result-fields';

const schema = z.object({
  name: buildRequiredTextSchema(LIMITS.Competition.name, "Enter the competition's name."),
  date: z.string(),
  art: z.string(),
  ruleset: buildRequiredTextSchema(LIMITS.Competition.ruleset, 'Choose or type a ruleset.'),
  location: buildTextSchema(LIMITS.Competition.location),
  notes: buildTextSchema(LIMITS.Competition.notes),
  // A new competition can take its first entry in the same form.
  division: buildTextSchema(LIMITS.CompetitionEntry.division),
  ...RESULT_SHAPE,
});

interface CompetitionFormProps {
  competition: Competition;
  isNew: boolean;
}

function CompetitionForm({ competition, isNew }: CompetitionFormProps): ReactElement {
  const today = useAppSelector(selectToday);
  const competitions = useAppSelector(selectCompetitions);
  const trainedArts = useAppSelector(selectTrainedArts);
  const writer = useRecordWriter();
  const draftKey = `competition:${isNew ? `new:${competition.art}` : competition.id}`;
  const { form, submit } = useDraftForm(draftKey, {
    schema,
    initialValues: {
      ...pick(competition, ['name', 'date', 'art', 'ruleset', 'location', 'notes']),
      division: '',
      placement: '',
      result: '',
    },
    onSubmit: async ({ division, placement, result, ...fields }) => {
      const entries =
        division || placement || result
          ? [buildEntry({ division, placement, result })]
          : competition.entries;
      const change = buildUpsert('competition', { ...competition, ...fields, entries });
      if (!(await writer.save([change]))) return false;
      if (isNew) router.replace(`/competitions/${competition.id}`);
      else closeSheet();
      return true;
    },
  });
  const [art, ruleset, date, placement, result] = useWatch({
    control: form.control,
    name: ['art', 'ruleset', 'date', 'placement', 'result'],
  });
  const arts = uniq([...trainedArts, competition.art, art]);
  // A field that holds a value stays visible, since it is saved.
  const hasResultFields = isNew && (date <= today || placement !== '' || result !== '');

  function selectArt(nextArt: string): void {
    form.setValue('art', nextArt);
    form.setValue('ruleset', proposeRuleset(nextArt, competitions), { shouldValidate: true });
  }

  return (
    <FormSheet title={isNew ? 'New competition' : 'Edit competition'} form={form} submit={submit}>
      <FormTextField name="name" label="Name" autoCapitalize="words" {...LIMITS.Competition.name} />
      <Card>
        <FormDateRow name="date" label="Date" />
      </Card>
      {arts.length > 1 ? (
        <Section title="Art">
          <ChipSelect
            label="Art"
            options={arts.map((value) => ({ value, label: getArtLabel(value) }))}
            value={art}
            onChange={selectArt}
          />
        </Section>
      ) : null}
      <PresetField
        key={art}
        name="ruleset"
        label="Ruleset"
        presets={listRulesets(art).map(({ name }) => name)}
        {...LIMITS.Competition.ruleset}
      />
      <FormTextField name="location" label="Location" {...LIMITS.Competition.location} />
      {isNew ? (
        <FormTextField
          name="division"
          label="Division"
          placeholder="Under 80 kg"
          {...LIMITS.CompetitionEntry.division}
        />
      ) : null}
      {hasResultFields ? (
        <ResultFields
          hasPlacement={resolveRuleset({ art, ruleset }).hasBracket || placement !== ''}
        />
      ) : null}
      <FormTextField name="notes" label="Notes" multiline {...LIMITS.Competition.notes} />
    </FormSheet>
  );
}

export function CompetitionFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const art = useArt();
  const today = useAppSelector(selectToday);
  const stored = useRecord('competition', id);
  const competitions = useAppSelector(selectCompetitions);
  const [blank] = useState(() =>
    buildCompetition({ name: '', date: today, art, ruleset: proposeRuleset(art, competitions) }),
  );
  if (id && !stored) return <MissingRecordSheet name="Competition" />;
  return <CompetitionForm competition={stored ?? blank} isNew={!stored} />;
}
