import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PaddedCard } from '@/components/layout/card';
import { DisplayText } from '@/components/text/display-text';
import { Text } from '@/components/text/text';
import { colors, radii, spacing } from '@/theme';
import type { CoachMessage } from '@/types/records';

import { ReplyText } from './reply-text';

interface MessageRowProps {
  message: CoachMessage;
  /** Set for the first message of a day. */
  dayLabel: string | null;
}

export function MessageRow({ message: { role, text }, dayLabel }: MessageRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {dayLabel ? (
        <DisplayText size="label" color="displayDim" align="center" role="heading">
          {dayLabel}
        </DisplayText>
      ) : null}
      {role === 'user' ? (
        <View style={styles.question}>
          <Text selectable color="onLight">
            {text}
          </Text>
        </View>
      ) : (
        <PaddedCard>
          <DisplayText size="label" color="accent">
            Coach
          </DisplayText>
          <ReplyText markdown={text} />
        </PaddedCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md, gap: spacing.md },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - spacing.xxs,
    borderRadius: radii.card,
    borderBottomRightRadius: radii.ticket,
    backgroundColor: colors.buttonBottom,
  },
});
