import { buildCompetition, buildEntry, buildMatch } from '@/domain/competitions/competition';
import { createId } from '@/domain/records/ids';

/** An adult BJJ promotion. */
export function buildBelt(awardedAt, rank, stripeCount = 0, overrides = {}) {
  return {
    id: createId(),
    art: 'bjj',
    rankSystem: 'bjj_adult',
    rank,
    customColor: null,
    stripeCount,
    awardedAt,
    instructor: '',
    academy: '',
    note: '',
    ...overrides,
  };
}

/** A BJJ competition with one division. `matches` holds the fields of each match. */
export function buildTournament(date, matches, entryOverrides = {}) {
  const entry = buildEntry({ matches: matches.map(buildMatch), ...entryOverrides });
  return buildCompetition({ name: 'Spring Open', date, art: 'bjj', entries: [entry] });
}
