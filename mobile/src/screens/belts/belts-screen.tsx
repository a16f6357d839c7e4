import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BeltGraphic } from '@/components/belt/belt-graphic';
import { Button } from '@/components/controls/button';
import { ButtonRow } from '@/components/controls/button-row';
import { EmptyState } from '@/components/feedback/empty-state';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Sheet } from '@/components/sheet/sheet';
import { formatElapsed } from '@/domain/dates/elapsed';
import { getArtLabel, getRankNoun } from '@/domain/ranks/arts';
import { canAddStripe, type PromotionKind } from '@/domain/ranks/promotions';
import type { RankPeriod } from '@/domain/ranks/rank-history';
import { formatHours } from '@/domain/ranks/training-totals';
import { formatCount } from '@/domain/text/numbers';
import { getArtHref, useArt } from '@/screens/martial-arts/use-art';
import { useAppSelector } from '@/store/hooks';
import { selectRankHistory } from '@/store/martial-arts';

import { CurrentRankSummary } from './current-rank-summary';
import { PromotionTimeline } from './promotion-timeline';

function RankPeriodRow({ period }: { period: RankPeriod }): ReactElement {
  const { rank, firstBelt, latestBelt, endDate, training } = period;
  const elapsed = formatElapsed(firstBelt.awardedAt, endDate);
  // A rank from before the log has no sessions, and a zero would misreport it.
  const hasSessions = training.sessionCount > 0;
  return (
    <Row
      leading={<BeltGraphic rank={rank} stripeCount={latestBelt.stripeCount} size="small" />}
      title={rank.name}
      subtitle={
        hasSessions ? `${elapsed}\n${formatCount(training.sessionCount, 'session')}` : elapsed
      }
      subtitleLineCount={0}
      value={hasSessions ? `${formatHours(training)} h` : undefined}
    />
  );
}

export function BeltsScreen(): ReactElement {
  const art = useArt();
  const periods = useAppSelector((state) => selectRankHistory(state, art));
  const current = periods.at(-1);
  const noun = getRankNoun(art);
  const title = `${getArtLabel(art)} ${noun}s`;

  function addPromotion(kind: PromotionKind): void {
    router.push(getArtHref('/belts/edit', art, { kind }));
  }

  if (!current) {
    return (
      <Sheet
        title={title}
        footer={<Button label={`Add your ${noun}`} onPress={() => addPromotion('rank')} />}
      >
        <EmptyState
          illustration={<BeltGraphic rank={null} />}
          title={`No ${noun} yet`}
          message="Add the one you hold. Earlier promotions can follow in any order."
        />
      </Sheet>
    );
  }

  const hasNextStripe = canAddStripe(current.latestBelt);
  const footer = (
    <ButtonRow>
      {hasNextStripe ? (
        <Button label={`Add ${current.rank.stripeKind}`} onPress={() => addPromotion('stripe')} />
      ) : null}
      <Button
        label={`New ${noun}`}
        variant={hasNextStripe ? 'secondary' : 'primary'}
        onPress={() => addPromotion('rank')}
      />
    </ButtonRow>
  );
  return (
    // The key scrolls back to the top after a new rank, where its ticket is.
    <Sheet key={current.firstBelt.id} title={title} footer={footer}>
      <CurrentRankSummary period={current} />
      <Section title="Promotions">
        <PromotionTimeline periods={periods} />
      </Section>
      {periods.length > 1 ? (
        <Section title={`Time at each ${noun}`}>
          <Card>
            {[...periods].reverse().map((period) => (
              <RankPeriodRow key={period.firstBelt.id} period={period} />
            ))}
          </Card>
        </Section>
      ) : null}
    </Sheet>
  );
}
