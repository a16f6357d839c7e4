import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAppStore } from '@/store/hooks';
import { defineLocalValue } from '@/store/local-values';

import { type FormOptions, type PersistedForm, usePersistedForm } from './use-persisted-form';

/** `draftKey` names the form and its record, such as `injury:new` or `injury:${id}`. */
export function useDraftForm<Input extends FieldValues, Output>(
  draftKey: string,
  options: FormOptions<Input, Output>,
): PersistedForm<Input, Output> {
  const store = useAppStore();
  const draft = defineLocalValue<Input | null>(`draft:${draftKey}`, null);
  const [restoredValues] = useState(() => draft.select(store.getState()));
  return usePersistedForm(options, {
    restoredValues,
    saveDraft: (values) => store.dispatch(draft.save(values)),
    deleteDraft: () => store.dispatch(draft.save(null)),
  });
}
