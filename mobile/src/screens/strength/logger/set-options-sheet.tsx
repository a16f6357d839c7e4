import Flame from 'lucide-react-native/icons/flame';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';

import { SwitchRow } from '@/components/controls/switch-row';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ModalSheet } from '@/components/sheet/modal-sheet';

interface SetOptionsSheetProps {
  title: string;
  /** Shown above the options. */
  children: ReactNode;
  isWarmup: boolean;
  onToggleWarmup: () => void;
  onRemove: () => void;
  onDismiss: () => void;
}

export function SetOptionsSheet({
  title,
  children,
  isWarmup,
  onToggleWarmup,
  onRemove,
  onDismiss,
}: SetOptionsSheetProps): ReactElement {
  return (
    <ModalSheet title={title} onDismiss={onDismiss}>
      {children}
      <Card>
        <SwitchRow
          title="Warmup"
          subtitle="Left out of records, volume and load"
          icon={Flame}
          value={isWarmup}
          onChange={() => {
            onDismiss();
            onToggleWarmup();
          }}
        />
        <Row
          title="Remove set"
          titleColor="accent"
          icon={Trash}
          iconColor="accent"
          hasChevron={false}
          onPress={onRemove}
        />
      </Card>
    </ModalSheet>
  );
}
