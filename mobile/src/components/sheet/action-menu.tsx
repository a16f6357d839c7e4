import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useEffect, useState } from 'react';

import { IconButton } from '../controls/icon-button';
import type { IconComponent } from '../icons/icon';
import { Card } from '../layout/card';
import { Row } from '../layout/row';
import { ModalSheet } from './modal-sheet';

export interface MenuAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
  label?: string;
}

/** The "…" button and its list of actions. */
export function ActionMenu({
  title,
  actions,
  label = 'More actions',
}: ActionMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [selection, setSelection] = useState<{ run: () => void }>();
  // Runs once the modal is gone: iOS does not show a picker or share sheet over a closing modal.
  useEffect(() => void selection?.run(), [selection]);
  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <ModalSheet title={title} onDismiss={() => setIsOpen(false)}>
          <Card>
            {actions.map((action) => (
              <Row
                key={action.label}
                title={action.label}
                titleColor={action.isDestructive ? 'accent' : 'text'}
                icon={action.icon}
                iconColor={action.isDestructive ? 'accent' : 'text'}
                hasChevron={false}
                onPress={() => {
                  setIsOpen(false);
                  setSelection({ run: action.onPress });
                }}
              />
            ))}
          </Card>
        </ModalSheet>
      ) : null}
    </>
  );
}
