import { union } from 'es-toolkit';

import type { LocalDate } from '@/domain/dates/local-date';
import { getMaxHr } from '@/domain/heart-rate/zones';
import { ALL_DISCIPLINES, DISCIPLINES } from '@/domain/sessions/disciplines';
import { listPresets } from '@/domain/timer/settings';
import type { Profile } from '@/types/records';

import type { WatchContext } from './messages';

/** The athlete's own disciplines come first. `profile` is undefined until onboarding ends. */
export function buildWatchContext(
  accountId: string,
  profile: Profile | undefined,
  today: LocalDate,
): WatchContext {
  return {
    accountId,
    maxHr: profile ? getMaxHr(profile, today) : null,
    disciplines: union(profile?.disciplines ?? [], ALL_DISCIPLINES).map((id) => ({
      id,
      label: DISCIPLINES[id].label,
      presets: listPresets(id).map(({ name, roundCount, workSec, restSec }) => ({
        name,
        roundCount,
        workSec,
        restSec,
      })),
    })),
  };
}
