import type { ReactElement } from 'react';

import { Divider, PaddedCard } from '@/components/layout/card';
import { type Stat, StatGroup } from '@/components/layout/stat-group';
import { Text } from '@/components/text/text';
import type { TechniqueStats } from '@/domain/skills/technique-stats';
import { getSideCountLabel, NOTE_SIDES } from '@/domain/sparring/notes';
import { formatNumber } from '@/domain/text/numbers';

const SETTING_LABELS = { sparring: 'Sparring', competition: 'Competition' };
const SETTINGS = ['sparring', 'competition'] as const;

export function SkillStatsCard({
  art,
  stats,
}: {
  art: string;
  stats: TechniqueStats;
}): ReactElement {
  const totals = NOTE_SIDES.map((side): Stat => {
    const count = stats.sparring[side] + stats.competition[side];
    const color = side === 'landed' && count > 0 ? 'green' : 'text';
    return { label: getSideCountLabel(art, side), value: formatNumber(count), color };
  });
  const breakdown = SETTINGS.map(
    (setting) => `${SETTING_LABELS[setting]} ${stats[setting].landed} – ${stats[setting].conceded}`,
  );
  return (
    <PaddedCard>
      <StatGroup
        stats={[{ label: 'Drilled', value: formatNumber(stats.drilledCount) }, ...totals]}
      />
      <Divider />
      <Text variant="caption" color="muted">
        {breakdown.join(' · ')}
      </Text>
    </PaddedCard>
  );
}
