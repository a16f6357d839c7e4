import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { getArtHref } from '@/screens/martial-arts/use-art';
import { useAppSelector } from '@/store/hooks';
import { selectSkillItems } from '@/store/techniques';

import { SkillRow } from './skill-row';

const MAX_ROW_COUNT = 5;

export function FocusSkillsSection({ art }: { art: string }): ReactElement {
  const items = useAppSelector((state) => selectSkillItems(state, art));
  const focusItems = items.filter(({ technique }) => technique.skill?.isFocus);
  const openSkills = (): void => router.push(getArtHref('/skills', art));
  return (
    <Section
      title="Focus skills"
      detail={items.length > 0 ? `All ${items.length}` : undefined}
      onPressDetail={openSkills}
    >
      <Card>
        {focusItems.slice(0, MAX_ROW_COUNT).map((item) => (
          <SkillRow key={item.technique.name} art={art} item={item} isBrief />
        ))}
        {focusItems.length === 0 ? (
          <Row
            icon={Target}
            title="Choose a focus"
            subtitle="Comes first when you log"
            onPress={openSkills}
          />
        ) : null}
      </Card>
    </Section>
  );
}
