import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { PageTitle } from '@/components/text/page-title';
import { Text } from '@/components/text/text';
import { FACT_SEPARATOR } from '@/domain/coach/section';
import { buildCoachContext } from '@/store/coach-context';
import { useAppSelector } from '@/store/hooks';
import { spacing } from '@/theme';

/** Emphasizes the first fact, which is a date or a name. */
function ContextLine({ line }: { line: string }): ReactElement {
  const [firstFact] = line.split(FACT_SEPARATOR);
  return (
    <Text variant="caption" color="muted" style={styles.line}>
      <Text variant="captionBold">{firstFact}</Text>
      {line.slice(firstFact.length)}
    </Text>
  );
}

export function ContextSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const sections = useAppSelector(buildCoachContext, isEqual);
  return (
    <ModalSheet title="What is sent" layout="scroll" onDismiss={onDismiss}>
      <PageTitle
        title="Your summary"
        subtitle="This exact text goes with each message and your last five exchanges. It has no email address, route or partner's name, unless you wrote one in a note."
      />
      {sections.map(({ title, lines }) => (
        <Section key={title} title={title}>
          <Card>
            {lines.map((line, index) => (
              <ContextLine key={index} line={line} />
            ))}
          </Card>
        </Section>
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
