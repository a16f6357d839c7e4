import { getMaxHr } from '@/domain/heart-rate/zones';

import { selectProfile, selectToday } from './selectors';
import type { RootState } from './state';

/** null until the profile has a max heart rate or a birth year. */
export function selectMaxHr(state: RootState): number | null {
  const profile = selectProfile(state);
  return profile ? getMaxHr(profile, selectToday(state)) : null;
}
