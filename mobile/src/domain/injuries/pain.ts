import type { LocalDate } from '@/domain/dates/local-date';
import { normalizeText } from '@/domain/text/search';
import type { Injury } from '@/types/records';

const CONCUSSION_PATTERN = /\b(concuss\w*|brain|knock(ed)? ?(out|down)|t?ko|tbi)\b/;
const HEAD_PATTERN = /\b(head(ache|butt)?s?|forehead|skull|temple)\b/;
// Parts of bones and muscles that anatomy also calls a head.
const LIMB_HEAD_PATTERN = /\b(radial|femoral|humeral|fibular?|metatarsal|long|short) head\b/g;

/** An injury stops counting on its date of resolution, and counts again from its reopening. */
export function isActiveOn(injury: Injury, date: LocalDate): boolean {
  return (
    injury.startedAt <= date &&
    (injury.resolvedAt === null || date < injury.resolvedAt) &&
    !injury.pastResolutions.some(
      ({ resolvedAt, reopenedAt }) => resolvedAt <= date && date < reopenedAt,
    )
  );
}

/** `painHistory` is in date order. Its first entry also covers the days since `startedAt`. */
export function getPainOn({ painHistory }: Injury, date: LocalDate): number {
  return (painHistory.findLast((entry) => entry.date <= date) ?? painHistory[0]).pain;
}

/** True for the head on the body map, and for a typed name such as "concussion" or "head". */
export function isHeadInjury({ region, bodyPart }: Pick<Injury, 'region' | 'bodyPart'>): boolean {
  const name = normalizeText(bodyPart).replace(LIMB_HEAD_PATTERN, '');
  return region === 'head' || CONCUSSION_PATTERN.test(name) || HEAD_PATTERN.test(name);
}
