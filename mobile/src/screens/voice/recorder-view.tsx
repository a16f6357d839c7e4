import { clamp } from 'es-toolkit';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChartPanel } from '@/components/charts/chart-panel';
import { PaddedCard } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { DisplayText } from '@/components/text/display-text';
import { Text } from '@/components/text/text';
import { formatClock } from '@/domain/dates/format';
import { MAX_RECORDING_SEC } from '@/domain/voice/transcript';
import { useNowMs } from '@/screens/strength/logger/use-now-ms';
import { spacing } from '@/theme';

import { LevelMeter } from './level-meter';

const WARNING_SEC = 15;

export const EXAMPLE_TRANSCRIPT =
  'No-gi, 90 minutes, pretty hard. Drilled arm drags, then five rounds. Caught Sam with an armbar.';

interface RecorderPanelProps {
  remainingSec: number;
  levels: number[];
  isRecording: boolean;
}

function RecorderPanel({ remainingSec, levels, isRecording }: RecorderPanelProps): ReactElement {
  return (
    <ChartPanel
      title={isRecording ? 'Listening' : 'Ready'}
      titleColor={isRecording ? 'accent' : 'green'}
      detail="On this phone"
    >
      <DisplayText
        size="score"
        align="center"
        color={remainingSec <= WARNING_SEC ? 'amber' : 'displayText'}
        role="timer"
        aria-label={`${formatClock(remainingSec)} left`}
      >
        {formatClock(remainingSec)}
      </DisplayText>
      <LevelMeter levels={levels} />
    </ChartPanel>
  );
}

export function ReadyView(): ReactElement {
  return (
    <>
      <RecorderPanel remainingSec={MAX_RECORDING_SEC} levels={[]} isRecording={false} />
      <Section title="Say what you trained">
        <PaddedCard>
          <Text>“{EXAMPLE_TRANSCRIPT}”</Text>
          <Text variant="caption" color="muted">
            The audio stays on this phone. You check the text before an AI model drafts the session.
          </Text>
        </PaddedCard>
      </Section>
    </>
  );
}

interface RecordingViewProps {
  endMs: number;
  levels: number[];
  transcript: string;
}

/** The panel stays in place while the live transcript scrolls beneath it. */
export function RecordingView({ endMs, levels, transcript }: RecordingViewProps): ReactElement {
  const remainingSec = clamp(Math.ceil((endMs - useNowMs()) / 1000), 0, MAX_RECORDING_SEC);
  const scrollRef = useRef<ScrollView>(null);
  return (
    <>
      <RecorderPanel remainingSec={remainingSec} levels={levels} isRecording />
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.transcript}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <Text variant="heading" color={transcript ? 'text' : 'muted'}>
          {transcript || 'Your words appear here.'}
        </Text>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
