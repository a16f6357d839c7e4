import { compact, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { listRecentPartners } from '@/domain/sparring/notes';
import { getPartnerKey, type RoundPartner, type TimerRun } from '@/domain/timer/timer-run';
import { useAppSelector } from '@/store/hooks';
import { selectNoteEntries, selectPartners } from '@/store/sparring';

/** The names typed during `run`, then the saved partners, most recently met in its sport first. */
export function useRoundPartners({ partners, settings }: TimerRun): RoundPartner[] {
  const entries = useAppSelector(selectNoteEntries);
  const savedPartners = useAppSelector(selectPartners);
  return useMemo(() => {
    const typed = compact(Object.values(partners)).filter(({ partnerId }) => partnerId === null);
    const saved = [...listRecentPartners(entries, settings.art), ...savedPartners].map(
      ({ id, name }) => ({ partnerId: id, partnerName: name }),
    );
    return uniqBy([...typed, ...saved], getPartnerKey);
  }, [entries, savedPartners, partners, settings.art]);
}
