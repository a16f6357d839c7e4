import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Card, PaddedCard } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { StatGroup } from '@/components/layout/stat-group';
import { formatClock } from '@/domain/dates/format';
import {
  formatRounds,
  getRoundPlan,
  hasUnequalLengths,
  type Round,
} from '@/domain/sparring/rounds';

/** Rounds are listed one by one only where they differ. `rounds` must not be empty. */
export function RoundsSection({ rounds }: { rounds: Round[] }): ReactElement {
  const isItemized = hasUnequalLengths(rounds) || rounds.some(({ avgHr }) => avgHr !== null);
  const { workSec, restSec } = getRoundPlan(rounds);
  return (
    <Section title="Rounds" detail={formatRounds(rounds)}>
      {isItemized ? (
        <Card>
          {rounds.map((round, index) => (
            <Row
              key={index}
              title={`Round ${index + 1}`}
              detail={round.avgHr === null ? undefined : `${round.avgHr} bpm`}
              value={formatClock(round.workSec)}
            />
          ))}
        </Card>
      ) : (
        <PaddedCard>
          <StatGroup
            stats={[
              { label: 'Round length', value: formatClock(workSec) },
              { label: 'Rest', value: formatClock(restSec) },
              { label: 'Total work', value: formatClock(sumBy(rounds, (round) => round.workSec)) },
            ]}
          />
        </PaddedCard>
      )}
    </Section>
  );
}
