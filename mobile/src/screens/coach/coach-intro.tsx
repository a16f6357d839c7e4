import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { opacities, spacing } from '@/theme';

import { usePresets } from './presets';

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
      <Notice
        tone="info"
        icon={ShieldCheck}
        title="A coach that has read your log"
        message="Each message goes to an AI model with the recent conversation, 14 days of sessions and notes, and your readiness, injuries, camp, skills, ranks, records and time away."
        action={{ label: 'View what is sent', onPress: onViewContext }}
      />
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
  disabled: { opacity: opacities.disabled },
});
