import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SegmentMeter } from '@/components/charts/segment-meter';
import { Row } from '@/components/layout/row';
import { Text } from '@/components/text/text';
import { describeLastDrilled, describeUsage } from '@/domain/skills/labels';
import { isLapsed, type SkillItem } from '@/domain/skills/skill-list';
import { getLevelName, MAX_SKILL_LEVEL } from '@/domain/skills/skills';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { getSkillHref } from './skill-links';

const SEGMENT_WIDTH = 13;

export function LevelMeter({ level }: { level: number | null }): ReactElement {
  return (
    <SegmentMeter
      label={level === null ? getLevelName(level) : `Level ${level}, ${getLevelName(level)}`}
      litCount={level ?? 0}
      segmentCount={MAX_SKILL_LEVEL}
      segmentWidth={SEGMENT_WIDTH}
      color={level === MAX_SKILL_LEVEL ? 'gold' : 'text'}
    />
  );
}

interface SkillRowProps {
  art: string;
  item: SkillItem;
  /** Shows only when it was last drilled, without the counts or the focus mark. */
  isBrief?: boolean;
}

export function SkillRow({ art, item, isBrief }: SkillRowProps): ReactElement {
  const { technique, level, stats } = item;
  const today = useAppSelector(selectToday);
  const hasLapsed = isLapsed(stats, today);
  return (
    <Row
      title={technique.name}
      subtitle={
        isBrief || hasLapsed ? describeLastDrilled(stats, today) : describeUsage(art, stats)
      }
      subtitleColor={hasLapsed && stats.drilledCount > 0 ? 'amber' : 'muted'}
      trailing={
        <>
          {technique.skill?.isFocus && !isBrief ? (
            <Text variant="captionBold" color="accent">
              Focus
            </Text>
          ) : null}
          <LevelMeter level={level} />
        </>
      }
      onPress={() => router.push(getSkillHref(art, technique.name))}
    />
  );
}
