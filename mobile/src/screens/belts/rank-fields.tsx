import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChipSelect } from '@/components/controls/chip-select';
import { FormChipSelect, FormTextField } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { BELT_COLOR_NAMES } from '@/domain/ranks/rank-catalog';
import {
  CUSTOM_RANK_SYSTEM,
  DEFAULT_CUSTOM_COLOR,
  findRank,
  listRanks,
  listRankSystems,
} from '@/domain/ranks/ranks';
import { LIMITS } from '@/types/limits.generated';

import type { PromotionValues } from './promotion-form';

const COLOR_OPTIONS = BELT_COLOR_NAMES.map((value) => ({ value, label: capitalize(value) }));

/** The rank system, then one of its ranks or a custom name and colour. */
export function RankFields({ art }: { art: string }): ReactElement {
  const { control, setValue, clearErrors } = useFormContext<PromotionValues>();
  const [rankSystem, rank] = useWatch({ control, name: ['rankSystem', 'rank'] });
  const ranks = listRanks(rankSystem);
  const systemOptions = [
    ...listRankSystems(art).map(({ key, label }) => ({ value: key, label })),
    { value: CUSTOM_RANK_SYSTEM, label: 'Custom' },
  ];

  function selectRank(system: string, rankKey: string): void {
    const preset = findRank(system, rankKey);
    setValue('rankSystem', system);
    setValue('rank', rankKey);
    setValue('stripeCount', preset?.minStripeCount ?? 0);
    setValue('customColor', preset ? null : DEFAULT_CUSTOM_COLOR);
    clearErrors('rank');
  }

  return (
    <>
      {systemOptions.length > 1 ? (
        <ChipSelect
          label="Rank system"
          options={systemOptions}
          value={rankSystem}
          onChange={(system) => selectRank(system, listRanks(system).at(0)?.key ?? '')}
        />
      ) : null}
      {ranks.length > 0 ? (
        <Section title="Rank">
          <ChipSelect
            label="Rank"
            options={ranks.map(({ key, name }) => ({ value: key, label: name }))}
            value={rank}
            onChange={(rankKey) => selectRank(rankSystem, rankKey)}
          />
        </Section>
      ) : (
        <>
          <FormTextField
            name="rank"
            label="Rank name"
            placeholder="Level 2"
            maxLength={LIMITS.Belt.rank.maxLength}
          />
          <Section title="Colour">
            <FormChipSelect name="customColor" label="Colour" options={COLOR_OPTIONS} />
          </Section>
        </>
      )}
    </>
  );
}
