import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipSelect, type ChipSelectProps } from '@/components/controls/chip-select';
import { Text } from '@/components/text/text';
import type { ImportAnswers } from '@/domain/import/answers';
import type { FileFacts } from '@/domain/import/file-facts';
import { spacing } from '@/theme';

export interface AnswerProps {
  facts: FileFacts;
  answers: ImportAnswers;
  onChange: (changes: Partial<ImportAnswers>) => void;
}

/** A card row that asks for one choice, and says why. */
export function Question<Value>({
  reason,
  ...select
}: ChipSelectProps<Value> & { reason: string }): ReactElement {
  return (
    <View style={styles.question}>
      <View>
        <Text variant="label">{select.label}</Text>
        <Text variant="caption" color="muted">
          {reason}
        </Text>
      </View>
      <ChipSelect {...select} />
    </View>
  );
}

const styles = StyleSheet.create({ question: { padding: spacing.lg, gap: spacing.md } });
