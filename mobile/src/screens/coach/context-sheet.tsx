import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';

import { PaddedCard } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { PageTitle } from '@/components/text/page-title';
import { Text } from '@/components/text/text';
import { buildCoachContext } from '@/store/coach-context';
import { useAppSelector } from '@/store/hooks';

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
          <PaddedCard>
            {lines.map((line, index) => (
              <Text key={index} variant="caption">
                {line}
              </Text>
            ))}
          </PaddedCard>
        </Section>
      ))}
    </ModalSheet>
  );
}
