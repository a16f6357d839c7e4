import { useWatch } from 'react-hook-form';

import { getSessionArt } from '@/domain/ranks/arts';

import type { CombatFormValues } from './combat-form';

/** The art that is selected in the surrounding combat form. */
export function useFormArt(): string {
  const [discipline, activityName] = useWatch<CombatFormValues, ['discipline', 'activityName']>({
    name: ['discipline', 'activityName'],
  });
  return getSessionArt({ discipline, activityName });
}
