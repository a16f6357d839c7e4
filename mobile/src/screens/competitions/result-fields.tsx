import type { ReactElement } from 'react';

import { buildNullableNumberSchema, buildTextSchema } from '@/components/form/field-schemas';
import { FormTextField } from '@/components/form/form-fields';
import { PresetField } from '@/components/form/preset-field';
import { formatOrdinal } from '@/domain/text/ordinal';
import { LIMITS } from '@/types/limits.generated';

const PODIUM_PLACEMENTS = ['1', '2', '3'];

export const RESULT_SHAPE = {
  placement: buildNullableNumberSchema({ ...LIMITS.CompetitionEntry.placement, isInteger: true }),
  result: buildTextSchema(LIMITS.CompetitionEntry.result),
};

/** How a division ended, in the fields of `RESULT_SHAPE`. */
export function ResultFields({ hasPlacement }: { hasPlacement: boolean }): ReactElement {
  return (
    <>
      <FormTextField
        name="result"
        label="Result in one line"
        placeholder={hasPlacement ? 'Lost in the semi-final' : 'Won on points'}
        {...LIMITS.CompetitionEntry.result}
      />
      {hasPlacement ? (
        <PresetField
          name="placement"
          label="Placement"
          presets={PODIUM_PLACEMENTS}
          formatPreset={(placement) => formatOrdinal(Number(placement))}
          inputMode="numeric"
        />
      ) : null}
    </>
  );
}
