import { type ReactElement, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/button';
import { buildOptions, ChipSelect } from '@/components/controls/chip-select';
import { Notice } from '@/components/feedback/notice';
import { FormStepper } from '@/components/form/form-fields';
import { Card } from '@/components/layout/card';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { HintText } from '@/components/text/hint-text';
import { METRIC_LABELS, TARGET_RANGES } from '@/domain/gym/challenge';
import { useDraftForm } from '@/screens/shared/use-draft-form';
import { selectChallengeWeeks } from '@/store/gym-cache';
import { setChallenge } from '@/store/gym-commands';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { ChallengeMetric } from '@/types/gym';
import { LIMITS } from '@/types/limits.generated';

import { describeGymError } from './use-gym-command';

const { min, max } = LIMITS.ChallengeRequest.target;
const schema = z.object({
  metric: z.enum(['sessions', 'minutes', 'load']),
  target: z.int().min(min).max(max),
});

export function ChallengeFormSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const current = useAppSelector(selectChallengeWeeks)?.current;
  const { form, submit } = useDraftForm('gym:challenge', {
    schema,
    initialValues: {
      metric: current?.metric ?? 'minutes',
      target: current?.target ?? TARGET_RANGES.minutes.defaultValue,
    },
    async onSubmit(values) {
      try {
        await dispatch(setChallenge(values));
        onClose();
        return true;
      } catch (error) {
        setErrorMessage(describeGymError(error));
        return false;
      }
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
        {errorMessage ? <Notice title="Couldn't set the challenge" message={errorMessage} /> : null}
        <HintText>
          The target is per member. It counts from this Monday to Sunday, and repeats every week
          until you change it.
        </HintText>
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
