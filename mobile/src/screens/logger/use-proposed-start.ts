import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { fitProposedStart } from '@/domain/sessions/prefill';
import { useServices } from '@/services/services-context';
import type { SessionDraft } from '@/store/session-drafts';

import type { SessionFormValues } from './session-form';

/** Keeps a new session from ending in the future as its duration grows, until its start is set. */
export function useProposedStart(
  form: UseFormReturn<SessionFormValues>,
  { session, isEdit }: SessionDraft,
): void {
  const { clock } = useServices();
  useEffect(() => {
    if (isEdit) return undefined;
    let proposedStartAt = session.startAt;
    return form.subscribe({
      name: 'durationMin',
      formState: { values: true },
      callback: ({ values }) => {
        if (values.start.startAt !== proposedStartAt) return;
        const start = fitProposedStart(session, values.durationMin, clock.now());
        if (start.startAt === proposedStartAt) return;
        proposedStartAt = start.startAt;
        form.setValue('start', start);
      },
    });
  }, [form, session, isEdit, clock]);
}
