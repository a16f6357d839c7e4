import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartPanel } from '@/components/charts/chart-panel';
import { RadarChart } from '@/components/charts/radar-chart';
import { buildOptions, ChipSelect } from '@/components/controls/chip-select';
import { IconButton } from '@/components/controls/icon-button';
import { EmptyState } from '@/components/feedback/empty-state';
import { CardSegment } from '@/components/layout/card';
import { SectionHeader } from '@/components/layout/section';
import { Sheet } from '@/components/sheet/sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { Text } from '@/components/text/text';
import { getArtLabel } from '@/domain/ranks/arts';
import { buildUpsert } from '@/domain/records/changes';
import {
  computeCategoryLevels,
  groupByCategory,
  isLapsed,
  LAPSE_DAY_COUNT,
  type SkillItem,
} from '@/domain/skills/skill-list';
import { getOrBuildSkill, MAX_SKILL_LEVEL } from '@/domain/skills/skills';
import { useArt } from '@/screens/martial-arts/use-art';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { selectSkillItems } from '@/store/techniques';
import { spacing } from '@/theme';

import { getSkillHref } from './skill-links';
import { SkillRow } from './skill-row';
import { TechniquePickerSheet } from './technique-picker-sheet';
import { useTechniqueIndex } from './use-technique-index';

const FILTER_LABELS = { all: 'All', focus: 'Focus', lapsed: 'Not drilled lately' };
const NO_FOCUS = { title: 'No focus skills', message: 'Open a skill and turn on Focus.' };
const NO_LAPSE = {
  title: 'Nothing has lapsed',
  message: `You drilled every skill in the last ${LAPSE_DAY_COUNT} days.`,
};

function SkillList({ art, items }: { art: string; items: SkillItem[] }): ReactElement {
  const today = useAppSelector(selectToday);
  const [filter, setFilter] = useState<keyof typeof FILTER_LABELS>('all');
  const visibleItems = items.filter(({ technique, stats }) =>
    filter === 'focus' ? technique.skill?.isFocus : filter === 'all' || isLapsed(stats, today),
  );
  const rows = groupByCategory(art, visibleItems).flatMap((group) =>
    group.items.map((item) => ({ group, item })),
  );
  return (
    <SheetList
      data={rows}
      keyExtractor={({ item: { technique } }) => technique.skill?.id ?? technique.name}
      ListHeaderComponent={
        <View style={styles.header}>
          <ChartPanel>
            <RadarChart
              title="Average level"
              axes={computeCategoryLevels(art, items)}
              maxValue={MAX_SKILL_LEVEL}
            />
            {items.every(({ level }) => level === null) ? (
              <Text variant="caption" color="muted" align="center">
                Give your skills a level to draw the chart.
              </Text>
            ) : null}
          </ChartPanel>
          <ChipSelect
            label="Filter"
            options={buildOptions(FILTER_LABELS)}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon={Target} {...(filter === 'focus' ? NO_FOCUS : NO_LAPSE)} />
      }
      renderItem={({ item: { group, item } }) => (
        <>
          {item === group.items[0] ? (
            <View style={styles.category}>
              <SectionHeader title={group.label} />
            </View>
          ) : null}
          <CardSegment isFirst={item === group.items[0]} isLast={item === group.items.at(-1)}>
            <SkillRow art={art} item={item} />
          </CardSegment>
        </>
      )}
    />
  );
}

export function SkillsScreen(): ReactElement {
  const art = useArt();
  const index = useTechniqueIndex(art);
  const items = useAppSelector((state) => selectSkillItems(state, art));
  const writer = useRecordWriter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addAction = { label: 'Add skill', onPress: () => setIsPickerOpen(true) };

  async function addSkill(name: string): Promise<void> {
    const technique = index.resolveTechnique(name);
    const isStored =
      technique.skill ??
      (await writer.save([buildUpsert('skill', getOrBuildSkill(art, technique))]));
    if (isStored) router.push(getSkillHref(art, name));
  }

  return (
    <Sheet
      title={`${getArtLabel(art)} skills`}
      layout="fill"
      action={<IconButton icon={Plus} {...addAction} />}
    >
      {items.length > 0 ? (
        <SkillList art={art} items={items} />
      ) : (
        <EmptyState
          icon={Target}
          title="No skills yet"
          message="Techniques appear here as you log them."
          action={addAction}
        />
      )}
      {isPickerOpen ? (
        <TechniquePickerSheet
          art={art}
          title="Add skill"
          selectedNames={items.map(({ technique }) => technique.name)}
          onSelect={addSkill}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  category: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
