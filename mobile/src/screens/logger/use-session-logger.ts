import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useShowToast } from '@/components/feedback/toast-context';
import { closeSheet } from '@/components/sheet/sheet';
import { buildUpsert, type RecordChange } from '@/domain/records/changes';
import type { Category } from '@/domain/sessions/disciplines';
import { buildSession } from '@/domain/sessions/session';
import { pickChangedValues } from '@/screens/shared/changed-values';
import { type PersistedForm, usePersistedForm } from '@/screens/shared/use-persisted-form';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useServices } from '@/services/services-context';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectRecordById } from '@/store/selectors';
import { deleteSessionDraft, saveSessionDraft, selectSessionDrafts } from '@/store/session-drafts';
import type { TrainingSession } from '@/types/records';

import { type LoggerParams, resolveDraft } from './resolve-draft';
import { getSessionFields, getSessionFormValues, type SessionFormValues } from './session-form';
import { useProposedStart } from './use-proposed-start';

interface LoggerOptions<Input, Output> {
  category: Category;
  /** `sessionFormSchema`, extended with the logger's own fields. */
  schema: z.ZodType<Output, Input>;
  /** The initial values of the logger's own fields. */
  getFormValues: (
    session: TrainingSession,
    isEdit: boolean,
  ) => Omit<Input, keyof SessionFormValues>;
  /** The logger's own session fields, and any records that are saved with the session. */
  getResult: (
    values: Output,
    session: TrainingSession,
  ) => { fields: Partial<TrainingSession>; relatedChanges?: RecordChange[] };
}

export interface SessionLogger<Input extends SessionFormValues, Output> extends PersistedForm<
  Input,
  Output
> {
  /** What the logger opened with. */
  session: TrainingSession;
  isEdit: boolean;
  /** Defined while there are unsaved changes. */
  discardDraft?: () => void;
}

/** Opens, keeps and saves a session. The route's `id` edits one, and `repeatId` repeats one. */
export function useSessionLogger<
  Input extends SessionFormValues,
  Output extends SessionFormValues,
>({
  category,
  schema,
  getFormValues,
  getResult,
}: LoggerOptions<Input, Output>): SessionLogger<Input, Output> {
  const params = useLocalSearchParams<LoggerParams>();
  const store = useAppStore();
  const { clock } = useServices();
  const writer = useRecordWriter();
  const showToast = useShowToast();

  function buildInitialValues(session: TrainingSession, isEdit: boolean): Input {
    return { ...getSessionFormValues(session), ...getFormValues(session, isEdit) } as Input;
  }

  const [draft] = useState(() =>
    resolveDraft(store.getState(), category, params, clock.now(), (stored) =>
      buildInitialValues(stored, true),
    ),
  );
  const { session, isEdit } = draft;
  const [initialValues] = useState(() => buildInitialValues(session, isEdit));
  const hasDraft = useAppSelector((state) => session.id in selectSessionDrafts(state));

  async function saveSession(values: Output): Promise<boolean> {
    const { fields, relatedChanges = [] } = getResult(values, session);
    const edited = { ...session, ...getSessionFields(values), ...fields };
    // A sync or the health store may have changed the session while the logger was open.
    const latest = selectRecordById(store.getState(), 'session', session.id) ?? session;
    const result = buildSession({ ...latest, ...pickChangedValues(edited, session) });
    if (!(await writer.save([...relatedChanges, buildUpsert('session', result)]))) return false;
    if (isEdit) closeSheet();
    else router.replace(`/sessions/${result.id}`);
    return true;
  }

  function discardDraft(): void {
    const discarded = selectSessionDrafts(store.getState())[session.id];
    void store.dispatch(deleteSessionDraft(session.id));
    closeSheet();
    const restoreDraft = (): Promise<void> => store.dispatch(saveSessionDraft(discarded));
    showToast({ message: 'Draft discarded', action: { label: 'Undo', onPress: restoreDraft } });
  }

  const persistedForm = usePersistedForm(
    { schema, initialValues, onSubmit: saveSession },
    {
      restoredValues: draft.formValues as Partial<Input> | null,
      saveDraft: async (formValues) => {
        if (formValues || hasDraft)
          await store.dispatch(saveSessionDraft({ ...draft, formValues }));
      },
      deleteDraft: () => store.dispatch(deleteSessionDraft(session.id)),
    },
  );
  // TypeScript cannot resolve the field paths of a generic `Input`.
  useProposedStart(persistedForm.form as unknown as UseFormReturn<SessionFormValues>, draft);
  return { ...persistedForm, session, isEdit, discardDraft: hasDraft ? discardDraft : undefined };
}
