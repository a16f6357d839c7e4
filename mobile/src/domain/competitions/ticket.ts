import { capitalize } from 'es-toolkit';

import { formatCount } from '@/domain/text/numbers';
import { formatOrdinal } from '@/domain/text/ordinal';
import type { Competition } from '@/types/records';

import { findSoleMatch, listMatches } from './competition';
import { formatRecord, getFinishNouns } from './labels';
import { computeMatchStats, findBestPlacement, getMedal, hasRecord } from './match-stats';

interface Ticket {
  heading: string;
  value: string;
  valueLabel: string;
}

/** The text of the ticket that a medal, or a win on a fight card, earns. */
export function getTicket(competition: Competition): Ticket | null {
  const placement = findBestPlacement(competition.entries);
  const medal = getMedal(placement);
  if (placement && medal) {
    const heading = capitalize(medal);
    const stats = computeMatchStats(listMatches(competition));
    if (!hasRecord(stats)) return { heading, value: formatOrdinal(placement), valueLabel: 'Place' };
    const finishes = formatCount(stats.finishCount, ...getFinishNouns(competition.art));
    return {
      heading,
      value: formatRecord(stats),
      valueLabel: stats.finishCount > 0 ? finishes : 'Record',
    };
  }

  const match = findSoleMatch(competition);
  if (match?.outcome !== 'win') return null;
  return {
    heading: 'Win',
    value: match.endRound ? `R${match.endRound}` : 'W',
    valueLabel: match.method ?? 'Result',
  };
}
