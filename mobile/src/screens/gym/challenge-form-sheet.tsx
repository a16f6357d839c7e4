import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { buildOptions, ChipSelect } from '@/components/controls/chip-select';
import { FormStepper } from '@/components/form/form-fields';
import { Card } from '@/components/layout/card';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { METRIC_LABELS, TARGET_RANGES } from '@/domain/gym/challenge';
import { SettingsNote } from '@/screens/settings/settings-note';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { selectChallengeWeeks } from '@/store/gym-cache';
import { setChallenge } from '@/store/gym-commands';
import { useAppSelector } from '@/store/hooks';
import type { ChallengeMetric } from '@/types/gym';
import { LIMITS } from '@/types/limits.generated';

import { useGymCommand } from './use-gym-command';

const { min, max } = LIMITS.ChallengeRequest.target;
const schema = z.object({
  metric: z.enum(['sessions', 'minutes', 'load']),
  target: z.int().min(min).max(max),
});

export function ChallengeFormSheet({ onClose }: { onClose: () => void }): ReactElement {
  const runCommand = useGymCommand();
  const current = useAppSelector(selectChallengeWeeks)?.current;
  const { form, submit } = useDraftForm('gym:challenge', {
    schema,
    initialValues: {
      metric: current?.metric ?? 'minutes',
      target: current?.target ?? TARGET_RANGES.minutes.defaultValue,
    },
    async onSubmit(values) {
      const isSaved = await runCommand(setChallenge(values));
      if (isSaved) onClose();
      return isSaved;
    },
  });
  const metric = useWatch({ control: form.control, name: 'metric' });
  const range = TARGET_RANGES[metric];

  function changeMetric(nextMetric: ChallengeMetric): void {
    form.setValue('metric', nextMetric);
    const { defaultValue } = TARGET_RANGES[nextMetric];
    form.setValue('target', nextMetric === current?.metric ? current.target : defaultValue);
  }

  return (
    <FormProvider {...form}>
      <ModalSheet
        title="Weekly challenge"
        onDismiss={onClose}
        footer={
          <Button label="Set challenge" isBusy={form.formState.isSubmitting} onPress={submit} />
        }
      >
        <SettingsNote>
          The target is per member. It counts from this Monday to Sunday, and repeats every week
          until you change it.
        </SettingsNote>
        <ChipSelect
          label="What counts"
          options={buildOptions(METRIC_LABELS)}
          value={metric}
          onChange={changeMetric}
        />
        <Card>
          <FormStepper name="target" label="Target" min={min} max={range.max} step={range.step} />
        </Card>
      </ModalSheet>
    </FormProvider>
  );
}
