import type { ReactElement } from 'react';

import { BarList } from '@/components/charts/bar-list';
import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { selectMaxHr } from '@/store/heart-rate';
import { useAppSelector } from '@/store/hooks';
import { ZONE_COLORS } from '@/theme';
import type { TrainingSession } from '@/types/records';

import { MaxHrNotice } from './max-hr-notice';

function formatZoneMinutes(zoneSec: number): string {
  return zoneSec > 0 && zoneSec < 30 ? '<1' : String(Math.round(zoneSec / 60));
}

export function ZoneChart({ session }: { session: TrainingSession }): ReactElement {
  const maxHr = useAppSelector(selectMaxHr);
  // With a distance, PaceSummary shows the average.
  const average = session.avgHr !== null && session.distanceM === null && `${session.avgHr} bpm`;
  // A CSV holds only the average, so a max heart rate would never give its sessions zones.
  const needsMaxHr = session.avgHr !== null && maxHr === null && !session.source.startsWith('csv_');
  if (session.hrZoneSec === null) {
    return (
      <>
        {average ? (
          <Card>
            <Row title="Average heart rate" value={average} />
          </Card>
        ) : null}
        {needsMaxHr ? <MaxHrNotice /> : null}
      </>
    );
  }
  const bars = session.hrZoneSec.map((zoneSec, index) => ({
    label: `Z${index + 1}`,
    value: zoneSec,
    valueLabel: formatZoneMinutes(zoneSec),
    color: ZONE_COLORS[index],
  }));
  return (
    <ChartPanel title="Heart rate zones" detail="Min">
      <BarList bars={bars.reverse()} />
      {average ? <PanelCaption title="Average" detail={average} /> : null}
    </ChartPanel>
  );
}
