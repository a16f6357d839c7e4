import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChipSelect } from '@/components/controls/chip-select';
import { formatWeightInput } from '@/components/form/body-weight-schema';
import { Section } from '@/components/layout/section';
import { getDefaultLeadDays, getDefaultStartDate, getWeightLimitKg } from '@/domain/camps/camp';
import { resolveRuleset } from '@/domain/competitions/rulesets';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Competition } from '@/types/records';

import type { CampFormValues } from './camp-form';
import { useWeightUnit } from './camp-hooks';

/** Offers the competitions after the camp's start that no other camp has. */
export function CompetitionField({ campId }: { campId?: string }): ReactElement | null {
  const today = useAppSelector(selectToday);
  const competitions = useAppSelector((state) => state.records.competition);
  const camps = useAppSelector((state) => state.records.camp);
  const unit = useWeightUnit();
  const { control, getValues, setValue } = useFormContext<CampFormValues>();
  const [competitionId, startDate] = useWatch({ control, name: ['competitionId', 'startDate'] });
  const linkedIds = new Set(
    camps.filter(({ id }) => id !== campId).map((camp) => camp.competitionId),
  );
  const options = competitions
    .filter(({ id, date }) => id === competitionId || (date > startDate && !linkedIds.has(id)))
    .map((competition) => ({ value: competition, label: competition.name }));
  if (options.length === 0) return null;

  function linkCompetition(competition: Competition): void {
    const { name, targetWeight } = getValues();
    setValue('competitionId', competition.id);
    setValue('art', competition.art);
    setValue('weighInLeadDays', getDefaultLeadDays(resolveRuleset(competition)));
    if (!campId && startDate === today) {
      setValue('startDate', getDefaultStartDate(competition.date, today));
    }
    setValue('eventDate', competition.date, { shouldValidate: true });
    if (name.trim() === '') setValue('name', competition.name, { shouldValidate: true });
    if (targetWeight.trim() === '') {
      setValue('targetWeight', formatWeightInput(getWeightLimitKg(competition), unit));
    }
  }

  return (
    <Section title="Competition" detail="Optional">
      <ChipSelect
        label="Competition"
        isScrollable
        options={options}
        value={competitions.find(({ id }) => id === competitionId) ?? null}
        onChange={linkCompetition}
        onClear={() => setValue('competitionId', null)}
      />
    </Section>
  );
}
