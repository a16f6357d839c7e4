import type { ReactElement } from 'react';

import { DISCIPLINE_ICONS } from '@/components/icons/discipline-icons';
import { Card, PaddedCard } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { StatGroup } from '@/components/layout/stat-group';
import type { TrainingPeriod, TrainingTotals } from '@/domain/camps/camp-weeks';
import { DISCIPLINES, getCategory } from '@/domain/sessions/disciplines';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import { CATEGORY_COLORS } from '@/theme';

function describeCounts({ sessionCount, sparringRoundCount }: TrainingTotals): string {
  const sessions = formatCount(sessionCount, 'session');
  if (sparringRoundCount === 0) return sessions;
  return `${sessions}, ${formatCount(sparringRoundCount, 'sparring round')}`;
}

export function TrainingPeriodCard({ period }: { period: TrainingPeriod }): ReactElement {
  if (period.sessionCount === 0) {
    return (
      <Card>
        <Row title="No sessions" subtitle="Sessions that you log on these dates count here." />
      </Card>
    );
  }
  return (
    <Card>
      <PaddedCard>
        <StatGroup
          stats={[
            { label: 'Load', value: formatNumber(period.load) },
            { label: 'Sessions', value: formatNumber(period.sessionCount) },
            { label: 'Spar rounds', value: formatNumber(period.sparringRoundCount) },
          ]}
        />
      </PaddedCard>
      {period.disciplines.map(({ discipline, ...totals }) => (
        <Row
          key={discipline}
          icon={DISCIPLINE_ICONS[discipline]}
          iconColor={CATEGORY_COLORS[getCategory(discipline)]}
          title={DISCIPLINES[discipline].label}
          subtitle={describeCounts(totals)}
          value={formatNumber(totals.load)}
        />
      ))}
    </Card>
  );
}
