import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { SectionHeader } from '@/components/layout/section';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import type { ResultGroup } from '@/domain/competitions/breakdown';
import {
  formatFinish,
  formatRecord,
  joinLabels,
  OUTCOME_LABELS,
} from '@/domain/competitions/labels';
import { formatDate } from '@/domain/dates/format';
import { useTechniqueIndex } from '@/screens/skills/use-technique-index';

import { OutcomeBadge } from './badges';

interface ResultsSheetProps {
  art: string;
  group: ResultGroup;
  onDismiss: () => void;
}

/** The matches behind one line of the record: a year, a rank or an opponent. */
export function ResultsSheet({ art, group, onDismiss }: ResultsSheetProps): ReactElement {
  const { label, stats, results } = group;
  const { resolveTechnique } = useTechniqueIndex(art);
  return (
    <ModalSheet title={label} layout="fill" onDismiss={onDismiss}>
      <SectionHeader title="Record" detail={formatRecord(stats)} detailColor="displayText" />
      <SheetList
        data={results}
        keyExtractor={({ match }) => match.id}
        renderItem={({ item: { competition, match }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === results.length - 1}>
            <Row
              leading={<OutcomeBadge outcome={match.outcome} />}
              title={
                joinLabels([
                  match.opponent !== label && match.opponent,
                  formatFinish(
                    match.method,
                    match.technique && resolveTechnique(match.technique).name,
                  ),
                ]) || OUTCOME_LABELS[match.outcome]
              }
              subtitle={`${competition.name}, ${formatDate(competition.date)}`}
              onPress={() => {
                onDismiss();
                router.push(`/competitions/${competition.id}`);
              }}
            />
          </CardSegment>
        )}
      />
    </ModalSheet>
  );
}
