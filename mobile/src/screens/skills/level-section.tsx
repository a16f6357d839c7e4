import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScalePicker } from '@/components/controls/scale-picker';
import { Section } from '@/components/layout/section';
import { Text } from '@/components/text/text';
import { getLevelName, getSkillLevel, setSkillLevel, SKILL_LEVELS } from '@/domain/skills/skills';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';
import { spacing } from '@/theme';
import { LIMITS } from '@/types/limits.generated';
import type { Skill } from '@/types/records';

interface LevelPickerProps {
  level: number | null;
  onChange: (level: number) => void;
}

export function LevelPicker({ level, onChange }: LevelPickerProps): ReactElement {
  return (
    <Section title="Level" detail={getLevelName(level)} detailColor="displayText">
      <ScalePicker
        label="Level"
        {...LIMITS.SkillLevelChange.level}
        value={level}
        onChange={onChange}
      />
      <Text variant="caption" color="muted" style={styles.description}>
        {level === null ? 'Only you change your level.' : SKILL_LEVELS[level - 1].description}
      </Text>
    </Section>
  );
}

/** A tap records the level from today. */
export function LevelSection({
  skill,
  onChange,
}: {
  skill: Skill;
  onChange: (skill: Skill) => void;
}): ReactElement {
  const today = useAppSelector(selectToday);
  return (
    <LevelPicker
      level={getSkillLevel(skill)}
      onChange={(level) => onChange(setSkillLevel(skill, level, today))}
    />
  );
}

const styles = StyleSheet.create({ description: { paddingHorizontal: spacing.sm } });
