import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { SegmentMeter } from '@/components/charts/segment-meter';
import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { formatZoneRanges } from '@/domain/heart-rate/zones';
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
  const zoneRanges = formatZoneRanges(maxHr);
  return (
    <Section title="Zones" detail={`Max ${maxHr} bpm`}>
      <Card>
        {zoneRanges.map((zoneRange, index) => (
          <Row
            key={index}
            title={`Zone ${index + 1}`}
            value={`${zoneRange} bpm`}
            leading={
              <SegmentMeter
                label={`Effort ${index + 1} of ${zoneRanges.length}`}
                litCount={index + 1}
                segmentCount={zoneRanges.length}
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
