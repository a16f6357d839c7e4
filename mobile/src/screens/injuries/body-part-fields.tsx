import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { buildOptions } from '@/components/controls/chip-select';
import { FormChipSelect, FormTextField } from '@/components/form/form-fields';
import { Section } from '@/components/layout/section';
import { type BodyRegion, getRegionLabel } from '@/domain/injuries/body-regions';
import { type Side, SIDE_LABELS } from '@/domain/injuries/injury';
import { isHeadInjury } from '@/domain/injuries/pain';
import { LIMITS } from '@/types/limits.generated';
import type { Injury } from '@/types/records';

import { BodyMap } from './body-map';
import { ConcussionGuidance } from './concussion-guidance';

type BodyPartValues = Pick<Injury, 'bodyPart' | 'region' | 'side'>;

export function BodyPartFields(): ReactElement {
  const { control, setValue } = useFormContext<BodyPartValues>();
  const [bodyPart, region, side] = useWatch({ control, name: ['bodyPart', 'region', 'side'] });

  function selectArea(area: { region: BodyRegion; side: Side | null } | null): void {
    setValue('region', area?.region ?? null);
    setValue('side', area?.side ?? null);
    // A name that the athlete typed, such as "MCL sprain", stays.
    if (bodyPart.trim() === '' || bodyPart === getRegionLabel(region)) {
      setValue('bodyPart', getRegionLabel(area?.region ?? null) ?? '', {
        shouldValidate: area !== null,
      });
    }
  }

  return (
    <>
      <Section title="Body part">
        <FormTextField
          name="bodyPart"
          label="Body part"
          isLabelHidden
          placeholder="Tap the body map or type it"
          maxLength={LIMITS.Injury.bodyPart.maxLength}
        />
        <BodyMap region={region} side={side} onSelect={selectArea} />
      </Section>
      <Section title="Side">
        <FormChipSelect name="side" label="Side" options={buildOptions(SIDE_LABELS)} isOptional />
      </Section>
      {isHeadInjury({ region, bodyPart }) ? <ConcussionGuidance /> : null}
    </>
  );
}
