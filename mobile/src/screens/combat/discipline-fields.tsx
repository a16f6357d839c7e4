import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { buildOptions, ChipSelect } from '@/components/controls/chip-select';
import { FormChipSelect } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { DISCIPLINES, listDisciplines } from '@/domain/sessions/disciplines';
import { SESSION_TYPE_LABELS } from '@/domain/sessions/labels';
import { getArtCatalog } from '@/domain/techniques/catalog';

import type { CombatFormValues } from './combat-form';

const DISCIPLINE_OPTIONS = listDisciplines('combat').map((value) => ({
  value,
  label: DISCIPLINES[value].label,
}));

export function DisciplineField(): ReactElement {
  const { getValues, setValue } = useFormContext<CombatFormValues>();
  const { field } = useController<CombatFormValues, 'discipline'>({ name: 'discipline' });

  function selectDiscipline(discipline: CombatFormValues['discipline']): void {
    field.onChange(discipline);
    // Once there are rounds, their length is on screen and is the athlete's to change.
    if (getValues('roundPlan.roundCount') === 0)
      setValue('roundPlan.workSec', getArtCatalog(discipline).roundSec);
  }

  return (
    <ChipSelect
      label="Discipline"
      options={DISCIPLINE_OPTIONS}
      value={field.value}
      onChange={selectDiscipline}
      isScrollable
    />
  );
}

/** Offers the types that the discipline has, and the selected one. */
export function SessionTypeField(): ReactElement {
  const [discipline, sessionType] = useWatch<CombatFormValues, ['discipline', 'sessionType']>({
    name: ['discipline', 'sessionType'],
  });
  const { hasStriking, hasGroundwork } = getArtCatalog(discipline);
  const hiddenTypes = [
    ...(hasStriking ? [] : ['pads', 'bag']),
    ...(hasGroundwork ? [] : ['open_mat']),
  ];
  const options = buildOptions(SESSION_TYPE_LABELS).filter(
    ({ value }) => value === sessionType || !hiddenTypes.includes(value),
  );
  return (
    <Section title="Session type">
      <FormChipSelect name="sessionType" label="Session type" options={options} isOptional />
    </Section>
  );
}
