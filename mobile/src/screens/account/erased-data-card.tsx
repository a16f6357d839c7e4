import { compact } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { summarizeData } from '@/domain/account/data-summary';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import { ownReactionsCache, selectGym } from '@/store/gym-cache';
import { useAppSelector } from '@/store/hooks';
import { selectUnsyncedWrites } from '@/store/queue';
import type { Gym } from '@/types/gym';

function describeGymData({ name, members, membership }: Gym, reactionCount: number): string {
  const items = compact([
    name,
    reactionCount > 0 && formatCount(reactionCount, 'reaction'),
    membership.firstChallengeWeek && 'your challenge totals',
  ]).join(', ');
  if (members.length === 1) return `${items}. The gym is deleted too.`;
  return membership.isCreator ? `${items}. The longest-standing member takes over.` : items;
}

export function ErasedDataCard(): ReactElement {
  const records = useAppSelector((state) => state.records);
  const unsyncedCount = useAppSelector(selectUnsyncedWrites).length;
  const gym = useAppSelector(selectGym);
  const reactionCount = useAppSelector(ownReactionsCache.select).length;
  const groups = useMemo(() => summarizeData(records), [records]);
  return (
    <Card>
      {unsyncedCount > 0 ? (
        <Row
          title="Changes not yet synced"
          titleColor="amber"
          value={formatNumber(unsyncedCount)}
        />
      ) : null}
      {groups.map(({ label, count }) => (
        <Row key={label} title={label} value={formatNumber(count)} />
      ))}
      {gym ? (
        <Row
          title="Gym membership"
          subtitle={describeGymData(gym, reactionCount)}
          subtitleLineCount={0}
        />
      ) : null}
      <Row title="Watch and health links" value="All" />
    </Card>
  );
}
