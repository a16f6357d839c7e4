import type { ReactElement } from 'react';

import { type Bar, BarList } from '@/components/charts/bar-list';
import { ChartPanel } from '@/components/charts/chart-panel';
import { DisplayText } from '@/components/text/display-text';
import {
  formatDaysLeft,
  formatMetricAmount,
  getStandingName,
  listPanelStandings,
} from '@/domain/gym/challenge';
import { formatNumber } from '@/domain/text/numbers';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import type { Leaderboard, Standing } from '@/types/gym';

interface ChallengePanelProps {
  leaderboard: Leaderboard;
  membershipId: string;
}

export function ChallengePanel({ leaderboard, membershipId }: ChallengePanelProps): ReactElement {
  const today = useAppSelector(selectToday);
  const { metric, target } = leaderboard;

  function buildBar(standing: Standing): Bar {
    const belowTargetColor = standing.membershipId === membershipId ? 'accent' : 'displayText';
    const color = standing.total >= target ? 'green' : belowTargetColor;
    const [firstName] = getStandingName(standing, membershipId).split(' ');
    return {
      label: `${standing.rank} ${firstName}`,
      value: standing.total,
      valueLabel: formatNumber(standing.total),
      color,
      textColor: color,
    };
  }

  const bars = listPanelStandings(leaderboard, membershipId).map(buildBar);
  return (
    <ChartPanel
      title={`${formatMetricAmount(metric, target)} a week`}
      titleColor="amber"
      detail={formatDaysLeft(today)}
    >
      {bars.length > 0 ? (
        <BarList bars={bars} maxValue={target} />
      ) : (
        <DisplayText color="displayDim">Nobody has joined yet</DisplayText>
      )}
    </ChartPanel>
  );
}
