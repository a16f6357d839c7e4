import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { FormTextField } from '@/components/form/form-fields';
import { PresetField } from '@/components/form/preset-field';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet } from '@/components/sheet/sheet';
import { type CompetitionEntry, removeEntry, upsertEntry } from '@/domain/competitions/competition';
import { listDivisionRanks, listLevels, proposeEntry } from '@/domain/competitions/entry-prefill';
import { inferWeightGroup, resolveRuleset } from '@/domain/competitions/rulesets';
import { buildUpsert } from '@/domain/records/changes';
import { getWeightUnit } from '@/domain/units/weight';
import { FormSheet } from '@/screens/shared/form-sheet';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectArtCompetitions, selectPromotions } from '@/store/martial-arts';
import { selectToday, selectUnitSystem } from '@/store/selectors';
import { LIMITS } from '@/types/limits.generated';
import type { Competition } from '@/types/records';

import { buildEntrySchema, buildEntryValues } from './entry-form';
import { ResultFields } from './result-fields';
import { WeightFields } from './weight-fields';

interface EntryFormProps {
  competition: Competition;
  /** undefined adds an entry. */
  storedEntry: CompetitionEntry | undefined;
}

function EntryForm({ competition, storedEntry }: EntryFormProps): ReactElement {
  const { id, art, date } = competition;
  const today = useAppSelector(selectToday);
  const unit = getWeightUnit(useAppSelector(selectUnitSystem));
  const promotions = useAppSelector((state) => selectPromotions(state, art));
  const competitions = useAppSelector((state) => selectArtCompetitions(state, art));
  const writer = useRecordWriter();
  const ruleset = resolveRuleset(competition);
  const [proposedEntry] = useState(() => proposeEntry(competition, competitions, promotions));
  const entry = storedEntry ?? proposedEntry;
  const knownEntries = [...competitions.flatMap(({ entries }) => entries), entry];
  const rankNames = listDivisionRanks(art, promotions, date);

  // The unit is in the key because the draft's weights are text in that unit.
  const { form, submit } = useDraftForm(`entry:${storedEntry?.id ?? id}:${unit}`, {
    schema: buildEntrySchema(entry, unit),
    initialValues: buildEntryValues(entry, inferWeightGroup(ruleset, knownEntries), unit),
    onSubmit: async (fields) => {
      const updated = upsertEntry(competition, { ...entry, ...fields });
      const isSaved = await writer.save([buildUpsert('competition', updated)]);
      if (isSaved) closeSheet();
      return isSaved;
    },
  });

  async function deleteEntry(): Promise<void> {
    closeSheet();
    const change = buildUpsert('competition', removeEntry(competition, entry.id));
    await writer.saveWithUndo([change], 'Division deleted');
  }

  return (
    <FormSheet
      title={storedEntry ? 'Edit division' : 'New division'}
      form={form}
      submit={submit}
      deleteAction={storedEntry && { label: 'Delete division', onPress: deleteEntry }}
    >
      <WeightFields
        ruleset={ruleset}
        hasAttire={art === 'bjj' || entry.attire !== null}
        unit={unit}
      />
      {ruleset.ageGroups.length > 0 || entry.ageGroup ? (
        <PresetField
          name="ageGroup"
          label="Age"
          presets={ruleset.ageGroups}
          {...LIMITS.CompetitionEntry.ageGroup}
        />
      ) : null}
      <PresetField
        name="rank"
        label={rankNames.length > 0 ? 'Rank' : 'Level'}
        presets={rankNames.length > 0 ? rankNames : listLevels(art)}
        {...LIMITS.CompetitionEntry.rank}
      />
      <FormTextField
        name="division"
        label="Division name"
        placeholder="If the event has its own"
        {...LIMITS.CompetitionEntry.division}
      />
      {date <= today || entry.result || entry.placement ? (
        <ResultFields hasPlacement={ruleset.hasBracket || entry.placement !== null} />
      ) : null}
    </FormSheet>
  );
}

export function EntryFormScreen(): ReactElement {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId?: string }>();
  const competition = useRecord('competition', id);
  const storedEntry = competition?.entries.find((entry) => entry.id === entryId);
  if (!competition || (entryId && !storedEntry)) return <MissingRecordSheet name="Division" />;
  return <EntryForm competition={competition} storedEntry={storedEntry} />;
}
