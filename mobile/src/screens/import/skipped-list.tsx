import { type ReactElement, useMemo } from 'react';

import { CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { SheetList } from '@/components/sheet/sheet-list';
import type { SkippedFile } from '@/domain/import/route-files';
import type { SkippedRange } from '@/domain/import/skipped-rows';

interface SkippedListProps {
  skippedRanges: SkippedRange[];
  skippedFiles: SkippedFile[];
  header?: ReactElement;
}

function formatRowRange({ firstRowNumber, lastRowNumber }: SkippedRange): string {
  return firstRowNumber === lastRowNumber
    ? `Row ${firstRowNumber}`
    : `Rows ${firstRowNumber} to ${lastRowNumber}`;
}

export function SkippedList({
  skippedRanges,
  skippedFiles,
  header,
}: SkippedListProps): ReactElement {
  const items = useMemo(
    () => [
      ...skippedFiles.map(({ fileName, reason }) => ({ title: fileName, reason })),
      ...skippedRanges.map((range) => ({ title: formatRowRange(range), reason: range.reason })),
    ],
    [skippedRanges, skippedFiles],
  );
  return (
    <SheetList
      tabIndex={0}
      data={items}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <Row title={item.title} subtitle={item.reason} subtitleLineCount={0} />
        </CardSegment>
      )}
    />
  );
}
