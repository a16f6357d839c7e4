import { uniq } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { Button } from '@/components/controls/button';
import { ChipSelect } from '@/components/controls/chip-select';
import { formatWeightInput } from '@/components/form/body-weight-schema';
import { FormChipSelect, FormDateRow, FormTextField } from '@/components/form/form-fields';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import {
  buildCamp,
  DEFAULT_CAMP_DAY_COUNT,
  formatCampLength,
  getDefaultLeadDays,
} from '@/domain/camps/camp';
import { getChecklistForArt } from '@/domain/camps/checklist';
import { listRulesets } from '@/domain/competitions/rulesets';
import { addDays } from '@/domain/dates/local-date';
import { getArtLabel, isCombatDiscipline, PRESET_ARTS } from '@/domain/ranks/arts';
import { buildUpsert } from '@/domain/records/changes';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { useRecord } from '@/screens/shared/use-record';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectProfile, selectToday } from '@/store/selectors';
import type { RootState } from '@/store/state';
import { LIMITS } from '@/types/limits.generated';
import type { Camp } from '@/types/records';

import { buildCampSchema } from './camp-form';
import { useWeightUnit } from './camp-hooks';
import { CompetitionField } from './competition-field';

const LEAD_DAY_OPTIONS = [
  { value: 0, label: 'On the day' },
  { value: 1, label: 'The day before' },
];

function getArtLeadDays(art: string): number {
  return getDefaultLeadDays(listRulesets(art)[0]);
}

function selectDefaultArt(state: RootState): string {
  const profileArt = selectProfile(state)?.disciplines.find(isCombatDiscipline);
  return state.records.camp.at(-1)?.art ?? profileArt ?? PRESET_ARTS[0];
}

function CampForm({ camp }: { camp?: Camp }): ReactElement {
  const today = useAppSelector(selectToday);
  const defaultArt = useAppSelector(selectDefaultArt);
  const unit = useWeightUnit();
  const writer = useRecordWriter();
  const { form, submit } = useDraftForm(`camp:${camp?.id ?? 'new'}:${unit}`, {
    schema: buildCampSchema(unit, camp?.targetWeightKg),
    initialValues: {
      name: camp?.name ?? '',
      art: camp?.art ?? defaultArt,
      startDate: camp?.startDate ?? today,
      eventDate: camp?.eventDate ?? addDays(today, DEFAULT_CAMP_DAY_COUNT),
      targetWeight: formatWeightInput(camp?.targetWeightKg, unit),
      weighInLeadDays: camp?.weighInLeadDays ?? getArtLeadDays(defaultArt),
      competitionId: camp?.competitionId ?? null,
    },
    onSubmit: async (fields) => {
      const saved = camp
        ? { ...camp, ...fields, checklist: getChecklistForArt(camp, fields.art) }
        : buildCamp(fields);
      if (!(await writer.save([buildUpsert('camp', saved)]))) return false;
      if (camp) closeSheet();
      else router.replace(`/camps/${saved.id}`);
      return true;
    },
  });
  const [art, startDate, eventDate] = useWatch({
    control: form.control,
    name: ['art', 'startDate', 'eventDate'],
  });
  const artOptions = uniq([...PRESET_ARTS, camp?.art ?? defaultArt, art]).map((value) => ({
    value,
    label: getArtLabel(value),
  }));

  function selectArt(nextArt: string): void {
    form.setValue('art', nextArt);
    form.setValue('weighInLeadDays', getArtLeadDays(nextArt));
  }

  return (
    <FormProvider {...form}>
      <Sheet
        title={camp ? 'Edit camp' : 'New camp'}
        dismissIcon="close"
        footer={<Button label="Save camp" onPress={submit} />}
      >
        <CompetitionField campId={camp?.id} />
        <Section title="Name">
          <FormTextField
            name="name"
            label="Name"
            isLabelHidden
            placeholder="Your event or opponent"
            autoCapitalize="words"
            maxLength={LIMITS.Camp.name.maxLength}
          />
        </Section>
        <Section
          title="Dates"
          detail={eventDate > startDate ? formatCampLength({ startDate, eventDate }) : undefined}
        >
          <Card>
            <FormDateRow name="startDate" label="Start date" />
            <FormDateRow name="eventDate" label="Event date" />
          </Card>
        </Section>
        <Section title="Target weight" detail="Optional">
          <FormTextField
            name="targetWeight"
            label="Target weight"
            isLabelHidden
            inputMode="decimal"
            suffix={unit}
          />
        </Section>
        <Section title="Sport">
          <ChipSelect label="Sport" options={artOptions} value={art} onChange={selectArt} />
        </Section>
        <Section title="Official weigh-in">
          <FormChipSelect
            name="weighInLeadDays"
            label="Official weigh-in"
            options={LEAD_DAY_OPTIONS}
          />
        </Section>
      </Sheet>
    </FormProvider>
  );
}

export function CampFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const camp = useRecord('camp', id);
  return id && !camp ? <MissingRecordSheet name="Camp" /> : <CampForm camp={camp} />;
}
