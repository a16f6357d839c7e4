import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarList } from '@/components/charts/bar-list';
import { ChartPanel, PanelCaption } from '@/components/charts/chart-panel';
import { EmptyState } from '@/components/feedback/empty-state';
import { Card, CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section, SectionHeader } from '@/components/layout/section';
import { Sheet } from '@/components/sheet/sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import type { ResultGroup } from '@/domain/competitions/breakdown';
import { formatRecord, getFinishNouns, getMatchNoun } from '@/domain/competitions/labels';
import { getArtLabel, getRankNoun } from '@/domain/ranks/arts';
import { formatCount } from '@/domain/text/numbers';
import { useArt } from '@/screens/martial-arts/use-art';
import { useAppSelector } from '@/store/hooks';
import { selectBreakdown, selectPromotions } from '@/store/martial-arts';
import { type ColorName, spacing } from '@/theme';

import { RecordSummary } from './record-summary';
import { ResultsSheet } from './results-sheet';

const MAX_TECHNIQUE_COUNT = 5;

interface MethodPanelProps {
  title: string;
  color: ColorName;
  methods: ResultGroup[];
  techniques: ResultGroup[];
}

function MethodPanel({ title, color, methods, techniques }: MethodPanelProps): ReactElement | null {
  if (methods.length === 0) return null;
  const [methodBars, techniqueBars] = [methods, techniques.slice(0, MAX_TECHNIQUE_COUNT)].map(
    (groups) =>
      groups.map(({ label, results }) => ({
        label,
        color,
        value: results.length,
        valueLabel: String(results.length),
      })),
  );
  const panelBars = [...methodBars, ...techniqueBars];
  return (
    <ChartPanel title={title}>
      <BarList bars={methodBars} panelBars={panelBars} />
      {techniques.length > 0 ? (
        <>
          <PanelCaption title="Finishing techniques" />
          <BarList bars={techniqueBars} panelBars={panelBars} />
        </>
      ) : null}
    </ChartPanel>
  );
}

export function RecordScreen(): ReactElement {
  const art = useArt();
  const breakdown = useAppSelector((state) => selectBreakdown(state, art));
  const [openGroup, setOpenGroup] = useState<ResultGroup | null>(null);
  const { years, ranks, rulesets, repeatOpponents } = breakdown;
  const promotions = useAppSelector((state) => selectPromotions(state, art));
  const hasRanks = promotions.length > 0 || getRankNoun(art) === 'belt';
  const title = `${getArtLabel(art)} record`;
  if (years.length === 0) {
    return (
      <Sheet title={title}>
        <EmptyState
          icon={Trophy}
          title="No record yet"
          message={`Add a ${getMatchNoun(art)} to a competition to start it.`}
        />
      </Sheet>
    );
  }

  const renderRow = (group: ResultGroup): ReactElement => (
    <Row
      key={group.label}
      title={group.label}
      subtitle={
        group.stats.finishCount > 0
          ? formatCount(group.stats.finishCount, ...getFinishNouns(art))
          : undefined
      }
      value={formatRecord(group.stats)}
      hasChevron
      onPress={() => setOpenGroup(group)}
    />
  );
  const header = (
    <View style={styles.header}>
      <RecordSummary art={art} />
      <MethodPanel
        title="Won by"
        color="green"
        methods={breakdown.winMethods}
        techniques={breakdown.winTechniques}
      />
      <MethodPanel
        title="Lost by"
        color="displayDim"
        methods={breakdown.lossMethods}
        techniques={breakdown.lossTechniques}
      />
      <Section title="By year">
        <Card>{years.map(renderRow)}</Card>
      </Section>
      {rulesets.length > 1 ? (
        <Section title="By ruleset">
          <Card>{rulesets.map(renderRow)}</Card>
        </Section>
      ) : null}
      {ranks.length > 0 ? (
        <Section title={hasRanks ? 'By rank held' : 'By level'}>
          <Card>{ranks.map(renderRow)}</Card>
        </Section>
      ) : null}
      {repeatOpponents.length > 0 ? <SectionHeader title="Head to head" /> : null}
    </View>
  );
  return (
    <Sheet title={title} layout="fill">
      <SheetList
        data={repeatOpponents}
        keyExtractor={({ label }) => label}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === repeatOpponents.length - 1}>
            {renderRow(item)}
          </CardSegment>
        )}
      />
      {openGroup ? (
        <ResultsSheet art={art} group={openGroup} onDismiss={() => setOpenGroup(null)} />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.sm } });
