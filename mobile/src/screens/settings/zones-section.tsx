import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { SegmentMeter } from '@/components/charts/segment-meter';
import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { getZoneLowerBounds } from '@/domain/heart-rate/zones';
import { spacing, ZONE_COLORS } from '@/theme';

export function ZonesSection({ maxHr }: { maxHr: number | null }): ReactElement {
  if (maxHr === null) {
    return (
      <Section title="Zones">
        <Notice
          tone="info"
          icon={HeartPulse}
          title="No zones yet"
          message="Enter your birth year or your max heart rate to get them."
        />
      </Section>
    );
  }
  const lowerBounds = getZoneLowerBounds(maxHr).map(Math.ceil);
  return (
    <Section title="Zones" detail={`Max ${maxHr} bpm`}>
      <Card>
        {lowerBounds.map((lowerBound, index) => (
          <Row
            key={index}
            title={`Zone ${index + 1}`}
            value={`${lowerBound} to ${(lowerBounds.at(index + 1) ?? maxHr + 1) - 1} bpm`}
            leading={
              <SegmentMeter
                label={`Effort ${index + 1} of ${lowerBounds.length}`}
                litCount={index + 1}
                segmentCount={lowerBounds.length}
                segmentWidth={spacing.xs}
                segmentHeight={spacing.lg}
                color={ZONE_COLORS[index]}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
