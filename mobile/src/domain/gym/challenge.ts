import { countDaysBetween, getWeekStart, type LocalDate } from '@/domain/dates/local-date';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import type { ChallengeMetric, Leaderboard, Standing } from '@/types/gym';

const PANEL_ROW_COUNT = 4;

export const METRIC_LABELS: Record<ChallengeMetric, string> = {
  sessions: 'Sessions',
  minutes: 'Minutes',
  load: 'Load',
};

export const TARGET_RANGES = {
  sessions: { defaultValue: 4, step: 1, max: 30 },
  minutes: { defaultValue: 300, step: 30, max: 3_000 },
  load: { defaultValue: 2_000, step: 100, max: 20_000 },
} satisfies Record<ChallengeMetric, object>;

/** "4 sessions", "300 min" or "2,000 load". */
export function formatMetricAmount(metric: ChallengeMetric, amount: number): string {
  if (metric === 'sessions') return formatCount(amount, 'session');
  return `${formatNumber(amount)} ${metric === 'minutes' ? 'min' : 'load'}`;
}

/** Counts `today` as one of the days. */
export function formatDaysLeft(today: LocalDate): string {
  const dayCount = 7 - countDaysBetween(getWeekStart(today), today);
  return dayCount === 1 ? 'Last day' : `${dayCount} days left`;
}

export function findStanding(
  leaderboard: Leaderboard | null | undefined,
  membershipId: string,
): Standing | undefined {
  return leaderboard?.standings.find((standing) => standing.membershipId === membershipId);
}

/** The leaders. A viewer who ranks lower takes the last row. */
export function listPanelStandings(leaderboard: Leaderboard, membershipId: string): Standing[] {
  const leaders = leaderboard.standings.slice(0, PANEL_ROW_COUNT);
  const ownStanding = findStanding(leaderboard, membershipId);
  if (!ownStanding || leaders.includes(ownStanding)) return leaders;
  return [...leaders.slice(0, -1), ownStanding];
}

export function getStandingName(standing: Standing, membershipId: string): string {
  return standing.membershipId === membershipId ? 'You' : standing.displayName;
}

/** "Ana won with 420 min", or null when nobody trained. */
export function describeResult(leaderboard: Leaderboard, membershipId: string): string | null {
  const winners = leaderboard.standings.filter(({ rank, total }) => rank === 1 && total > 0);
  if (winners.length === 0) return null;
  const amount = formatMetricAmount(leaderboard.metric, winners[0].total);
  const names = winners.map((standing) => getStandingName(standing, membershipId));
  if (names.length === 1) return `${names[0]} won with ${amount}`;
  return `${names.length === 2 ? names.join(' and ') : `${names.length} members`} tied on ${amount}`;
}
