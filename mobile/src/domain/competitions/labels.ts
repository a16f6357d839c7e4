import { formatClock } from '@/domain/dates/format';
import { countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import { ATTIRE_LABELS } from '@/domain/sessions/labels';
import { formatCount } from '@/domain/text/numbers';
import { formatWeight, type WeightUnit } from '@/domain/units/weight';

import type { CompetitionEntry, CompetitionMatch, MatchOutcome } from './competition';
import type { MatchStats } from './match-stats';
import type { Ruleset } from './ruleset-catalog';

export const OUTCOME_LABELS: Record<MatchOutcome, string> = {
  win: 'Win',
  loss: 'Loss',
  draw: 'Draw',
  no_contest: 'No contest',
  bye: 'Bye',
  walkover: 'Walkover',
  scheduled: 'Scheduled',
};

/** What the art calls one contest. */
export function getMatchNoun(art: string): 'fight' | 'bout' | 'match' {
  if (art === 'mma' || art === 'muay_thai') return 'fight';
  return art === 'boxing' ? 'bout' : 'match';
}

/** What the art calls a win that ends early. */
export function getFinishNouns(art: string): [singular: string, plural: string] {
  if (art === 'bjj') return ['submission', 'submissions'];
  return art === 'boxing' || art === 'muay_thai'
    ? ['stoppage', 'stoppages']
    : ['finish', 'finishes'];
}

export function joinLabels(labels: (string | null | undefined | false)[]): string {
  return labels.filter(Boolean).join(', ');
}

/** "4–1", or "4–1–2" with draws. */
export function formatRecord({ win, loss, draw }: MatchStats): string {
  return (draw > 0 ? [win, loss, draw] : [win, loss]).join('–');
}

/** "1 no contest, 2 byes": the outcomes that are outside the record. */
export function formatUncounted(stats: MatchStats): string {
  const outcomes = ['no_contest', 'bye', 'walkover'] as const;
  return joinLabels(
    outcomes
      .filter((outcome) => stats[outcome] > 0)
      .map((outcome) => formatCount(stats[outcome], OUTCOME_LABELS[outcome].toLowerCase())),
  );
}

/** "Today", "Tomorrow" or "23 days". */
export function formatCountdown(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  return ['Today', 'Tomorrow'][dayCount] ?? formatCount(dayCount, 'day');
}

/** "Gi, Adult, Blue, Middle". Empty for an entry without division details. */
export function formatDivision(entry: CompetitionEntry): string {
  const { division, attire, ageGroup, rank, weightClass } = entry;
  return joinLabels([division, attire && ATTIRE_LABELS[attire], ageGroup, rank, weightClass]);
}

/** "Weighed in at 81.6 kg, limit 82.3 kg". */
export function formatWeighIn(entry: CompetitionEntry, unit: WeightUnit): string | null {
  const limit = entry.weightLimitKg === null ? null : formatWeight(entry.weightLimitKg, unit);
  if (entry.weighInKg === null) return limit && `Limit ${limit}`;
  return joinLabels([
    `Weighed in at ${formatWeight(entry.weighInKg, unit)}`,
    limit && `limit ${limit}`,
  ]);
}

export function formatScore({ ownScore, opponentScore }: CompetitionMatch): string | null {
  if (ownScore === null && opponentScore === null) return null;
  return `${ownScore ?? 0} – ${opponentScore ?? 0}`;
}

/** "TKO, Head kick". A named submission needs no method. */
export function formatFinish(method: string | null, techniqueName: string | null): string {
  return joinLabels([!(techniqueName && method === 'Submission') && method, techniqueName]);
}

/** "4:12", or "R2 1:05" in a ruleset with rounds. */
export function formatEndTime(match: CompetitionMatch, ruleset: Ruleset): string | null {
  const round = match.endRound && `${(ruleset.roundLabel ?? 'Round')[0]}${match.endRound}`;
  const time = match.endTimeSec && formatClock(match.endTimeSec);
  return [round, time].filter(Boolean).join(' ') || null;
}
