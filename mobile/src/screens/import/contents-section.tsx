import { capitalize } from 'es-toolkit';
import { type ReactElement, useMemo, useState } from 'react';

import { SwitchRow } from '@/components/controls/switch-row';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import type { ImportAnswers } from '@/domain/import/answers';
import { countSkippedRows, groupSkippedRows } from '@/domain/import/skipped-rows';
import { formatCount, formatNumber } from '@/domain/text/numbers';
import { UNIT_LABELS } from '@/domain/units/labels';
import type { ImportPreview } from '@/store/import';

import { SkippedList } from './skipped-list';
import type { ImportDraft } from './use-import-flow';

export interface PreviewProps {
  draft: ImportDraft;
  preview: ImportPreview;
  onChangeAnswers: (changes: Partial<ImportAnswers>) => void;
  onPickRoutes: () => void;
}

function describeSkipped(rowCount: number, fileCount: number): string {
  return [
    rowCount > 0 && formatCount(rowCount, 'row'),
    fileCount > 0 && formatCount(fileCount, 'file'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** What the file states, and what importing it does to the log. */
export function ContentsSection({
  draft: { file, answers, routes, skippedFiles },
  preview: { plan, skippedRows },
  onChangeAnswers,
  onPickRoutes,
}: PreviewProps): ReactElement {
  const [isShowingSkipped, setIsShowingSkipped] = useState(false);
  const skippedRanges = useMemo(() => groupSkippedRows(skippedRows), [skippedRows]);
  const skippedText = describeSkipped(countSkippedRows(skippedRanges), skippedFiles.length);
  const statedUnits = [...file.facts.weightUnits, ...file.facts.distanceUnits].filter(
    (unit) => unit !== null && unit !== 'pool',
  );
  const deletedCount = plan.deletedBefore.length;

  return (
    <Section title="In this file">
      <Card>
        <Row title="File" subtitle={file.name} />
        {statedUnits.length > 0 ? (
          <Row
            title="Detected units"
            detail={capitalize(statedUnits.map((unit) => UNIT_LABELS[unit]).join(', '))}
          />
        ) : null}
        {plan.alreadyPresent.length > 0 ? (
          <Row title="Already in your log" value={formatNumber(plan.alreadyPresent.length)} />
        ) : null}
        {plan.merged.length > 0 ? (
          <Row
            title="Recorded twice"
            subtitle="Each is combined with its other recording"
            value={formatNumber(plan.merged.length)}
          />
        ) : null}
        {deletedCount > 0 || answers.restoresDeleted ? (
          <SwitchRow
            title="Restore deleted sessions"
            subtitle={
              answers.restoresDeleted
                ? 'They return to your log'
                : `You deleted ${formatNumber(deletedCount)} of these earlier`
            }
            value={answers.restoresDeleted}
            onChange={(restoresDeleted) => onChangeAnswers({ restoresDeleted })}
          />
        ) : null}
        {file.source === 'strava' ? (
          <Row
            title="Add routes"
            subtitle="The .gpx and .gpx.gz files in the activities folder"
            subtitleLineCount={0}
            detail={routes.length > 0 ? formatCount(routes.length, 'route') : undefined}
            onPress={onPickRoutes}
          />
        ) : null}
        {skippedText ? (
          <Row title="Skipped" detail={skippedText} onPress={() => setIsShowingSkipped(true)} />
        ) : null}
      </Card>
      {isShowingSkipped ? (
        <ModalSheet title="Skipped" layout="fill" onDismiss={() => setIsShowingSkipped(false)}>
          <SkippedList skippedRanges={skippedRanges} skippedFiles={skippedFiles} />
        </ModalSheet>
      ) : null}
    </Section>
  );
}
