import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardSegment } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { SectionHeader } from '@/components/layout/section';
import { ActionMenu, type MenuAction } from '@/components/sheet/action-menu';
import { MissingRecordSheet } from '@/components/sheet/missing-record-sheet';
import { closeSheet, Sheet } from '@/components/sheet/sheet';
import { SheetList } from '@/components/sheet/sheet-list';
import { PageTitle } from '@/components/text/page-title';
import { formatRelativeDay } from '@/domain/dates/format';
import { getArtLabel } from '@/domain/ranks/arts';
import { buildDeletion, buildUpsert } from '@/domain/records/changes';
import { getSessionTitle } from '@/domain/sessions/labels';
import { describeEvent, describeLastDrilled } from '@/domain/skills/labels';
import {
  listTechniqueEvents,
  summarizeEvents,
  type TechniqueEvent,
} from '@/domain/skills/technique-events';
import { getCategoryLabel } from '@/domain/techniques/catalog';
import { formatNumber } from '@/domain/text/numbers';
import { useRecordWriter } from '@/screens/shared/use-record-writer';
import { useAppSelector } from '@/store/hooks';
import { selectCompetitions } from '@/store/martial-arts';
import { selectSessions, selectToday } from '@/store/selectors';
import { spacing } from '@/theme';
import type { Skill } from '@/types/records';

import { LevelHistorySection } from './level-history-section';
import { LevelSection } from './level-section';
import { getSkillEditorHref } from './skill-links';
import { SkillNotesCard } from './skill-notes-card';
import { SkillStatsCard } from './skill-stats-card';
import { type RouteSkill, useRouteSkill } from './use-route-skill';

function EventRow({ art, event }: { art: string; event: TechniqueEvent }): ReactElement {
  const today = useAppSelector(selectToday);
  const isSession = event.kind === 'session';
  return (
    <Row
      title={isSession ? getSessionTitle(event.record) : event.record.name}
      subtitle={`${formatRelativeDay(event.date, today)} · ${describeEvent(art, event)}`}
      onPress={() => router.push(`/${isSession ? 'sessions' : 'competitions'}/${event.record.id}`)}
    />
  );
}

function SkillPage({ index, technique, skill }: RouteSkill): ReactElement {
  const { art } = index;
  const writer = useRecordWriter();
  const today = useAppSelector(selectToday);
  const sessions = useAppSelector(selectSessions);
  const competitions = useAppSelector(selectCompetitions);
  const events = useMemo(
    () => listTechniqueEvents(index, technique, sessions, competitions),
    [index, technique, sessions, competitions],
  );
  const stats = summarizeEvents(events);
  const saveSkill = (changed: Skill): void => void writer.save([buildUpsert('skill', changed)]);
  const openEditor = (): void => router.push(getSkillEditorHref(art, technique.name));

  async function deleteSkill(): Promise<void> {
    if (await writer.saveWithUndo([buildDeletion('skill', skill.id)], 'Skill deleted'))
      closeSheet();
  }

  const actions: MenuAction[] = [{ label: 'Edit skill', icon: Pencil, onPress: openEditor }];
  if (technique.skill)
    actions.push({ label: 'Delete skill', icon: Trash, onPress: deleteSkill, isDestructive: true });

  const header = (
    <View style={styles.header}>
      <PageTitle
        title={technique.name}
        subtitle={`${getCategoryLabel(art, technique.category)}, ${describeLastDrilled(stats, today).toLowerCase()}`}
      />
      <SkillStatsCard art={art} stats={stats} />
      <LevelSection skill={skill} onChange={saveSkill} />
      <SkillNotesCard skill={skill} onChange={saveSkill} onEdit={openEditor} />
      {skill.levelHistory.length > 0 ? <LevelHistorySection skill={skill} /> : null}
      <SectionHeader title="Sessions" detail={formatNumber(events.length)} />
    </View>
  );
  return (
    <Sheet
      title={`${getArtLabel(art)} skill`}
      layout="fill"
      action={<ActionMenu title={technique.name} actions={actions} />}
    >
      <SheetList
        data={events}
        keyExtractor={({ kind, record }) => kind + record.id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Card>
            <Row
              title="Not in your log yet"
              subtitle="Pick this technique when you log a session."
            />
          </Card>
        }
        renderItem={({ item, index: rowIndex }) => (
          <CardSegment isFirst={rowIndex === 0} isLast={rowIndex === events.length - 1}>
            <EventRow art={art} event={item} />
          </CardSegment>
        )}
      />
    </Sheet>
  );
}

export function SkillScreen(): ReactElement {
  const routeSkill = useRouteSkill();
  return routeSkill ? <SkillPage {...routeSkill} /> : <MissingRecordSheet name="Skill" />;
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.sm } });
