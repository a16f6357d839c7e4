import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/touchable';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Text } from '@/components/text/text';
import { opacities, spacing } from '@/theme';

import { usePresets } from './presets';
import { RecentTrainingPanel } from './recent-training-panel';

interface CoachIntroProps {
  /** undefined while nothing can be sent. */
  onSendPreset?: (text: string) => void;
  onViewContext: () => void;
}

/** The empty thread: what a message discloses, and the preset prompts. */
export function CoachIntro({ onSendPreset, onViewContext }: CoachIntroProps): ReactElement {
  const presets = usePresets();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <RecentTrainingPanel>
        <Text variant="caption" color="muted">
          Each message goes to an AI model with the recent conversation, these sessions and their
          notes, and your sleep, heart readings, injuries, camp and weight, skills, ranks, records
          and time away.
        </Text>
        <Touchable hitSlop={spacing.md} onPress={onViewContext} style={styles.link}>
          <Text variant="chip" color="accent">
            View what is sent
          </Text>
        </Touchable>
      </RecentTrainingPanel>
      <Section title="Ask">
        <View aria-disabled={!onSendPreset} style={!onSendPreset && styles.disabled}>
          <Card>
            {presets.map(({ text, icon, color }) => (
              <Row
                key={text}
                title={text}
                icon={icon}
                iconColor={color}
                onPress={onSendPreset && (() => onSendPreset(text))}
              />
            ))}
          </Card>
        </View>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl, gap: spacing.md },
  link: { alignSelf: 'flex-start' },
  disabled: { opacity: opacities.disabled },
});
