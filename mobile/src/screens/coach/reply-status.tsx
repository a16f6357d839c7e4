import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/notice';
import { PaddedCard } from '@/components/layout/card';
import { DisplayText } from '@/components/text/display-text';
import type { UnansweredQuestion } from '@/store/coach';
import { colors, spacing } from '@/theme';

export const OFFLINE_TITLE = 'Coach needs a connection.';

const FAILURE_TITLES: Partial<Record<string, string>> = {
  network: OFFLINE_TITLE,
  coach_unavailable: 'Coach is not available',
};

interface ReplyStatusProps extends UnansweredQuestion {
  onRetry: () => void;
}

export function ReplyStatus({ isWaiting, failure, onRetry }: ReplyStatusProps): ReactElement {
  if (isWaiting) {
    return (
      <PaddedCard>
        <View role="status" aria-live="polite" style={styles.waiting}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <DisplayText size="label" color="displayDim">
            Reading your log
          </DisplayText>
        </View>
      </PaddedCard>
    );
  }
  return (
    <Notice
      title={FAILURE_TITLES[failure?.code ?? ''] ?? 'Coach did not answer'}
      message={failure?.message ?? 'Your message is kept.'}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  waiting: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
