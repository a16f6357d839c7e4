import { Fragment, type ReactElement } from 'react';

import { BarList } from '@/components/charts/bar-list';
import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { Text } from '@/components/text/text';
import { getSideLabel } from '@/domain/sparring/notes';
import type { RankedName, SparringSummary } from '@/domain/sparring/summary';

/** The change in brackets widens the values, so the labels leave more room for the bars. */
const COMPARED_LABEL_LENGTH = 12;

interface SummaryPanelProps {
  summary: SparringSummary;
  /** Sets the vocabulary. */
  art: string;
  /** Such as "30 days". */
  periodLabel: string;
}

function formatRankedCount({ count, previousCount }: RankedName): string {
  const difference = count - previousCount;
  if (difference === 0) return `${count} (=)`;
  return `${count} (${difference > 0 ? '+' : ''}${difference})`;
}

/** What the athlete lands, concedes and struggles with most. */
export function SummaryPanel({
  summary,
  art,
  periodLabel,
}: SummaryPanelProps): ReactElement | null {
  const groups = (
    [
      { title: getSideLabel(art, 'landed'), names: summary.landed, color: 'green' },
      { title: getSideLabel(art, 'conceded'), names: summary.conceded, color: 'amber' },
      { title: 'Trouble', names: summary.positions, color: 'muted' },
    ] as const
  )
    .filter(({ names }) => names.length > 0)
    .map(({ title, names, color }) => ({
      title,
      bars: names.map((item) => ({
        label: item.name,
        value: item.count,
        valueLabel: summary.hasPreviousNotes ? formatRankedCount(item) : String(item.count),
        color,
      })),
    }));
  if (groups.length === 0) return null;
  return (
    <ChartPanel>
      {groups.map(({ title, bars }, index) => (
        <Fragment key={title}>
          <PanelCaption title={title} detail={index === 0 ? periodLabel : ''} />
          <BarList
            bars={bars}
            panelBars={groups.flatMap((group) => group.bars)}
            maxLabelLength={summary.hasPreviousNotes ? COMPARED_LABEL_LENGTH : undefined}
          />
        </Fragment>
      ))}
      {summary.hasPreviousNotes ? (
        <Text variant="caption" color="muted">
          In brackets: change from the {periodLabel} before.
        </Text>
      ) : null}
    </ChartPanel>
  );
}
