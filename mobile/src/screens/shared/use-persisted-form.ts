import { zodResolver } from '@hookform/resolvers/zod';
import { cloneDeep, isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useShowToast } from '@/components/feedback/toast-context';
import { useServices } from '@/services/services-context';

export interface FormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  /** Read once, on mount. */
  initialValues: Input;
  /** Resolves to whether the values were stored. */
  onSubmit: (values: Output) => Promise<boolean>;
}

interface DraftStorage<Input> {
  /** The draft found on mount. */
  restoredValues: Partial<Input> | null;
  /** Receives null when the form is back at `initialValues`. */
  saveDraft: (values: Input | null) => Promise<void>;
  deleteDraft: () => Promise<void>;
}

export interface PersistedForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Validates and submits. Once it has succeeded it does nothing, so a double tap saves once. */
  submit: () => Promise<void>;
}

/** A validated form whose unsaved values survive a dismissal or a restart. */
export function usePersistedForm<Input extends FieldValues, Output>(
  options: FormOptions<Input, Output>,
  { restoredValues, saveDraft, deleteDraft }: DraftStorage<Input>,
): PersistedForm<Input, Output> {
  const showToast = useShowToast();
  const { haptics } = useServices();
  const [initialValues] = useState(options.initialValues);
  const isSubmitted = useRef(false);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: { ...initialValues, ...restoredValues } as DefaultValues<Input>,
  });

  const persistValues = useEffectEvent((values: Input) => {
    if (isSubmitted.current) return;
    saveDraft(isEqual(values, initialValues) ? null : cloneDeep(values)).catch(() =>
      showToast({ message: "Couldn't keep a draft. Save before you leave.", isError: true }),
    );
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => persistValues(values),
      }),
    [form],
  );

  async function submitValues(values: Output): Promise<void> {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    isSubmitted.current = await options.onSubmit(values).catch((error: unknown) => {
      isSubmitted.current = false;
      throw error;
    });
    if (!isSubmitted.current) return;
    haptics.play('success');
    await deleteDraft();
  }

  return { form, submit: () => form.handleSubmit(submitValues, () => haptics.play('error'))() };
}
