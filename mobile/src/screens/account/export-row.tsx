import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { SegmentMeter } from '@/components/charts/segment-meter';
import { Icon } from '@/components/icons/icon';
import { Row } from '@/components/layout/row';
import { type ColorName, spacing } from '@/theme';

import type { DataExport } from './use-data-export';

const SEGMENT_COUNT = 10;
const EXPORT_ERROR = "Couldn't write the file. Free up some space and try again.";

interface ExportRowProps {
  title: string;
  subtitle?: string;
  color?: ColorName;
  isDisabled?: boolean;
  dataExport: DataExport;
}

export function ExportRow({
  title,
  subtitle,
  color = 'accent',
  isDisabled = false,
  dataExport,
}: ExportRowProps): ReactElement {
  const { progress, hasFailed, start } = dataExport;
  if (progress !== null) {
    const percentage = `${Math.round(progress * 100)}%`;
    return (
      <Row
        title={`Exporting ${percentage}`}
        subtitle={subtitle}
        trailing={
          <SegmentMeter
            label={`Export ${percentage} done`}
            litCount={Math.round(progress * SEGMENT_COUNT)}
            segmentCount={SEGMENT_COUNT}
            segmentWidth={spacing.xs}
            segmentHeight={spacing.lg}
            color="green"
          />
        }
      />
    );
  }
  return (
    <Row
      title={title}
      titleColor={isDisabled ? 'muted' : color}
      subtitle={hasFailed ? EXPORT_ERROR : subtitle}
      subtitleLineCount={0}
      subtitleColor={hasFailed ? 'amber' : 'muted'}
      trailing={<Icon icon={Share} color={isDisabled ? 'muted' : color} />}
      onPress={isDisabled ? undefined : start}
    />
  );
}
