import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/feedback/notice';
import { Section } from '@/components/layout/section';
import { ModalSheet } from '@/components/sheet/modal-sheet';
import { ConcussionGuidance } from '@/screens/injuries/concussion-guidance';

export function WarningSignsSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return (
    <ModalSheet title="Warning signs" onDismiss={onDismiss}>
      <Section title="After a blow to the head">
        <ConcussionGuidance />
      </Section>
      <Section title="After a choke">
        <Notice
          title="Watch for signs of a stroke"
          message="Call an ambulance for a drooping face, slurred speech, vertigo or weakness on one side, even days later."
        />
      </Section>
      <Notice
        tone="info"
        title="Coach is not a doctor"
        message="It is an AI model and can be wrong. It gives no diagnosis and no dehydration plan."
      />
    </ModalSheet>
  );
}

/** Needs no connection, and does not depend on what the model answers. */
export function WarningSignsNotice(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        title="Head or neck injury? Stop training and see a doctor."
        action={{ label: 'Check the emergency signs', onPress: () => setIsOpen(true) }}
      />
      {isOpen ? <WarningSignsSheet onDismiss={() => setIsOpen(false)} /> : null}
    </>
  );
}
