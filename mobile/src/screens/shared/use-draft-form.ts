import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type Toast, useShowToast } from '@/components/feedback/toast-context';
import { useAppStore } from '@/store/hooks';
import { defineLocalValue } from '@/store/local-values';

import { pickChangedValues } from './changed-values';
import { type FormOptions, type PersistedForm, usePersistedForm } from './use-persisted-form';

/**
 * `draftKey` names the form and its record, such as `injury:new` or `injury:${id}`. The draft holds
 * only the changed fields, so the others follow a record that changes before the form reopens.
 * A unit that typed values depend on therefore belongs in `draftKey`.
 */
export function useDraftForm<Input extends FieldValues, Output>(
  draftKey: string,
  options: FormOptions<Input, Output>,
): PersistedForm<Input, Output> {
  const store = useAppStore();
  const showToast = useShowToast();
  const draft = defineLocalValue<Partial<Input> | null>(`draft:${draftKey}`, null);
  const [initialValues] = useState(options.initialValues);
  const [restoredValues] = useState(() => draft.select(store.getState()));
  const persistedForm = usePersistedForm(options, {
    restoredValues,
    saveDraft: (values) =>
      store.dispatch(draft.save(values && pickChangedValues(values, initialValues))),
    deleteDraft: () => store.dispatch(draft.save(null)),
  });

  // Without the toast, abandoned changes would look like the stored record.
  const showRestoredToast = useEffectEvent(() => {
    const toast: Toast = {
      message: 'Unsaved changes restored',
      action: { label: 'Discard', onPress: () => persistedForm.form.reset(initialValues) },
    };
    showToast(toast);
    return () => showToast((current) => (current === toast ? null : current));
  });
  useEffect(() => (restoredValues ? showRestoredToast() : undefined), [restoredValues]);

  return persistedForm;
}
