import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text/text';
import { parseReply } from '@/domain/coach/reply-blocks';
import { fonts, spacing } from '@/theme';

export function ReplyText({ markdown }: { markdown: string }): ReactElement {
  const blocks = useMemo(() => parseReply(markdown), [markdown]);
  return (
    <View style={styles.blocks}>
      {blocks.map(({ spans, marker, depth }, blockIndex) => (
        <View
          key={blockIndex}
          style={[styles.block, { paddingLeft: Math.max(depth - 1, 0) * spacing.xl }]}
        >
          {depth > 0 ? (
            <Text color="accent" style={[styles.marker, styles.bold]}>
              {marker}
            </Text>
          ) : null}
          <Text selectable style={styles.paragraph}>
            {spans.map(({ text, isBold }, spanIndex) =>
              isBold ? (
                <Text key={spanIndex} color="white" style={styles.bold}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  block: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: spacing.lg },
  paragraph: { flex: 1 },
  bold: { fontFamily: fonts.heavy },
});
