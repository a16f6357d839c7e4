import { partition } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { type ChipOption, ChipSelect } from '@/components/controls/chip-select';
import {
  buildNullableTextSchema,
  buildRequiredTextSchema,
  buildTextSchema,
} from '@/components/form/field-schemas';
import { FormChipSelect, FormTextField } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet } from '@/components/sheet/sheet';
import { getRankNoun, getSessionArt } from '@/domain/ranks/arts';
import { RANK_SYSTEMS } from '@/domain/ranks/rank-catalog';
import { CUSTOM_RANK_SYSTEM, getDefaultRankSystem, listRanks } from '@/domain/ranks/ranks';
import { buildUpsert } from '@/domain/records/changes';
import { buildPartner } from '@/domain/sparring/partners';
import { FormSheet } from '@/screens/shared/form-sheet';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectPrimaryArt, selectTrainedArts } from '@/store/martial-arts';
import { selectNoteEntries, selectPartnerIndex } from '@/store/sparring';
import { LIMITS } from '@/types/limits.generated';
import type { Partner } from '@/types/records';

/** The rank systems of the athlete's arts and the partner's own, then free text. */
function useRankSystemOptions(partner: Partner | undefined): ChipOption<string>[] {
  const arts = useAppSelector(selectTrainedArts);
  const systems = RANK_SYSTEMS.filter(
    ({ key, art }) => arts.includes(art) || key === partner?.rankSystem,
  );
  return [
    ...systems.map(({ key, label }) => ({ value: key, label })),
    { value: CUSTOM_RANK_SYSTEM, label: 'Custom' },
  ];
}

/** The partner's own system, or that of the art last sparred: free text for an art without belts. */
function useDefaultRankSystem(partner: Partner | undefined): string {
  const primaryArt = useAppSelector(selectPrimaryArt);
  const entries = useAppSelector(selectNoteEntries);
  const lastEntry = partner && entries.find((entry) => entry.partner?.id === partner.id);
  const art = lastEntry ? getSessionArt(lastEntry.session) : primaryArt;
  const artSystem = getRankNoun(art) === 'belt' ? getDefaultRankSystem(art) : CUSTOM_RANK_SYSTEM;
  return partner?.rankSystem ?? artSystem;
}

function PartnerEditor({ partner }: { partner?: Partner }): ReactElement {
  const writer = useRecordWriter();
  const partnerIndex = useAppSelector(selectPartnerIndex);
  const defaultSystem = useDefaultRankSystem(partner);
  const systemOptions = useRankSystemOptions(partner);
  const isNameFree = (name: string): boolean =>
    name === partner?.name || [undefined, partner].includes(partnerIndex.findByName(name));
  const { form, submit } = useDraftForm(`partner:${partner?.id ?? 'new'}`, {
    schema: z.object({
      name: buildRequiredTextSchema(LIMITS.Partner.name, 'Enter a name.').refine(
        isNameFree,
        'Another partner has this name. Add an initial, or merge the two.',
      ),
      rankSystem: z.string().nullable(),
      rank: buildNullableTextSchema(LIMITS.Partner.rank),
      note: buildTextSchema(LIMITS.Partner.note),
    }),
    initialValues: {
      name: partner?.name ?? '',
      rankSystem: defaultSystem,
      rank: partner?.rank ?? null,
      note: partner?.note ?? '',
    },
    onSubmit: async (values) => {
      const rankSystem = values.rank === null ? null : values.rankSystem;
      const changed = buildPartner({ ...partner, ...values, rankSystem });
      const isSaved = await writer.save([buildUpsert('partner', changed)]);
      if (isSaved) closeSheet();
      return isSaved;
    },
  });
  const rankSystem = useWatch({ control: form.control, name: 'rankSystem' });
  const rankOptions = listRanks(rankSystem).map(({ key, name }) => ({ value: key, label: name }));

  function changeRankSystem(value: string): void {
    form.setValue('rankSystem', value);
    form.setValue('rank', null);
  }

  return (
    <FormSheet title={partner ? 'Edit partner' : 'New partner'} form={form} submit={submit}>
      <FormTextField
        name="name"
        label="Name"
        maxLength={LIMITS.Partner.name.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {systemOptions.length > 1 ? (
        <Section title="Rank system">
          <ChipSelect
            label="Rank system"
            options={partition(systemOptions, ({ value }) => value === defaultSystem).flat()}
            value={rankSystem}
            onChange={changeRankSystem}
            isScrollable
          />
        </Section>
      ) : null}
      <Section title={rankOptions.length > 0 ? 'Rank' : 'Level'} detail="Optional">
        {rankOptions.length > 0 ? (
          <FormChipSelect name="rank" label="Rank" options={rankOptions} isOptional />
        ) : (
          <FormTextField
            name="rank"
            label="Level"
            isLabelHidden
            placeholder="Amateur, 3 years in"
          />
        )}
      </Section>
      <FormTextField
        name="note"
        label="Note"
        multiline
        placeholder="Their game, stance or injuries"
      />
    </FormSheet>
  );
}

/** The route's `id` edits a partner. Without it, a new one is added. */
export function PartnerEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const partner = useRecord('partner', id);
  return id && !partner ? (
    <MissingRecordSheet name="Partner" />
  ) : (
    <PartnerEditor partner={partner} />
  );
}
