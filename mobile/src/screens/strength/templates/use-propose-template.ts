import { router } from 'expo-router';

import { createId } from '@/domain/records/ids';
import { buildTemplateItems } from '@/domain/strength/templates';
import { useAppDispatch } from '@/store/hooks';
import { templateProposal } from '@/store/strength';
import type { SessionExercise } from '@/types/records';

/** The returned function opens the template editor, filled from a workout. */
export function useProposeTemplate(): (name: string | null, exercises: SessionExercise[]) => void {
  const dispatch = useAppDispatch();
  return (name, exercises) => {
    const template = { id: createId(), name: name ?? '', items: buildTemplateItems(exercises) };
    void dispatch(templateProposal.save(template));
    router.push(`/templates/${template.id}`);
  };
}
